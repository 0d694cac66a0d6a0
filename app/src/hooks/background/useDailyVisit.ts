import { recordVisit } from '@runback/core/api/seasons';
import { focusManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { isClientError } from '../../services/api/apiError';

/** Records a visit on launch and on each return to the foreground. `onNewDay` receives the new streak. */
export function useDailyVisit(onNewDay: (streak: number) => void): void {
  const { callApi } = useAccount();
  const queryClient = useQueryClient();

  const { mutate } = useMutation({
    mutationFn: () => callApi(recordVisit, { body: { timeZone: getCalendars()[0].timeZone ?? 'UTC' } }),
    networkMode: 'online',
    retry: (_failureCount, error) => !isClientError(error),
    onSuccess({ streak, isNewDay }) {
      if (!isNewDay) return;
      onNewDay(streak);
      void queryClient.invalidateQueries();
    },
  });

  useEffect(() => {
    mutate();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) mutate();
    });
  }, [mutate]);
}
