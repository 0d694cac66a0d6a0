/** Syncs drafts after a local edit, after any mutation, on reconnect and when the app is foregrounded. */
import { useQuery } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';

const EDIT_DEBOUNCE_MS = 400;
const MAX_EDIT_DELAY_MS = 3000;
const FAILURE_RETRY_INTERVAL_MS = 15_000;

export function useDraftSync(): void {
  const { drafts } = useAccount();

  // Modelled as a query to reuse React Query's retry, invalidation, focus and reconnect triggers.
  const { refetch } = useQuery({
    queryKey: ['draftSync'],
    queryFn: () => drafts.syncWithServer().then(() => null),
    networkMode: 'online',
    staleTime: 0,
    refetchInterval: ({ state }) => (state.status === 'error' ? FAILURE_RETRY_INTERVAL_MS : false),
    // With data present, `refetch` starts a new sync instead of joining one that has already read the queue.
    initialData: null,
  });

  useEffect(() => {
    function syncQueuedChanges(): void {
      const localDrafts = [...drafts.store.getState().draftsByAlbumId.values()];
      if (localDrafts.some(({ queuedChanges }) => queuedChanges.length > 0)) void refetch();
    }
    const scheduleSync = debounce(syncQueuedChanges, EDIT_DEBOUNCE_MS, { maxWait: MAX_EDIT_DELAY_MS });
    const unsubscribe = drafts.store.subscribe(scheduleSync);
    return () => {
      unsubscribe();
      scheduleSync.cancel();
    };
  }, [drafts, refetch]);
}
