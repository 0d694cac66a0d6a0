/** The country that a listener plays for. A change counts from the next season. */
import type { SeasonSpan } from '@runback/core/calendar';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Sql } from '../db/query';
import type { Viewer } from '../http/router';

/** For a row of `users`. */
export function countryIn(season: SeasonSpan): Sql<string | null> {
  return sql`case when users.country_changed_at >= ${season.start} then users.earlier_country else users.country end`;
}

/** A first country counts at once, also for XP earned before it was given. */
export async function changeCountry(
  tx: Db,
  viewer: Viewer,
  country: string,
  season: SeasonSpan,
): Promise<void> {
  await tx
    .updateTable('users')
    .set({
      country,
      earlier_country: sql`coalesce(${countryIn(season)}, ${country})`,
      country_changed_at: viewer.now,
    })
    .where('id', '=', viewer.id)
    .execute();
  await tx
    .updateTable('season_players')
    .set({ country })
    .where('user_id', '=', viewer.id)
    .where('season', '=', season.number)
    .where('country', 'is', null)
    .execute();
}
