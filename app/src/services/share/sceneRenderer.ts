/** Draws a scene at one output size. What does not move is drawn once, and copied into each frame. */
import { FilterMode, MipmapMode, type SkCanvas, type SkSize } from '@shopify/react-native-skia';
import { drawBackground } from './background';
import { FRAME_SIZE } from './geometry';
import { drawToImage } from './images';
import { createPainter } from './painter';
import { createParagraphCache } from './paragraphCache';
import type { Scene } from './scene';
import type { SceneAssets } from './sceneAssets';

export interface SceneRenderer {
  /** `frameIndex` has no effect on a scene without an animation. */
  drawFrame: (canvas: SkCanvas, frameIndex: number) => void;
  dispose: () => void;
}

/** `size` is in pixels, with the aspect ratio of `FRAME_SIZE`. */
export function createSceneRenderer(scene: Scene, assets: SceneAssets, size: SkSize): SceneRenderer {
  const scale = size.width / FRAME_SIZE.width;
  const paragraphCache = createParagraphCache(assets);
  const staticLayer = drawToImage(size, (canvas) => {
    canvas.scale(scale, scale);
    drawBackground(canvas, assets.cover);
    scene.drawStatic(createPainter(canvas, assets, paragraphCache));
  });

  return {
    drawFrame(canvas, frameIndex) {
      canvas.drawImageOptions(staticLayer, 0, 0, FilterMode.Linear, MipmapMode.None);
      canvas.save();
      canvas.scale(scale, scale);
      scene.animation?.drawFrame(createPainter(canvas, assets, paragraphCache), frameIndex);
      canvas.restore();
    },
    dispose() {
      staticLayer.dispose();
      paragraphCache.dispose();
    },
  };
}
