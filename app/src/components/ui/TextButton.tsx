import type { ReactNode } from 'react';
import { colors } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  color?: string;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = colors.accent,
  isDisabled,
}: TextButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} aria-label={accessibilityLabel}>
      <Text variant="captionStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
