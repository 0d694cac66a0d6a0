import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';

const CHART_HEIGHT = 80;
const MIN_BAR_HEIGHT = 2;
const MAX_LABEL_COUNT = 14;

export interface Bar {
  label: string;
  /** `null` draws no bar. */
  value: number | null;
  color?: string;
  /** A second value, drawn as a line across the bar. */
  markerValue?: number | null;
  /** Displayed at the baseline when there is room. */
  annotation?: string;
}

interface BarChartProps {
  bars: Bar[];
  /** The value at the top of the chart. The default is the largest value. */
  maxValue?: number;
  accessibilityLabel: string;
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <Text color={colors.textMuted} align="center" isFigure style={styles.label}>
      {text}
    </Text>
  );
}

export function BarChart({ bars, maxValue, accessibilityLabel }: BarChartProps): ReactNode {
  const pointsPerUnit = CHART_HEIGHT / (maxValue ?? Math.max(1, ...bars.map(({ value }) => value ?? 0)));
  const labelInterval = Math.ceil(bars.length / MAX_LABEL_COUNT);

  return (
    <Row align="flex-start" accessible role="img" aria-label={accessibilityLabel}>
      {bars.map(({ label, value, color = colors.accentMuted, markerValue, annotation }, index) => (
        <Column key={index} fill gap="xs" align="center">
          <Column align="center" justify="flex-end" style={styles.plot}>
            {value !== null && (
              <View
                style={[
                  styles.bar,
                  { height: Math.max(MIN_BAR_HEIGHT, value * pointsPerUnit), backgroundColor: color },
                ]}
              />
            )}
            {annotation !== undefined && labelInterval === 1 && <AxisLabel text={annotation} />}
            {typeof markerValue === 'number' && (
              <View style={[styles.marker, { bottom: markerValue * pointsPerUnit - 1.5 }]} />
            )}
          </Column>
          {index % labelInterval === 0 && <AxisLabel text={label} />}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { width: '80%', maxWidth: 48, height: CHART_HEIGHT },
  bar: { width: '100%', borderRadius: spacing.xs },
  marker: {
    position: 'absolute',
    width: '100%',
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
  label: { width: 32, fontSize: typography.label.fontSize, lineHeight: typography.label.lineHeight },
});
