import { search } from '@runback/core/api/catalogue';
import type { Reply } from '@runback/core/api/route';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useApiQuery } from './useApiQuery';

export const SEARCH_DEBOUNCE_MS = 150;

export type SearchResults = Reply<typeof search>;

/** Searches for `text` as it is typed. Each text has its own cache key, so a late reply replaces nothing. */
export function useSearch(text: string): UseQueryResult<SearchResults> {
  const [q] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return useApiQuery(
    search,
    { query: { q } },
    { enabled: q !== '', placeholderData: q ? keepPreviousData : undefined },
  );
}
