import type { Rivalry } from '@runback/core/api/duels';
import { DUEL_MODES } from '@runback/core/duel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { outcomeColors } from '../../theme';
import { formatRecord } from '../../utils/duelText';
import { Badge, Card, Row, Text } from '../ui';

/** The last five outcomes, latest first. */
export function RecentForm({ form }: Pick<Rivalry, 'form'>): ReactNode {
  const { t } = useTranslation();
  if (form.length === 0) return null;
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('duels.formLabel', {
        outcomes: form.map((outcome) => t(`duels.outcome.${outcome}`)).join(', '),
      })}
    >
      {form.map((outcome, index) => (
        <Badge key={index} label={t(`duels.outcomeLetter.${outcome}`)} color={outcomeColors[outcome]} />
      ))}
    </Row>
  );
}

/** The blind and the open book record, one per line. */
export function RecordsByMode({ records }: Pick<Rivalry, 'records'>): ReactNode {
  const { t } = useTranslation();
  return DUEL_MODES.map((mode) => (
    <Row key={mode} justify="space-between">
      <Text variant="caption">{t(`duels.mode.${mode}.name`)}</Text>
      <Text variant="caption" isFigure>
        {formatRecord(records[mode])}
      </Text>
    </Row>
  ));
}

/** My all-time record against one person. Renders nothing before the first settled duel. */
export function RivalryCard({ rivalry: { records, form } }: { rivalry: Rivalry }): ReactNode {
  const { t } = useTranslation();
  if (form.length === 0) return null;
  return (
    <Card gap="xs">
      <Row justify="space-between">
        <Text variant="label">{t('duels.rivalry')}</Text>
        <RecentForm form={form} />
      </Row>
      <Text variant="title" isFigure>
        {formatRecord(records.all)}
      </Text>
      <RecordsByMode records={records} />
    </Card>
  );
}
