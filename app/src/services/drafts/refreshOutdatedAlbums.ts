import { getAlbum } from '@runback/core/api/catalogue';
import type { Draft } from '@runback/core/api/drafts';
import type { Call } from '@runback/core/api/route';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import type { ApiCache } from '../api/apiCache';

/**
 * Refetches each cached album whose saved scores differ from those in its fetched draft. After a Save on another
 * device or a bulk Save, removing the draft would otherwise expose the album's earlier scores.
 */
export async function refreshOutdatedAlbums(cache: ApiCache, callApi: Call, drafts: Draft[]): Promise<void> {
  for (const { album, saved } of drafts) {
    const input = { params: { id: album.id } };
    const cachedAlbum = await cache.getReply(getAlbum, input);
    if (cachedAlbum && !isEqual(keyBy(cachedAlbum.myRating?.tracks, 'trackId'), keyBy(saved, 'trackId'))) {
      cache.setReply(getAlbum, input, await callApi(getAlbum, input));
    }
  }
}
