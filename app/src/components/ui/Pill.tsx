import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  color?: string;
}

/** A short status or figure. It is not pressable. */
export function Pill({ label, icon, color = colors.textSecondary }: PillProps): ReactNode {
  return (
    <Row gap="xs" style={styles.pill}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} isFigure>
        {label}
      </Text>
    </Row>
  );
}

/** A small solid marker beside a name or a score. */
export function Badge({ label, color = colors.accent }: Omit<PillProps, 'icon'>): ReactNode {
  return (
    <Row justify="center" style={[styles.badge, { backgroundColor: color }]}>
      <Text variant="label" color={colors.onAccent} isFigure style={styles.badgeText}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    backgroundColor: colors.control,
    borderRadius: radii.full,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  badge: { minWidth: 18, borderRadius: radii.full, paddingHorizontal: 6 },
  badgeText: { letterSpacing: 0.2, fontWeight: '700' },
});
