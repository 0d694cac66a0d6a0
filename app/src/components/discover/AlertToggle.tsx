import { clearReleaseAlert, setReleaseAlert, type UpcomingAlbum } from '@runback/core/api/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDisclosure } from '../../hooks/useDisclosure';
import { usePushPermission } from '../../hooks/usePushPermission';
import { showToast } from '../../services/toasts';
import { colors } from '../../theme';
import { PushHint } from '../activity/PushHint';
import { Button, type ButtonProps, Dialog, Text } from '../ui';
import { ReleaseRow } from './ReleaseRow';

const STATE_ICONS = {
  off: 'notifications-outline',
  on: 'checkmark',
  muted: 'notifications-off-outline',
} as const;

interface AlertToggleProps extends Pick<ButtonProps, 'size' | 'fill' | 'variant'> {
  album: UpcomingAlbum;
}

/** Turning an alert on opens a dialog, which precedes the system's permission prompt. */
export function AlertToggle({ album, variant = 'secondary', ...buttonProps }: AlertToggleProps): ReactNode {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { permission = 'granted', enablePush } = usePushPermission();
  const setAlert = useApiMutation(setReleaseAlert, {
    onSuccess() {
      dialog.onClose();
      enablePush();
    },
  });
  const clearAlert = useApiMutation(clearReleaseAlert, {
    onSuccess: () => showToast(t('releaseAlert.turnedOff')),
  });

  const input = { params: { id: album.id } };
  const enabledState = permission === 'granted' ? 'on' : 'muted';
  const state = album.hasAlert ? enabledState : 'off';
  const label = t(`releaseAlert.${state}`);
  const isDenied = permission === 'denied';

  return (
    <>
      <Button
        {...buttonProps}
        label={label}
        accessibilityLabel={t('releaseAlert.toggleLabel', { label, title: album.title })}
        icon={STATE_ICONS[state]}
        variant={album.hasAlert ? 'secondary' : variant}
        requiresNetwork
        isLoading={setAlert.isPending || clearAlert.isPending}
        onPress={album.hasAlert ? () => clearAlert.mutate(input) : dialog.onOpen}
      />
      <Dialog title={t('releaseAlert.dialogTitle')} {...dialog}>
        <ReleaseRow album={album} onPress={undefined} />
        <Text color={colors.textSecondary}>
          {t(isDenied ? 'releaseAlert.dialogMessageMuted' : 'releaseAlert.dialogMessage')}
        </Text>
        {isDenied && <PushHint />}
        <Button
          label={t('releaseAlert.confirm')}
          requiresNetwork
          isLoading={setAlert.isPending}
          onPress={() => setAlert.mutate(input)}
        />
      </Dialog>
    </>
  );
}
