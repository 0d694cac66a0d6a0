import type { StaticScreenProps } from '@react-navigation/native';
import { getProfile } from '@runback/core/api/people';
import { getTaste } from '@runback/core/api/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreHistogram } from '../../components/charts/ScoreHistogram';
import { RescoredAlbums, ScoreHistory } from '../../components/taste/ScoreHistory';
import { TasteSummary } from '../../components/taste/TasteSummary';
import { TopAlbums } from '../../components/taste/TopAlbums';
import { TopArtists } from '../../components/taste/TopArtists';
import { TopDecades } from '../../components/taste/TopDecades';
import { EmptyState, QueryScrollView, Screen, Section, Text } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';
import { getDisplayName } from '../../utils/displayName';

export function TasteScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const params = { id: route.params.id };
  const tasteQuery = useApiQuery(getTaste, { params });
  const person = useApiQuery(getProfile, { params }).data?.person;

  return (
    <Screen title={person ? t('taste.titleOf', { name: getDisplayName(person) }) : t('taste.title')}>
      <QueryScrollView query={tasteQuery}>
        {(taste) =>
          taste.ratingCount === 0 ? (
            <EmptyState
              icon="stats-chart-outline"
              title={t('taste.emptyTitle')}
              message={t('taste.emptyMessage')}
            />
          ) : (
            <>
              <TasteSummary taste={taste} />
              <Section
                title={t('taste.spread')}
                accessory={
                  <Text variant="caption">{t('taste.albumCount', { count: taste.ratingCount })}</Text>
                }
              >
                <ScoreHistogram counts={taste.spread} />
              </Section>
              <TopAlbums albums={taste.topAlbums} />
              <TopArtists artists={taste.topArtists} />
              <TopDecades taste={taste} />
              <ScoreHistory history={taste.history} />
              <RescoredAlbums albums={taste.rescoredAlbums} />
            </>
          )
        }
      </QueryScrollView>
    </Screen>
  );
}
