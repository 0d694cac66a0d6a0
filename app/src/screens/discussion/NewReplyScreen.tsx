/** Replies to `targetId`, which is the review or thread `rootId` or one of its replies. */
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { createReply, getPost } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostBody } from '../../components/discussion/PostContent';
import { PostForm } from '../../components/discussion/PostForm';
import { Card, Screen } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useApiQuery } from '../../hooks/useApiQuery';
import { showToast } from '../../services/toasts';
import { colors } from '../../theme';
import { getDisplayName } from '../../utils/displayName';

export function NewReplyScreen({
  route,
}: StaticScreenProps<{ rootId: string; targetId: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callApi } = useAccount();
  const params = { id: route.params.targetId };
  const target = useApiQuery(getPost, { params }).data?.post;

  function handleSent(reply: { id: string }): void {
    showToast(t('postForm.posted'));
    navigation.dispatch(StackActions.popTo('Post', { id: route.params.rootId, replyId: reply.id }));
  }

  return (
    <Screen
      title={target?.author ? t('post.replyTo', { name: getDisplayName(target.author) }) : t('post.reply')}
    >
      <PostForm
        kind="reply"
        onSend={(body) => callApi(createReply, { params, body: { body } })}
        onSent={handleSent}
      >
        {target?.author && (
          <Card>
            <PostBody post={target} color={colors.textSecondary} numberOfLines={2} />
          </Card>
        )}
      </PostForm>
    </Screen>
  );
}
