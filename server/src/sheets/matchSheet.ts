/** Matches a whole sheet against the catalogue: what can become a draft, and why the rest cannot. */
import type { AlbumCard } from '@runback/core/api/shapes';
import type { SheetProblem, SheetReport } from '@runback/core/api/sheets';
import { albumScore, isReadyToSave, tally } from '@runback/core/score';
import { sql } from 'kysely';
import { chunk, sortBy } from 'lodash-es';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import { jsonList } from '../db/shapes';
import { type AlbumEdit, editsFor } from '../drafts/edits';
import { findCandidates } from './matchAlbums';
import { type AlbumTrack, matchTracks } from './matchTracks';
import { nameOf, readSheet, type SheetAlbum } from './readSheet';

/** Small enough that other requests are served between two batches. */
const ALBUMS_PER_BATCH = 100;

interface Placed {
  album: AlbumCard;
  sheet: SheetAlbum;
  isRepeated: boolean;
}

interface Details {
  tracks: AlbumTrack[];
  savedScore: number | null;
  isRateable: boolean;
}

function problemWith(sheet: SheetAlbum, reason: SheetProblem['reason']): SheetProblem {
  return { rows: sheet.rows, subject: nameOf(sheet), reason, values: {} };
}

/** Rows that spell one album in several ways end up together. */
async function placeAlbums(db: Db, named: SheetAlbum[], problems: SheetProblem[]): Promise<Placed[]> {
  const placed = new Map<string, Placed>();
  for (const batch of chunk(named, ALBUMS_PER_BATCH)) {
    const candidatesFor = await findCandidates(db, batch);
    for (const sheet of batch) {
      const [album, ...others] = candidatesFor(sheet);
      const earlier = album && placed.get(album.id);
      if (!album || others.length > 0)
        problems.push(problemWith(sheet, album ? 'ambiguousAlbum' : 'unknownAlbum'));
      else if (!earlier) placed.set(album.id, { album, sheet, isRepeated: false });
      else {
        earlier.isRepeated = sheet.tracks.every(({ title }) => title === '');
        for (const row of sheet.rows) earlier.sheet.rows.push(row);
        for (const track of sheet.tracks) earlier.sheet.tracks.push(track);
      }
    }
  }
  return [...placed.values()];
}

function readDetails(db: Db, userId: string, albumIds: string[]): Promise<Details[]> {
  const tracks = sql`select id, title, disc, position from tracks
    where album_id = albums.id and not is_retired order by disc, position`;
  return all(
    db,
    sql`select ${jsonList(tracks)} as tracks,
        (select score from ratings where user_id = ${userId} and album_id = albums.id) as "savedScore",
        status = 'released' or (status = 'vault' and (select is_pro from users where id = ${userId})) as "isRateable"
      from unnest(${albumIds}::uuid[]) with ordinality wanted (id, place) join albums using (id) order by place`,
  );
}

export async function matchSheet(
  db: Db,
  userId: string,
  file: Uint8Array | ArrayBuffer,
): Promise<SheetReport & { edits: AlbumEdit[] }> {
  const { albums, problems } = readSheet(file);
  const matches: SheetReport['matches'] = [];
  const edits: AlbumEdit[] = [];

  function match({ album, sheet, isRepeated }: Placed, details: Details | undefined): SheetProblem[] {
    if (!details?.isRateable) return [problemWith(sheet, 'notRateable')];
    if (isRepeated) return [problemWith(sheet, 'albumTwice')];
    const { placed, problems: unplaced } = matchTracks(
      { ...sheet, tracks: sortBy(sheet.tracks, 'row') },
      details.tracks,
    );
    if (placed.length === 0) return unplaced.length > 0 ? unplaced : [problemWith(sheet, 'noScores')];

    const valueOf = new Map(placed.map(({ trackId, value }) => [trackId, value]));
    const values = details.tracks.map(({ id }) => valueOf.get(id));
    const counts = tally(values);
    matches.push({
      album,
      score: albumScore(values),
      decided: values.length - counts.untouched,
      trackCount: values.length,
      isReady: isReadyToSave(counts),
      savedScore: details.savedScore,
    });
    edits.push(...editsFor(album.id, placed));
    return unplaced;
  }

  for (const batch of chunk(await placeAlbums(db, albums, problems), ALBUMS_PER_BATCH)) {
    const details = await readDetails(
      db,
      userId,
      batch.map(({ album }) => album.id),
    );
    for (const problem of batch.flatMap((placed, index) => match(placed, details[index])))
      problems.push(problem);
  }
  return { matches, problems: sortBy(problems, ({ rows }) => rows[0]), edits };
}
