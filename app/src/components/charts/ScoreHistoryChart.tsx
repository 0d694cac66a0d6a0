/** A line chart of scores in time order. Points are evenly spaced, so edits made minutes apart stay readable. */
import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { colors, getScoreColor } from '../../theme';
import { formatDate } from '../../utils/formatTime';
import { Row, Text } from '../ui';

const CHART_HEIGHT = 112;
const PADDING = { horizontal: 20, top: 28, bottom: 12 };
const MAX_LABELLED_POINTS = 7;

export function ScoreHistoryChart({ history }: { history: { score: number; at: string }[] }): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const scores = history.map(({ score }) => score);
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  const scoreRange = Math.max(1, maxScore - minScore);
  const baselineScore = (minScore + maxScore - scoreRange) / 2;
  const stepX = (width - 2 * PADDING.horizontal) / Math.max(1, history.length - 1);

  const points = history.map((entry, index) => ({
    ...entry,
    index,
    x: PADDING.horizontal + index * stepX,
    y:
      CHART_HEIGHT -
      PADDING.bottom -
      ((entry.score - baselineScore) / scoreRange) * (CHART_HEIGHT - PADDING.top - PADDING.bottom),
  }));
  const endPoints = points.filter(({ index }) => index === 0 || index === points.length - 1);
  const labelledPoints = points.length <= MAX_LABELLED_POINTS ? points : endPoints;

  return (
    <View
      onLayout={onLayout}
      accessible
      role="img"
      aria-label={labelledPoints
        .map(({ score, at }) => `${formatDate(at)}: ${formatScore(score)}`)
        .join('; ')}
    >
      <Svg width="100%" height={CHART_HEIGHT}>
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accentMuted}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {labelledPoints.map(({ index, x, y, score }) => (
          <Circle key={index} cx={x} cy={y} r={4} fill={getScoreColor(score)} />
        ))}
      </Svg>
      {labelledPoints.map(({ index, x, y, score }) => (
        <Text
          key={index}
          variant="captionStrong"
          align="center"
          isFigure
          style={[styles.pointLabel, { left: x - PADDING.horizontal, top: y - PADDING.top }]}
        >
          {formatScore(score)}
        </Text>
      ))}
      <Row justify="space-between">
        {endPoints.map(({ index, at }) => (
          <Text key={index} variant="caption">
            {formatDate(at)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pointLabel: { position: 'absolute', width: 2 * PADDING.horizontal },
});
