/** Reads a GET route from a screen. A screen that regains focus refetches its stale queries. */
import { useIsFocused } from '@react-navigation/native';
import type { Reply, Route, RouteInput } from '@runback/core/api/route';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

export type ApiQueryOptions<R extends Route> = Pick<
  UseQueryOptions<Reply<R>>,
  'enabled' | 'staleTime' | 'placeholderData'
>;

/** For data that other users change: refetches each time its screen gains focus. */
export const ALWAYS_STALE = { staleTime: 0 } as const;

export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: ApiQueryOptions<R>,
): UseQueryResult<Reply<R>> {
  const { cache } = useAccount();
  const isFocused = useIsFocused();
  return useQuery({ ...cache.getQueryOptions(route, input), ...options, subscribed: isFocused });
}
