import { useNavigation } from '@react-navigation/native';
import type { ListedAlbum } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { AlbumScore } from '../album/AlbumScore';
import { Cover } from '../album/Cover';
import { Icon, ListRow } from '../ui';

const COVER_SIZE = 72;

/** A locked entry still opens its album page, which has the user's read-only rating and leads to the Paywall. */
export function VaultRow({ album, isLocked }: { album: ListedAlbum; isLocked: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={album.title}
      subtitle={joinDetails(album.artistCredit, album.releaseDate?.slice(0, 4))}
      leading={<Cover path={album.coverUrl} size={COVER_SIZE} />}
      trailing={
        <>
          <AlbumScore score={album.myScore} />
          {isLocked && (
            <View role="img" aria-label={t('vault.locked')}>
              <Icon name="lock-closed" size={18} color={colors.gold} />
            </View>
          )}
        </>
      }
      onPress={() => navigation.navigate('Album', { id: album.id })}
    />
  );
}
