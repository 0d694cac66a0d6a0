/** The crowns board and the trophy cabinet. */
import type { Reply } from '@runback/core/api/route';
import type { Crown, getCabinet } from '@runback/core/api/seasons';
import type { XpSource } from '@runback/core/xp';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { jsonList, jsonRow, personJson } from '../db/shapes';
import { orNotFound } from '../http/refusal';
import { rankKey, WORLD } from './ranks';

export function readCrowns(db: Db, season: number, now: Date): Promise<Crown[]> {
  const bestOther = (inScope: Sql): Sql =>
    jsonRow(sql`select ${personJson('player.user_id', now)} as person, xp from season_players player
      where season = ${season} and ${inScope} and user_id <> held.user_id order by ${rankKey('player')} limit 1`);
  return all(
    db,
    sql`select nullif(scope, ${WORLD}) as country, ${personJson('held.user_id', now)} as holder, since,
        coalesce((select xp from season_players where user_id = held.user_id and season = ${season}), 0) as xp,
        case when scope = ${WORLD} then ${bestOther(sql`true`)} else ${bestOther(sql`country = held.scope`)} end as challenger
      from crowns held order by scope <> ${WORLD}, xp desc, scope`,
  );
}

export async function readCabinet(db: Db, userId: string): Promise<Reply<typeof getCabinet>> {
  // League trophies come weekly, so those of one tier and metal share a shelf.
  const trophies = sql`select kind, level, tier, season, country, min(rank) as rank, count(*) as times,
      max(awarded_at) as "awardedAt"
    from trophies where user_id = users.id group by kind, level, tier, season, country
    order by kind, tier desc, level desc, season desc`;
  const awards = (source: XpSource): Sql =>
    sql`(select count(*) from xp_awards where user_id = users.id and source = ${sql.lit(source)})`;
  const badges = sql`select albums_counted as albums, streak_best as streak, ${awards('duel')} as "duelWins",
    ${awards('review')} as reviews, ${awards('puzzle')} as puzzles`;
  const cabinet = await first<Reply<typeof getCabinet>>(
    db,
    sql`select ${jsonList(trophies)} as trophies, ${jsonRow(badges)} as badges from users where id = ${userId}`,
  );
  return orNotFound(cabinet, 'listener');
}
