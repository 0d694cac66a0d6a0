import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowFrameProps {
  leading?: ReactNode;
  /** Non-interactive content at the trailing edge, inside the pressable area. */
  trailing?: ReactNode;
  /** A control at the trailing edge, outside the pressable area so that screen readers can reach it. */
  action?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The layout of a list row, with arbitrary content. */
export function RowFrame({
  leading,
  trailing,
  action,
  onPress,
  style,
  children,
}: PropsWithChildren<RowFrameProps>): ReactNode {
  const content = (
    <Row gap="md" style={styles.content}>
      {leading}
      <Column fill>{children}</Column>
      {trailing}
    </Row>
  );
  return (
    <Row gap="sm" style={style}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {action}
    </Row>
  );
}

export interface ListRowProps extends RowFrameProps {
  title: string;
  titleColor?: string;
  /** A string, or nested `Text`. */
  subtitle?: ReactNode;
}

export function ListRow({ title, titleColor, subtitle, ...frameProps }: ListRowProps): ReactNode {
  return (
    <RowFrame {...frameProps}>
      <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" numberOfLines={3}>
          {subtitle}
        </Text>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  content: { minHeight: 48, paddingVertical: spacing.sm },
});
