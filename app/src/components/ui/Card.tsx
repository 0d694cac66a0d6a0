import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Column, type StackProps } from './Stack';

interface CardProps extends StackProps {
  /** Reduces the padding, for rows that have their own. */
  isDense?: boolean;
}

export function Card({ isDense = false, style, ...props }: CardProps): ReactNode {
  return <Column {...props} style={[styles.card, isDense && styles.dense, style]} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.lg, padding: spacing.card },
  dense: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
