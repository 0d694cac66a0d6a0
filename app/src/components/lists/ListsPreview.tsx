/** A user's most recently changed lists, on a profile. */
import { useNavigation } from '@react-navigation/native';
import { listUserLists } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { Column, Notice, QueryView, RowsSkeleton, Section, TextButton } from '../ui';
import { ListSummaryRow } from './ListSummaryRow';
import { NewListButton } from './NewListButton';

const ROW_COUNT = 3;

export function ListsPreview({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useAccount().userId === userId;
  const listsQuery = useApiQuery(listUserLists, { params: { id: userId }, query: {} }, ALWAYS_STALE);
  const hasLists = Boolean(listsQuery.data?.items.length);

  return (
    <Section
      title={t('lists.title')}
      accessory={
        hasLists && (
          <TextButton
            label={t('lists.seeAll')}
            onPress={() => navigation.navigate('UserLists', { id: userId })}
          />
        )
      }
    >
      <Column gap="sm">
        <QueryView query={listsQuery} skeleton={<RowsSkeleton rowCount={2} />}>
          {({ items }) => (
            <View>
              {!hasLists && <Notice icon="list-outline" message={t('lists.emptyMessage')} />}
              {items.slice(0, ROW_COUNT).map((list) => (
                <ListSummaryRow key={list.id} list={list} />
              ))}
            </View>
          )}
        </QueryView>
        {isCurrentUser && <NewListButton variant="secondary" />}
      </Column>
    </Section>
  );
}
