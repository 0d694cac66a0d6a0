import type { StaticScreenProps } from '@react-navigation/native';
import { listUserLists } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSummaryRow } from '../../components/lists/ListSummaryRow';
import { NewListButton } from '../../components/lists/NewListButton';
import { EmptyState, PagedList, Screen } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function UserListsScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const isCurrentUser = useAccount().userId === id;
  const pages = usePagedQuery(listUserLists, { params: { id }, query: {} });
  return (
    <Screen title={t('lists.title')} footer={isCurrentUser && <NewListButton size="large" />}>
      <PagedList
        pages={pages}
        items={pages.items}
        getKey={(list) => list.id}
        renderItem={(list) => <ListSummaryRow list={list} />}
        empty={
          <EmptyState icon="list-outline" title={t('lists.emptyTitle')} message={t('lists.emptyMessage')} />
        }
      />
    </Screen>
  );
}
