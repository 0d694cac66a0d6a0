import type { StaticScreenProps } from '@react-navigation/native';
import { getArtist } from '@runback/core/api/catalogue';
import type { ArtistCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../../components/album/AlbumRow';
import { AlbumScore } from '../../components/album/AlbumScore';
import { Cover } from '../../components/album/Cover';
import { TierListButton } from '../../components/lists/TierListButton';
import { FollowButton } from '../../components/person/FollowButton';
import { Column, EmptyState, PagedList, PageSkeleton, Row, Screen, Section, Text } from '../../components/ui';
import { usePagedQuery } from '../../hooks/usePagedQuery';

function ArtistHeader({ artist }: { artist: ArtistCard }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      <Row justify="center">
        <Cover path={artist.coverUrl} size={128} isRound />
      </Row>
      <Text variant="headline" role="heading" align="center">
        {artist.name}
      </Text>
      <Row gap="sm">
        <FollowButton targetType="artist" {...artist} size="medium" fill />
        <TierListButton artist={artist} />
      </Row>
      <Section title={t('artist.discography')} />
    </Column>
  );
}

export function ArtistScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const pages = usePagedQuery(getArtist, { params: { id: route.params.id }, query: {} });
  return (
    <Screen>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={({ id }) => id}
        header={pages.firstPage && <ArtistHeader artist={pages.firstPage.artist} />}
        renderItem={(album) => <AlbumRow album={album} trailing={<AlbumScore score={album.myScore} />} />}
        skeleton={<PageSkeleton imageSize={128} />}
        empty={
          <EmptyState icon="disc-outline" title={t('artist.emptyTitle')} message={t('artist.emptyMessage')} />
        }
      />
    </Screen>
  );
}
