import { exportSheet, MAX_SHEET_BYTES, previewSheet } from '@runback/core/api/sheets';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type CsvPreview, ImportReview } from '../../components/csv/ImportReview';
import { Button, Card, FieldError, Screen, ScrollBody, Text } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/RuntimeContext';
import { ApiError } from '../../services/api/apiError';
import { showErrorToast } from '../../services/toasts';
import { colors } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessage';

const BYTE_ORDER_MARK = '\uFEFF';

export function ImportExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { callApi } = useAccount();
  const { sharing, filePicker } = useServices();

  async function exportRatings(): Promise<void> {
    const csv = await callApi(exportSheet, {});
    // Decoding the response can strip the byte order mark, which Excel needs to detect UTF-8.
    const content = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
    await sharing.shareFile(
      sharing.writeTemporaryFile({ name: 'runback-ratings.csv', mimeType: 'text/csv', content }),
    );
  }

  async function previewFile(): Promise<CsvPreview | null> {
    const file = await filePicker.pickFile();
    if (!file) return null;
    if (file.sizeBytes > MAX_SHEET_BYTES) throw new ApiError(413, 'too_large', t('csv.tooLarge'));
    const bytes = await file.readBytes();
    return { fileName: file.name, bytes, report: await callApi(previewSheet, { body: bytes }) };
  }

  const exportMutation = useMutation({ mutationFn: exportRatings, onError: showErrorToast });
  const previewMutation = useMutation({ mutationFn: previewFile, gcTime: 0 });
  if (previewMutation.data)
    return <ImportReview preview={previewMutation.data} onCancel={previewMutation.reset} />;

  return (
    <Screen title={t('csv.title')}>
      <ScrollBody>
        <Card gap="md">
          <Text variant="heading" role="heading">
            {t('csv.importTitle')}
          </Text>
          <Text color={colors.textSecondary}>{t('csv.importMessage')}</Text>
          <FieldError message={previewMutation.isError && getErrorMessage(previewMutation.error)} />
          <Button
            icon="document-outline"
            label={t('csv.chooseFile')}
            requiresNetwork
            isLoading={previewMutation.isPending}
            onPress={previewMutation.mutate}
          />
        </Card>
        <Card gap="md">
          <Text variant="heading" role="heading">
            {t('csv.exportTitle')}
          </Text>
          <Text color={colors.textSecondary}>{t('csv.exportMessage')}</Text>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('csv.export')}
            requiresNetwork
            isLoading={exportMutation.isPending}
            onPress={exportMutation.mutate}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
