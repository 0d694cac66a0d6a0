import { useNavigation } from '@react-navigation/native';
import { type AlbumList, deleteList } from '@runback/core/api/lists';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../services/toasts';
import { IconButton, type MenuItem, MenuSheet } from '../ui';

export function ListMenu({ list }: { list: AlbumList }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const deleteMutation = useApiMutation(deleteList, {
    onSuccess() {
      showToast(t('lists.deleteDone'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const deleteItem: MenuItem = {
    icon: 'trash-outline',
    label: t('lists.delete'),
    confirmation: {
      title: t('lists.deleteTitle'),
      message: t('lists.deleteMessage'),
      confirmLabel: t('lists.deleteConfirm'),
    },
    onSelect: () => deleteMutation.mutate({ params: { id: list.id } }),
  };
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.onOpen} />
      <MenuSheet {...menu} title={list.title} items={[deleteItem]} />
    </>
  );
}
