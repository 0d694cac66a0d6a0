/** Flex containers whose gaps come from the spacing scale. */
import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, fill && styles.fill, style]} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
});
