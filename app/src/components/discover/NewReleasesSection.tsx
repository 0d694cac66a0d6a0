import { useNavigation } from '@react-navigation/native';
import type { ListedAlbum } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAlbumPrefetch } from '../../hooks/useAlbumPrefetch';
import { colors } from '../../theme';
import { AlbumTile } from '../album/AlbumTile';
import { Button, Card, Column, Shelf, Text } from '../ui';
import { PreviewSection } from './PreviewSection';

interface NewReleasesSectionProps {
  albums: ListedAlbum[];
  followsArtists: boolean;
}

function FollowPrompt({ followsArtists }: { followsArtists: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reason = followsArtists ? 'noNewReleases' : 'noFollows';
  return (
    <Card gap="lg">
      <Column gap="xs">
        <Text variant="heading" role="heading">
          {t(`discover.${reason}Title`)}
        </Text>
        <Text color={colors.textSecondary}>{t(`discover.${reason}Message`)}</Text>
      </Column>
      <Button
        variant={followsArtists ? 'secondary' : 'primary'}
        label={t('discover.followArtists')}
        onPress={() => navigation.navigate('FollowArtists')}
      />
    </Card>
  );
}

export function NewReleasesSection({ albums, followsArtists }: NewReleasesSectionProps): ReactNode {
  const { t } = useTranslation();
  useAlbumPrefetch(albums.map(({ id }) => id));
  const hasAlbums = albums.length > 0;

  return (
    <>
      {hasAlbums && (
        <PreviewSection title={t('discover.newReleases')} screen="NewReleases">
          <Shelf>
            {albums.map((album) => (
              <AlbumTile key={album.id} album={album} score={album.myScore} />
            ))}
          </Shelf>
        </PreviewSection>
      )}
      {(!hasAlbums || !followsArtists) && <FollowPrompt followsArtists={followsArtists} />}
    </>
  );
}
