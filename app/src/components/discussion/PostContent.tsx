/** The parts that every presentation of a post shares. */
import type { Post } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../hooks/useServerTime';
import { colors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { joinDetails } from '../../utils/formatText';
import { formatTimeAgo } from '../../utils/formatTime';
import { AlbumScore } from '../album/AlbumScore';
import { PersonRow } from '../person/PersonRow';
import { Icon, IconButton, ListRow, Notice, Text, type TextProps } from '../ui';

export interface PostProps {
  post: Post;
  onOpenMenu: (post: Post) => void;
}

/** The author's row, or the reason why the post cannot be read. */
export function PostHeader({ post, onOpenMenu }: PostProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerTime();

  if (!post.author) {
    const isDeleted = post.status === 'deleted';
    return (
      <ListRow
        title={t(isDeleted ? 'post.deleted' : 'post.hidden')}
        titleColor={colors.textMuted}
        leading={<Icon name={isDeleted ? 'trash-outline' : 'eye-off-outline'} color={colors.textMuted} />}
      />
    );
  }
  return (
    <>
      <PersonRow
        person={post.author}
        detail={joinDetails(formatTimeAgo(post.createdAt, now), post.editedAt && t('post.edited'))}
        trailing={<AlbumScore score={post.score} />}
        style={styles.authorRow}
        action={
          <IconButton
            icon="ellipsis-horizontal"
            color={colors.textSecondary}
            label={t('post.actions', { name: getDisplayName(post.author) })}
            onPress={() => onOpenMenu(post)}
          />
        }
      />
      {post.status === 'hidden' && (
        <View style={styles.notice}>
          <Notice icon="eye-off-outline" iconColor={colors.warning} message={t('post.hiddenNotice')} />
        </View>
      )}
    </>
  );
}

export function PostBody({ post, ...textProps }: { post: Post } & TextProps): ReactNode {
  if (post.body === null) return null;
  return (
    <Text {...textProps} style={styles.body}>
      {post.body}
    </Text>
  );
}

const styles = StyleSheet.create({
  authorRow: { gap: 0, marginRight: -spacing.md },
  notice: { paddingBottom: spacing.sm },
  // Leaves the alignment of right-to-left text to the platform.
  body: { textAlign: 'auto' },
});
