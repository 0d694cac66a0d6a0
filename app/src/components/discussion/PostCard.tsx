import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatBadgeCount } from '../../utils/formatNumbers';
import { Card, Icon, Row, Text, Touchable } from '../ui';
import { PostBody, PostHeader, type PostProps } from './PostContent';

const PREVIEW_LINE_COUNT = 8;

/** A review or a thread in an album's discussion. Pressing it opens the whole post with its replies. */
export function PostCard({ post, onOpenMenu }: PostProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card isDense style={styles.card}>
      <PostHeader post={post} onOpenMenu={onOpenMenu} />
      <Touchable onPress={() => navigation.navigate('Post', { id: post.id })}>
        <PostBody post={post} numberOfLines={PREVIEW_LINE_COUNT} />
        <Row gap="sm" style={styles.footer}>
          <Icon name="chatbubble-outline" size={16} color={colors.textSecondary} />
          <Text variant="captionStrong" color={colors.textSecondary}>
            {t('post.replyCount', { count: post.replyCount, total: formatBadgeCount(post.replyCount) })}
          </Text>
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
  footer: { minHeight: TOUCH_TARGET_SIZE },
});
