import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkRect,
  type SkSize,
  type SkSurface,
} from '@shopify/react-native-skia';
import { centerRect } from './geometry';

/** A raster surface, so that its snapshots can be encoded, or drawn on any thread, without a GPU readback. */
export function createSurface({ width, height }: SkSize): SkSurface {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Could not allocate a ${width}×${height} surface`);
  return surface;
}

/** The caller disposes the result. */
export function drawToImage(size: SkSize, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = createSurface(size);
  try {
    draw(surface.getCanvas());
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** Fills `rect` with the centre of `image`, keeping its aspect ratio. */
export function drawCroppedImage(canvas: SkCanvas, image: SkImage, rect: SkRect): void {
  const imageRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  const scale = Math.min(imageRect.width / rect.width, imageRect.height / rect.height);
  const sourceRect = centerRect(imageRect, rect.width * scale, rect.height * scale);
  canvas.drawImageRectOptions(image, sourceRect, rect, FilterMode.Linear, MipmapMode.Nearest);
}
