/** The in-memory copy of the draft tables, which screens subscribe to. */
import type { Draft } from '@runback/core/api/drafts';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import type { StoreApi } from 'zustand/vanilla';
import { buildLocalDraft, getStampKey, type LocalDraft, type QueuedChange } from './localDraft';

export interface DraftState {
  draftsByAlbumId: ReadonlyMap<string, LocalDraft>;
}

interface DraftUpdate {
  serverDrafts?: Draft[];
  addedChanges?: QueuedChange[];
  removedChanges?: QueuedChange[];
}

/** Rebuilds only the drafts of the albums that `update` refers to. */
export function updateDraftStore(store: StoreApi<DraftState>, update: DraftUpdate): void {
  const serverDrafts = keyBy(update.serverDrafts, ({ album }) => album.id);
  const addedChanges = groupBy(update.addedChanges, 'albumId');
  const removedChanges = groupBy(update.removedChanges, 'albumId');
  const albumIds = Object.keys({ ...serverDrafts, ...addedChanges, ...removedChanges });
  if (albumIds.length === 0) return;

  const draftsByAlbumId = new Map(store.getState().draftsByAlbumId);
  for (const albumId of albumIds) {
    const current = draftsByAlbumId.get(albumId);
    const serverDraft = serverDrafts[albumId] ?? current?.serverDraft;
    const queuedChanges = [
      ...differenceBy(current?.queuedChanges, removedChanges[albumId] ?? [], getStampKey),
      ...(addedChanges[albumId] ?? []),
    ];
    if (serverDraft && serverDraft.edits.length + queuedChanges.length > 0) {
      draftsByAlbumId.set(albumId, buildLocalDraft(serverDraft, queuedChanges));
    } else {
      draftsByAlbumId.delete(albumId);
    }
  }
  store.setState({ draftsByAlbumId });
}
