import { useNavigation } from '@react-navigation/native';
import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatReleaseDate } from '../../utils/formatTime';
import { Cover } from '../album/Cover';
import { RowFrame, type RowFrameProps, Text } from '../ui';
import { AlbumHeading } from './AlbumHeading';

/** An album with its release date on a line of its own. By default it opens the album page. */
export function ReleaseRow({ album, ...frameProps }: RowFrameProps & { album: AlbumCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowFrame
      leading={<Cover path={album.coverUrl} size={48} />}
      onPress={() => navigation.navigate('Album', { id: album.id })}
      {...frameProps}
    >
      <AlbumHeading album={album} variant="bodyStrong" numberOfLines={2} />
      <Text variant="caption">
        {album.releaseDate ? formatReleaseDate(album.releaseDate) : t('discover.dateUnknown')}
      </Text>
    </RowFrame>
  );
}
