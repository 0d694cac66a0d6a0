/** Top albums, the taste summary and the score history, on a profile. */
import { useNavigation } from '@react-navigation/native';
import { getTaste } from '@runback/core/api/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Notice, QueryFallback, RowsSkeleton, Section, TextButton } from '../ui';
import { ScoreHistory } from './ScoreHistory';
import { TasteSummary } from './TasteSummary';
import { TopAlbums } from './TopAlbums';

export function TastePreview({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tasteQuery = useApiQuery(getTaste, { params: { id: userId } });
  const taste = tasteQuery.data;

  if (!taste?.ratingCount) {
    return (
      <Section title={t('taste.title')}>
        {taste ? (
          <Notice icon="stats-chart-outline" message={t('taste.emptyMessage')} />
        ) : (
          <QueryFallback query={tasteQuery} skeleton={<RowsSkeleton rowCount={2} />} />
        )}
      </Section>
    );
  }
  return (
    <>
      <TopAlbums albums={taste.topAlbums} />
      <Section
        title={t('taste.title')}
        accessory={
          <TextButton
            label={t('taste.seeAll')}
            onPress={() => navigation.navigate('Taste', { id: userId })}
          />
        }
      >
        <TasteSummary taste={taste} />
      </Section>
      <ScoreHistory history={taste.history} />
    </>
  );
}
