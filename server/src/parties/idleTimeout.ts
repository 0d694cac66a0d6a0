/** Ends parties in which nothing happens. */
import { later, MINUTE_MS } from '@runback/core/calendar';
import { PARTY_IDLE_TIMEOUT_MS } from '@runback/core/party';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all, type Sql } from '../db/query';

/** The statement writes at most once a minute, so that a large room does not contend for the party's row. */
export function buildActivityUpdate(partyId: Sql | string, now: Date): Sql {
  return sql`update parties set last_active_at = ${now}
    where id = ${partyId} and last_active_at < ${later(now, -MINUTE_MS)}`;
}

/** Returns the IDs of the parties that it ended. */
export async function endIdleParties(db: Db, now: Date): Promise<string[]> {
  const rows = await all<{ id: string }>(
    db,
    sql`update parties set state = 'ended'
      where state <> 'ended' and last_active_at <= ${later(now, -PARTY_IDLE_TIMEOUT_MS)} returning id`,
  );
  return rows.map(({ id }) => id);
}
