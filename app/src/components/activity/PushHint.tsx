import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../hooks/usePushPermission';
import { showErrorToast } from '../../services/toasts';
import { Notice } from '../ui';

/** Offers to enable notifications, or links to the system settings once they have been refused. */
export function PushHint(): ReactNode {
  const { t } = useTranslation();
  const { permission, enablePush } = usePushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: t('push.openSettings'), onPress: () => void openSettings().catch(showErrorToast) }
      : { label: t('push.enable'), onPress: enablePush };
  return <Notice icon="notifications-off-outline" message={t(`push.${permission}`)} action={action} />;
}
