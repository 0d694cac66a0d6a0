/** The drawing operations that scenes use. None leaves a Skia object allocated, except cached text. */
import {
  ClipOp,
  type SkCanvas,
  Skia,
  type SkPaint,
  type SkPoint,
  type SkRect,
  StrokeCap,
} from '@shopify/react-native-skia';
import { colors } from '../../theme';
import { centerRect } from './geometry';
import { drawCroppedImage } from './images';
import type { ParagraphCache, TextStyle } from './paragraphCache';
import type { SceneAssets } from './sceneAssets';

const COVER_RADIUS = 32;

/** Concentric circles, as fractions of the cover's width. */
const PLACEHOLDER_DISC = [
  { diameter: 0.68, color: colors.card },
  { diameter: 0.24, color: colors.inactive },
  { diameter: 0.05, color: colors.card },
];

interface Fill {
  color: string;
  opacity?: number;
}

export interface Painter {
  /** Centres `text` vertically in `rect`. */
  drawText: (text: string, rect: SkRect, style: TextStyle) => void;
  measureTextHeight: (text: string, width: number, style: TextStyle) => number;
  drawRoundedRect: (rect: SkRect, radius: number, fill: Fill) => void;
  drawCircle: (center: SkPoint, radius: number, fill: Fill) => void;
  drawLine: (from: SkPoint, to: SkPoint, strokeWidth: number, fill: Fill) => void;
  drawCover: (rect: SkRect) => void;
  drawLogo: (rect: SkRect) => void;
  /** Applies `opacity` to everything that `drawContent` draws, which must lie inside `bounds`. */
  drawLayer: (bounds: SkRect, opacity: number, drawContent: () => void) => void;
}

function drawWithPaint({ color, opacity = 1 }: Fill, draw: (paint: SkPaint) => void): void {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  draw(paint);
  paint.dispose();
}

export function createPainter(
  canvas: SkCanvas,
  { cover, logo }: SceneAssets,
  { getParagraph }: ParagraphCache,
): Painter {
  function drawRoundedRect(rect: SkRect, radius: number, fill: Fill): void {
    drawWithPaint(fill, (paint) => canvas.drawRRect({ rect, rx: radius, ry: radius }, paint));
  }

  function drawCoverPlaceholder(rect: SkRect): void {
    for (const { diameter, color } of PLACEHOLDER_DISC) {
      const size = diameter * rect.width;
      drawRoundedRect(centerRect(rect, size, size), size / 2, { color });
    }
  }

  return {
    drawRoundedRect,
    drawText(text, rect, style) {
      const paragraph = getParagraph(text, rect.width, style);
      paragraph.paint(canvas, rect.x, rect.y + (rect.height - paragraph.getHeight()) / 2);
    },
    measureTextHeight: (text, width, style) => getParagraph(text, width, style).getHeight(),
    drawCircle: ({ x, y }, radius, fill) =>
      drawWithPaint(fill, (paint) => canvas.drawCircle(x, y, radius, paint)),
    drawLine(from, to, strokeWidth, fill) {
      drawWithPaint(fill, (paint) => {
        paint.setStrokeWidth(strokeWidth);
        paint.setStrokeCap(StrokeCap.Round);
        canvas.drawLine(from.x, from.y, to.x, to.y, paint);
      });
    },
    drawCover(rect) {
      canvas.save();
      canvas.clipRRect({ rect, rx: COVER_RADIUS, ry: COVER_RADIUS }, ClipOp.Intersect, true);
      canvas.drawColor(Skia.Color(colors.control));
      if (cover) drawCroppedImage(canvas, cover, rect);
      else drawCoverPlaceholder(rect);
      canvas.restore();
    },
    drawLogo: (rect) => drawCroppedImage(canvas, logo, rect),
    drawLayer(bounds, opacity, drawContent) {
      if (opacity === 1) return drawContent();
      // On a phone, `saveLayer` reads a plain object's rectangle after freeing it, so it gets a Skia one.
      const layerRect = Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height);
      drawWithPaint({ color: colors.page, opacity }, (paint) => canvas.saveLayer(paint, layerRect));
      drawContent();
      canvas.restore();
    },
  };
}
