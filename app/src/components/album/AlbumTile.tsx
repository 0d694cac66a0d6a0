import { useNavigation } from '@react-navigation/native';
import type { AlbumCard } from '@runback/core/api/shapes';
import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row, Text, Touchable } from '../ui';
import { AlbumScore } from './AlbumScore';
import { Cover } from './Cover';

interface AlbumTileProps extends PropsWithChildren {
  album: AlbumCard;
  /** A saved score to display beside the title. */
  score?: number | null;
  size?: number;
  /** The default opens the album page. */
  onPress?: () => void;
}

/** An album on a `Shelf`. Children are displayed below the artist. */
export function AlbumTile({ album, score = null, size = 136, onPress, children }: AlbumTileProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={onPress ?? (() => navigation.navigate('Album', { id: album.id }))}>
      <Column gap="sm" style={{ width: size }}>
        <Cover path={album.coverUrl} size={size} />
        <Row gap="sm" align="flex-start">
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {album.title}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {album.artistCredit}
            </Text>
          </Column>
          <AlbumScore score={score} variant="bodyStrong" />
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}
