/** Encodes H.264 with WebCodecs. It runs in the encoder page on a phone, and directly in a browser. */
import { toByteArray } from 'base64-js';
import { CanvasSource, Mp4OutputFormat, Output, Quality, StreamTarget } from 'mediabunny';
import { type FrameUpdate, VideoError, type VideoFormat } from '../../src/services/interfaces/videoEncoder';

/** The file is written in pieces of about this size, so it is never held in memory. */
const CHUNK_SIZE_BYTES = 256 * 1024;

/** Chunks are not in file order, and a later one may overwrite part of an earlier one. */
export interface FileChunk {
  position: number;
  data: Uint8Array;
}

export interface Mp4Encoder {
  addFrames: (update: FrameUpdate) => Promise<void>;
  /** Resolves after the last chunk has been written. */
  finishVideo: () => Promise<void>;
  /** Does nothing after `finishVideo`. */
  cancelVideo: () => Promise<void>;
}

function decodeJpeg(base64: string): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([new Uint8Array(toByteArray(base64))], { type: 'image/jpeg' }));
}

export async function createMp4Encoder(
  format: VideoFormat,
  writeChunk: (chunk: FileChunk) => void,
): Promise<Mp4Encoder> {
  const { width, height, frameRate, bitrate } = format;
  if (typeof VideoEncoder === 'undefined') throw new VideoError('unsupported', 'VideoEncoder is not defined');
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false });
  if (!context) throw new Error(`Could not allocate a ${width}×${height} canvas`);

  const source = new CanvasSource(context.canvas, { codec: 'avc', quality: new Quality({ bitrate }) });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new StreamTarget(new WritableStream({ write: writeChunk }), {
      chunked: true,
      chunkSize: CHUNK_SIZE_BYTES,
    }),
  });
  output.addVideoTrack(source, { frameRate, maximumPacketCount: format.frameCount });
  await output.start();
  let frameIndex = 0;

  return {
    async addFrames({ jpegBase64, top, frameCount }) {
      const strip = await decodeJpeg(jpegBase64);
      context.drawImage(strip, 0, top);
      strip.close();
      const endIndex = frameIndex + frameCount;
      for (; frameIndex < endIndex; frameIndex += 1) await source.add(frameIndex / frameRate, 1 / frameRate);
    },
    finishVideo: () => output.finalize(),
    async cancelVideo() {
      if (output.state === 'started') await output.cancel();
    },
  };
}
