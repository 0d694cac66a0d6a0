/** Locking in an entry, and settling the duel when it is the second. */
import { duelOutcome, type Target } from '@runback/core/duel';
import { XP } from '@runback/core/xp';
import { sql } from 'kysely';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { all, one } from '../db/query';
import type { Viewer } from '../http/router';
import type { Scores } from '../ratings/statistics';
import { awardXp } from '../seasons/awards';
import { holdMoment } from '../seasons/calendar';
import { selectAwaitedEntries } from './sealing';

interface Entry {
  userId: string;
  score: number;
}

/** Settling may pay the rival, so a Save locks them along with the listener, in one order. */
export async function lockWithRivals(tx: Db, viewer: Viewer, albumId: string): Promise<void> {
  await sql`select from users where id = any(${viewer.id}::uuid || array(
      select rival_id from duel_players where user_id = ${viewer.id} and ended_at is null and claimed_album_id = ${albumId}
    )) order by id for no key update`.execute(tx);
}

async function settle(
  tx: Db,
  duelId: string,
  albumId: string,
  [mine, theirs]: [Entry, Entry],
  now: Date,
): Promise<void> {
  const target = await one<Target>(
    tx,
    sql`update duels set state = 'done', ending = 'settled',
        target_total = stats.total - players.total, target_count = stats.count - players.count
      from album_stats stats, (select coalesce(sum(score), 0) as total, count(*) from ratings
        where album_id = ${albumId} and user_id in (${mine.userId}, ${theirs.userId})) players
      where duels.id = ${duelId} and stats.album_id = ${albumId}
      returning target_total as total, target_count as count`,
  );
  const sides = [
    { user_id: mine.userId, rival_id: theirs.userId, outcome: duelOutcome(mine.score, theirs.score, target) },
    { user_id: theirs.userId, rival_id: mine.userId, outcome: duelOutcome(theirs.score, mine.score, target) },
  ];

  const { at, season } = await holdMoment(tx, now);
  await sql`with judged as (
      update duel_players player set outcome = side.outcome, ended_at = ${at}
      from json_to_recordset(${JSON.stringify(sides)}) side (user_id uuid, outcome duel_outcome)
      where duel_id = ${duelId} and player.user_id = side.user_id returning player.*
    )
    insert into duel_records (user_id, season, rival_id, mode, outcome, duels)
    select user_id, ${season.number}, rival_id, mode, outcome, 1 from judged join duels on id = duel_id
    on conflict (user_id, season, rival_id, mode, outcome) do update set duels = duel_records.duels + 1
  `.execute(tx);

  const winner = sides.find(({ outcome }) => outcome === 'won');
  if (winner)
    await awardXp(tx, { userId: winner.user_id, source: 'duel', cause: duelId, amount: XP.duelWin }, now);
  await notify(
    tx,
    sides.map(({ user_id, rival_id }) => ({
      userId: user_id,
      kind: 'duelSettled',
      actorId: rival_id,
      albumId,
      link: `/duels/${duelId}`,
    })),
    now,
  );
}

/**
 * Enters these scores in each of the viewer's duels on the album, and gives their ids. A Save calls this
 * before it writes, while the ratings and the album's statistics still agree.
 */
export async function lockEntries(
  tx: Db,
  viewer: Viewer,
  albumId: string,
  { score, tracks }: Scores,
): Promise<string[]> {
  const copy = Object.fromEntries(tracks.map(({ trackId, value }) => [trackId, value]));
  const held = await all<{ id: string }>(
    tx,
    sql`select id from duels where state = 'active'
        and id in (select duel_id from ${selectAwaitedEntries(viewer)} awaited where album_id = ${albumId})
      order by id for no key update`,
  );
  const duelIds = held.map(({ id }) => id);
  // A statement of its own, so that it sees an entry that the rival made while we waited for the duel.
  const entered = await all<{ duelId: string; rivalId: string; rivalScore: number | null }>(
    tx,
    sql`update duel_players me set score = ${score}, tracks = ${JSON.stringify(copy)} from duel_players rival
      where me.duel_id = any(${duelIds}) and me.user_id = ${viewer.id}
        and rival.duel_id = me.duel_id and rival.is_challenger <> me.is_challenger
      returning me.duel_id as "duelId", rival.user_id as "rivalId", rival.score as "rivalScore"`,
  );

  for (const { duelId, rivalId, rivalScore } of entered) {
    if (rivalScore === null) {
      await notify(
        tx,
        [{ userId: rivalId, kind: 'rivalLockedIn', actorId: viewer.id, albumId, link: `/duels/${duelId}` }],
        viewer.now,
      );
    } else {
      await settle(
        tx,
        duelId,
        albumId,
        [
          { userId: viewer.id, score },
          { userId: rivalId, score: rivalScore },
        ],
        viewer.now,
      );
    }
  }
  return duelIds;
}
