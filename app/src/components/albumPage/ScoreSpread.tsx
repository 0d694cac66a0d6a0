import type { Album } from '@runback/core/api/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreHistogram } from '../charts/ScoreHistogram';
import { Section } from '../ui';

export function ScoreSpread({ album: { spread, community, myRating } }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  if (!spread || !community?.count) return null;
  return (
    <Section title={t('album.spread')}>
      <ScoreHistogram counts={spread} myScore={myRating?.score} />
    </Section>
  );
}
