import { type Tier, TIERS } from '@runback/core/league';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeadline } from '../../hooks/useDeadline';
import { colors, tierColors } from '../../theme';
import { formatTimeSpan, formatWeekdayTime } from '../../utils/formatTime';
import { Card, Icon, Row, Text } from '../ui';

export function TierCard({ tier, closesAt }: { tier: Tier; closesAt: string }): ReactNode {
  const { t } = useTranslation();
  const span = formatTimeSpan(useDeadline(closesAt));
  const tierIndex = TIERS.indexOf(tier);
  return (
    <Card gap="xs">
      <Row gap="sm" justify="center">
        {TIERS.map((name, index) => (
          <Icon
            key={name}
            name="shield"
            size={index === tierIndex ? 48 : 26}
            color={index <= tierIndex ? tierColors[name] : colors.inactive}
          />
        ))}
      </Row>
      <Text variant="title" role="heading" align="center">
        {t(`league.name.${tier}`)}
      </Text>
      <Text variant="caption" align="center">
        {t('league.closes', { span, time: formatWeekdayTime(closesAt) })}
      </Text>
    </Card>
  );
}
