/** SQLite storage for one account's drafts and its queue of unconfirmed changes. */
import type { Draft, syncDrafts } from '@runback/core/api/drafts';
import type { Reply } from '@runback/core/api/route';
import type { LocalDatabase, Statement } from '../storage/localDatabase';
import { getStampKey, type QueuedChange } from './localDraft';

export type SyncReply = Reply<typeof syncDrafts>;

const NO_LIMIT = -1;

export interface DraftRepository {
  loadDrafts: () => Promise<Draft[]>;
  /** Returns at most `limit` changes, oldest first. */
  loadQueue: (limit?: number) => Promise<QueuedChange[]>;
  loadRevision: () => Promise<number>;
  /** Stores `emptyDraft` only if the album has no draft yet. */
  enqueueChanges: (emptyDraft: Draft, changes: QueuedChange[]) => Promise<void>;
  /** Dequeues `sentChanges` and stores the drafts and revision of `reply`, atomically. */
  commitSync: (sentChanges: QueuedChange[], reply: SyncReply) => Promise<void>;
  deleteAll: () => Promise<void>;
}

export function createDraftRepository(database: LocalDatabase, userId: string): DraftRepository {
  async function selectJson<Value>(...statement: Statement): Promise<Value[]> {
    const rows = await database.selectRows<{ json: string }>(...statement);
    return rows.map(({ json }) => JSON.parse(json) as Value);
  }

  return {
    loadDrafts: () => selectJson('select draft as json from drafts where user_id = ?', [userId]),

    loadQueue: (limit = NO_LIMIT) =>
      selectJson(
        'select change as json from draft_changes where user_id = ? and not is_rejected order by id limit ?',
        [userId, limit],
      ),

    async loadRevision() {
      const [row] = await database.selectRows<{ revision: number }>(
        'select revision from draft_revisions where user_id = ?',
        [userId],
      );
      return row?.revision ?? 0;
    },

    enqueueChanges: (emptyDraft, changes) =>
      database.runTransaction([
        [
          'insert or ignore into drafts values (?, ?, ?)',
          [userId, emptyDraft.album.id, JSON.stringify(emptyDraft)],
        ],
        ...changes.map((change): Statement => [
          'insert into draft_changes (user_id, album_id, stamp, change) values (?, ?, ?, ?)',
          [userId, change.albumId, getStampKey(change), JSON.stringify(change)],
        ]),
      ]),

    commitSync(sentChanges, { drafts, refused, revision }) {
      const albumIds = [...sentChanges.map(({ albumId }) => albumId), ...drafts.map(({ album }) => album.id)];
      return database.runTransaction([
        // A rejected change is retained but not resent, so that it cannot block the queue.
        [
          'update draft_changes set is_rejected = 1 where stamp in (select value from json_each(?))',
          [JSON.stringify(refused.map(getStampKey))],
        ],
        [
          'delete from draft_changes where not is_rejected and stamp in (select value from json_each(?))',
          [JSON.stringify(sentChanges.map(getStampKey))],
        ],
        [
          `insert or replace into drafts select ?, json_extract(value, '$.album.id'), value from json_each(?)`,
          [userId, JSON.stringify(drafts)],
        ],
        [
          `delete from drafts where user_id = ? and album_id in (select value from json_each(?))
            and json_array_length(draft, '$.edits') = 0
            and not exists (select 1 from draft_changes where user_id = drafts.user_id and album_id = drafts.album_id)`,
          [userId, JSON.stringify(albumIds)],
        ],
        ['insert or replace into draft_revisions values (?, ?)', [userId, revision]],
      ]);
    },

    deleteAll: () =>
      database.runTransaction(
        ['drafts', 'draft_changes', 'draft_revisions'].map((table) => [
          `delete from ${table} where user_id = ?`,
          [userId],
        ]),
      ),
  };
}
