/** Unlimited mode. A user has at most one round in progress, which is their latest. */
import type { PuzzleRound, UnlimitedPuzzle } from '@runback/core/api/puzzle';
import { getPuzzleDay } from '@runback/core/puzzle';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import type { PixelateCover } from './covers';
import { drawUnlimitedAlbum } from './draw';
import { findRound, isRoundExpired, readRound } from './rounds';

async function hasFinishedDailyPuzzle(db: Db, viewer: Viewer): Promise<boolean> {
  const round = await db
    .selectFrom('puzzle_rounds')
    .select('state')
    .where('user_id', '=', viewer.id)
    .where('day', '=', getPuzzleDay(viewer.now))
    .executeTakeFirst();
  return round !== undefined && round.state !== 'playing';
}

export async function readUnlimitedPuzzle(db: Db, viewer: Viewer): Promise<UnlimitedPuzzle> {
  const round = await findRound(
    db,
    sql`select * from puzzle_rounds
      where user_id = ${viewer.id} and not ${isRoundExpired(getPuzzleDay(viewer.now))}
        and round_number = (select max(round_number) from puzzle_rounds where user_id = ${viewer.id})`,
  );
  return { round, canStartRound: await hasFinishedDailyPuzzle(db, viewer) };
}

/** Returns the round in progress if there is one, so a repeated request starts no second round. */
export async function startRound(tx: Db, pixelateCover: PixelateCover, viewer: Viewer): Promise<PuzzleRound> {
  const today = getPuzzleDay(viewer.now);
  await lockUsers(tx, viewer.id);
  const latestRound = await tx
    .selectFrom('puzzle_rounds')
    .select(['id', 'round_number', 'cycle', 'album_id', 'state', isRoundExpired(today).as('is_expired')])
    .where('user_id', '=', viewer.id)
    .where('round_number', 'is not', null)
    .orderBy('round_number', 'desc')
    .limit(sql.lit(1))
    .executeTakeFirst();
  if (latestRound?.state === 'playing' && !latestRound.is_expired)
    return readRound(tx, viewer.id, latestRound.id);

  if (!(await hasFinishedDailyPuzzle(tx, viewer)))
    throw wrongState('daily_puzzle_unfinished', "Finish today's puzzle to unlock unlimited rounds.");

  const cycle = latestRound?.cycle ?? 1;
  const album = await drawUnlimitedAlbum(tx, pixelateCover, {
    userId: viewer.id,
    day: today,
    cycle,
    previousAlbumId: latestRound?.album_id ?? null,
  });
  if (!album) throw wrongState('no_puzzle_album', 'There are no other covers to guess yet. Check back soon.');

  if (latestRound?.is_expired) {
    await tx
      .updateTable('puzzle_rounds')
      .set({ state: 'failed' })
      .where('user_id', '=', viewer.id)
      .where('id', '=', latestRound.id)
      .execute();
  }
  const { id } = await tx
    .insertInto('puzzle_rounds')
    .values({
      user_id: viewer.id,
      round_number: (latestRound?.round_number ?? 0) + 1,
      cycle: album.isRepeat ? cycle + 1 : cycle,
      album_id: album.albumId,
      cover_url: album.coverUrl,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return readRound(tx, viewer.id, id);
}
