import { randomUUID } from 'node:crypto';
import type { TrackValues } from '@runback/core/api/console';
import { sql } from 'kysely';
import { groupBy } from 'lodash-es';
import { matchTrackIds } from '../catalogue/import/trackLists';
import type { Db } from '../db/connect';
import { badInput } from '../http/refusal';

/** Replaces the track list. A removed track is retired, and gets its id back if its title is added again. */
export async function writeTracks(tx: Db, albumId: string, tracks: TrackValues[]): Promise<void> {
  const stored = await tx
    .selectFrom('tracks')
    .select(['id', 'album_id', 'recording_mbid', 'title'])
    .where('album_id', '=', albumId)
    .execute();
  const unlisted = new Map(stored.map((track) => [track.id, track]));
  for (const { id, title } of tracks) {
    if (id && !unlisted.delete(id)) throw badInput(`"${title}" is listed twice or belongs to another album.`);
  }
  const restoredIds = matchTrackIds(
    [...unlisted.values()],
    tracks.filter(({ id }) => !id),
  );

  const rows = Object.values(groupBy(tracks, 'disc')).flatMap((discTracks) =>
    discTracks.map((track, index) => ({
      id: track.id ?? restoredIds.get(track) ?? randomUUID(),
      album_id: albumId,
      disc: track.disc,
      position: index + 1,
      title: track.title,
      featuring: track.featuring || null,
      duration_ms: track.durationMs,
      preview_url: track.previewUrl,
      is_interlude_hint: track.isInterludeHint,
    })),
  );

  const columns = sql`id, album_id, disc, position, title, featuring, duration_ms, preview_url, is_interlude_hint`;
  await tx.updateTable('tracks').set({ is_retired: true }).where('album_id', '=', albumId).execute();
  await sql`insert into tracks (${columns})
    select ${columns} from json_populate_recordset(null::tracks, ${JSON.stringify(rows)})
    on conflict (id) do update set disc = excluded.disc, position = excluded.position, title = excluded.title,
      featuring = excluded.featuring, duration_ms = excluded.duration_ms, preview_url = excluded.preview_url,
      is_interlude_hint = excluded.is_interlude_hint, is_retired = false
  `.execute(tx);
}
