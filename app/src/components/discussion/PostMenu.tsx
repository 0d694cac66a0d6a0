/** Edit and Delete for my own post. Report and Block for anyone else's. */
import { useNavigation } from '@react-navigation/native';
import { deletePost, type Post } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useBlockMenuItem } from '../../hooks/useBlockMenuItem';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../services/toasts';
import { getDisplayName } from '../../utils/displayName';
import { type MenuItem, MenuSheet, type SheetControls } from '../ui';
import { ReportDialog } from './ReportDialog';

export function PostMenu({ post, isOpen, onClose }: SheetControls & { post: Post | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const reportDialog = useDisclosure();
  const createBlockItem = useBlockMenuItem();
  const deleteMutation = useApiMutation(deletePost, { onSuccess: () => showToast(t('post.deleteDone')) });
  if (!post?.author) return null;

  const editItem: MenuItem = {
    icon: 'create-outline',
    label: t('discussion.editReview'),
    onSelect: () => navigation.navigate('WriteReview', { id: post.albumId }),
  };
  const deleteItem: MenuItem = {
    icon: 'trash-outline',
    label: t('post.delete'),
    confirmation: {
      title: t('post.deleteTitle'),
      message: t('post.deleteMessage'),
      confirmLabel: t('post.deleteConfirm'),
    },
    onSelect: () => deleteMutation.mutate({ params: { id: post.id } }),
  };
  const reportItem: MenuItem = {
    icon: 'flag-outline',
    label: t('report.title'),
    detail: post.isReported ? t('report.alreadyReported') : undefined,
    onSelect: reportDialog.onOpen,
  };
  const isEditable = post.kind === 'review' && post.status === 'published';
  const items =
    post.author.id === userId
      ? [isEditable && editItem, deleteItem]
      : [reportItem, createBlockItem(post.author)];

  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('post.menuTitle', { name: getDisplayName(post.author) })}
        items={items}
      />
      <ReportDialog {...reportDialog} postId={post.id} />
    </>
  );
}
