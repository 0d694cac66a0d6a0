/** A countdown: each track takes the card in turn and then joins the list below, until the top one is left. */
import { formatScore } from '@runback/core/score';
import type { SkRect } from '@shopify/react-native-skia';
import { t } from 'i18next';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import { colors, getScoreColor } from '../../../theme';
import { createRow, getBottom, insetRect, splitColumns } from '../geometry';
import type { Painter } from '../painter';
import type { VideoScene } from '../scene';
import type { ScoredTrack, SharedRating } from '../sharedRating';
import { createTimeline } from '../timeline';
import { drawScoreHeader, layOutScoreScene } from './headers';
import { drawLabel, drawPanel, drawTrackRow, PANEL_RADIUS } from './parts';

const ANNOUNCEMENT_SECONDS = 1.5;
const TOP_TRACK_SECONDS = 3;

const LABEL_HEIGHT = 64;
const CARD_HEIGHT = 240;
const ROW_HEIGHT = 88;
const ROW_GAP = 16;
const MAX_ROW_COUNT = 5;

function drawCard(painter: Painter, track: ScoredTrack, rank: number, rect: SkRect): void {
  const isTop = rank === 1;
  const rankText = t('share.frame.rank', { rank });
  const [rankRect, titleRect, scoreRect] = splitColumns(insetRect(rect, 40), 54 * rankText.length + 28, 184);
  const color = isTop ? colors.onAccent : colors.text;

  if (isTop) painter.drawRoundedRect(rect, PANEL_RADIUS, { color: getScoreColor(track.value) });
  painter.drawText(rankText, rankRect, { size: 80, isBold: true, color });
  painter.drawText(track.title, titleRect, { size: 50, isBold: true, maxLines: 3, color });
  painter.drawText(formatScore(track.value), scoreRect, {
    size: 68,
    isBold: true,
    align: 'right',
    color: isTop ? color : getScoreColor(track.value),
  });
}

/** `ranking` has the top track first. */
export function createRankRevealScene(rating: SharedRating, ranking: ScoredTrack[]): VideoScene {
  const countdownLength = Math.max(0, ranking.length - 1);
  const rowCount = Math.min(MAX_ROW_COUNT, countdownLength);
  const { headerRect, bodyRect } = layOutScoreScene(
    LABEL_HEIGHT + CARD_HEIGHT + rowCount * (ROW_GAP + ROW_HEIGHT),
  );
  const labelRect = createRow(bodyRect.y, LABEL_HEIGHT - ROW_GAP);
  const cardRect = createRow(bodyRect.y + LABEL_HEIGHT, CARD_HEIGHT);
  const timeline = createTimeline(countdownLength, [ANNOUNCEMENT_SECONDS, TOP_TRACK_SECONDS]);

  /** `rowIndex` is fractional while a row moves. */
  function getRowRect(rowIndex: number): SkRect {
    return createRow(getBottom(cardRect) + ROW_GAP + rowIndex * (ROW_GAP + ROW_HEIGHT), ROW_HEIGHT);
  }

  /** Draws the tracks below `cardRank`. They move down one row, and the one that leaves the list fades out. */
  function drawRows(painter: Painter, cardRank: number, progress: number): void {
    for (const [index, track] of ranking.slice(cardRank, cardRank + rowCount + 1).entries()) {
      const rect = getRowRect(clamp(index - 1 + progress, 0, rowCount - 1));
      const opacity = Math.min(1, index + progress, rowCount - index + 1 - progress);
      if (opacity === 0) continue;
      const rankedTrack = { ...track, number: cardRank + index + 1 };
      painter.drawLayer(rect, opacity, () => drawTrackRow(painter, rankedTrack, insetRect(rect, 40), 38));
    }
  }

  function drawFrame(painter: Painter, frameIndex: number): void {
    const { stepIndex, progress } = timeline.getPosition(frameIndex);
    const isAnnouncement = stepIndex === countdownLength;
    const isRevealed = stepIndex > countdownLength;
    const rank = Math.max(1, ranking.length - stepIndex);
    const track = ranking[rank - 1];

    drawLabel(painter, t(isRevealed ? 'share.frame.topTrack' : 'share.frame.ranking'), labelRect);
    drawRows(painter, rank, isRevealed ? 1 : progress);
    painter.drawLayer(cardRect, progress, () => {
      if (isAnnouncement)
        painter.drawText(t('share.frame.announcement'), cardRect, {
          size: 56,
          isBold: true,
          align: 'center',
        });
      else if (track) drawCard(painter, track, rank, cardRect);
    });
  }

  return {
    drawStatic(painter) {
      drawScoreHeader(painter, rating, headerRect);
      for (const rect of [cardRect, ...range(rowCount).map(getRowRect)]) drawPanel(painter, rect);
    },
    animation: { timeline, drawFrame, bounds: bodyRect },
  };
}
