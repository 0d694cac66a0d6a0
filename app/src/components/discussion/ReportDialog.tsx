import { REPORT_REASONS, reportPost, type ReportReason } from '@runback/core/api/posts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { showToast } from '../../services/toasts';
import { Button, Column, Dialog, RadioCard, type SheetControls } from '../ui';

export function ReportDialog({ postId, isOpen, onClose }: SheetControls & { postId: string }): ReactNode {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const reportMutation = useApiMutation(reportPost, {
    onSuccess() {
      onClose();
      showToast(t('report.sent'));
    },
  });

  function sendReport(): void {
    if (selectedReason) reportMutation.mutate({ params: { id: postId }, body: { reason: selectedReason } });
  }

  return (
    <Dialog
      title={t('report.title')}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={() => setSelectedReason(undefined)}
    >
      <Column role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <RadioCard
            key={reason}
            title={t(`report.reason.${reason}.title`)}
            description={t(`report.reason.${reason}.description`)}
            isSelected={reason === selectedReason}
            onSelect={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
      <Button
        label={t('report.send')}
        requiresNetwork
        isDisabled={!selectedReason}
        isLoading={reportMutation.isPending}
        onPress={sendReport}
      />
    </Dialog>
  );
}
