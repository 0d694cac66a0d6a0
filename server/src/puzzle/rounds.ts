/** Builds a round's reply. This is the only place that decides what a player sees of the answer. */
import type { PuzzleRound } from '@runback/core/api/puzzle';
import { BYTES_PER_CELL, MAX_GUESS_COUNT } from '@runback/core/puzzle';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first, type Sql } from '../db/query';
import { albumJson } from '../db/shapes';
import { orNotFound } from '../http/refusal';

/** `roundQuery` selects at most one row, with the columns of `puzzle_rounds` that are read here. */
export async function findRound(db: Db, roundQuery: Sql): Promise<PuzzleRound | null> {
  const row = await first<Omit<PuzzleRound, 'grid'> & { pixels: Buffer }>(
    db,
    sql`select id, case when day is null then 'unlimited' else 'daily' end as mode, state, xp,
        grids[least(cardinality(guesses) + 1, ${sql.lit(MAX_GUESS_COUNT)})] as pixels,
        array(
          select ${albumJson('guess.album_id')}
          from unnest(guesses) with ordinality guess (album_id, guess_number) order by guess_number
        ) as guesses,
        case when state <> 'playing' then ${albumJson('round.album_id')} end as answer
      from (${roundQuery}) round join puzzle_covers using (cover_url)`,
  );
  if (!row) return null;
  const { pixels, ...round } = row;
  const size = Math.sqrt(pixels.length / BYTES_PER_CELL);
  return { ...round, grid: { size, pixels: pixels.toString('base64') } };
}

export async function readRound(db: Db, userId: string, roundId: string): Promise<PuzzleRound> {
  const round = await findRound(
    db,
    sql`select * from puzzle_rounds where user_id = ${userId} and id = ${roundId}`,
  );
  return orNotFound(round, 'puzzle');
}

/**
 * A condition on a row of `puzzle_rounds`. An unfinished daily round expires with its day. An unfinished
 * unlimited round is expired while its album is the daily puzzle, because it would disclose a finer grid.
 */
export function isRoundExpired(today: string): Sql<boolean> {
  return sql`(state = 'playing' and case
    when puzzle_rounds.day is not null then puzzle_rounds.day <> ${today}
    else puzzle_rounds.album_id in (select album_id from puzzle_days where day = ${today})
  end)`;
}
