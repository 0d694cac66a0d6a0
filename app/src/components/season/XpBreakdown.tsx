/** A season's XP by day and by source. */
import type { MySeason } from '@runback/core/api/seasons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { BarChart, Column, Notice, ProgressBar, Row, Section, Text } from '../ui';

export function XpBreakdown({
  mySeason: { xp: totalXp, byDay, bySource },
}: {
  mySeason: MySeason;
}): ReactNode {
  const { t } = useTranslation();
  if (totalXp === 0) return <Notice icon="headset-outline" message={t('season.noXp')} />;

  const bars = byDay.map((xp, index) => ({
    label: String(index + 1),
    value: xp,
    color: xp > 0 ? colors.accent : colors.control,
  }));
  const bestDay = t('season.bestDay', { xp: Math.max(...byDay) });
  return (
    <>
      <Section title={t('season.byDay')} accessory={<Text variant="caption">{bestDay}</Text>}>
        <BarChart bars={bars} accessibilityLabel={`${t('season.byDay')}. ${bestDay}`} />
      </Section>
      <Section title={t('season.bySource')}>
        <Column gap="md">
          {bySource.map(({ source, xp, times }) => (
            <Column key={source} gap="xs">
              <Row justify="space-between">
                <Text>{t(`season.source.${source}`, { count: times })}</Text>
                <Text variant="bodyStrong" isFigure>
                  {t('common.xp', { xp })}
                </Text>
              </Row>
              <ProgressBar fraction={xp / totalXp} />
            </Column>
          ))}
        </Column>
      </Section>
    </>
  );
}
