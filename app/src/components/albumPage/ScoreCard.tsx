/** My album score beside the community's. */
import type { Community, TrackScore } from '@runback/core/api/shapes';
import { scoreGap, tally } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, getScoreColor, spacing } from '../../theme';
import { formatOptionalScore, formatScoreGap } from '../../utils/formatNumbers';
import { formatTally } from '../../utils/formatTally';
import { ClassicBadge } from '../album/AlbumScore';
import { Card, Column, Icon, Pill, Row, Stat, Text } from '../ui';

interface ScoreCardProps {
  rating: { score: number; tracks: TrackScore[] } | null;
  /** `null` shows a lock. */
  community: Community | null;
  /** The text below the lock. */
  lockedMessage?: string;
}

export function ScoreCard({ rating, community, lockedMessage }: ScoreCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row align="flex-start">
        <Stat
          variant="display"
          label={t('common.you')}
          value={formatOptionalScore(rating?.score)}
          color={getScoreColor(rating?.score)}
          detail={rating ? formatTally(tally(rating.tracks.map(({ value }) => value))) : t('album.notRated')}
        >
          <ClassicBadge score={rating?.score} />
        </Stat>
        <View style={styles.gap}>
          {rating && typeof community?.score === 'number' && (
            <Pill label={formatScoreGap(scoreGap(rating.score, community.score))} />
          )}
        </View>
        {community ? (
          <Stat
            variant="display"
            label={t('common.community')}
            value={formatOptionalScore(community.score)}
            color={community.score === null ? colors.textMuted : colors.text}
            detail={t('album.ratingCount', { count: community.count })}
          >
            <ClassicBadge score={community.score} />
          </Stat>
        ) : (
          <Column fill gap="sm" align="center">
            <Text variant="label">{t('common.community')}</Text>
            <Icon name="lock-closed" size={26} color={colors.opponent} />
            <Text variant="caption" align="center">
              {lockedMessage ?? t('common.sealed')}
            </Text>
          </Column>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  gap: { marginTop: spacing.gutter },
});
