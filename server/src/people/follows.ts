/** Following people. */
import { sql } from 'kysely';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { one, type Sql } from '../db/query';
import { notAllowed, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay, lockPair } from './blocks';

const MAX_FOLLOWING = 2000;

export function follows(userId: Sql | string, targetId: Sql | string): Sql<boolean> {
  return sql`exists (select from follows link where link.user_id = ${userId} and link.target_id = ${targetId})`;
}

export function areFriends(userId: Sql | string, otherId: Sql | string): Sql<boolean> {
  return sql`(${follows(userId, otherId)} and ${follows(otherId, userId)})`;
}

/** The caller holds both accounts. Gives whether the follow is new. */
export async function addFollow(tx: Db, { id, now }: Viewer, targetId: string): Promise<boolean> {
  const facts = await one<{ isBlocked: boolean; isFollowed: boolean; following: number }>(
    tx,
    sql`select ${isBlockedEitherWay(id, sql`${targetId}`)} as "isBlocked", ${follows(id, targetId)} as "isFollowed",
      (select count(*) from follows where user_id = ${id}) as following`,
  );
  if (facts.isFollowed) return false;
  if (facts.isBlocked) throw notAllowed('blocked', "You can't follow this listener.");
  if (facts.following >= MAX_FOLLOWING)
    throw wrongState('too_many_follows', 'An account can follow at most 2,000 people.');
  await tx.insertInto('follows').values({ user_id: id, target_id: targetId, created_at: now }).execute();
  return true;
}

export async function follow(tx: Db, viewer: Viewer, targetId: string): Promise<void> {
  await lockPair(tx, viewer, targetId);
  if (!(await addFollow(tx, viewer, targetId))) return;
  // Following again and again must not keep ringing someone's phone.
  const toldBefore = await tx
    .selectFrom('notifications')
    .select('id')
    .where((row) => row.and({ user_id: targetId, actor_id: viewer.id, kind: 'followed' }))
    .executeTakeFirst();
  if (!toldBefore)
    await notify(
      tx,
      [{ userId: targetId, kind: 'followed', actorId: viewer.id, link: `/people/${viewer.id}` }],
      viewer.now,
    );
}
