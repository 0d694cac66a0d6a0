import { listPopularAlbums } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlbumPrefetch } from '../../hooks/useAlbumPrefetch';
import { useApiQuery } from '../../hooks/useApiQuery';
import { AlbumRow } from '../album/AlbumRow';
import { AlbumScore } from '../album/AlbumScore';
import { EmptyState, QueryView, Section } from '../ui';

interface MostRatedSectionProps {
  /** False while the screen already shows a loading, offline or error state. */
  hasFallback: boolean;
}

export function MostRatedSection({ hasFallback }: MostRatedSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(listPopularAlbums, {});
  useAlbumPrefetch(query.data?.map(({ id }) => id));

  if (!query.data && !hasFallback) return null;
  if (query.data?.length === 0) {
    return (
      <EmptyState icon="disc-outline" title={t('discover.emptyTitle')} message={t('discover.emptyMessage')} />
    );
  }
  return (
    <Section title={t('discover.mostRated')}>
      <QueryView query={query}>
        {(albums) =>
          albums.map((album) => (
            <AlbumRow key={album.id} album={album} trailing={<AlbumScore score={album.myScore} />} />
          ))
        }
      </QueryView>
    </Section>
  );
}
