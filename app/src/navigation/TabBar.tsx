import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Icon, Row, Text, Touchable } from '../components/ui';
import { useInbox } from '../hooks/useInbox';
import { colors, spacing, typography } from '../theme';
import { formatBadgeCount } from '../utils/formatNumbers';

const TAB_ICONS = {
  Discover: 'compass',
  Search: 'search',
  Leagues: 'trophy',
  Activity: 'notifications',
  Profile: 'person',
} as const;
type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Leagues: inbox.data?.duelMoves,
    Activity: inbox.data?.unread,
  };

  function selectTab(name: TabName): void {
    navigation.navigate(name, undefined, { merge: true });
    // Without push permission, nothing else reports a new challenge while the app stays open.
    void inbox.refetch();
  }

  return (
    <Row role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(state.routeNames as TabName[]).map((name, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.textMuted;
        const badgeCount = badgeCounts[name] ?? 0;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, count: badgeCount }) : label}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon
              name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
              size={22}
              color={color}
            />
            <Text variant="captionStrong" color={color} isFigure numberOfLines={1} style={styles.label}>
              {label}
            </Text>
            <View style={styles.badge}>
              {badgeCount > 0 && <Badge label={formatBadgeCount(badgeCount)} />}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', paddingVertical: spacing.sm },
  label: { fontSize: typography.label.fontSize },
  badge: { position: 'absolute', top: spacing.xs, left: '56%' },
});
