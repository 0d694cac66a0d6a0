import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';

/** Shown for a vault album without Pro, or an album that is only announced. */
export function RatingUnavailable({ requiresPro }: { requiresPro: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!requiresPro)
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('album.status.announced')}
        message={t('album.notReleased')}
      />
    );
  return (
    <EmptyState
      icon="lock-closed-outline"
      title={t('album.status.vault')}
      message={t('album.vaultLocked')}
      action={{
        label: t('album.unlock'),
        onPress: () => navigation.navigate('Paywall', { reason: 'pro_required' }),
      }}
    />
  );
}
