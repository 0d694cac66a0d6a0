import type { Taste } from '@runback/core/api/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AlbumRow } from '../album/AlbumRow';
import { AlbumScore } from '../album/AlbumScore';
import { ScoreHistoryChart } from '../charts/ScoreHistoryChart';
import { Card, Column, Section, Text } from '../ui';

/** The scores that a user has given over time. Renders nothing before the second one. */
export function ScoreHistory({ history }: { history: Taste['history'] }): ReactNode {
  const { t } = useTranslation();
  if (history.length < 2) return null;
  return (
    <Section title={t('taste.history')}>
      <Card>
        <Text variant="caption">{t('taste.historyCaption')}</Text>
        <ScoreHistoryChart history={history} />
      </Card>
    </Section>
  );
}

/** The albums whose score changed most recently, each with its own chart. */
export function RescoredAlbums({ albums }: { albums: Taste['rescoredAlbums'] }): ReactNode {
  const { t } = useTranslation();
  if (albums.length === 0) return null;
  return (
    <Section title={t('taste.rescored')}>
      <Column gap="sm">
        {albums.map(({ album, score, history }) => (
          <Card key={album.id} gap="sm">
            <AlbumRow album={album} trailing={<AlbumScore score={score} />} />
            <ScoreHistoryChart history={history} />
          </Card>
        ))}
      </Column>
    </Section>
  );
}
