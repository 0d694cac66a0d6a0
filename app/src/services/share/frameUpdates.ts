/** Turns a scene into the encoder's input, one frame in memory at a time. */
import { ClipOp, ImageFormat, type SkRect, type SkSize } from '@shopify/react-native-skia';
import type { FrameUpdate } from '../interfaces/videoEncoder';
import { FRAME_SIZE, getBottom } from './geometry';
import { createSurface } from './images';
import type { VideoScene } from './scene';
import type { SceneAssets } from './sceneAssets';
import { createSceneRenderer } from './sceneRenderer';

const JPEG_QUALITY = 95;

/** A strip that starts on JPEG's block grid is compressed like the frame around it, so its edges do not show. */
const JPEG_BLOCK_SIZE = 16;

/** Returns the full-width strip of the output that contains `bounds`. */
function getStripRect(bounds: SkRect, { width }: SkSize): SkRect {
  const blocksPerUnit = width / FRAME_SIZE.width / JPEG_BLOCK_SIZE;
  const top = Math.floor(bounds.y * blocksPerUnit) * JPEG_BLOCK_SIZE;
  const bottom = Math.ceil(getBottom(bounds) * blocksPerUnit) * JPEG_BLOCK_SIZE;
  return { x: 0, y: top, width, height: bottom - top };
}

/** Yields the whole first frame, and then the animated strip each time that it changes. */
export function* generateFrameUpdates(
  scene: VideoScene,
  assets: SceneAssets,
  size: SkSize,
): Generator<FrameUpdate> {
  const { timeline, bounds } = scene.animation;
  const frameRect = { x: 0, y: 0, width: size.width, height: size.height };
  const stripRect = getStripRect(bounds, size);
  const renderer = createSceneRenderer(scene, assets, size);
  const surface = createSurface(size);
  const canvas = surface.getCanvas();

  function encodeRect(rect: SkRect, frameIndex: number): string {
    canvas.save();
    canvas.clipRect(rect, ClipOp.Intersect, false);
    renderer.drawFrame(canvas, frameIndex);
    canvas.restore();
    const snapshot = surface.makeImageSnapshot(rect);
    const jpegBase64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return jpegBase64;
  }

  try {
    let frameIndex = 0;
    while (frameIndex < timeline.frameCount) {
      const rect = frameIndex === 0 ? frameRect : stripRect;
      const { frameCount } = timeline.getPosition(frameIndex);
      yield { jpegBase64: encodeRect(rect, frameIndex), top: rect.y, frameCount };
      frameIndex += frameCount;
    }
  } finally {
    surface.dispose();
    renderer.dispose();
  }
}
