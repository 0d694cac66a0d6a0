import { useNavigation } from '@react-navigation/native';
import { type ListedRating, listRatings, type RatingSort } from '@runback/core/api/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { AlbumRow } from '../album/AlbumRow';
import { AlbumScore } from '../album/AlbumScore';
import { NoSearchResults } from '../search/NoSearchResults';
import { EmptyState, PagedList } from '../ui';
import { QuotaNotice } from './QuotaNotice';

/** My own rating opens the album page. Another user's opens track by track beside mine. */
export function RatingRow({
  userId,
  rating: { album, score },
}: {
  userId: string;
  rating: Pick<ListedRating, 'album' | 'score'>;
}): ReactNode {
  const navigation = useNavigation();
  const isCurrentUser = useAccount().userId === userId;

  function openRating(): void {
    if (isCurrentUser) navigation.navigate('Album', { id: album.id });
    else navigation.navigate('PersonRating', { id: userId, albumId: album.id });
  }
  return <AlbumRow album={album} trailing={<AlbumScore score={score} />} onPress={openRating} />;
}

interface RatingListProps {
  userId: string;
  sort: RatingSort;
  searchText: string;
  onlyClassics: boolean;
}

export function RatingList({ userId, sort, searchText, onlyClassics }: RatingListProps): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isCurrentUser = useAccount().userId === userId;
  const pages = usePagedQuery(listRatings, {
    params: { id: userId },
    query: { sort, q: searchText || undefined, only: onlyClassics ? 'classics' : undefined },
  });

  function renderEmpty(): ReactNode {
    if (searchText) return <NoSearchResults />;
    if (onlyClassics)
      return (
        <EmptyState
          icon="star-outline"
          title={t('ratings.noClassicsTitle')}
          message={t('ratings.noClassicsMessage')}
        />
      );
    const action = isCurrentUser
      ? { label: t('common.findAlbum'), onPress: () => openTab('Search') }
      : undefined;
    return (
      <EmptyState
        icon="disc-outline"
        title={t('ratings.emptyTitle')}
        message={t('ratings.emptyMessage')}
        action={action}
      />
    );
  }

  return (
    <PagedList
      pages={pages}
      items={pages.items}
      getKey={({ album }) => album.id}
      header={isCurrentUser && <QuotaNotice />}
      renderItem={(rating) => <RatingRow userId={userId} rating={rating} />}
      empty={renderEmpty()}
    />
  );
}
