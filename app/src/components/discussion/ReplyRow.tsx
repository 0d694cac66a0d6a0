import type { Post } from '@runback/core/api/posts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme';
import { getDisplayName } from '../../utils/displayName';
import { Row, Text, TextButton } from '../ui';
import { PostBody, PostHeader, type PostProps } from './PostContent';

interface ReplyRowProps extends PostProps {
  isHighlighted: boolean;
  onReply: (post: Post) => void;
}

export function ReplyRow({ post, isHighlighted, onOpenMenu, onReply }: ReplyRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      {post.recipient && (
        <Text variant="caption">{t('post.replyingTo', { name: getDisplayName(post.recipient) })}</Text>
      )}
      <PostBody post={post} selectable />
      <Row>
        <TextButton
          label={t('post.reply')}
          accessibilityLabel={t('post.replyTo', { name: getDisplayName(post.author) })}
          color={colors.textSecondary}
          onPress={() => onReply(post)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderLeftWidth: 2,
    borderLeftColor: colors.control,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  highlighted: { borderLeftColor: colors.accent },
});
