import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accent, color: colors.onAccent },
  secondary: { backgroundColor: colors.raised, color: colors.text },
  tonal: { backgroundColor: colors.control, color: colors.accent },
  danger: { backgroundColor: colors.danger, color: colors.onAccent },
};

const SIZES = {
  small: { minHeight: 36, borderRadius: radii.full, paddingHorizontal: spacing.lg },
  medium: { minHeight: 48, borderRadius: radii.md, paddingHorizontal: spacing.md },
  large: { minHeight: 56, borderRadius: radii.lg, paddingHorizontal: spacing.lg },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. */
  requiresNetwork?: boolean;
  /** Shares the free width of a row with its siblings. */
  fill?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    accessibilityLabel = label,
    variant = 'primary',
    size = 'medium',
    icon,
    isLoading = false,
  } = props;
  const isOnline = useIsOnline();
  const isDisabled = isLoading || Boolean(props.isDisabled) || (Boolean(props.requiresNetwork) && !isOnline);
  const { backgroundColor, color } = VARIANTS[variant];

  return (
    <Touchable
      onPress={props.onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={props.fill && styles.fill}
    >
      <Row gap="sm" justify="center" style={[styles.surface, SIZES[size], { backgroundColor }]}>
        {isLoading && <ActivityIndicator color={color} size="small" aria-hidden />}
        {!isLoading && icon && <Icon name={icon} size={18} color={color} />}
        <Text variant={size === 'small' ? 'captionStrong' : 'bodyStrong'} color={color} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  surface: { minWidth: TOUCH_TARGET_SIZE, paddingVertical: spacing.xs },
});
