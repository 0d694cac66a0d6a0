import { deleteMe } from '@runback/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import { showErrorToast, showToast } from '../../services/toasts';

/** Deletes the account on the server first, so a failed request leaves the device's drafts intact. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const account = useAccount();
  const { sessionManager } = useRuntime();
  return useMutation<void>({
    async mutationFn() {
      await account.callApi(deleteMe, {});
      await sessionManager.deleteLocalAccount(account);
    },
    onSuccess: () => showToast(t('deleteAccount.done')),
    onError: showErrorToast,
  });
}
