/** This week's league group, with its promotion and relegation lines. */
import { getWeek, type Standing, type Week } from '@runback/core/api/seasons';
import { PROMOTED, tierAfter, tierMove } from '@runback/core/league';
import { XP } from '@runback/core/xp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { useOpenTab } from '../../hooks/useOpenTab';
import { colors } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { RulesButton } from '../season/RulesButton';
import { EmptyState, QueryScrollView } from '../ui';
import { RankRow } from './RankRow';
import { TierCard } from './TierCard';
import { ZoneLine } from './ZoneLine';

function isRelegated({ tier, table }: Week, rank: number): boolean {
  return tierMove(tier, tierAfter(tier, rank, table.length)) === 'down';
}

function WeekRow({ week, standing: { rank, person, xp } }: { week: Week; standing: Standing }): ReactNode {
  const { t } = useTranslation();
  const nextTier = tierAfter(week.tier, rank, week.table.length);
  const tierName = t(`league.tier.${nextTier}`);
  const lowerColor = isRelegated(week, rank) ? colors.danger : undefined;

  return (
    <>
      {isRelegated(week, rank) && !isRelegated(week, rank - 1) && (
        <ZoneLine icon="arrow-down" color={colors.danger} label={t('league.downTo', { tier: tierName })} />
      )}
      <RankRow
        rank={rank}
        person={person}
        value={formatCount(xp)}
        rankColor={rank <= PROMOTED ? colors.accent : lowerColor}
      />
      {rank === Math.min(PROMOTED, week.table.length) && (
        <ZoneLine
          icon="arrow-up"
          color={colors.accent}
          label={nextTier === week.tier ? t('league.trophyZone') : t('league.upTo', { tier: tierName })}
        />
      )}
    </>
  );
}

function NoGroup({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  if (xp > 0)
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('league.countingTitle')}
        message={t('league.countingMessage', { xp })}
      />
    );
  return (
    <EmptyState
      icon="headset-outline"
      title={t('league.joinTitle')}
      message={t('league.joinMessage', { xp: XP.rating })}
      action={{ label: t('common.findAlbum'), onPress: () => openTab('Search') }}
    />
  );
}

export function WeekTable(): ReactNode {
  const weekQuery = useApiQuery(getWeek, {}, ALWAYS_STALE);
  return (
    <QueryScrollView query={weekQuery}>
      {(week) => (
        <>
          <TierCard tier={week.tier} closesAt={week.closesAt} />
          <View>
            {week.table.length === 0 && <NoGroup xp={week.xp} />}
            {week.table.map((standing) => (
              <WeekRow key={standing.rank} week={week} standing={standing} />
            ))}
          </View>
          <RulesButton />
        </>
      )}
    </QueryScrollView>
  );
}
