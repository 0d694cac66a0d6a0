/** One step for each track, in which the running mean moves, and then the saved album score. */
import { albumScore, isClassic, nearestScore, scoreGap } from '@runback/core/score';
import { t } from 'i18next';
import { colors, getScoreColor } from '../../../theme';
import { formatOptionalScore, formatScoreGap } from '../../../utils/formatNumbers';
import { createRow, getBottom, insetRect, interpolateValue, splitColumns } from '../geometry';
import type { Painter } from '../painter';
import type { VideoScene } from '../scene';
import { rankTracks, type SharedRating } from '../sharedRating';
import { createTimeline } from '../timeline';
import { createAverageChart } from './averageChart';
import { drawCenteredHeader } from './headers';
import { drawBadge, drawLabel, drawPanel, drawTrackRow } from './parts';

const FINAL_SCORE_SECONDS = 3;

const LABEL_ROW = createRow(1036, 48);
const SCORE_ROW = createRow(1084, 204);
const PANEL = createRow(1300, 280);
const TRACK_ROW = insetRect(createRow(1316, 80), 40);
const CHART_RECT = insetRect(createRow(1414, 134), 36);

function drawScore(painter: Painter, score: number | null): void {
  const style = { size: 200, isBold: true, isFigure: true, letterSpacing: -6, color: getScoreColor(score) };
  painter.drawText(formatOptionalScore(score), SCORE_ROW, { ...style, align: 'center' });
}

function drawRunningMean(painter: Painter, from: number | null, to: number | null, progress: number): void {
  drawLabel(painter, t('share.frame.runningAverage'), LABEL_ROW, { align: 'center' });
  if (from === null || to === null || from === to) {
    drawScore(painter, to);
    return;
  }

  drawScore(painter, nearestScore(interpolateValue(from, to, progress)));
  const [, , gapRect] = splitColumns(SCORE_ROW, 0, 220);
  const gapStyle = { size: 48, isBold: true, color: to > from ? colors.accent : colors.danger };
  painter.drawLayer(gapRect, progress, () =>
    painter.drawText(formatScoreGap(scoreGap(to, from)), gapRect, gapStyle),
  );
}

function drawFinalScore(painter: Painter, { score, tracks }: SharedRating, progress: number): void {
  drawScore(painter, score);
  painter.drawLayer(LABEL_ROW, progress, () => {
    if (isClassic(score)) drawBadge(painter, t('common.classic'), LABEL_ROW, colors.gold);
    else drawLabel(painter, t('share.frame.finalScore'), LABEL_ROW, { align: 'center', color: colors.text });
  });

  const [topTrack] = rankTracks(tracks);
  if (!topTrack) return;
  const caption = t('share.frame.topTrackIs', { title: topTrack.title });
  painter.drawLayer(TRACK_ROW, progress, () =>
    painter.drawText(caption, TRACK_ROW, { size: 38, align: 'center' }),
  );
}

export function createLiveAverageScene(rating: SharedRating): VideoScene {
  const values = rating.tracks.map(({ value }) => value);
  const columns = values.map((value, index) => ({ value, mean: albumScore(values.slice(0, index + 1)) }));
  const chart = createAverageChart(columns, CHART_RECT);
  const timeline = createTimeline(values.length, [FINAL_SCORE_SECONDS]);

  function getMean(stepIndex: number): number | null {
    return columns[stepIndex]?.mean ?? null;
  }

  function drawFrame(painter: Painter, frameIndex: number): void {
    const position = timeline.getPosition(frameIndex);
    const { stepIndex, progress } = position;
    const track = rating.tracks[stepIndex];
    chart.drawColumns(painter, position);
    if (track) {
      drawRunningMean(painter, getMean(stepIndex - 1), getMean(stepIndex), progress);
      painter.drawLayer(TRACK_ROW, progress, () => drawTrackRow(painter, track, TRACK_ROW, 44));
    } else {
      drawFinalScore(painter, rating, progress);
    }
  }

  return {
    drawStatic(painter) {
      drawCenteredHeader(painter, rating);
      drawPanel(painter, PANEL);
      chart.drawEmptySlots(painter);
    },
    animation: { timeline, drawFrame, bounds: createRow(LABEL_ROW.y, getBottom(PANEL) - LABEL_ROW.y) },
  };
}
