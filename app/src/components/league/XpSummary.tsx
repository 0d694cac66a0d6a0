import type { RankMove, RankMoves } from '@runback/core/api/ratings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Card, Icon, type IconName, ListRow, Text } from '../ui';

function SummaryRow({
  icon,
  title,
  value,
  isGain,
}: {
  icon: IconName;
  title: string;
  value: string;
  isGain: boolean;
}): ReactNode {
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} color={colors.textSecondary} />}
      trailing={
        <Text variant="bodyStrong" color={isGain ? colors.accent : colors.text} isFigure>
          {value}
        </Text>
      }
    />
  );
}

function RankRow({
  icon,
  title,
  move: { from, to },
}: {
  icon: IconName;
  title: string;
  move: RankMove;
}): ReactNode {
  const { t } = useTranslation();
  const hasClimbed = from !== null && to < from;
  return (
    <SummaryRow
      icon={icon}
      title={title}
      value={hasClimbed ? t('season.rankChange', { from, to }) : t('season.rank', { rank: to })}
      isGain={hasClimbed}
    />
  );
}

/** The XP that an action earned and the resulting ranks. Renders nothing when `xp` is 0. */
export function XpSummary({ xp, ranks }: { xp: number; ranks: RankMoves | null }): ReactNode {
  const { t } = useTranslation();
  if (xp === 0) return null;
  return (
    <Card isDense>
      <SummaryRow
        icon="sparkles-outline"
        title={t('season.earned')}
        value={t('common.xpGain', { xp })}
        isGain
      />
      {ranks?.week && <RankRow icon="shield-outline" title={t('season.leagueRank')} move={ranks.week} />}
      {ranks && <RankRow icon="trophy-outline" title={t('season.seasonRank')} move={ranks.season} />}
    </Card>
  );
}
