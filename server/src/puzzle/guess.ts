/** Records a guess and pays for a correct one, in one transaction under the user's lock. */
import type { GuessResult, PuzzleGuess } from '@runback/core/api/puzzle';
import { getPuzzleDay, getPuzzleState, getSolveXp, type PuzzleState } from '@runback/core/puzzle';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first } from '../db/query';
import { notFound, orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { awardXp, type PaidAward } from '../seasons/awards';
import { rankMoves } from '../seasons/ranks';
import { isRoundExpired, readRound } from './rounds';

interface StoredRound {
  id: string;
  /** Null for an unlimited round. */
  day: string | null;
  answerId: string;
  guesses: (string | null)[];
  state: PuzzleState;
  isExpired: boolean;
}

/** The first guess of a daily round inserts its row. */
async function findOrInsertRound(tx: Db, viewer: Viewer, roundId: string): Promise<StoredRound | undefined> {
  const columns = sql`id, day, album_id as "answerId", guesses, state,
    ${isRoundExpired(getPuzzleDay(viewer.now))} as "isExpired"`;
  const round = await first<StoredRound>(
    tx,
    sql`select ${columns} from puzzle_rounds where user_id = ${viewer.id} and id = ${roundId}`,
  );
  if (round) return round;

  // The share lock keeps an editor from replacing the day's album until this row is visible to them.
  return first<StoredRound>(
    tx,
    sql`insert into puzzle_rounds (user_id, id, day, album_id, cover_url)
      select ${viewer.id}, round_id, day, album_id, cover_url from puzzle_days where round_id = ${roundId} for share
      returning ${columns}`,
  );
}

async function validateGuess(
  tx: Db,
  round: StoredRound,
  { guessNumber, albumId }: PuzzleGuess,
): Promise<void> {
  if (round.state !== 'playing') throw wrongState('puzzle_finished', "You've already played this puzzle.");
  if (round.isExpired) throw wrongState('puzzle_expired', 'This puzzle has closed. A new one is ready.');
  if (guessNumber !== round.guesses.length + 1)
    throw wrongState('guess_out_of_order', 'This round has moved on. Look at the cover and guess again.');
  if (albumId === null) return;
  if (round.guesses.includes(albumId))
    throw wrongState('already_guessed', "You've already tried that album.");
  if (!(await first(tx, sql`select from albums where id = ${albumId}`))) throw notFound('album');
}

function awardSolveXp(
  tx: Db,
  viewer: Viewer,
  round: StoredRound,
  guessNumber: number,
): Promise<PaidAward | null> {
  const amount = getSolveXp(round.day === null ? 'unlimited' : 'daily', guessNumber);
  return awardXp(
    tx,
    { userId: viewer.id, source: 'puzzle', cause: round.day ?? round.id, amount },
    viewer.now,
  );
}

export async function recordGuess(
  tx: Db,
  viewer: Viewer,
  roundId: string,
  guess: PuzzleGuess,
): Promise<GuessResult> {
  if ((await lockUsers(tx, viewer.id)) === 0) throw notFound('account');
  const round = orNotFound(await findOrInsertRound(tx, viewer, roundId), 'puzzle');
  await validateGuess(tx, round, guess);

  const guesses = [...round.guesses, guess.albumId];
  const state = getPuzzleState(guesses, round.answerId);
  const award = state === 'solved' ? await awardSolveXp(tx, viewer, round, guesses.length) : null;
  await sql`update puzzle_rounds set guesses = ${guesses}, state = ${state}, xp = ${award?.amount ?? 0}
    where user_id = ${viewer.id} and id = ${roundId}`.execute(tx);

  return { round: await readRound(tx, viewer.id, roundId), ranks: award && (await rankMoves(tx, award)) };
}
