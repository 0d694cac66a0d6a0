/** The daily puzzle. Unless an editor has scheduled an album, the first request of the day draws one. */
import type { DailyPuzzle, PuzzleRound } from '@runback/core/api/puzzle';
import { DAY_MS, dayStart, later } from '@runback/core/calendar';
import { getPuzzleDay } from '@runback/core/puzzle';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Viewer } from '../http/router';
import type { PixelateCover } from './covers';
import { drawDailyAlbum } from './draw';
import { findRound } from './rounds';

/** Returns null if `day` has no album. A user who has not guessed yet has no row in `puzzle_rounds`. */
function findDailyRound(db: Db, userId: string, day: string): Promise<PuzzleRound | null> {
  return findRound(
    db,
    sql`select round_id as id, puzzle.day, puzzle.album_id, puzzle.cover_url,
        coalesce(guesses, '{}') as guesses, coalesce(state, 'playing') as state, coalesce(xp, 0) as xp
      from puzzle_days puzzle
      left join puzzle_rounds on puzzle_rounds.day = puzzle.day and user_id = ${userId}
      where puzzle.day = ${day}`,
  );
}

/** Of concurrent draws, the first insert wins. */
async function drawPuzzleDay(db: Db, pixelateCover: PixelateCover, day: string): Promise<void> {
  const album = await drawDailyAlbum(db, pixelateCover);
  if (!album) return;
  await db
    .insertInto('puzzle_days')
    .values({ day, album_id: album.albumId, cover_url: album.coverUrl, is_editor_pick: false })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readDailyPuzzle(
  db: Db,
  pixelateCover: PixelateCover,
  viewer: Viewer,
): Promise<DailyPuzzle> {
  const today = getPuzzleDay(viewer.now);
  const endsAt = later(dayStart(viewer.now), DAY_MS).toISOString();
  const round = await findDailyRound(db, viewer.id, today);
  if (round) return { endsAt, round };

  await drawPuzzleDay(db, pixelateCover, today);
  return { endsAt, round: await findDailyRound(db, viewer.id, today) };
}
