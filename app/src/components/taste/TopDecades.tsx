import type { Taste } from '@runback/core/api/taste';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Card, Column, ProgressBar, Row, Section, Text } from '../ui';
import { ScoreText } from './ScoreText';

export function TopDecades({ taste }: { taste: Taste }): ReactNode {
  const { t } = useTranslation();
  if (taste.decades.length === 0) return null;
  return (
    <Section title={t('taste.decades')}>
      <Card gap="lg">
        {taste.decades.map(({ decade, ratingCount, averageScore }) => (
          <Row key={decade} gap="lg" accessible>
            <Column fill gap="xs">
              <Row justify="space-between">
                <Text variant="bodyStrong">{t('taste.decade', { decade })}</Text>
                <Text variant="caption">{t('taste.albumCount', { count: ratingCount })}</Text>
              </Row>
              <ProgressBar fraction={ratingCount / taste.ratingCount} color={colors.accentMuted} />
            </Column>
            <ScoreText score={averageScore} />
          </Row>
        ))}
      </Card>
    </Section>
  );
}
