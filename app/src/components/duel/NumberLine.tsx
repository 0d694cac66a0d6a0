/** Both entries and the community's score on one axis, zoomed to fit the three. Adjacent text gives the figures. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { colors, spacing } from '../../theme';

const HEIGHT = 48;
const CENTER_Y = HEIGHT / 2;
const MIN_SCORE_RANGE = 0.5;

/** The part of the width between the lowest and the highest score. */
const PLOT_FRACTION = 0.7;

/** The vertical offset of each entry when both are on the same side of the target. */
const OVERLAP_OFFSET = 7;

interface NumberLineProps {
  myScore: number;
  rivalScore: number;
  targetScore: number;
}

export function NumberLine({ myScore, rivalScore, targetScore }: NumberLineProps): ReactNode {
  const { width, onLayout } = useLayoutWidth();
  const minScore = Math.min(myScore, rivalScore, targetScore);
  const maxScore = Math.max(myScore, rivalScore, targetScore);
  const pointsPerScore = (width * PLOT_FRACTION) / Math.max(MIN_SCORE_RANGE, maxScore - minScore);

  function getX(score: number): number {
    return width / 2 + (score - (minScore + maxScore) / 2) * pointsPerScore;
  }

  const targetX = getX(targetScore);
  const offset = (myScore - targetScore) * (rivalScore - targetScore) >= 0 ? OVERLAP_OFFSET : 0;
  const entries = [
    { x: getX(rivalScore), y: CENTER_Y + offset, color: colors.opponent },
    { x: getX(myScore), y: CENTER_Y - offset, color: colors.accent },
  ];
  return (
    <View aria-hidden onLayout={onLayout} style={styles.container}>
      <Svg width="100%" height={HEIGHT}>
        <Line
          x1={2}
          x2={width - 2}
          y1={CENTER_Y}
          y2={CENTER_Y}
          stroke={colors.control}
          strokeWidth={4}
          strokeLinecap="round"
        />
        {entries.map(({ x, y, color }) => (
          <Line key={color} x1={x} x2={targetX} y1={y} y2={y} stroke={color} strokeWidth={4} />
        ))}
        {entries.map(({ x, y, color }) => (
          <Circle key={color} cx={x} cy={y} r={8} fill={color} />
        ))}
        <Line
          x1={targetX}
          x2={targetX}
          y1={8}
          y2={HEIGHT - 8}
          stroke={colors.text}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.sm, marginHorizontal: spacing.sm },
});
