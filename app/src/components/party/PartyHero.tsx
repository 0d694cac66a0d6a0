import type { AlbumCard } from '@runback/core/api/shapes';
import type { ReactNode } from 'react';
import { Cover } from '../album/Cover';
import { Intro, Row } from '../ui';

/** With a `title`, the album's own title moves to the second line. */
export function PartyHero({ album, title }: { album: AlbumCard; title?: string }): ReactNode {
  return (
    <>
      <Row justify="center">
        <Cover path={album.coverUrl} size={120} />
      </Row>
      <Intro align="center" title={title ?? album.title} message={title ? album.title : album.artistCredit} />
    </>
  );
}
