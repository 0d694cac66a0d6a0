import { createPicture, SkiaPictureView } from '@shopify/react-native-skia';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Scene } from '../../services/share/scene';
import type { SceneAssets } from '../../services/share/sceneAssets';
import { createSceneRenderer } from '../../services/share/sceneRenderer';
import { PreviewFrame } from './PreviewFrame';
import { usePreviewFrameIndex } from './usePreviewFrameIndex';

/** In pixels. It is fixed so that a change of layout does not draw the static layer again. */
const PREVIEW_SIZE = { width: 720, height: 1280 };

interface ScenePreviewProps {
  scene: Scene;
  assets: SceneAssets;
  /** The accessibility label. */
  label: string;
  isPaused?: boolean;
}

function SceneCanvas({
  scene,
  assets,
  label,
  isPaused = false,
  width,
}: ScenePreviewProps & { width: number }): ReactNode {
  const frameIndex = usePreviewFrameIndex(scene.animation?.timeline, isPaused);
  // The view may still be drawing an earlier picture, so the renderer is left to the garbage collector.
  const renderer = useMemo(() => createSceneRenderer(scene, assets, PREVIEW_SIZE), [scene, assets]);
  const picture = createPicture((canvas) => {
    const scale = width / PREVIEW_SIZE.width;
    canvas.scale(scale, scale);
    renderer.drawFrame(canvas, frameIndex);
  });

  return (
    <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
      <SkiaPictureView picture={picture} style={StyleSheet.absoluteFill} />
    </View>
  );
}

export function ScenePreview(props: ScenePreviewProps): ReactNode {
  return <PreviewFrame>{({ width }) => <SceneCanvas {...props} width={width} />}</PreviewFrame>;
}
