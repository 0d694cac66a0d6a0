import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { colors, radii } from '../../theme';
import { Cover } from '../album/Cover';
import { Column, Icon } from '../ui';

/** `album` is `null` until a blind duel is accepted. */
export function DuelCover({ album, size }: { album: AlbumCard | null; size: number }): ReactNode {
  if (album) return <Cover path={album.coverUrl} size={size} />;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.md, backgroundColor: colors.control }}
    >
      <Icon name="eye-off" size={size * 0.45} color={colors.opponent} />
    </Column>
  );
}
