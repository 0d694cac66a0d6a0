/** The elements that several scenes share. */
import type { SkRect } from '@shopify/react-native-skia';
import { colors, getScoreColor } from '../../../theme';
import { formatTrackValue } from '../../../utils/formatNumbers';
import { centerRect, splitColumns } from '../geometry';
import type { Painter } from '../painter';
import type { TextStyle } from '../paragraphCache';
import type { SharedTrack } from '../sharedRating';

export const BADGE_SIZE = { width: 184, height: 48 } as const;
export const PANEL_RADIUS = 36;

export function drawLabel(painter: Painter, text: string, rect: SkRect, style?: Partial<TextStyle>): void {
  const labelStyle = { size: 26, isBold: true, letterSpacing: 3, color: colors.textSecondary, ...style };
  painter.drawText(text.toUpperCase(), rect, labelStyle);
}

export function drawPanel(painter: Painter, rect: SkRect): void {
  painter.drawRoundedRect(rect, PANEL_RADIUS, { color: colors.text, opacity: 0.07 });
}

/** Centres the badge in `rect`. */
export function drawBadge(painter: Painter, text: string, rect: SkRect, color: string): void {
  const badgeRect = centerRect(rect, BADGE_SIZE.width, BADGE_SIZE.height);
  painter.drawRoundedRect(badgeRect, BADGE_SIZE.height / 2, { color });
  drawLabel(painter, text, badgeRect, { color: colors.onAccent, align: 'center' });
}

/** Draws a number, a title and a value in one line. The columns scale with `size`. */
export function drawTrackRow(painter: Painter, track: SharedTrack, rect: SkRect, size: number): void {
  const { number, title, value } = track;
  const digitCount = Math.max(2, String(number).length);
  const [numberRect, titleRect, valueRect] = splitColumns(rect, size * (0.65 * digitCount + 0.5), size * 2.7);
  painter.drawText(String(number), numberRect, { size, isFigure: true, color: colors.textSecondary });
  painter.drawText(title, titleRect, { size, color: value === null ? colors.textSecondary : colors.text });
  painter.drawText(formatTrackValue(value), valueRect, {
    size,
    isBold: true,
    isFigure: true,
    align: 'right',
    color: value === null ? colors.textSecondary : getScoreColor(value),
  });
}
