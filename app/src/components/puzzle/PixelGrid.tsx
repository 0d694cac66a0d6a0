import type { PuzzleGrid } from '@runback/core/api/puzzle';
import { BYTES_PER_CELL } from '@runback/core/puzzle';
import {
  AlphaType,
  Canvas,
  ColorType,
  FilterMode,
  Image,
  MipmapMode,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

const NEAREST_NEIGHBOR_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

function createGridImage({ size, pixels }: PuzzleGrid): SkImage | null {
  return Skia.Image.MakeImage(
    { width: size, height: size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    Skia.Data.fromBase64(pixels),
    size * BYTES_PER_CELL,
  );
}

/** Scales `grid` up to a square of `size` points, keeping hard edges between its cells. */
export function PixelGrid({ grid, size }: { grid: PuzzleGrid; size: number }): ReactNode {
  const image = createGridImage(grid);
  return (
    <Canvas style={{ width: size, height: size }}>
      <Image
        image={image}
        x={0}
        y={0}
        width={size}
        height={size}
        fit="fill"
        sampling={NEAREST_NEIGHBOR_SAMPLING}
      />
    </Canvas>
  );
}
