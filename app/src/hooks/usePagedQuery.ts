/** Reads a cursor-paged GET route from a screen. */
import { useIsFocused } from '@react-navigation/native';
import type { AnyInput, Reply, Route, RouteInput } from '@runback/core/api/route';
import type { Page } from '@runback/core/api/shapes';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { getQueryKey } from '../services/api/apiCache';
import { isClientError } from '../services/api/apiError';

export interface PagedQuery<Item, FirstPage = unknown> {
  query: UseInfiniteQueryResult;
  /** The items of all loaded pages. */
  items: Item[];
  /** `undefined` while there is nothing to display. */
  firstPage: FirstPage | undefined;
}

type ItemOf<R extends Route> = Reply<R> extends Page<infer Item> ? Item : never;

interface PagedQueryOptions {
  enabled?: boolean;
  staleTime?: number;
}

export function usePagedQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options?: PagedQueryOptions,
): PagedQuery<ItemOf<R>, Reply<R>> {
  const { callApi } = useAccount();
  const isFocused = useIsFocused();

  function fetchPage(cursor: string | null): Promise<Reply<R> & Page<ItemOf<R>>> {
    const query = { ...(input as AnyInput).query, cursor: cursor ?? undefined };
    return callApi(route, { ...input, query }) as Promise<Reply<R> & Page<ItemOf<R>>>;
  }

  const query = useInfiniteQuery({
    ...options,
    queryKey: [...getQueryKey(route, input), 'pages'],
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    subscribed: isFocused,
  });
  const pages = isClientError(query.error) ? undefined : query.data?.pages;
  return { query, items: pages?.flatMap((page) => page.items) ?? [], firstPage: pages?.[0] };
}
