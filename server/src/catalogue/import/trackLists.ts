/** Replaces track lists so that each song keeps its id, and with it everyone's scores. */
import { randomUUID } from 'node:crypto';
import { looksLikeInterlude } from '@runback/core/interlude';
import { type Selectable, sql } from 'kysely';
import { groupBy } from 'lodash-es';
import type { Db } from '../../db/connect';
import type { Tracks } from '../../db/tables';
import { searchKey } from '../../search/terms';
import { songKey } from '../songKey';
import type { EditionTrack } from './edition';

type StoredTrack = Pick<Selectable<Tracks>, 'id' | 'album_id' | 'recording_mbid' | 'title'>;
type ListedTrack = Pick<EditionTrack, 'title'> & Partial<Pick<EditionTrack, 'recordingMbid'>>;

/** From the surest sign that two tracks are one song to the least sure. Position is never one. */
const SAME_SONG: ((stored: StoredTrack, listed: ListedTrack) => boolean)[] = [
  (stored, listed) => stored.recording_mbid !== null && stored.recording_mbid === listed.recordingMbid,
  (stored, listed) => searchKey(stored.title) === searchKey(listed.title),
  (stored, listed) => songKey(stored.title) === songKey(listed.title),
];

/** Maps each listed track to the id of the stored track that is the same song, if there is one. */
export function matchTrackIds(stored: StoredTrack[], listed: ListedTrack[]): Map<ListedTrack, string> {
  const unclaimed = [...stored];
  const ids = new Map<ListedTrack, string>();
  for (const isSameSong of SAME_SONG) {
    for (const track of listed.filter((each) => !ids.has(each))) {
      const match = unclaimed.find((candidate) => isSameSong(candidate, track));
      if (!match) continue;
      ids.set(track, match.id);
      unclaimed.splice(unclaimed.indexOf(match), 1);
    }
  }
  return ids;
}

export async function storeTrackLists(
  tx: Db,
  lists: { albumId: string; tracks: EditionTrack[] }[],
): Promise<void> {
  const albumIds = lists.map(({ albumId }) => albumId);
  const stored = await tx
    .selectFrom('tracks')
    .select(['id', 'album_id', 'recording_mbid', 'title'])
    .where('album_id', '=', sql<string>`any(${albumIds})`)
    .orderBy('is_retired')
    .orderBy('disc')
    .orderBy('position')
    .execute();
  const storedByAlbum = groupBy(stored, 'album_id');

  const rows = lists.flatMap(({ albumId, tracks }) => {
    const ids = matchTrackIds(storedByAlbum[albumId] ?? [], tracks);
    return tracks.map((track) => ({
      id: ids.get(track) ?? randomUUID(),
      album_id: albumId,
      recording_mbid: track.recordingMbid,
      disc: track.disc,
      position: track.position,
      title: track.title,
      featuring: track.featuring,
      duration_ms: track.durationMs,
      is_interlude_hint: looksLikeInterlude(track.title, track.durationMs),
    }));
  });
  const listedIds = new Set(rows.map(({ id }) => id));
  const retiredIds = stored.map(({ id }) => id).filter((id) => !listedIds.has(id));

  const columns = sql`id, album_id, recording_mbid, disc, position, title, featuring, duration_ms, is_interlude_hint`;
  await sql`with retired as (update tracks set is_retired = true where id = any(${retiredIds}))
    insert into tracks (${columns})
    select ${columns} from json_populate_recordset(null::tracks, ${JSON.stringify(rows)})
    on conflict (id) do update set recording_mbid = excluded.recording_mbid, disc = excluded.disc,
      position = excluded.position, title = excluded.title, featuring = excluded.featuring,
      duration_ms = excluded.duration_ms, is_interlude_hint = excluded.is_interlude_hint, is_retired = false
  `.execute(tx);
}
