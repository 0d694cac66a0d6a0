/** Recounts every running total from its source rows. */
import type { Db } from '@runback/server/db/connect';
import { sql } from 'kysely';

const DISAGREEMENTS = {
  'album statistics': `select from album_stats s, lateral (
      select coalesce(sum(score), 0) as total, count(*) from ratings where album_id = s.album_id) r
    where (s.total, s.count) <> (r.total, r.count) or spread <> array(
      select (select count(*)::int from ratings where album_id = s.album_id and least(9, floor(score)) = band)
      from generate_series(0, 9) band)`,
  'track statistics': `select from track_stats s full join (
      select track_id, coalesce(sum(value), 0) as total, count(value) from track_scores group by track_id) r using (track_id)
    where (coalesce(s.total, 0), coalesce(s.count, 0)) <> (coalesce(r.total, 0), coalesce(r.count, 0))`,
  'rating counts': `select from users u where rating_count <> (select count(*) from ratings where user_id = u.id)`,
  quotas: `select from users u where albums_counted <> (select count(*) from counted_albums where user_id = u.id)
    or (not is_pro and quota_used > 10) or quota_used <> (
      select count(*) from (select counted_at from counted_albums where user_id = u.id order by 1 offset 50) late
      where to_char(counted_at, 'YYYY-MM') = quota_month)`,
  'profile XP': `select from users u where xp <> (select coalesce(sum(amount), 0) from xp_awards where user_id = u.id)`,
  'league points': `select from league_members m full join (
      select user_id, date_trunc('week', at) as week_start, sum(amount) from xp_awards group by 1, 2) r
    using (user_id, week_start) where user_id is not null and xp is distinct from sum`,
  'season XP': `select from season_players p full join (
      select user_id, 1 + (at::date - first_monday::date) / 28 as season, sum(amount)
      from xp_awards, calendar group by 1, 2) r
    using (user_id, season) where user_id is not null and xp is distinct from sum`,
  'rank counts': `select from (
      select season, scope, slot, xp, players from season_counts union all
      select count_key.*, -1 from season_players player, list_count_keys(player) count_key) counted
    group by season, scope, slot, xp having sum(players) <> 0`,
};

/** The names of the totals that differ from their recount. */
export async function wrongTotals(db: Db): Promise<string[]> {
  const wrong = [];
  for (const [name, query] of Object.entries(DISAGREEMENTS)) {
    if ((await sql.raw(query).execute(db)).rows.length > 0) wrong.push(name);
  }
  return wrong;
}
