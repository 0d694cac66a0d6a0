import type { Album } from '@runback/core/api/catalogue';
import { deleteRating } from '@runback/core/api/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRatingEditor } from '../../hooks/useRatingEditor';
import { showToast } from '../../services/toasts';
import { OpenInSheet } from '../rate/OpenInSheet';
import { IconButton, MenuSheet } from '../ui';

export function AlbumMenu({ album }: { album: Album }): ReactNode {
  const { t } = useTranslation();
  const menu = useDisclosure();
  const openInSheet = useDisclosure();
  const { editor, hasChanges } = useRatingEditor(album);
  const deletion = useApiMutation(deleteRating, { onSuccess: () => showToast(t('album.deleted')) });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.moreActions')} onPress={menu.onOpen} />
      <MenuSheet
        {...menu}
        title={album.title}
        items={[
          { icon: 'open-outline', label: t('album.listen'), onSelect: openInSheet.onOpen },
          hasChanges && {
            icon: 'close-circle-outline',
            label: t('rate.discardDraft'),
            confirmation: t('rate.discardConfirmation', { returnObjects: true }),
            onSelect: editor.discardDraft,
          },
          album.myRating !== null && {
            icon: 'trash-outline',
            label: t('album.deleteRating'),
            confirmation: t('album.deleteConfirmation', { returnObjects: true }),
            onSelect: () => deletion.mutate({ params: { id: album.id } }),
          },
        ]}
      />
      <OpenInSheet {...openInSheet} artist={album.artistCredit} title={album.title} />
    </>
  );
}
