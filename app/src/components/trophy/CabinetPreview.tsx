/** The first trophies and earned badges, on a profile. */
import { useNavigation } from '@react-navigation/native';
import { getCabinet } from '@runback/core/api/seasons';
import { badgeProgress, BADGES } from '@runback/core/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { Notice, QueryView, RowsSkeleton, Section, Shelf, TextButton } from '../ui';
import { describeBadge } from './BadgeRow';
import { describeTrophy, TrophyTile } from './TrophyTile';

const MAX_TILE_COUNT = 12;

export function CabinetPreview({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cabinetQuery = useApiQuery(getCabinet, { params: { id: userId } }, ALWAYS_STALE);
  return (
    <Section
      title={t('trophies.title')}
      accessory={
        <TextButton
          label={t('trophies.seeAll')}
          onPress={() => navigation.navigate('Cabinet', { id: userId })}
        />
      }
    >
      <QueryView query={cabinetQuery} skeleton={<RowsSkeleton rowCount={2} />}>
        {({ trophies, badges }) => {
          const earnedBadges = BADGES.filter((badge) => badgeProgress(badge, badges[badge]).level !== null);
          const tiles = [
            ...trophies.map(describeTrophy),
            ...earnedBadges.map((badge) => describeBadge(badge, badges[badge])),
          ];
          if (tiles.length === 0) return <Notice icon="trophy-outline" message={t('trophies.empty')} />;
          return (
            <Shelf>
              {tiles.slice(0, MAX_TILE_COUNT).map((tile, index) => (
                <TrophyTile key={index} {...tile} />
              ))}
            </Shelf>
          );
        }}
      </QueryView>
    </Section>
  );
}
