/** The editors' schedule of daily puzzles. A day's album can change until someone has guessed. */
import { puzzleDay, type ScheduledPuzzle } from '@runback/core/api/puzzle';
import type { AlbumCard, Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { albumColumns, albumJson } from '../db/shapes';
import { descending, type Paged, toPage } from '../http/paging';
import { orNotFound, wrongState } from '../http/refusal';
import type { PixelateCover } from './covers';

interface DayChange {
  day: string;
  today: string;
}

/** One index lookup. PostgreSQL plans `exists` on a single day as a scan, which reads every row if it finds none. */
const LATEST_PLAYED_DAY: Sql<string> = sql`coalesce((select max(day) from puzzle_rounds), '-infinity')`;

export async function listPuzzleDays(db: Db, today: string, cursor?: string): Promise<Page<ScheduledPuzzle>> {
  const paging = descending([sql`day`], z.tuple([puzzleDay]), cursor);
  const rows = await all<Paged<ScheduledPuzzle>>(
    db,
    sql`select day, ${albumJson('puzzle.album_id')} as album, is_editor_pick as "isEditorPick", ${paging.cursor},
        day < ${today} or day = ${LATEST_PLAYED_DAY} as "isLocked"
      from puzzle_days puzzle where ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}

/** The caller holds the lock on the day's row, so no first guess can commit after this check. */
async function requireEditableDay(tx: Db, { day, today }: DayChange): Promise<void> {
  if (day < today) throw wrongState('puzzle_locked', 'That day is over. Days change at midnight UTC.');
  if (await first(tx, sql`select where ${day} = ${LATEST_PLAYED_DAY}`))
    throw wrongState('puzzle_locked', "People have started guessing, so that day's album can't change.");
}

export async function setPuzzleDay(
  tx: Db,
  pixelateCover: PixelateCover,
  { albumId, ...change }: DayChange & { albumId: string },
): Promise<ScheduledPuzzle> {
  const album = orNotFound(
    await first<AlbumCard>(tx, sql`select ${albumColumns('albums')} from albums where id = ${albumId}`),
    'album',
  );
  if (album.status !== 'released' || album.coverUrl === null)
    throw wrongState('album_ineligible', 'A puzzle needs a released album with a cover.');
  if (!(await pixelateCover(tx, album.coverUrl)))
    throw wrongState('cover_unreadable', "We couldn't read that album's cover. Upload it again.");

  await sql`insert into puzzle_days (day, album_id, cover_url, is_editor_pick)
    values (${change.day}, ${albumId}, ${album.coverUrl}, true)
    on conflict (day) do update
    set round_id = excluded.round_id, album_id = excluded.album_id, cover_url = excluded.cover_url, is_editor_pick = true
  `.execute(tx);
  await requireEditableDay(tx, change);
  return { day: change.day, album, isEditorPick: true, isLocked: false };
}

export async function deletePuzzleDay(tx: Db, change: DayChange): Promise<void> {
  if (!(await first(tx, sql`select from puzzle_days where day = ${change.day} for update`))) return;
  await requireEditableDay(tx, change);
  await tx.deleteFrom('puzzle_days').where('day', '=', change.day).execute();
}
