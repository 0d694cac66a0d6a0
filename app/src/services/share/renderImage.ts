import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { LocalFile, Sharing } from '../interfaces/sharing';
import { FRAME_SIZE } from './geometry';
import { drawToImage } from './images';
import type { Scene } from './scene';
import type { SceneAssets } from './sceneAssets';
import { createSceneRenderer } from './sceneRenderer';

const JPEG_QUALITY = 0.95;

function renderPng(scene: Scene, assets: SceneAssets): Uint8Array<ArrayBuffer> {
  const renderer = createSceneRenderer(scene, assets, FRAME_SIZE);
  const image = drawToImage(FRAME_SIZE, (canvas) => renderer.drawFrame(canvas, 0));
  try {
    return new Uint8Array(image.encodeToBytes());
  } finally {
    image.dispose();
    renderer.dispose();
  }
}

/** Exports `scene` as a 1080×1920 JPEG. */
export async function renderImage(scene: Scene, assets: SceneAssets, sharing: Sharing): Promise<LocalFile> {
  const content = renderPng(scene, assets);
  const pngFile = sharing.writeTemporaryFile({ name: 'runback.png', mimeType: 'image/png', content });
  const image = await ImageManipulator.manipulate(pngFile.uri).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { name: 'runback.jpg', mimeType: 'image/jpeg', uri };
}
