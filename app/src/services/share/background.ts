/** The blurred, darkened cover behind every scene. */
import { type SkCanvas, Skia, type SkImage, TileMode } from '@shopify/react-native-skia';
import { colors } from '../../theme';
import { FRAME_SIZE } from './geometry';
import { drawCroppedImage, drawToImage } from './images';

/** The blur runs at a tenth of the frame's size, which looks the same once enlarged. */
const BLUR_RECT = { x: 0, y: 0, width: FRAME_SIZE.width / 10, height: FRAME_SIZE.height / 10 };
const BLUR_SIGMA = 14;

/** The page colour at 70% and 94% opacity, from top to bottom. Text stays legible over a white cover. */
const SCRIM_COLORS = [`${colors.page}B3`, `${colors.page}F0`];

function drawBlurredCover(canvas: SkCanvas, cover: SkImage): void {
  const filter = Skia.ImageFilter.MakeBlur(BLUR_SIGMA, BLUR_SIGMA, TileMode.Clamp);
  const paint = Skia.Paint();
  paint.setImageFilter(filter);
  const thumbnail = drawToImage(BLUR_RECT, (thumbnailCanvas) =>
    drawCroppedImage(thumbnailCanvas, cover, BLUR_RECT),
  );
  canvas.drawImage(thumbnail, 0, 0, paint);
  [thumbnail, paint, filter].forEach((resource) => resource.dispose());
}

function drawScrim(canvas: SkCanvas): void {
  const shader = Skia.Shader.MakeLinearGradient(
    { x: 0, y: 0 },
    { x: 0, y: BLUR_RECT.height },
    SCRIM_COLORS.map((color) => Skia.Color(color)),
    null,
    TileMode.Clamp,
  );
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPaint(paint);
  [paint, shader].forEach((resource) => resource.dispose());
}

export function drawBackground(canvas: SkCanvas, cover: SkImage | null): void {
  const background = drawToImage(BLUR_RECT, (backgroundCanvas) => {
    backgroundCanvas.drawColor(Skia.Color(colors.inactive));
    if (cover) drawBlurredCover(backgroundCanvas, cover);
    drawScrim(backgroundCanvas);
  });
  drawCroppedImage(canvas, background, { x: 0, y: 0, ...FRAME_SIZE });
  background.dispose();
}
