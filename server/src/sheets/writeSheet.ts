/** The export: a row for each track of each final rating, and of each draft of an album not yet saved. */
import type { Edit } from '@runback/core/api/drafts';
import type { SavedTrack } from '@runback/core/api/shapes';
import { hasChanged, overlay } from '@runback/core/draft';
import { formatScore, type TrackValue } from '@runback/core/score';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import { jsonList } from '../db/shapes';
import { savedTracksJson } from '../ratings/savedTracks';
import { guardCell } from './cellText';

const HEADER = [
  'Artist',
  'Album',
  'Year',
  'Disc',
  'Number',
  'Track',
  'Score',
  'Note',
  'Album score',
  'Saved on',
  'Album ID',
];
// Excel reads a file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';

interface ExportedAlbum {
  id: string;
  title: string;
  artist: string;
  year: string | null;
  score: number | null;
  savedOn: string | null;
  tracks: { id: string; title: string; disc: number; position: number }[];
  saved: SavedTrack[];
  edits: Edit[];
}

function scoreCell(value: TrackValue): string {
  if (value === undefined) return '';
  return value === null ? 'N/A' : formatScore(value);
}

function rowsOf(album: ExportedAlbum): unknown[][] {
  const values = overlay(
    album.tracks.map(({ id }) => id),
    album.saved,
    album.edits,
  );
  if (album.score === null && !values.some(hasChanged)) return [];
  return album.tracks.map((track, index) => [
    guardCell(album.artist),
    guardCell(album.title),
    album.year,
    track.disc,
    track.position,
    guardCell(track.title),
    scoreCell(values[index]?.value),
    guardCell(values[index]?.note ?? ''),
    scoreCell(album.score ?? undefined),
    album.savedOn,
    album.id,
  ]);
}

export async function writeSheet(db: Db, userId: string): Promise<string> {
  const tracks = sql`select id, title, disc, position from tracks
    where album_id = albums.id and not is_retired order by disc, position`;
  const albums = await all<ExportedAlbum>(
    db,
    sql`select albums.id, title, artist_credit as artist, left(release_date, 4) as year, score,
        saved_at::date as "savedOn", ${jsonList(tracks)} as tracks, ${savedTracksJson(sql`ratings.id`)} as saved,
        to_json(array(select edit from draft_edits
          where ratings.id is null and user_id = ${userId} and album_id = albums.id and edit is not null)) as edits
      from (select album_id from ratings where user_id = ${userId}
        union select album_id from drafts where user_id = ${userId}) mine
      join albums on albums.id = mine.album_id
      left join ratings on ratings.user_id = ${userId} and ratings.album_id = albums.id
      order by lower(artist_credit), release_date, albums.id`,
  );
  return `${BYTE_ORDER_MARK}${Papa.unparse([HEADER, ...albums.flatMap(rowsOf)])}\r\n`;
}
