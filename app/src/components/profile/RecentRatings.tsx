import { useNavigation } from '@react-navigation/native';
import { listRatings } from '@runback/core/api/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { RatingRow } from '../ratings/RatingList';
import { Notice, QueryView, RowsSkeleton, Section, TextButton } from '../ui';

const ROW_COUNT = 5;

export function RecentRatings({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ratingsQuery = useApiQuery(listRatings, { params: { id: userId }, query: {} });
  return (
    <Section
      title={t('ratings.recent')}
      accessory={
        <TextButton
          label={t('ratings.seeAll')}
          onPress={() => navigation.navigate('Ratings', { id: userId })}
        />
      }
    >
      <QueryView query={ratingsQuery} skeleton={<RowsSkeleton rowCount={ROW_COUNT} />}>
        {({ items }) =>
          items.length === 0 ? (
            <Notice icon="disc-outline" message={t('ratings.emptyMessage')} />
          ) : (
            items
              .slice(0, ROW_COUNT)
              .map((rating) => <RatingRow key={rating.album.id} userId={userId} rating={rating} />)
          )
        }
      </QueryView>
    </Section>
  );
}
