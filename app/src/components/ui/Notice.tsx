import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  icon: IconName;
  iconColor?: string;
  message: string;
  action?: TextButtonProps;
}

/** An inline message, with an optional action. */
export function Notice({ icon, iconColor = colors.textSecondary, message, action }: NoticeProps): ReactNode {
  return (
    <Row gap="md" style={styles.notice}>
      <Icon name={icon} size={18} color={iconColor} />
      <Text variant="caption" color={colors.text} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { backgroundColor: colors.raised, borderRadius: radii.md, paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.md },
});
