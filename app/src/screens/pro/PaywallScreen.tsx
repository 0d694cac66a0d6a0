import type { StaticScreenProps } from '@react-navigation/native';
import { MONTHLY_ALBUMS, OPEN_ALBUMS } from '@runback/core/quota';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { PaywallReason } from '../../hooks/useErrorHandler';
import { formatDate } from '../../utils/formatTime';

export function PaywallScreen({
  route,
}: StaticScreenProps<{ reason?: PaywallReason } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { quota } = useCurrentUser();
  const reason = route.params?.reason ?? 'upgrade';
  const values = { openCount: OPEN_ALBUMS, monthlyCount: MONTHLY_ALBUMS, date: formatDate(quota.renewsAt) };
  return (
    <Screen title={t('paywall.title')}>
      <ScrollBody>
        <EmptyState
          icon="diamond-outline"
          title={t(`paywall.${reason}.title`)}
          message={t(`paywall.${reason}.message`, values)}
        />
      </ScrollBody>
    </Screen>
  );
}
