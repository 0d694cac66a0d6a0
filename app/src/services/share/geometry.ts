/** Scenes are laid out in the pixels of a 1080×1920 frame, and scaled to the size of their output. */
import type { SkRect } from '@shopify/react-native-skia';

export const FRAME_SIZE = { width: 1080, height: 1920 } as const;

/** The part of the frame that story apps do not cover with their own header, reply field and buttons. */
export const SAFE_AREA = { x: 96, y: 270, width: 888, height: 1310 } as const;

/** Returns a rectangle as wide as the safe area. */
export function createRow(y: number, height: number): SkRect {
  return { ...SAFE_AREA, y, height };
}

export function getBottom({ y, height }: SkRect): number {
  return y + height;
}

export function insetRect({ x, y, width, height }: SkRect, insetX: number, insetY = 0): SkRect {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Returns a rectangle of the given size with the same centre as `rect`. */
export function centerRect(rect: SkRect, width: number, height: number): SkRect {
  return insetRect(rect, (rect.width - width) / 2, (rect.height - height) / 2);
}

/** Splits `rect` into two columns of fixed width and the remainder between them. */
export function splitColumns(rect: SkRect, leftWidth: number, rightWidth: number): [SkRect, SkRect, SkRect] {
  return [
    { ...rect, width: leftWidth },
    { ...rect, x: rect.x + leftWidth, width: rect.width - leftWidth - rightWidth },
    { ...rect, x: rect.x + rect.width - rightWidth, width: rightWidth },
  ];
}

export function interpolateValue(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}
