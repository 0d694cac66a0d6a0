/** What a share style draws. The preview and the export both run these functions. */
import type { SkRect } from '@shopify/react-native-skia';
import type { Painter } from './painter';
import type { Timeline } from './timeline';

export interface SceneAnimation {
  timeline: Timeline;
  /** Contains everything that `drawFrame` draws. Only this strip is redrawn between frames. */
  bounds: SkRect;
  /** A pure function of time, which is counted in frames. */
  drawFrame: (painter: Painter, frameIndex: number) => void;
}

export interface Scene {
  /** Draws everything that does not move. It is called once. */
  drawStatic: (painter: Painter) => void;
  animation?: SceneAnimation;
}

export type VideoScene = Required<Scene>;

export function isVideoScene(scene: Scene): scene is VideoScene {
  return scene.animation !== undefined;
}
