/** The Paywall's content for a free account. */
import type { PlanId } from '@runback/core/pro';
import { MONTHLY_ALBUMS, OPEN_ALBUMS } from '@runback/core/quota';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { PaywallReason } from '../../hooks/useErrorHandler';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDate } from '../../utils/formatTime';
import { LegalLinks } from '../settings/LegalLinks';
import {
  Button,
  Intro,
  Notice,
  QueryView,
  RowsSkeleton,
  ScreenFooter,
  ScrollBody,
  Text,
  TextButton,
} from '../ui';
import { PlanPicker } from './PlanPicker';
import { ProBenefits } from './ProBenefits';
import { useCheckout } from './useCheckout';
import { usePlans } from './usePlans';

export function ProOffer({ reason }: { reason: PaywallReason | 'upgrade' }): ReactNode {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { quota } = useCurrentUser();
  const isOnline = useIsOnline();
  const plansQuery = usePlans();
  const { startPurchase, startRestore, isBusy, statusMessage } = useCheckout();
  const [selectedId, setSelectedId] = useState<PlanId>();

  const plan = plansQuery.data?.find(({ id }) => id === selectedId) ?? plansQuery.data?.[0];
  const quotaValues = {
    openCount: OPEN_ALBUMS,
    monthlyCount: MONTHLY_ALBUMS,
    date: formatDate(quota.renewsAt),
  };

  return (
    <>
      <ScrollBody>
        <Intro title={t(`paywall.${reason}.title`)} message={t(`paywall.${reason}.message`, quotaValues)} />
        <ProBenefits />
        <QueryView query={plansQuery} skeleton={<RowsSkeleton rowCount={2} />}>
          {(plans) => <PlanPicker plans={plans} selectedId={plan?.id} onSelect={setSelectedId} />}
        </QueryView>
        {plan && (
          <Text variant="caption">
            {t('paywall.renewalTerms', { store: t(`subscription.store.${billing.store}`) })}
          </Text>
        )}
        <LegalLinks />
      </ScrollBody>
      <ScreenFooter>
        {statusMessage !== undefined && <Notice icon="information-circle-outline" message={statusMessage} />}
        {plan && (
          <Button
            size="large"
            label={t(`paywall.subscribe.${plan.id}`, { price: plan.displayPrice })}
            requiresNetwork
            isLoading={isBusy}
            onPress={() => startPurchase(plan.id)}
          />
        )}
        <TextButton label={t('paywall.restore')} isDisabled={isBusy || !isOnline} onPress={startRestore} />
      </ScreenFooter>
    </>
  );
}
