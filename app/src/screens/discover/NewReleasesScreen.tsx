import { useNavigation } from '@react-navigation/native';
import { listNewReleases } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumScore } from '../../components/album/AlbumScore';
import { ReleaseRow } from '../../components/discover/ReleaseRow';
import { EmptyState, IconButton, PagedList, Screen } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function NewReleasesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pages = usePagedQuery(listNewReleases, { query: {} });
  const followAction = {
    label: t('discover.followArtists'),
    onPress: (): void => navigation.navigate('FollowArtists'),
  };

  return (
    <Screen
      title={t('discover.newReleases')}
      actions={<IconButton icon="person-add-outline" {...followAction} />}
    >
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ id }) => id}
        renderItem={(album) => <ReleaseRow album={album} trailing={<AlbumScore score={album.myScore} />} />}
        empty={
          <EmptyState
            icon="disc-outline"
            title={t('discover.noNewReleasesTitle')}
            message={t('discover.noNewReleasesMessage')}
            action={followAction}
          />
        }
      />
    </Screen>
  );
}
