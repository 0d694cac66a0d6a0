import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Column, Icon, Row, Text } from '../ui';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinite' },
  { name: 'vault', icon: 'key' },
  { name: 'badge', icon: 'ribbon' },
] as const;

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <Icon name={icon} color={colors.gold} />
          <Text>{t(`paywall.benefits.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}
