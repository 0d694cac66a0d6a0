/** One account's React Query cache. Replies are persisted in SQLite, so screens open offline. */
import type { AnyInput, Call, Reply, Route, RouteInput } from '@runback/core/api/route';
import { experimental_createQueryPersister, type PersistedQuery } from '@tanstack/query-persist-client-core';
import { hashKey, type InfiniteData, type Query, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { QueryStorage } from '../storage/queryStorage';
import { isClientError } from './apiError';

/** Increment when a reply gains a field that a screen requires. Persisted replies are then refetched. */
const CACHE_VERSION = '1';
const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const API_KEY_PREFIX = 'api';

interface RouteQueryOptions<R extends Route> {
  queryKey: QueryKey;
  queryFn: () => Promise<Reply<R>>;
}

export interface ApiCache {
  queryClient: QueryClient;
  getQueryOptions: <R extends Route>(route: R, input: RouteInput<R>) => RouteQueryOptions<R>;
  /** Returns the cached reply, from memory or from SQLite, without a request. */
  getReply: <R extends Route>(route: R, input: RouteInput<R>) => Promise<Reply<R> | undefined>;
  /** Replaces the cached reply, in memory and in SQLite. */
  setReply: <R extends Route>(route: R, input: RouteInput<R>, reply: Reply<R>) => void;
  /** Fetches and persists the reply unless SQLite already has one, however old. */
  prefetchIfMissing: <R extends Route>(route: R, input: RouteInput<R>) => Promise<void>;
  /** Deletes every reply that contains `id`, from memory and from SQLite, and refetches those that were in memory. */
  evictRepliesContaining: (id: string, routesKeptInMemory: Route[]) => Promise<void>;
  clearCache: () => Promise<void>;
}

export function getQueryKey<R extends Route>(route: R, input: RouteInput<R>): QueryKey {
  return [API_KEY_PREFIX, route.path, input];
}

/** Search results are excluded, because each keystroke would add a row. */
function shouldPersist({ queryKey: [prefix, , input] }: Query): boolean {
  return prefix === API_KEY_PREFIX && !(input as AnyInput).query?.q;
}

/** Keeps only the first page of a paged query, because every restored page is refetched. */
function serializeQuery(query: PersistedQuery): string {
  const { pages, pageParams } = query.state.data as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return JSON.stringify(query);
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return JSON.stringify({ ...query, state: { ...query.state, data } });
}

export function createApiCache(callApi: Call, storage: QueryStorage): ApiCache {
  const { persisterFn, retrieveQuery, persistQueryByKey } = experimental_createQueryPersister({
    storage,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    serialize: serializeQuery,
    filters: { predicate: shouldPersist },
  });
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        networkMode: 'offlineFirst',
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isClientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });

  function getQueryOptions<R extends Route>(route: R, input: RouteInput<R>): RouteQueryOptions<R> {
    return { queryKey: getQueryKey(route, input), queryFn: () => callApi(route, input) };
  }

  async function getReply<R extends Route>(route: R, input: RouteInput<R>): Promise<Reply<R> | undefined> {
    const queryKey = getQueryKey(route, input);
    return queryClient.getQueryData<Reply<R>>(queryKey) ?? retrieveQuery<Reply<R>>(hashKey(queryKey));
  }

  return {
    queryClient,
    getQueryOptions,
    getReply,
    setReply(route, input, reply) {
      const queryKey = getQueryKey(route, input);
      queryClient.setQueryData<unknown>(queryKey, reply);
      void persistQueryByKey(queryKey, queryClient);
    },
    async prefetchIfMissing(route, input) {
      if (await getReply(route, input)) return;
      await queryClient.prefetchQuery({ ...getQueryOptions(route, input), retry: false });
    },
    async evictRepliesContaining(id, routesKeptInMemory) {
      await storage.deleteContaining(id);
      const queries = queryClient.getQueryCache().findAll({
        queryKey: [API_KEY_PREFIX],
        predicate: ({ queryKey, state }) =>
          !routesKeptInMemory.some(({ path }) => queryKey.includes(path)) &&
          JSON.stringify(state.data ?? null).includes(id),
      });
      for (const query of queries) {
        query.reset();
        void queryClient.prefetchQuery({ ...query.options, queryKey: query.queryKey });
      }
    },
    async clearCache() {
      await queryClient.cancelQueries();
      await storage.deleteAll();
    },
  };
}
