import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: string;
  height?: number;
}

/** Decorative: adjacent text states the same progress. */
export function ProgressBar({ fraction, color = colors.accent, height = 4 }: ProgressBarProps): ReactNode {
  return (
    <View style={styles.track}>
      <View style={{ width: `${clamp(fraction, 0, 1) * 100}%`, height, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    backgroundColor: colors.control,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
