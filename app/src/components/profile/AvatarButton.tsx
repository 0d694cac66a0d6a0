/** Adds, replaces or removes the signed-in user's avatar. */
import { deleteAvatar, setAvatar } from '@runback/core/api/avatar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation, useInvalidatingMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createAvatarImage, pickPhoto } from '../../services/avatarImage';
import { showToast } from '../../services/toasts';
import { IconButton, type MenuItem, MenuSheet } from '../ui';

export function AvatarButton({ hasAvatar }: { hasAvatar: boolean }): ReactNode {
  const { t } = useTranslation();
  const { callApi } = useAccount();
  const isOnline = useIsOnline();
  const menu = useDisclosure();
  const deleteMutation = useApiMutation(deleteAvatar);
  const uploadMutation = useInvalidatingMutation(async () => {
    const photoUri = await pickPhoto();
    if (photoUri === null) return;
    await callApi(setAvatar, { body: { image: await createAvatarImage(photoUri) } });
    showToast(t('avatar.saved'));
  });
  const isPending = uploadMutation.isPending || deleteMutation.isPending;

  const menuItems: MenuItem[] = [
    { icon: 'image-outline', label: t('avatar.choose'), onSelect: uploadMutation.mutate },
    {
      icon: 'trash-outline',
      label: t('avatar.remove'),
      confirmation: {
        title: t('avatar.removeTitle'),
        message: t('avatar.removeMessage'),
        confirmLabel: t('avatar.removeConfirm'),
      },
      onSelect: () => deleteMutation.mutate({}),
    },
  ];
  return (
    <>
      <IconButton
        isFilled
        icon={isPending ? 'hourglass-outline' : 'camera'}
        label={t(hasAvatar ? 'avatar.change' : 'avatar.add')}
        isDisabled={isPending || !isOnline}
        onPress={hasAvatar ? menu.onOpen : uploadMutation.mutate}
      />
      <MenuSheet {...menu} title={t('avatar.title')} items={menuItems} />
    </>
  );
}
