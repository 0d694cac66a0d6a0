/** Blocks. One hides two people from each other, whichever of them made it. */
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import type { Sql } from '../db/query';
import { callOffDuels } from '../duels/endings';
import { badInput, notFound } from '../http/refusal';
import type { Viewer } from '../http/router';

export function isBlockedEitherWay(userId: string | Sql, otherId: Sql): Sql<boolean> {
  return sql`exists (select from blocks
    where (blocks.user_id, blocks.target_id) in ((${userId}, ${otherId}), (${otherId}, ${userId})))`;
}

/** Holds two accounts still, so that a follow or a challenge cannot slip past a block. */
export async function lockPair(tx: Db, viewer: Viewer, otherId: string): Promise<void> {
  if (otherId === viewer.id) throw badInput("That's you. Pick someone else.", 'yourself');
  if ((await lockUsers(tx, viewer.id, otherId)) < 2) throw notFound('listener');
}

export async function block(tx: Db, viewer: Viewer, targetId: string): Promise<void> {
  await lockPair(tx, viewer, targetId);
  const pair = sql`((${viewer.id}, ${targetId}), (${targetId}, ${viewer.id}))`;
  await sql`with unfollowed as (delete from follows where (user_id, target_id) in ${pair}),
    silenced as (delete from notifications where (actor_id, user_id) in ${pair})
    insert into blocks values (${viewer.id}, ${targetId}, ${viewer.now}) on conflict do nothing
  `.execute(tx);
  await callOffDuels(tx, viewer, targetId);
}
