import type { ListTier } from '@runback/core/albumList';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Column, Text } from '../ui';

const TIER_COLORS: Record<ListTier, string> = {
  S: colors.gold,
  A: colors.accent,
  B: colors.opponent,
  C: colors.warning,
  D: colors.danger,
};

/** A tier's letter on its colour. It stretches to the height of its row. */
export function TierMarker({ tier }: { tier: ListTier }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column
      accessible
      role="heading"
      aria-label={t('lists.tier', { tier })}
      align="center"
      justify="center"
      style={[styles.marker, { backgroundColor: TIER_COLORS[tier] }]}
    >
      <Text variant="title" color={colors.onAccent} isFigure>
        {tier}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { width: 44, alignSelf: 'stretch', paddingVertical: spacing.xs, borderRadius: radii.sm },
});
