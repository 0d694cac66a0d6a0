/** Deletes other users' cached scores for an album when a duel seals it. Its track list stays, for offline rating. */
import { getInbox } from '@runback/core/api/activity';
import { type Album, getAlbum } from '@runback/core/api/catalogue';
import difference from 'lodash/difference';
import { useEffect } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import type { Account } from '../../services/account';
import type { ApiCache } from '../../services/api/apiCache';
import { showErrorToast } from '../../services/toasts';
import { useInbox } from '../useInbox';

const EVICTED_IDS_KEY = 'evictedAlbumIds';

function removeCommunityScores(album: Album): Album {
  const tracks = album.tracks.map((track) => ({ ...track, average: null }));
  return { ...album, tracks, community: null, spread: null, followed: [] };
}

async function evictAlbumScores(cache: ApiCache, id: string): Promise<void> {
  const input = { params: { id } };
  const album = await cache.getReply(getAlbum, input);
  await cache.evictRepliesContaining(id, [getInbox, getAlbum]);
  if (album) cache.setReply(getAlbum, input, removeCommunityScores(album));
  void cache.queryClient.prefetchQuery({ ...cache.getQueryOptions(getAlbum, input), staleTime: 0 });
}

async function evictNewlySealedAlbums(
  { cache, preferences }: Account,
  sealedAlbumIds: string[],
): Promise<void> {
  const evictedIds = await preferences.getValue<string[]>(EVICTED_IDS_KEY, []);
  for (const id of difference(sealedAlbumIds, evictedIds)) await evictAlbumScores(cache, id);
  await preferences.setValue(EVICTED_IDS_KEY, sealedAlbumIds);
}

export function useSealedAlbumEviction(): void {
  const account = useAccount();
  const sealedAlbumIds = useInbox().data?.sealedAlbumIds;
  useEffect(() => {
    if (sealedAlbumIds) evictNewlySealedAlbums(account, sealedAlbumIds).catch(showErrorToast);
  }, [account, sealedAlbumIds]);
}
