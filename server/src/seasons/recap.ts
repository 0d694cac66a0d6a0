/** My own season, and the archive of finished ones. */
import type { MySeason, PastSeason } from '@runback/core/api/seasons';
import { count, type Page } from '@runback/core/api/shapes';
import { DAY_MS, SEASON_MS, seasonAt, type SeasonSpan, seasonSpan } from '@runback/core/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, one } from '../db/query';
import { albumJson, jsonList, jsonRow, personJson } from '../db/shapes';
import { visibleStats } from '../duels/sealing';
import { pageLimit, readCursor, toPage } from '../http/paging';
import type { Viewer } from '../http/router';
import { readCalendar } from './calendar';
import { countPlayersAhead, rankKey, WORLD } from './ranks';
import { seasonJson } from './seasonJson';

export function readMySeason(db: Db, viewer: Viewer, season: SeasonSpan): Promise<MySeason> {
  const topAlbum = sql`select ${albumJson('best.album_id')} as album, score
    from (select * from rated order by score desc, counted_at limit 1) best`;
  const boldest = sql`select ${albumJson('bold.album_id')} as album, score, "communityScore" from (
      select album_id, rated.score, stats.score as "communityScore"
      from rated join ${visibleStats(viewer)} stats using (album_id)
      where rated.score <> stats.score order by abs(rated.score - stats.score) desc, counted_at limit 1
    ) bold`;
  const bySource = sql`select source, sum(amount) as xp, count(*) as times from awards group by source order by source`;

  return one(
    db,
    sql`with awards as (
        select source, amount, at::date - ${season.start}::timestamptz::date as day from xp_awards
        where user_id = ${viewer.id} and at >= ${season.start} and at < ${season.end}
      ), rated as (
        select album_id, score, counted_at from counted_albums join ratings using (user_id, album_id)
        where user_id = ${viewer.id} and counted_at >= ${season.start} and counted_at < ${season.end}
      )
      select ${seasonJson(season)} as season, coalesce(me.xp, 0) as xp,
        case when me.xp > 0 then ${countPlayersAhead(season.number, WORLD, 'me')} + 1 end as rank,
        ${jsonList(bySource)} as "bySource",
        array(select coalesce(sum(amount), 0)::int from generate_series(0, ${sql.lit(SEASON_MS / DAY_MS - 1)}) day
          left join awards using (day) group by day order by day) as "byDay",
        (select count(*) from rated) as "albumsRated", ${jsonRow(topAlbum)} as "topAlbum", ${jsonRow(boldest)} as boldest
      from (select) always left join season_players me on me.user_id = ${viewer.id} and me.season = ${season.number}`,
  );
}

export async function readPastSeasons(db: Db, viewer: Viewer, cursor?: string): Promise<Page<PastSeason>> {
  const { first_monday, settled_through } = await readCalendar(db);
  const [lastSent = Infinity] = readCursor(z.tuple([count]), cursor) ?? [];
  const latest = Math.min(lastSent, seasonAt(first_monday, settled_through).number) - 1;
  const winner = sql`select 1 as rank, ${personJson('player.user_id', viewer.now)} as person, xp
    from season_players player where season = number order by ${rankKey('player')} limit 1`;

  const rows = await all<Omit<PastSeason, 'season'> & { number: number }>(
    db,
    sql`select number, ${jsonRow(winner)} as winner,
        (select rank from season_results where user_id = ${viewer.id} and season = number) as "myRank"
      from generate_series(${latest}::int, 1, -1) number ${pageLimit}`,
  );
  return toPage<PastSeason>(
    rows.map(({ number, ...row }) => {
      const { start, end } = seasonSpan(first_monday, number);
      return {
        ...row,
        season: { number, startsAt: start.toISOString(), endsAt: end.toISOString(), isClosed: true },
        cursor: [number],
      };
    }),
  );
}
