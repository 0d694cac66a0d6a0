import { getAlbum } from '@runback/core/api/catalogue';
import pLimit from 'p-limit';
import { useEffect } from 'react';
import { useAccount } from '../contexts/AccountContext';
import { useIsOnline } from './useIsOnline';

const limitConcurrency = pLimit(2);

/** Caches the track lists of `albumIds` that are not cached yet, so that they can be rated offline. */
export function useAlbumPrefetch(albumIds: readonly string[] = []): void {
  const { cache } = useAccount();
  const isOnline = useIsOnline();
  // A string dependency keeps the effect from rerunning for an equal array.
  const joinedIds = albumIds.join();

  useEffect(() => {
    if (!isOnline || !joinedIds) return;
    for (const id of joinedIds.split(','))
      void limitConcurrency(() => cache.prefetchIfMissing(getAlbum, { params: { id } }));
  }, [cache, isOnline, joinedIds]);
}
