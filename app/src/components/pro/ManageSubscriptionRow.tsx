import { getSubscription, type Subscription } from '@runback/core/api/pro';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useInvalidatingMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { showToast } from '../../services/toasts';
import { colors } from '../../theme';
import { joinDetails } from '../../utils/formatText';
import { formatDate } from '../../utils/formatTime';
import { LinkRow } from '../ui';

/** Opens the store's subscription page, the only place where a plan can be cancelled. */
export function ManageSubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const subscription = useApiQuery(getSubscription, {}).data?.subscription;
  const managementMutation = useInvalidatingMutation(() => billing.openSubscriptionManagement());

  function formatStatus({ planId, willRenew, expiresAt }: Subscription): string {
    return joinDetails(
      t(`subscription.plan.${planId}`),
      t(willRenew ? 'subscription.renews' : 'subscription.ends', { date: formatDate(expiresAt) }),
    );
  }

  function handlePress(): void {
    if (subscription && subscription.store !== billing.store)
      showToast(t(`subscription.manageIn.${subscription.store}`));
    else managementMutation.mutate();
  }

  return (
    <LinkRow
      icon="diamond"
      iconColor={colors.gold}
      title={t('subscription.manage')}
      subtitle={subscription && formatStatus(subscription)}
      onPress={handlePress}
    />
  );
}
