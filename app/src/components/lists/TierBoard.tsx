/** A saved tier list: one row of covers for each tier. */
import { useNavigation } from '@react-navigation/native';
import { LIST_TIERS } from '@runback/core/albumList';
import type { ListItem } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing, typography } from '../../theme';
import { Cover } from '../album/Cover';
import { Column, Row, Section, Text, Touchable } from '../ui';
import { TierMarker } from './TierMarker';

const COVER_SIZE = 72;

function CoverGrid({ items }: { items: ListItem[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row gap="sm" align="flex-start" style={styles.grid}>
      {items.map(({ album }) => (
        <Touchable
          key={album.id}
          onPress={() => navigation.navigate('Album', { id: album.id })}
          style={styles.album}
        >
          <Cover path={album.coverUrl} size={COVER_SIZE} />
          <Text variant="caption" numberOfLines={2} style={styles.title}>
            {album.title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function TierBoard({ items }: { items: ListItem[] }): ReactNode {
  const { t } = useTranslation();
  const unrankedItems = items.filter((item) => item.tier === null);
  return (
    <Column gap="sm">
      {LIST_TIERS.map((tier) => (
        <Row key={tier} role="group" aria-label={t('lists.tier', { tier })} gap="sm" style={styles.tier}>
          <TierMarker tier={tier} />
          <Column fill>
            <CoverGrid items={items.filter((item) => item.tier === tier)} />
          </Column>
        </Row>
      ))}
      {unrankedItems.length > 0 && (
        <Section title={t('lists.unranked')}>
          <CoverGrid items={unrankedItems} />
        </Section>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tier: { backgroundColor: colors.card, borderRadius: radii.lg, padding: spacing.sm },
  grid: { flexWrap: 'wrap' },
  title: { fontSize: typography.label.fontSize, lineHeight: typography.label.lineHeight },
  album: { width: COVER_SIZE, gap: spacing.xs },
});
