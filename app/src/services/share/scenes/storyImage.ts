/** One picture with the score of each track, in one column or two. */
import type { SkRect } from '@shopify/react-native-skia';
import { t } from 'i18next';
import { colors } from '../../../theme';
import { insetRect } from '../geometry';
import type { Scene } from '../scene';
import type { SharedRating } from '../sharedRating';
import { drawScoreHeader, layOutScoreScene, MAX_BODY_HEIGHT } from './headers';
import { drawPanel, drawTrackRow } from './parts';

const MAX_SINGLE_COLUMN_TRACKS = 18;

/** Text in more rows than this would be too small to read on a phone. */
const MAX_LISTED_TRACKS = 40;

const MAX_ROW_HEIGHT = 88;
const PADDING = { x: 36, y: 24 };
const COLUMN_GAP = 36;

export function createStoryImageScene(rating: SharedRating): Scene {
  const { tracks } = rating;
  const cellCount = Math.min(MAX_LISTED_TRACKS, tracks.length);
  const listedTracks = tracks.length > cellCount ? tracks.slice(0, cellCount - 1) : tracks;
  const omittedCount = tracks.length - listedTracks.length;

  const columnCount = cellCount > MAX_SINGLE_COLUMN_TRACKS ? 2 : 1;
  const rowCount = Math.ceil(cellCount / columnCount);
  const rowHeight = Math.min(MAX_ROW_HEIGHT, (MAX_BODY_HEIGHT - 2 * PADDING.y) / rowCount);
  const textSize = Math.min(columnCount === 1 ? 40 : 26, Math.round(rowHeight * 0.62));
  const { headerRect, bodyRect } = layOutScoreScene(rowCount * rowHeight + 2 * PADDING.y);

  function getCellRect(index: number): SkRect {
    const grid = insetRect(bodyRect, PADDING.x, PADDING.y);
    const columnPitch = (grid.width + COLUMN_GAP) / columnCount;
    return {
      x: grid.x + Math.floor(index / rowCount) * columnPitch,
      y: grid.y + (index % rowCount) * rowHeight,
      width: columnPitch - COLUMN_GAP,
      height: rowHeight,
    };
  }

  return {
    drawStatic(painter) {
      drawScoreHeader(painter, rating, headerRect);
      drawPanel(painter, bodyRect);
      listedTracks.forEach((track, index) => drawTrackRow(painter, track, getCellRect(index), textSize));
      if (omittedCount > 0) {
        const style = { size: textSize, color: colors.textSecondary };
        painter.drawText(
          t('share.frame.moreTracks', { count: omittedCount }),
          getCellRect(cellCount - 1),
          style,
        );
      }
    },
  };
}
