import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRemainingTime } from './useServerTime';

/** Returns the milliseconds until `isoTime`, and refetches the visible queries when it passes. */
export function useDeadline(isoTime: string): number {
  const queryClient = useQueryClient();
  const remainingMs = useRemainingTime(isoTime);
  const hasPassed = remainingMs === 0;
  useEffect(() => {
    if (hasPassed) void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }, [hasPassed, queryClient]);
  return remainingMs;
}
