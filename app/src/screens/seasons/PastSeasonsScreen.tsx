import { useNavigation } from '@react-navigation/native';
import { listPastSeasons, type PastSeason } from '@runback/core/api/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '../../components/person/PersonRow';
import { formatSeasonDates } from '../../components/season/SeasonProgress';
import { PrizeIcon } from '../../components/trophy/PrizeIcon';
import { Card, Chevron, EmptyState, ListRow, PagedList, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/formatText';

function PastSeasonCard({ season, winner, myRank }: PastSeason): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isDense style={{ marginBottom: spacing.sm }}>
      <ListRow
        title={t('season.name', { season: season.number })}
        subtitle={joinDetails(
          formatSeasonDates(season),
          myRank !== null && t('season.finished', { rank: myRank }),
        )}
        trailing={<Chevron />}
        onPress={() => navigation.navigate('FinalTable', { season: season.number })}
      />
      {winner && (
        <PersonRow
          person={winner.person}
          detail={t('season.wonWith', { xp: winner.xp })}
          trailing={<PrizeIcon cup="diamond" size={20} />}
        />
      )}
    </Card>
  );
}

export function PastSeasonsScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(listPastSeasons, { query: {} });
  return (
    <Screen title={t('season.pastTitle')}>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ season }) => String(season.number)}
        renderItem={(pastSeason) => <PastSeasonCard {...pastSeason} />}
        empty={
          <EmptyState
            icon="time-outline"
            title={t('season.noPastTitle')}
            message={t('season.noPastMessage')}
          />
        }
      />
    </Screen>
  );
}
