import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreHistoryChart } from '../charts/ScoreHistoryChart';
import { Card, Section } from '../ui';

/** Renders nothing until my score has changed at least once. */
export function RatingHistory({ album: { myRating } }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  if (!myRating || myRating.history.length < 2) return null;
  return (
    <Section title={t('album.history')}>
      <Card>
        <ScoreHistoryChart history={myRating.history} />
      </Card>
    </Section>
  );
}
