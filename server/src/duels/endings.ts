/** The ways a duel ends without a result, and the reminder before the deadline. */
import { later } from '@runback/core/calendar';
import { DUEL_REMINDER_MS, type DuelEnding } from '@runback/core/duel';
import { sql } from 'kysely';
import { notifyFrom } from '../activity/notify';
import type { Db } from '../db/connect';
import { all, type Sql, transact } from '../db/query';
import type { Viewer } from '../http/router';

/** True for a row of `duel_players`, joined to its duel, whose player the duel is waiting for. */
export function hasTheMove(alias: string): Sql<boolean> {
  const player = sql.id(alias);
  return sql`(state = 'pending' and not ${player}.is_challenger or state = 'active' and ${player}.score is null)`;
}

/** Ends the open duels for which `which` holds, and frees their albums for the pair. */
export async function endDuels(
  db: Db,
  which: Sql,
  ending: Exclude<DuelEnding, 'settled'>,
  now: Date,
): Promise<void> {
  const state = ending === 'declined' || ending === 'withdrawn' ? 'declined' : 'expired';
  await sql`with ended as (
      update duels set state = ${state}, ending = ${ending}
      where id in (select id from duels where ending is null and ${which} order by id for no key update)
      returning id, expires_at
    )
    update duel_players set ended_at = least(expires_at, ${now}), claimed_album_id = null from ended where duel_id = id
  `.execute(db);
}

function openFor(userId: string, rivalId?: string): Sql {
  return sql`id = any(array(select duel_id from duel_players
    where user_id = ${userId} and ended_at is null ${rivalId ? sql`and rival_id = ${rivalId}` : sql``}))`;
}

export function expireOverdue(db: Db, now: Date): Promise<void> {
  return endDuels(db, sql`expires_at <= ${now}`, 'timedOut', now);
}

/** Runs before a player's duels are read or moved, so a deadline holds whether or not the job has run. */
export function expireMyOverdue(db: Db, { id, now }: Viewer): Promise<void> {
  return endDuels(db, sql`${openFor(id)} and expires_at <= ${now}`, 'timedOut', now);
}

/** For a block, with the rival, and for a deleted account, without. */
export async function callOffDuels(tx: Db, viewer: Viewer, rivalId?: string): Promise<void> {
  await expireMyOverdue(tx, viewer);
  await endDuels(tx, openFor(viewer.id, rivalId), 'calledOff', viewer.now);
}

export function remindOfDeadlines(db: Db, now: Date): Promise<void> {
  return transact(db, async (tx) => {
    const closing = await all<{ id: string }>(
      tx,
      sql`update duels set is_reminded = true where id in (
          select id from duels where ending is null and not is_reminded and expires_at <= ${later(now, DUEL_REMINDER_MS)}
          for no key update skip locked
        ) returning id`,
    );
    await notifyFrom(
      tx,
      sql`select user_id, 'duelClosing', rival_id, album_id, '/duels/' || id, '{}'::jsonb
        from duels join duel_players player on duel_id = id
        where id = any(${closing.map(({ id }) => id)}) and ${hasTheMove('player')}`,
      now,
    );
  });
}
