import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProMembership } from '../../components/pro/ProMembership';
import { ProOffer } from '../../components/pro/ProOffer';
import { Screen } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { PaywallReason } from '../../hooks/useErrorHandler';

export function PaywallScreen({
  route,
}: StaticScreenProps<{ reason?: PaywallReason } | undefined>): ReactNode {
  const { t } = useTranslation();
  const { isPro } = useCurrentUser();
  const reason = route.params?.reason;
  // A deep link can set the parameter to any string.
  const isKnownReason = reason === 'quota_exceeded' || reason === 'pro_required';
  return (
    <Screen title={t('paywall.title')}>
      {isPro ? <ProMembership /> : <ProOffer reason={isKnownReason ? reason : 'upgrade'} />}
    </Screen>
  );
}
