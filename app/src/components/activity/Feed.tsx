/** Ratings by the people I follow, latest first. */
import { useNavigation } from '@react-navigation/native';
import { listFeed } from '@runback/core/api/activity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme';
import { formatTimeAgo } from '../../utils/formatTime';
import { PersonRow } from '../person/PersonRow';
import { RatingRow } from '../ratings/RatingList';
import { Card, EmptyState, PagedList, Text } from '../ui';

export function Feed(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime();
  const pages = usePagedQuery(listFeed, { query: {} });
  return (
    <PagedList
      pages={pages}
      items={pages.items}
      getKey={({ person, album }) => person.id + album.id}
      renderItem={(item) => (
        <Card isDense style={{ marginTop: spacing.sm }}>
          <PersonRow
            person={item.person}
            trailing={<Text variant="caption">{formatTimeAgo(item.savedAt, now)}</Text>}
          />
          <RatingRow userId={item.person.id} rating={item} />
        </Card>
      )}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('activity.emptyFeedTitle')}
          message={t('activity.emptyFeedMessage')}
          action={{ label: t('invite.title'), onPress: () => navigation.navigate('Invite') }}
        />
      }
    />
  );
}
