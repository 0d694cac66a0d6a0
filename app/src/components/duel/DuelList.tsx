/** My duels, grouped by whose move it is, below this season's record. */
import { useNavigation } from '@react-navigation/native';
import { type DuelRecord, type ListedDuel, listDuels } from '@runback/core/api/duels';
import groupBy from 'lodash/groupBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlbumPrefetch } from '../../hooks/useAlbumPrefetch';
import { ALWAYS_STALE } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { colors, spacing } from '../../theme';
import { formatRecord } from '../../utils/duelText';
import { Button, Chevron, EmptyState, PagedList, Row, Section, Text, Touchable } from '../ui';
import { DuelCard } from './DuelCard';

const DUEL_GROUPS = ['myMove', 'waiting', 'finished'] as const;
type DuelGroup = (typeof DUEL_GROUPS)[number];

function getGroup({ ending, isMyMove, isRevealed }: ListedDuel): DuelGroup {
  if (ending === null) return isMyMove ? 'myMove' : 'waiting';
  return ending === 'settled' && !isRevealed ? 'myMove' : 'finished';
}

function SeasonRecord({ record }: { record: DuelRecord }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" justify="space-between" style={styles.header}>
      <Touchable accessibilityHint={t('duels.rivalries')} onPress={() => navigation.navigate('Rivalries')}>
        <Row>
          <Text variant="label">{t('duels.thisSeason')}</Text>
          <Chevron />
        </Row>
        <Text variant="heading" isFigure>
          {formatRecord(record)}
        </Text>
      </Touchable>
      <Button
        icon="flash"
        label={t('duels.new')}
        requiresNetwork
        onPress={() => navigation.navigate('NewDuel')}
      />
    </Row>
  );
}

export function DuelList(): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(listDuels, { query: {} }, ALWAYS_STALE);
  const openDuels = pages.firstPage?.open ?? [];
  const duelsByGroup = groupBy([...openDuels, ...pages.items], getGroup);
  useAlbumPrefetch(openDuels.flatMap(({ album }) => album?.id ?? []));

  return (
    <PagedList
      pages={pages}
      items={DUEL_GROUPS.flatMap((group) => (duelsByGroup[group] ? [group, ...duelsByGroup[group]] : []))}
      getKey={(item) => (typeof item === 'string' ? item : item.id)}
      getType={(item) => typeof item}
      header={pages.firstPage && <SeasonRecord record={pages.firstPage.records.all} />}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <Section
            title={t(`duels.group.${item}`)}
            titleColor={item === 'myMove' ? colors.accent : undefined}
          />
        ) : (
          <DuelCard duel={item} />
        )
      }
      empty={
        <EmptyState icon="flash-outline" title={t('duels.emptyTitle')} message={t('duels.howItWorks')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', paddingVertical: spacing.sm },
});
