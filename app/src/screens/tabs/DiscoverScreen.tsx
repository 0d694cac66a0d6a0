import { getDiscover } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumOfTheWeekCard } from '../../components/discover/AlbumOfTheWeekCard';
import { ComingSoonSection } from '../../components/discover/ComingSoonSection';
import { MostRatedSection } from '../../components/discover/MostRatedSection';
import { NewReleasesSection } from '../../components/discover/NewReleasesSection';
import { ContinueRatingShelf } from '../../components/drafts/ContinueRatingShelf';
import { PartySection } from '../../components/party/PartySection';
import { VaultCard } from '../../components/pro/VaultCard';
import { PuzzleCard } from '../../components/puzzle/PuzzleCard';
import { QueryView, Screen, ScrollBody } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const discoverQuery = useApiQuery(getDiscover, {});

  return (
    <Screen isTab title={t('tabs.Discover')}>
      <ScrollBody refreshControl={useRefreshControl()}>
        <ContinueRatingShelf />
        <QueryView query={discoverQuery}>
          {({ newReleases, followsArtists, albumOfTheWeek }) => (
            <>
              <NewReleasesSection albums={newReleases} followsArtists={followsArtists} />
              {albumOfTheWeek && <AlbumOfTheWeekCard album={albumOfTheWeek} />}
            </>
          )}
        </QueryView>
        <PuzzleCard />
        <ComingSoonSection albums={discoverQuery.data?.comingSoon ?? []} />
        <PartySection />
        <VaultCard />
        <MostRatedSection hasFallback={discoverQuery.data !== undefined} />
      </ScrollBody>
    </Screen>
  );
}
