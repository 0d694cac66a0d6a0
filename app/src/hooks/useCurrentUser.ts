import { getMe, type Me } from '@runback/core/api/account';
import { useQuery, type UseQueryResult, useSuspenseQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

/** Loads the signed-in user and keeps the cached copy fresh. `AccountNavigator` is the only caller. */
export function useCurrentUserQuery(): UseQueryResult<Me> {
  return useQuery(useAccount().cache.getQueryOptions(getMe, {}));
}

/** Returns the cached user. It never suspends, because no screen mounts before the user is loaded. */
export function useCurrentUser(): Me {
  return useSuspenseQuery({ ...useAccount().cache.getQueryOptions(getMe, {}), refetchOnMount: false }).data;
}
