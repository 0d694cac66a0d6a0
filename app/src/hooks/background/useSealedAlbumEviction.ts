/** Deletes cached scores of an album when a duel seals it, then caches its sealed page for offline rating. */
import { getInbox } from '@runback/core/api/activity';
import { getAlbum } from '@runback/core/api/catalogue';
import difference from 'lodash/difference';
import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import type { Account } from '../../services/account';
import { showErrorToast } from '../../services/toasts';
import { useInbox } from '../useInbox';

const EVICTED_IDS_KEY = 'evictedAlbumIds';

async function evictSealedAlbums({ cache, preferences }: Account, sealedAlbumIds: string[]): Promise<void> {
  const evictedIds = await preferences.getValue<string[]>(EVICTED_IDS_KEY, []);
  const newIds = difference(sealedAlbumIds, evictedIds);
  await Promise.all(newIds.map((id) => cache.evictRepliesContaining(id, getInbox)));
  await preferences.setValue(EVICTED_IDS_KEY, sealedAlbumIds);
  for (const id of sealedAlbumIds) await cache.prefetchIfMissing(getAlbum, { params: { id } });
}

export function useSealedAlbumEviction(): void {
  const account = useAccount();
  const sealedAlbumIds = useInbox().data?.sealedAlbumIds;
  useEffect(() => {
    if (sealedAlbumIds) evictSealedAlbums(account, sealedAlbumIds).catch(showErrorToast);
  }, [account, sealedAlbumIds]);
}
