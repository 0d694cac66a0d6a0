import { listPopularAlbums } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { AlbumScore } from '../../components/album/AlbumScore';
import { ContinueRatingShelf } from '../../components/drafts/ContinueRatingShelf';
import { PartySection } from '../../components/party/PartySection';
import { VaultCard } from '../../components/pro/VaultCard';
import { PuzzleCard } from '../../components/puzzle/PuzzleCard';
import { EmptyState, QueryView, Screen, ScrollBody, Section } from '../../components/ui';
import { useAlbumPrefetch } from '../../hooks/useAlbumPrefetch';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation();
  const popularQuery = useApiQuery(listPopularAlbums, {});
  useAlbumPrefetch(popularQuery.data?.map(({ id }) => id));

  return (
    <Screen isTab title={t('tabs.Discover')}>
      <ScrollBody refreshControl={useRefreshControl()}>
        <ContinueRatingShelf />
        <PuzzleCard />
        <PartySection />
        <VaultCard />
        <QueryView query={popularQuery}>
          {(albums) =>
            albums.length === 0 ? (
              <EmptyState
                icon="disc-outline"
                title={t('discover.emptyTitle')}
                message={t('discover.emptyMessage')}
              />
            ) : (
              <Section title={t('discover.mostRated')}>
                {albums.map((album) => (
                  <AlbumRow key={album.id} album={album} trailing={<AlbumScore score={album.myScore} />} />
                ))}
              </Section>
            )
          }
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
