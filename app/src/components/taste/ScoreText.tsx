import { formatScore } from '@runback/core/score';
import type { ReactNode } from 'react';
import { getScoreColor } from '../../theme';
import { Text } from '../ui';

/** Unlike `AlbumScore` it has no Classic badge, so it also suits the mean of several albums. */
export function ScoreText({ score }: { score: number }): ReactNode {
  return (
    <Text variant="heading" color={getScoreColor(score)} isFigure>
      {formatScore(score)}
    </Text>
  );
}
