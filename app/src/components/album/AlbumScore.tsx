import { formatScore, isClassic } from '@runback/core/score';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, getScoreColor, type TextVariant } from '../../theme';
import { Badge, Column, Text } from '../ui';

/** Renders nothing unless `score` is a Classic. */
export function ClassicBadge({ score }: { score: number | null | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    typeof score === 'number' && isClassic(score) && <Badge label={t('common.classic')} color={colors.gold} />
  );
}

/** A saved album score with its Classic badge. Renders nothing for `null`. */
export function AlbumScore({
  score,
  variant = 'heading',
}: {
  score: number | null;
  variant?: TextVariant;
}): ReactNode {
  if (score === null) return null;
  return (
    <Column align="flex-end">
      <Text variant={variant} color={getScoreColor(score)} isFigure>
        {formatScore(score)}
      </Text>
      <ClassicBadge score={score} />
    </Column>
  );
}
