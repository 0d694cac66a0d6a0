import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { showErrorToast } from '../services/toasts';

/** Like `useState`, but stored on the device under `key` for the signed-in account. */
export function usePreference<Value>(key: string, defaultValue: Value): [Value, (value: Value) => void] {
  const { preferences } = useAccount();
  const queryClient = useQueryClient();
  const queryKey = ['preference', key];
  const { data } = useQuery({
    queryKey,
    queryFn: () => preferences.getValue(key, defaultValue),
    staleTime: 'static',
  });

  function setValue(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    preferences.setValue(key, value).catch(showErrorToast);
  }
  return [data ?? defaultValue, setValue];
}
