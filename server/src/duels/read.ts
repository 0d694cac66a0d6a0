/** Duels as one of their players may see them. The rival's entry shows only once the duel is done. */
import type { Duel, listDuels, ListedDuel } from '@runback/core/api/duels';
import type { Reply } from '@runback/core/api/route';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first, one, type Sql } from '../db/query';
import { albumJson, jsonList, personJson } from '../db/shapes';
import { descending, type Paged, timeAndId, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { trackPairsJson } from '../ratings/trackPairs';
import { hasTheMove } from './endings';
import { rivalryJson, type RivalryRow, type Tallies, talliesJson, toRecords, toRivalry } from './records';
import { isSealed } from './sealing';

function showsResult(viewer: Viewer): Sql<boolean> {
  return sql`(state = 'done' and not ${isSealed(viewer, sql`duels.album_id`)})`;
}

/** A query of the viewer's duels, open for more conditions. */
function selectDuels(viewer: Viewer, ...extraColumns: Sql[]): Sql {
  const outcome = sql`(case when ${showsResult(viewer)} then me.outcome end)`;
  const columns = sql`duels.id, state, mode, ending, ${outcome} as outcome, me.is_challenger as "isChallenger",
    case ${outcome} when 'won' then me.user_id when 'lost' then me.rival_id end as "winnerId",
    ${hasTheMove('me')} as "isMyMove", me.is_revealed as "isRevealed",
    ${personJson('me.rival_id', viewer.now)} as rival, ${albumJson('duels.album_id')} as album,
    expires_at as "expiresAt", me.ended_at as "endedAt", me.score as "myScore",
    them.score is not null as "rivalLockedIn",
    case when ${showsResult(viewer)} then json_build_object(
      'rivalScore', them.score, 'target', json_build_object('total', target_total, 'count', target_count)
    ) end as result`;
  return sql`select ${sql.join([columns, ...extraColumns])}
    from duel_players me join duels on duels.id = me.duel_id
    join duel_players them on them.duel_id = me.duel_id and them.is_challenger = not me.is_challenger
    where me.user_id = ${viewer.id}`;
}

export async function readDuel(db: Db, viewer: Viewer, duelId: string): Promise<Duel> {
  const query = selectDuels(
    viewer,
    sql`(select score from ratings where user_id = me.user_id and album_id = duels.album_id) as "savedScore"`,
    sql`${trackPairsJson(sql`duels.album_id`, sql`me.tracks`, sql`case when ${showsResult(viewer)} then them.tracks end`)} as tracks`,
    sql`${rivalryJson(viewer.id, sql`me.rival_id`)} as rivalry`,
  );
  const row = await first<Omit<Duel, 'rivalry'> & { rivalry: RivalryRow }>(
    db,
    sql`${query} and me.duel_id = ${duelId}`,
  );
  const duel = orNotFound(row, 'duel');
  return { ...duel, rivalry: toRivalry(duel.rivalry) };
}

export async function readDuels(
  db: Db,
  viewer: Viewer,
  season: number,
  cursor?: string,
): Promise<Reply<typeof listDuels>> {
  const paging = descending([sql`me.ended_at`, sql`me.duel_id`], timeAndId, cursor);
  const open = sql`${selectDuels(viewer)} and me.ended_at is null and ${!cursor} order by expires_at, duels.id`;
  const finished = sql`${selectDuels(viewer, paging.cursor)} and me.ended_at is not null and ${paging.isPast} ${paging.orderAndLimit}`;
  const found = await one<{ open: ListedDuel[]; finished: Paged<ListedDuel>[]; tallies: Tallies }>(
    db,
    sql`select ${jsonList(open)} as open, ${jsonList(finished)} as finished,
      ${talliesJson(sql`user_id = ${viewer.id} and season = ${season}`)} as tallies`,
  );
  return { ...toPage(found.finished), open: found.open, records: toRecords(found.tallies) };
}
