import { useNavigation } from '@react-navigation/native';
import { hasErrorCode } from '../services/api/apiError';
import { showErrorToast } from '../services/toasts';

const PAYWALL_REASONS = ['quota_exceeded', 'pro_required'] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

/** Returns a function that opens the Paywall for the two Pro error codes, and shows a toast for any other. */
export function useErrorHandler(): (error: unknown) => void {
  const navigation = useNavigation();
  return (error) => {
    const reason = PAYWALL_REASONS.find((code) => hasErrorCode(error, code));
    if (reason) navigation.navigate('Paywall', { reason });
    else showErrorToast(error);
  };
}
