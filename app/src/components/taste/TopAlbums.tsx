import type { Taste } from '@runback/core/api/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassicBadge } from '../album/AlbumScore';
import { AlbumTile } from '../album/AlbumTile';
import { Row, Section, Shelf } from '../ui';
import { ScoreText } from './ScoreText';

const TILE_SIZE = 124;

export function TopAlbums({ albums }: { albums: Taste['topAlbums'] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('taste.topAlbums')}>
      <Shelf>
        {albums.map(({ album, score }) => (
          <AlbumTile key={album.id} album={album} size={TILE_SIZE}>
            <Row gap="sm">
              <ScoreText score={score} />
              <ClassicBadge score={score} />
            </Row>
          </AlbumTile>
        ))}
      </Shelf>
    </Section>
  );
}
