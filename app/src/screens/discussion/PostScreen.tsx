/** A review or a thread with its replies. `replyId` highlights one reply. */
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { getPost, listReplies, type Post } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AlbumRow } from '../../components/album/AlbumRow';
import { PostBody, PostHeader } from '../../components/discussion/PostContent';
import { PostMenu } from '../../components/discussion/PostMenu';
import { ReplyRow } from '../../components/discussion/ReplyRow';
import { usePostMenu } from '../../components/discussion/usePostMenu';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Notice,
  PagedList,
  QueryFallback,
  Screen,
  ScrollBody,
  Section,
} from '../../components/ui';
import { ALWAYS_STALE, useApiQuery } from '../../hooks/useApiQuery';
import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import { hasErrorCode } from '../../services/api/apiError';
import { spacing } from '../../theme';

/** Returns the reply `replyId` while it is on a page of `replies` that has not been loaded. */
function useUnloadedReply(replies: PagedQuery<Post>, replyId: string | undefined): Post | undefined {
  const isUnloaded =
    replyId !== undefined && replies.query.hasNextPage && !replies.items.some(({ id }) => id === replyId);
  const replyQuery = useApiQuery(getPost, { params: { id: replyId ?? '' } }, { enabled: isUnloaded });
  return isUnloaded && replyQuery.isSuccess ? replyQuery.data.post : undefined;
}

export function PostScreen({ route }: StaticScreenProps<{ id: string; replyId?: string }>): ReactNode {
  const { id, replyId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const postQuery = useApiQuery(getPost, { params: { id } }, ALWAYS_STALE);
  const replies = usePagedQuery(listReplies, { params: { id }, query: {} }, ALWAYS_STALE);
  const unloadedReply = useUnloadedReply(replies, replyId);
  const postMenu = usePostMenu();

  function openReplyForm(target: Post): void {
    navigation.navigate('NewReply', { rootId: id, targetId: target.id });
  }

  function renderReply(reply: Post): ReactNode {
    return (
      <ReplyRow
        post={reply}
        isHighlighted={reply.id === replyId}
        onOpenMenu={postMenu.openMenu}
        onReply={openReplyForm}
      />
    );
  }

  if (hasErrorCode(postQuery.error, 'not_found')) {
    return (
      <Screen>
        <EmptyState icon="eye-off-outline" title={t('post.goneTitle')} message={t('post.goneMessage')} />
      </Screen>
    );
  }
  if (!postQuery.data) {
    return (
      <Screen>
        <ScrollBody>
          <QueryFallback query={postQuery} />
        </ScrollBody>
      </Screen>
    );
  }

  const { post, album } = postQuery.data;
  const header = (
    <Column gap="sm">
      <AlbumRow album={album} />
      <Card isDense style={styles.rootPost}>
        <PostHeader post={post} onOpenMenu={postMenu.openMenu} />
        <PostBody post={post} selectable />
      </Card>
      {unloadedReply && <Section title={t('post.newReply')}>{renderReply(unloadedReply)}</Section>}
      <Section title={t('post.replies')} />
    </Column>
  );
  return (
    <Screen
      title={t(`post.kind.${post.kind}`)}
      footer={
        post.status === 'published' && (
          <Button size="large" label={t('post.reply')} onPress={() => openReplyForm(post)} />
        )
      }
    >
      <PagedList
        pages={replies}
        items={replies.items}
        getKey={(reply) => reply.id}
        header={header}
        renderItem={renderReply}
        empty={<Notice icon="chatbubble-outline" message={t('post.noReplies')} />}
      />
      <PostMenu {...postMenu} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rootPost: { paddingBottom: spacing.lg },
});
