import type { StaticScreenProps } from '@react-navigation/native';
import { getList } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEditor } from '../../components/lists/ListEditor';
import { QueryFallback, Screen, ScrollBody } from '../../components/ui';
import { useApiQuery } from '../../hooks/useApiQuery';

export function EditListScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useTranslation();
  const listQuery = useApiQuery(getList, { params: { id: route.params.id } });
  const list = listQuery.data;
  return (
    <Screen title={t('lists.edit')}>
      {list ? (
        <ListEditor
          listId={list.id}
          initialValues={{ title: list.title, kind: list.kind, items: list.items }}
        />
      ) : (
        <ScrollBody>
          <QueryFallback query={listQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
}
