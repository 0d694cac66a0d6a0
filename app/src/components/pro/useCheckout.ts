import { useNavigation } from '@react-navigation/native';
import { type Album, getAlbum } from '@runback/core/api/catalogue';
import type { PlanId } from '@runback/core/pro';
import type { QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useInvalidatingMutation } from '../../hooks/useApiMutation';
import { playSuccessHaptic } from '../../services/haptics';
import { buyPlan, type PurchaseOutcome, restorePurchases } from '../../services/purchases';
import { showToast } from '../../services/toasts';

interface Checkout {
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
  isBusy: boolean;
  /** Explains why the last attempt did not make the account Pro. */
  statusMessage: string | undefined;
}

/** Otherwise Rate would reopen the Paywall until the album's refetch has finished. */
function clearCachedQuotaBars(queryClient: QueryClient): void {
  queryClient.setQueriesData<Album>(
    { predicate: ({ queryKey }) => queryKey.includes(getAlbum.path) },
    (album) => (album?.bar === 'quota_exceeded' ? { ...album, bar: null } : undefined),
  );
}

/** Buys or restores Pro. On success it returns to the screen that opened the Paywall. */
export function useCheckout(): Checkout {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const account = useAccount();
  const [statusMessage, setStatusMessage] = useState<string>();

  function showStatus(message: string): void {
    setStatusMessage(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function handleOutcome(outcome: PurchaseOutcome): void {
    if (outcome !== 'active') return showStatus(t(`paywall.outcome.${outcome}`));
    clearCachedQuotaBars(account.cache.queryClient);
    playSuccessHaptic();
    showToast(t('paywall.welcome'));
    // The user can leave the Paywall while the server is verifying the purchase.
    if (navigation.isFocused()) navigation.goBack();
  }

  const purchaseMutation = useInvalidatingMutation((planId: PlanId) => buyPlan(billing, account, planId), {
    onSuccess: handleOutcome,
    onError: () => showStatus(t('paywall.outcome.failed')),
  });
  const restoreMutation = useInvalidatingMutation(() => restorePurchases(billing, account), {
    onSuccess: handleOutcome,
    onError: () => showStatus(t('paywall.outcome.restoreFailed')),
  });

  const isBusy = purchaseMutation.isPending || restoreMutation.isPending;
  return {
    startPurchase: purchaseMutation.mutate,
    startRestore: restoreMutation.mutate,
    isBusy,
    statusMessage: isBusy ? undefined : statusMessage,
  };
}
