import type { Taste } from '@runback/core/api/taste';
import { getLeaning } from '@runback/core/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, getScoreColor } from '../../theme';
import { formatOptionalScore, formatScoreGap, NO_SCORE_TEXT } from '../../utils/formatNumbers';
import { Card, Row, Stat, Text } from '../ui';

/** `taste` must have at least one rating. */
export function TasteSummary({ taste }: { taste: Taste }): ReactNode {
  const { t } = useTranslation();
  const { averageScore, communityGap, classicCount, ratingCount } = taste;
  const percent = Math.round((100 * classicCount) / ratingCount);
  const classicShare =
    percent === 0 && classicCount > 0 ? t('taste.underOnePercent') : t('taste.percent', { percent });

  return (
    <Card gap="md">
      <Row align="flex-end">
        <Stat
          label={t('taste.average')}
          value={formatOptionalScore(averageScore)}
          color={getScoreColor(averageScore)}
        />
        <Stat
          label={t('taste.gap')}
          value={communityGap === null ? NO_SCORE_TEXT : formatScoreGap(communityGap)}
        />
        <Stat
          label={t('taste.classics')}
          value={classicShare}
          color={classicCount > 0 ? colors.gold : undefined}
        />
      </Row>
      <Text variant="caption" align="center">
        {t(`taste.leaning.${communityGap === null ? 'unknown' : getLeaning(communityGap)}`)}
      </Text>
    </Card>
  );
}
