import { getInbox } from '@runback/core/api/activity';
import type { Reply } from '@runback/core/api/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';

/** Reads the tab badge counts and the IDs of the albums that duels seal. */
export function useInbox(): UseQueryResult<Reply<typeof getInbox>> {
  return useQuery({ ...useAccount().cache.getQueryOptions(getInbox, {}), refetchOnWindowFocus: 'always' });
}
