import { type Badge, badgeProgress } from '@runback/core/trophy';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { colors, metalColors } from '../../theme';
import { formatCount } from '../../utils/formatNumbers';
import { Column, Icon, type IconName, ProgressBar, Row, RowFrame, Text } from '../ui';
import { TROPHY_ICON_SIZE, type TrophyDescription } from './TrophyTile';

const BADGE_ICONS: Record<Badge, IconName> = {
  albums: 'disc',
  streak: 'flame',
  duelWins: 'flash',
  reviews: 'chatbubble',
  puzzles: 'extension-puzzle',
};

export function describeBadge(badge: Badge, count: number): TrophyDescription {
  const { level } = badgeProgress(badge, count);
  return {
    icon: (
      <Icon
        name={BADGE_ICONS[badge]}
        size={TROPHY_ICON_SIZE}
        color={level ? metalColors[level] : colors.inactive}
      />
    ),
    title: t(`trophies.badge.${badge}`),
    detail: level
      ? t('trophies.badgeLevel', { metal: t(`trophies.metal.${level}`) })
      : t('trophies.notEarned'),
  };
}

export function BadgeRow({ badge, count }: { badge: Badge; count: number }): ReactNode {
  const { icon, title, detail } = describeBadge(badge, count);
  const { nextAt } = badgeProgress(badge, count);
  return (
    <RowFrame leading={icon}>
      <Column gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        <ProgressBar fraction={nextAt ? count / nextAt : 1} />
        <Row justify="space-between">
          <Text variant="caption">{detail}</Text>
          <Text variant="caption" isFigure>
            {nextAt ? t('trophies.badgeProgress', { value: count, target: nextAt }) : formatCount(count)}
          </Text>
        </Row>
      </Column>
    </RowFrame>
  );
}
