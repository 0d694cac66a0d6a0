import pLimit from 'p-limit';
import type { LocalFile } from '../interfaces/sharing';
import { type VideoEncoder, VideoError, type VideoFormat } from '../interfaces/videoEncoder';
import { generateFrameUpdates } from './frameUpdates';
import { FRAME_SIZE } from './geometry';
import type { VideoScene } from './scene';
import type { SceneAssets } from './sceneAssets';
import { FRAME_RATE } from './timeline';

type VideoQuality = Pick<VideoFormat, 'width' | 'height' | 'bitrate'>;

const FULL_QUALITY: VideoQuality = { ...FRAME_SIZE, bitrate: 6_000_000 };
const FALLBACK_QUALITY: VideoQuality = { width: 720, height: 1280, bitrate: 3_000_000 };
const FILE_NAME = 'runback.mp4';

interface RenderOptions {
  scene: VideoScene;
  assets: SceneAssets;
  encoder: VideoEncoder;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. It restarts if the render falls back to the smaller size. */
  onProgress: (fraction: number) => void;
}

async function encodeScene(
  { scene, assets, encoder, signal, onProgress }: RenderOptions,
  quality: VideoQuality,
): Promise<LocalFile | null> {
  if (signal.aborted) return null;
  const { frameCount } = scene.animation.timeline;
  const writer = await encoder.startVideo(FILE_NAME, { ...quality, frameRate: FRAME_RATE, frameCount });
  try {
    let encodedFrameCount = 0;
    for (const update of generateFrameUpdates(scene, assets, quality)) {
      await writer.addFrames(update);
      if (signal.aborted) return null;
      encodedFrameCount += update.frameCount;
      onProgress(encodedFrameCount / frameCount);
    }
    return { name: FILE_NAME, mimeType: 'video/mp4', uri: await writer.finishVideo() };
  } finally {
    writer.close();
  }
}

async function encodeWithFallback(options: RenderOptions): Promise<LocalFile | null> {
  try {
    return await encodeScene(options, FULL_QUALITY);
  } catch (error) {
    // Some encoders accept the configuration and fail only on a frame, so the whole render is repeated.
    if (error instanceof VideoError && error.code === 'encoding')
      return encodeScene(options, FALLBACK_QUALITY);
    throw error;
  }
}

/** Renders share one encoder and one file, so a new one waits until a cancelled one has released both. */
const runExclusively = pLimit(1);

/** Resolves with `null` if `signal` is aborted before the last frame. */
export function renderVideo(options: RenderOptions): Promise<LocalFile | null> {
  return runExclusively(encodeWithFallback, options);
}
