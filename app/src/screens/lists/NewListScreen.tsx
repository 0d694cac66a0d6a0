import type { StaticScreenProps } from '@react-navigation/native';
import type { ListKind } from '@runback/core/albumList';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListEditor } from '../../components/lists/ListEditor';
import { Screen } from '../../components/ui';

export function NewListScreen({ route }: StaticScreenProps<{ kind: ListKind }>): ReactNode {
  const { kind } = route.params;
  const { t } = useTranslation();
  return (
    <Screen title={t(`lists.newTitle.${kind}`)}>
      <ListEditor initialValues={{ title: '', kind, items: [] }} />
    </Screen>
  );
}
