/** Keeps this device registered for push, refreshes data when one arrives, and opens a tapped one. */
import { useLinkTo } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import type { PushEvent } from '../../services/interfaces/push';
import { usePushPermission } from '../usePushPermission';

export function usePushEvents(): void {
  const { push } = useServices();
  const { permission, enablePush } = usePushPermission();
  const queryClient = useQueryClient();
  const linkTo = useLinkTo();

  // The token can change between launches. A granted permission shows no prompt.
  useEffect(() => {
    if (permission === 'granted') enablePush();
  }, [permission, enablePush]);

  const handlePush = useEffectEvent(({ link, wasTapped }: PushEvent) => {
    void queryClient.invalidateQueries();
    if (wasTapped) linkTo(link);
  });
  useEffect(() => push.onReceive((event) => handlePush(event)), [push]);
}
