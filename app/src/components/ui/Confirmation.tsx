/** Asks before a destructive action. */
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { SheetControls } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

export interface ConfirmationText {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ConfirmationProps extends ConfirmationText, SheetControls {
  /** Called after the dialog has closed. */
  onConfirm: () => void;
}

export function Confirmation({
  title,
  message,
  confirmLabel,
  isOpen,
  onClose,
  onConfirm,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);

  function handleConfirmPress(): void {
    isConfirmed.current = true;
    onClose();
  }

  function handleClosed(): void {
    if (isConfirmed.current) onConfirm();
    isConfirmed.current = false;
  }

  return (
    <Dialog title={title} isOpen={isOpen} onClose={onClose} onClosed={handleClosed}>
      <Text color={colors.textSecondary}>{message}</Text>
      <Column gap="sm">
        <Button variant="danger" label={confirmLabel} onPress={handleConfirmPress} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
