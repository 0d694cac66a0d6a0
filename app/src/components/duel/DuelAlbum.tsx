import { useNavigation } from '@react-navigation/native';
import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text, Touchable } from '../ui';
import { DuelCover } from './DuelCover';

/** The cover and title at the top of a duel. Pressing them opens the album page. */
export function DuelAlbum({ album }: { album: AlbumCard | null }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = (
    <Column gap="sm" align="center">
      <DuelCover album={album} size={88} />
      <Text variant="caption" align="center">
        {album?.title ?? t('duels.blindTitle')}
      </Text>
    </Column>
  );
  return album ? (
    <Touchable onPress={() => navigation.navigate('Album', { id: album.id })}>{content}</Touchable>
  ) : (
    content
  );
}
