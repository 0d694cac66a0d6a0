/** The top of every scene: the app's name, the user's handle, the cover and the album's name. */
import { formatScore, isClassic } from '@runback/core/score';
import type { SkRect } from '@shopify/react-native-skia';
import { t } from 'i18next';
import { colors, getScoreColor } from '../../../theme';
import { centerRect, createRow, getBottom, SAFE_AREA, splitColumns } from '../geometry';
import type { Painter } from '../painter';
import type { TextStyle } from '../paragraphCache';
import type { SharedRating } from '../sharedRating';
import { BADGE_SIZE, drawBadge } from './parts';

const GAP = 36;
const BRAND_ROW = createRow(SAFE_AREA.y, 54);
const CONTENT_AREA = createRow(getBottom(BRAND_ROW) + GAP, SAFE_AREA.height - BRAND_ROW.height - GAP);
const CENTERED_COVER_SIZE = 480;
const SIDE_COVER_SIZE = 360;
const ARTIST_HEIGHT = 50;
const TITLE_SIZES = { large: 58, small: 40 };

/** The tallest body that fits below a score header. */
export const MAX_BODY_HEIGHT = CONTENT_AREA.height - SIDE_COVER_SIZE - GAP;

function drawBrandRow(painter: Painter, handle: string, rect: SkRect): void {
  const [logoRect, nameRect, handleRect] = splitColumns(rect, 66, 620);
  painter.drawLogo({ ...logoRect, width: logoRect.height });
  painter.drawText(t('common.appName'), nameRect, { size: 40, isBold: true });
  painter.drawText(t('share.frame.handle', { handle }), handleRect, { size: 34, align: 'right' });
}

/** Centres the title and the artist vertically in `rect`. A title that does not fit gets the small size. */
function drawAlbumName(
  painter: Painter,
  { title, artistCredit }: SharedRating['album'],
  rect: SkRect,
  { align, maxLines }: Pick<TextStyle, 'align' | 'maxLines'>,
): void {
  const largeStyle = { size: TITLE_SIZES.large, isBold: true, align, maxLines };
  const fitsLarge = painter.measureTextHeight(title, rect.width, largeStyle) + ARTIST_HEIGHT <= rect.height;
  const titleStyle = fitsLarge ? largeStyle : { ...largeStyle, size: TITLE_SIZES.small };
  const titleHeight = painter.measureTextHeight(title, rect.width, titleStyle);

  const titleRect = { ...centerRect(rect, rect.width, titleHeight + ARTIST_HEIGHT), height: titleHeight };
  const artistRect = { ...rect, y: getBottom(titleRect), height: ARTIST_HEIGHT };
  painter.drawText(title, titleRect, titleStyle);
  painter.drawText(artistCredit, artistRect, { size: 34, color: colors.textSecondary, align });
}

/** A large centred cover, for scenes that draw the score themselves. It ends at y = 1020. */
export function drawCenteredHeader(
  painter: Painter,
  { album, handle }: Pick<SharedRating, 'album' | 'handle'>,
): void {
  const coverRow = createRow(CONTENT_AREA.y, CENTERED_COVER_SIZE);
  drawBrandRow(painter, handle, BRAND_ROW);
  painter.drawCover(centerRect(coverRow, CENTERED_COVER_SIZE, CENTERED_COVER_SIZE));
  drawAlbumName(painter, album, createRow(getBottom(coverRow) + 10, 170), { align: 'center', maxLines: 2 });
}

/** Centres a score header and a body of `bodyHeight` vertically, so that a short album leaves no gap below. */
export function layOutScoreScene(bodyHeight: number): { headerRect: SkRect; bodyRect: SkRect } {
  const headerRect = createRow(CONTENT_AREA.y + (MAX_BODY_HEIGHT - bodyHeight) / 2, SIDE_COVER_SIZE);
  return { headerRect, bodyRect: createRow(getBottom(headerRect) + GAP, bodyHeight) };
}

/** The cover beside the album's name and score. `rect` comes from `layOutScoreScene`. */
export function drawScoreHeader(
  painter: Painter,
  { album, handle, score }: SharedRating,
  rect: SkRect,
): void {
  const [coverRect, , textRect] = splitColumns(rect, SIDE_COVER_SIZE, rect.width - SIDE_COVER_SIZE - GAP);
  const nameRect = { ...textRect, height: 210 };
  const scoreRow = { ...textRect, y: getBottom(nameRect), height: rect.height - nameRect.height };
  const [, scoreRect, badgeRect] = splitColumns(scoreRow, 0, BADGE_SIZE.width);

  drawBrandRow(painter, handle, { ...BRAND_ROW, y: rect.y - GAP - BRAND_ROW.height });
  painter.drawCover(coverRect);
  drawAlbumName(painter, album, nameRect, { align: 'left', maxLines: 3 });
  painter.drawText(formatScore(score), scoreRect, {
    size: 136,
    isBold: true,
    letterSpacing: -3,
    color: getScoreColor(score),
  });
  if (isClassic(score)) drawBadge(painter, t('common.classic'), badgeRect, colors.gold);
}
