import { listComingSoon } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertPermissionHint } from '../../components/discover/AlertPermissionHint';
import { UpcomingAlbumRow } from '../../components/discover/ComingSoonSection';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function ComingSoonScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(listComingSoon, { query: {} });
  return (
    <Screen title={t('discover.comingSoon')}>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ id }) => id}
        header={<AlertPermissionHint albums={pages.items} />}
        renderItem={(album) => <UpcomingAlbumRow album={album} />}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('discover.noComingSoonTitle')}
            message={t('discover.noComingSoonMessage')}
          />
        }
      />
    </Screen>
  );
}
