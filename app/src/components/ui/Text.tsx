import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { colors, MAX_FIGURE_SCALE, type TextVariant, typography } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Uses equal-width digits, for numbers that change or align in a column. */
  isFigure?: boolean;
}

export function Text({
  variant = 'body',
  color,
  align = 'left',
  isFigure = false,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={isFigure ? MAX_FIGURE_SCALE : undefined}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { textAlign: align },
        color !== undefined && { color },
        isFigure && styles.figure,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1 },
  figure: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
