import { useNavigation } from '@react-navigation/native';
import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/formatText';
import { ListRow, type ListRowProps } from '../ui';
import { Cover } from './Cover';

interface AlbumRowProps extends Partial<ListRowProps> {
  album: AlbumCard;
}

/** An album in a list. By default it shows the artist and the year, and opens the album page. */
export function AlbumRow({ album, ...props }: AlbumRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={album.title}
      subtitle={joinDetails(
        album.artistCredit,
        album.releaseDate?.slice(0, 4),
        album.type === 'EP' && t('album.type.EP'),
        album.status !== 'released' && t(`album.status.${album.status}`),
      )}
      leading={<Cover path={album.coverUrl} size={48} />}
      onPress={() => navigation.navigate('Album', { id: album.id })}
      {...props}
    />
  );
}
