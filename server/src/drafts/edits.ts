/** Writing to drafts. On each track the later edit wins, in whatever order they arrive. */
import { randomUUID } from 'node:crypto';
import type { Edit, Stamp } from '@runback/core/api/drafts';
import { fieldOf } from '@runback/core/draft';
import type { TrackValue } from '@runback/core/score';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import type { Viewer } from '../http/router';

export interface AlbumEdit {
  albumId: string;
  edit: Edit;
}

export type TimedEdit = AlbumEdit & Stamp & { editedMs: number };

export function editsFor(
  albumId: string,
  tracks: readonly { trackId: string; value: TrackValue; note?: string }[],
): AlbumEdit[] {
  return tracks.flatMap(({ trackId, value, note }) => {
    const edits: Edit[] = [];
    if (value !== undefined) edits.push({ kind: 'score', trackId, value });
    if (note) edits.push({ kind: 'note', trackId, note });
    return edits.map((edit) => ({ albumId, edit }));
  });
}

/** The caller holds the listener's lock, and has checked that each track is on its album. */
export async function mergeEdits(tx: Db, viewer: Viewer, edits: TimedEdit[]): Promise<void> {
  if (edits.length === 0) return;
  const rows = edits.map(({ albumId, edit, editedMs, writer, seq }) => ({
    album_id: albumId,
    track_id: edit.trackId,
    field: fieldOf(edit),
    edit,
    edited_ms: editedMs,
    writer,
    seq,
  }));
  await sql`with given as (
      select distinct on (track_id, field) * from json_populate_recordset(null::draft_edits, ${JSON.stringify(rows)})
      order by track_id, field, edited_ms desc
    ), touched as (
      insert into drafts (user_id, album_id, updated_at)
      select ${viewer.id}, album_id, ${viewer.now} from given group by album_id
      on conflict (user_id, album_id) do update set revision = excluded.revision, updated_at = excluded.updated_at
      returning user_id, album_id, discarded_ms
    )
    insert into draft_edits (user_id, album_id, track_id, field, edit, edited_ms, writer, seq)
    select touched.user_id, album_id, track_id, field, edit, edited_ms, writer, seq
    from given join touched using (album_id) where edited_ms >= discarded_ms
    on conflict (user_id, album_id, track_id, field) do update
      set edit = excluded.edit, edited_ms = excluded.edited_ms, writer = excluded.writer, seq = excluded.seq
      where excluded.edited_ms >= draft_edits.edited_ms
  `.execute(tx);
}

/** Edits that the server makes for a listener, as in an import or a party. */
export async function writeEditsNow(
  tx: Db,
  viewer: Viewer,
  edits: AlbumEdit[],
  stamp: Stamp = { writer: randomUUID(), seq: 1 },
): Promise<void> {
  await lockUsers(tx, viewer.id);
  await mergeEdits(
    tx,
    viewer,
    edits.map((edit) => ({ ...edit, ...stamp, editedMs: viewer.now.getTime() })),
  );
}

/** Drops every edit up to a time, those still on their way included. */
export async function discardDrafts(
  tx: Db,
  viewer: Viewer,
  discards: { albumId: string; editedMs: number }[],
): Promise<void> {
  if (discards.length === 0) return;
  await sql`with touched as (
      insert into drafts (user_id, album_id, discarded_ms, updated_at)
      select ${viewer.id}, albums.id, max("editedMs"), ${viewer.now}
      from json_to_recordset(${JSON.stringify(discards)}) given ("albumId" uuid, "editedMs" float8)
      join albums on albums.id = "albumId" group by albums.id
      on conflict (user_id, album_id) do update
        set revision = excluded.revision, discarded_ms = greatest(drafts.discarded_ms, excluded.discarded_ms)
      returning album_id, discarded_ms
    )
    delete from draft_edits using touched
    where user_id = ${viewer.id} and draft_edits.album_id = touched.album_id and edited_ms <= discarded_ms
  `.execute(tx);
}

/** Clears the edits that were on the screen of a Save. Any others stay as a draft. */
export async function clearSeenEdits(tx: Db, viewer: Viewer, albumId: string, seen: Stamp[]): Promise<void> {
  await sql`with touched as (
      update drafts set revision = default where user_id = ${viewer.id} and album_id = ${albumId}
    )
    update draft_edits set edit = null
    where user_id = ${viewer.id} and album_id = ${albumId} and edit is not null and exists (
      select from json_to_recordset(${JSON.stringify(seen)}) seen (writer uuid, seq int)
      where seen.writer = draft_edits.writer and seen.seq >= draft_edits.seq
    )
  `.execute(tx);
}
