/** Editing, syncing and saving drafts. docs/offline.md specifies the protocol. */
import {
  type Draft,
  type DraftAction,
  MAX_CHANGES_PER_SYNC,
  type Stamp,
  syncDrafts,
} from '@runback/core/api/drafts';
import { saveRating, type SaveResult } from '@runback/core/api/ratings';
import type { Call } from '@runback/core/api/route';
import { decidedTracks } from '@runback/core/draft';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../storage/localDatabase';
import { createDraftRepository } from './draftRepository';
import { type DraftState, updateDraftStore } from './draftStore';
import { type DraftBase, type LocalDraft, resolveTracks } from './localDraft';

export interface DraftService {
  store: StoreApi<DraftState>;
  getDraft: (albumId: string) => LocalDraft | undefined;
  /** Updates `store` synchronously, then SQLite. If the write fails, reverts `store` and rejects. */
  applyActions: (base: DraftBase, actions: DraftAction[]) => Promise<void>;
  /** Sends every queued change, and fetches the drafts that changed on the server. */
  syncWithServer: () => Promise<void>;
  /** Makes the tracks as they are at the time of the call a final rating. */
  saveDraft: (base: DraftBase, expectedDuelIds: string[]) => Promise<SaveResult>;
  /** Deletes the account's drafts from this device only. */
  deleteLocalData: () => Promise<void>;
}

interface DraftServiceOptions {
  userId: string;
  database: LocalDatabase;
  callApi: Call;
  /** A UUID that is unique to this instance. */
  writerId: string;
  /** Returns the device's time in epoch milliseconds. */
  getTime: () => number;
  /** Awaited before fetched drafts are stored. If it rejects, the next sync fetches them again. */
  onDraftsFetched?: (drafts: Draft[]) => Promise<void>;
}

/** A stamp covers the lower sequence numbers of its writer, so one per writer is enough. */
function getLatestStamps(stamps: Stamp[]): Stamp[] {
  return uniqBy(orderBy(stamps, 'seq', 'desc'), 'writer').map(({ writer, seq }) => ({ writer, seq }));
}

export async function createDraftService(options: DraftServiceOptions): Promise<DraftService> {
  const { userId, database, callApi, writerId, getTime } = options;
  const repository = createDraftRepository(database, userId);
  const store = createStore<DraftState>(() => ({ draftsByAlbumId: new Map() }));
  const enqueueSync = pLimit(1);
  let lastSequenceNumber = 0;

  function getDraft(albumId: string): LocalDraft | undefined {
    return store.getState().draftsByAlbumId.get(albumId);
  }

  async function applyActions(base: DraftBase, actions: DraftAction[]): Promise<void> {
    const albumId = base.album.id;
    const createdAt = getTime();
    const changes = actions.map((action) => ({
      writer: writerId,
      seq: ++lastSequenceNumber,
      albumId,
      action,
      createdAt,
    }));
    const emptyDraft = { ...base, edits: [], updatedAt: new Date(createdAt).toISOString() };

    updateDraftStore(store, { serverDrafts: getDraft(albumId) ? [] : [emptyDraft], addedChanges: changes });
    try {
      await repository.enqueueChanges(emptyDraft, changes);
    } catch (error) {
      updateDraftStore(store, { removedChanges: changes });
      throw error;
    }
  }

  /** Resolves with whether another batch is needed. */
  async function syncBatch(): Promise<boolean> {
    const since = await repository.loadRevision();
    const batch = await repository.loadQueue(MAX_CHANGES_PER_SYNC);
    const sentAt = getTime();
    const changes = batch.map(({ createdAt, ...change }) => ({
      ...change,
      ageMs: Math.max(0, sentAt - createdAt),
    }));

    const reply = await callApi(syncDrafts, { body: { since, changes } });
    await options.onDraftsFetched?.(reply.drafts);
    await repository.commitSync(batch, reply);
    updateDraftStore(store, { serverDrafts: reply.drafts, removedChanges: batch });
    return reply.hasMore || batch.length === MAX_CHANGES_PER_SYNC;
  }

  async function syncWithServer(): Promise<void> {
    let hasMore = true;
    while (hasMore) hasMore = await enqueueSync(syncBatch);
  }

  async function saveDraft(base: DraftBase, expectedDuelIds: string[]): Promise<SaveResult> {
    const { edits = [], queuedChanges = [] } = getDraft(base.album.id) ?? {};
    // Built before syncing: edits that the sync fetches were not on screen, and must remain a draft.
    const body = {
      tracks: decidedTracks(resolveTracks(base, edits)),
      seen: getLatestStamps(edits),
      expectedDuelIds,
    };
    if (queuedChanges.length > 0) await syncWithServer();
    return callApi(saveRating, { params: { id: base.album.id }, body });
  }

  updateDraftStore(store, {
    serverDrafts: await repository.loadDrafts(),
    addedChanges: await repository.loadQueue(),
  });
  return { store, getDraft, applyActions, syncWithServer, saveDraft, deleteLocalData: repository.deleteAll };
}
