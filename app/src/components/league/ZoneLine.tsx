import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName, Row, Text } from '../ui';

/** The labelled promotion or relegation line in a league table. */
export function ZoneLine({
  icon,
  label,
  color,
}: {
  icon: IconName;
  label: string;
  color: string;
}): ReactNode {
  const line = <View style={[styles.line, { backgroundColor: color }]} />;
  return (
    <Row gap="xs" style={styles.container}>
      {line}
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xs },
  line: { flex: 1, height: 1, opacity: 0.6 },
});
