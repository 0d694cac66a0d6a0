import { getMe, type Me, updateMe } from '@runback/core/api/account';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { showErrorToast } from '../../services/toasts';

/** Returns a server-side preference and its setter. A new value displays at once, and reverts if saving fails. */
export function useAccountSetting<Key extends 'mutedTopics' | 'musicService'>(
  key: Key,
): [Me[Key], (value: Me[Key]) => void] {
  const { callApi, cache } = useAccount();
  const user = useCurrentUser();
  const mutation = useMutation({
    // Mutations that share a scope run in order, so the last tap is the last write.
    scope: { id: 'accountSettings' },
    mutationFn: (value: Me[Key]) => callApi(updateMe, { body: { [key]: value } }),
    onSuccess: (updatedUser) => cache.setReply(getMe, {}, updatedUser),
    onError: showErrorToast,
  });
  return [mutation.isPending ? mutation.variables : user[key], mutation.mutate];
}
