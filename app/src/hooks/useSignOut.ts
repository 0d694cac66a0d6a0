import { signOut } from '@runback/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useRuntime } from '../contexts/RuntimeContext';

/** Syncs drafts and revokes the token. The local session ends even if the server is unreachable. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { callApi, drafts } = useAccount();
  const { sessionManager } = useRuntime();
  return useMutation({
    async mutationFn() {
      // Unsynced drafts stay in SQLite, and sync when this account signs in again.
      await Promise.allSettled([drafts.syncWithServer()]);
      await callApi(signOut, {});
    },
    onSettled: () => sessionManager.endSession(),
  });
}
