import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ProgressBar, Row, Text } from '../ui';

export function RenderProgress({ percent, onCancel }: { percent: number; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card
        accessible
        role="progressbar"
        aria-label={t('share.rendering')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        gap="sm"
      >
        <Row justify="space-between">
          <Text variant="bodyStrong">{t('share.rendering')}</Text>
          <Text variant="bodyStrong" isFigure>
            {t('share.percent', { percent })}
          </Text>
        </Row>
        <ProgressBar fraction={percent / 100} />
      </Card>
      <Button size="large" variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
