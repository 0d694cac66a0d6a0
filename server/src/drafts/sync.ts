/** One round of sync: take a phone's changes, then tell it which drafts have changed. */
import type { Change, Stamp, syncDrafts } from '@runback/core/api/drafts';
import type { Reply } from '@runback/core/api/route';
import { sql } from 'kysely';
import { partition } from 'lodash-es';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { one, transact } from '../db/query';
import { jsonList } from '../db/shapes';
import type { Viewer } from '../http/router';
import { discardDrafts, mergeEdits, type TimedEdit } from './edits';
import { hasEdits, selectDrafts, type StoredDraft } from './read';

const DRAFTS_PER_REPLY = 200;
const SMALLEST_STEP_MS = 0.001;

type LastChange = Stamp & { editedMs: number };
type TimedChange = Change & LastChange;

/**
 * Leaves out repeats and dates the rest by the server's clock. A slow request makes its changes look
 * later than they were, so each change is also kept after the one that its phone made before it.
 */
function dateChanges(changes: Change[], lastByWriter: Map<string, LastChange>, now: Date): TimedChange[] {
  const dated: TimedChange[] = [];
  for (const change of changes) {
    const last = lastByWriter.get(change.writer);
    if (last && change.seq <= last.seq) continue;
    const notBefore = Math.max(last?.editedMs ?? 0, dated.at(-1)?.editedMs ?? 0) + SMALLEST_STEP_MS;
    const timed = { ...change, editedMs: Math.max(now.getTime() - change.ageMs, notBefore) };
    lastByWriter.set(change.writer, timed);
    dated.push(timed);
  }
  return dated;
}

/** Gives the changes that were refused. */
async function applyChanges(tx: Db, viewer: Viewer, changes: Change[]): Promise<Stamp[]> {
  await lockUsers(tx, viewer.id);
  const trackIds = changes.flatMap(({ action }) => (action.kind === 'discard' ? [] : [action.trackId]));
  const writers = sql`select writer, seq, edited_ms as "editedMs" from draft_writers
    where user_id = ${viewer.id} and writer = any(${changes.map(({ writer }) => writer)})`;
  const known = await one<{ writers: LastChange[]; albumOfTrack: Record<string, string> | null }>(
    tx,
    sql`select ${jsonList(writers)} as writers,
      (select json_object_agg(id, album_id) from tracks where id = any(${trackIds})) as "albumOfTrack"`,
  );

  const [valid, refused] = partition(
    changes,
    ({ albumId, action }) => action.kind === 'discard' || known.albumOfTrack?.[action.trackId] === albumId,
  );
  const lastByWriter = new Map(known.writers.map((last) => [last.writer, last]));
  const dated = dateChanges(valid, lastByWriter, viewer.now);

  await discardDrafts(
    tx,
    viewer,
    dated.filter(({ action }) => action.kind === 'discard'),
  );
  await mergeEdits(
    tx,
    viewer,
    dated.flatMap(({ action, ...change }): TimedEdit[] =>
      action.kind === 'discard' ? [] : [{ ...change, edit: action }],
    ),
  );
  await sql`insert into draft_writers select ${viewer.id}, * from
      json_to_recordset(${JSON.stringify([...lastByWriter.values()])}) last (writer uuid, seq int, "editedMs" float8)
    on conflict (user_id, writer) do update set seq = excluded.seq, edited_ms = excluded.edited_ms
  `.execute(tx);
  return refused.map(({ writer, seq }) => ({ writer, seq }));
}

export async function sync(
  db: Db,
  viewer: Viewer,
  since: number,
  changes: Change[],
): Promise<Reply<typeof syncDrafts>> {
  const refused = changes.length > 0 ? await transact(db, (tx) => applyChanges(tx, viewer, changes)) : [];

  // A phone that has nothing yet need not hear of drafts that are gone.
  const changed = sql`${selectDrafts(viewer.id)} and revision > ${since} and (${since > 0} or ${hasEdits})
    order by revision limit ${sql.lit(DRAFTS_PER_REPLY)}`;
  const { drafts, latest } = await one<{ drafts: StoredDraft[]; latest: number }>(
    db,
    sql`select ${jsonList(changed)} as drafts, (select coalesce(max(revision), 0) from drafts where user_id = ${viewer.id}) as latest`,
  );
  const reached = drafts[DRAFTS_PER_REPLY - 1]?.revision ?? latest;
  return {
    revision: reached,
    hasMore: reached < latest,
    drafts: drafts.map(({ revision, ...draft }) => draft),
    refused,
  };
}
