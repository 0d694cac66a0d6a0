/** A bar for each track's score, with the running mean as a line across them. */
import { MAX_SCORE } from '@runback/core/score';
import type { SkPoint, SkRect } from '@shopify/react-native-skia';
import { colors, getScoreColor } from '../../../theme';
import { getBottom, interpolateValue } from '../geometry';
import type { Painter } from '../painter';
import type { TimelinePosition } from '../timeline';

const MAX_BAR_WIDTH = 120;
const BAR_RADIUS = 8;
const END_POINT_RADIUS = 8;

/** The height of an N/A and of a score of 0. */
const MIN_BAR_HEIGHT = 8;

export interface ChartColumn {
  value: number | null;
  /** The mean up to and including this track. `null` until a track is scored. */
  mean: number | null;
}

interface AverageChart {
  drawEmptySlots: (painter: Painter) => void;
  /** Draws the columns up to the one at `stepIndex`, which grows with `progress`. */
  drawColumns: (painter: Painter, position: TimelinePosition) => void;
}

function drawMeanLine(painter: Painter, points: SkPoint[], strokeWidth: number, color: string): void {
  for (const [index, point] of points.entries()) {
    const nextPoint = points[index + 1];
    if (nextPoint) painter.drawLine(point, nextPoint, strokeWidth, { color });
    else painter.drawCircle(point, END_POINT_RADIUS + strokeWidth / 2, { color });
  }
}

export function createAverageChart(columns: ChartColumn[], rect: SkRect): AverageChart {
  const columnWidth = rect.width / columns.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * 0.76);

  function getPoint(index: number, score: number): SkPoint {
    return {
      x: rect.x + (index + 0.5) * columnWidth,
      y: getBottom(rect) - interpolateValue(MIN_BAR_HEIGHT, rect.height, score / MAX_SCORE),
    };
  }

  function getBarRect(index: number, score: number): SkRect {
    const { x, y } = getPoint(index, score);
    return { x: x - barWidth / 2, y, width: barWidth, height: getBottom(rect) - y };
  }

  function drawBars(painter: Painter, { stepIndex, progress }: TimelinePosition): void {
    for (const [index, { value }] of columns.slice(0, stepIndex + 1).entries()) {
      const score = (value ?? 0) * (index === stepIndex ? progress : 1);
      painter.drawRoundedRect(getBarRect(index, score), BAR_RADIUS, { color: getScoreColor(value) });
    }
  }

  function getMeanPoints({ stepIndex, progress }: TimelinePosition): SkPoint[] {
    const points: SkPoint[] = [];
    for (const [index, { mean }] of columns.slice(0, stepIndex + 1).entries()) {
      if (mean === null) continue;
      const to = getPoint(index, mean);
      const from = points.at(-1) ?? to;
      const fraction = index === stepIndex ? progress : 1;
      points.push({
        x: interpolateValue(from.x, to.x, fraction),
        y: interpolateValue(from.y, to.y, fraction),
      });
    }
    return points;
  }

  return {
    drawEmptySlots(painter) {
      for (const index of columns.keys())
        painter.drawRoundedRect(getBarRect(index, MAX_SCORE), BAR_RADIUS, {
          color: colors.text,
          opacity: 0.06,
        });
    },
    drawColumns(painter, position) {
      const meanPoints = getMeanPoints(position);
      drawBars(painter, position);
      // The dark outline keeps the line visible where it crosses a bright bar.
      drawMeanLine(painter, meanPoints, 11, colors.page);
      drawMeanLine(painter, meanPoints, 5, colors.text);
    },
  };
}
