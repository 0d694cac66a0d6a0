/** My season so far, which becomes the recap once the season has closed. */
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getMySeason, type MySeason } from '@runback/core/api/seasons';
import { formatScore } from '@runback/core/score';
import { seasonPrize } from '@runback/core/season';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { AlbumScore } from '../../components/album/AlbumScore';
import { XpBreakdown } from '../../components/season/XpBreakdown';
import { PrizeIcon } from '../../components/trophy/PrizeIcon';
import {
  Button,
  Card,
  Column,
  PageSkeleton,
  QueryScrollView,
  Row,
  Screen,
  Section,
  Stat,
  Text,
} from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { colors } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';

function RankSummary({ rank, season }: MySeason): ReactNode {
  const { t } = useTranslation();
  const prize = rank === null ? undefined : seasonPrize(rank);
  return (
    <Column gap="xs" align="center">
      {prize && <PrizeIcon cup={prize.cup} size={64} />}
      <Text variant="display" role="heading" align="center">
        {rank === null ? t('season.notRanked') : t('season.rank', { rank })}
      </Text>
      {prize && (
        <Text color={colors.textSecondary} align="center">
          {t(season.isClosed ? 'season.prizeWon' : 'season.prizePace', {
            prize: t(`trophies.prize.${prize.cup ?? 'rank'}`),
          })}
        </Text>
      )}
    </Column>
  );
}

function SeasonDetails({ mySeason }: { mySeason: MySeason }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { season, xp, albumsRated, bySource, topAlbum, boldest } = mySeason;
  const duelWinCount = bySource.find(({ source }) => source === 'duel')?.times ?? 0;

  return (
    <>
      <RankSummary {...mySeason} />
      <Card>
        <Row gap="xs" align="flex-end">
          <Stat label={t('season.xp')} value={formatCount(xp)} />
          <Stat label={t('season.albumsRated')} value={formatCount(albumsRated)} />
          <Stat label={t('season.duelWins')} value={formatCount(duelWinCount)} />
        </Row>
      </Card>
      <XpBreakdown mySeason={mySeason} />
      {topAlbum && (
        <Section title={t('season.topAlbum')}>
          <AlbumRow album={topAlbum.album} trailing={<AlbumScore score={topAlbum.score} />} />
        </Section>
      )}
      {boldest && (
        <Section title={t('season.boldest')}>
          <AlbumRow
            album={boldest.album}
            subtitle={t('season.communityGave', { score: formatScore(boldest.communityScore) })}
            trailing={<AlbumScore score={boldest.score} />}
          />
        </Section>
      )}
      {season.isClosed && (
        <Button
          variant="secondary"
          label={t('season.finalTable')}
          onPress={() => navigation.navigate('FinalTable', { season: season.number }, { pop: true })}
        />
      )}
    </>
  );
}

export function MySeasonScreen({ route }: StaticScreenProps<{ season: number }>): ReactNode {
  const { season } = route.params;
  const { t } = useTranslation();
  const seasonQuery = useApiQuery(getMySeason, { params: { season } }, ALWAYS_STALE);
  return (
    <Screen title={t(seasonQuery.data?.season.isClosed ? 'season.recapTitle' : 'season.myTitle', { season })}>
      <QueryScrollView query={seasonQuery} skeleton={<PageSkeleton imageSize={64} />}>
        {(mySeason) => <SeasonDetails mySeason={mySeason} />}
      </QueryScrollView>
    </Screen>
  );
}
