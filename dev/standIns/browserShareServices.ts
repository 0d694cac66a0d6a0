/** A browser has WebCodecs itself, so it runs the phone's MP4 encoder without a WebView. */
import { MPLUS1p_500Medium } from '@expo-google-fonts/m-plus-1p/500Medium';
import { MPLUS1p_800ExtraBold } from '@expo-google-fonts/m-plus-1p/800ExtraBold';
import { loadBrandAssets } from '@runback/app/device/share/brandAssets';
import { createMp4Encoder, type FileChunk } from '@runback/app/device/share/mp4Encoder';
import type { ShareServices } from '@runback/app/src/services/interfaces/shareServices';
import {
  toVideoError,
  type VideoFormat,
  type VideoWriter,
} from '@runback/app/src/services/interfaces/videoEncoder';

/** CanvasKit cannot read the system's fonts. This family adds Japanese. */
const FALLBACK_FONTS = { 'M PLUS 1p': [MPLUS1p_500Medium, MPLUS1p_800ExtraBold] };

function throwEncodingError(error: unknown): never {
  throw toVideoError(error, 'encoding');
}

async function startVideo(_fileName: string, format: VideoFormat): Promise<VideoWriter> {
  const chunks: FileChunk[] = [];
  const encoder = await createMp4Encoder(format, (chunk) => chunks.push(chunk)).catch(throwEncodingError);

  return {
    addFrames: (update) => encoder.addFrames(update).catch(throwEncodingError),
    async finishVideo() {
      await encoder.finishVideo().catch(throwEncodingError);
      const file = new Uint8Array(Math.max(...chunks.map(({ position, data }) => position + data.length)));
      for (const { position, data } of chunks) file.set(data, position);
      return URL.createObjectURL(new Blob([file], { type: 'video/mp4' }));
    },
    close: () => void encoder.cancelVideo(),
  };
}

export function createBrowserShareServices(): ShareServices {
  return {
    loadBrandAssets: () => loadBrandAssets(FALLBACK_FONTS),
    videoEncoder: { Host: () => null, startVideo },
  };
}
