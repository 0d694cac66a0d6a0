import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Tells the user what to do next. */
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <Column align="center" justify="center" style={styles.iconCircle}>
        <Icon name={icon} size={28} color={colors.textSecondary} />
      </Column>
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color={colors.textSecondary} align="center">
          {message}
        </Text>
      </Column>
      {action && (
        <Column style={styles.action}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.section, paddingHorizontal: spacing.sm },
  iconCircle: { width: 64, height: 64, borderRadius: radii.full, backgroundColor: colors.raised },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 168 },
});
