/** Won, drawn and lost: my season, my rivalries and my friends' table. */
import type { DuelRecord, DuelRecords, DuelStanding, Rivalry } from '@runback/core/api/duels';
import { count, id, type Page, type Person } from '@runback/core/api/shapes';
import type { Outcome } from '@runback/core/duel';
import { sql } from 'kysely';
import { sumBy } from 'lodash-es';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { jsonList, jsonRow, personJson } from '../db/shapes';
import type { DuelMode } from '../db/tables';
import { descending, type Paged, toPage } from '../http/paging';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';

export type Tallies = { mode: DuelMode; outcome: Outcome; duels: number }[];

export interface RivalryRow {
  tallies: Tallies;
  form: Outcome[];
}

export function talliesJson(which: Sql): Sql<Tallies> {
  return jsonList(
    sql`select mode, outcome, sum(duels) as duels from duel_records where ${which} group by mode, outcome`,
  );
}

export function rivalryJson(userId: string, rivalId: Sql): Sql<RivalryRow> {
  const between = sql`user_id = ${userId} and rival_id = ${rivalId}`;
  return jsonRow(sql`select ${talliesJson(between)} as tallies,
    array(select outcome from duel_players where ${between} and outcome is not null order by ended_at desc limit 5) as form`);
}

export function toRecords(tallies: Tallies): DuelRecords {
  const record = (mode?: DuelMode): DuelRecord => {
    const total = (outcome: Outcome): number =>
      sumBy(tallies, (tally) =>
        tally.outcome === outcome && tally.mode === (mode ?? tally.mode) ? tally.duels : 0,
      );
    return { won: total('won'), drawn: total('drawn'), lost: total('lost') };
  };
  return { all: record(), blind: record('blind'), open: record('open') };
}

export function toRivalry({ tallies, form }: RivalryRow): Rivalry {
  return { records: toRecords(tallies), form };
}

export async function readRivalry(db: Db, viewer: Viewer, rivalId: string): Promise<Rivalry> {
  const row = await first<{ rivalry: RivalryRow }>(
    db,
    sql`select ${rivalryJson(viewer.id, sql`users.id`)} as rivalry from users where id = ${rivalId}`,
  );
  return toRivalry(orNotFound(row, 'listener').rivalry);
}

/** Me and my friends, by most wins, then most draws, then fewest losses. */
export async function readDuelTable(
  db: Db,
  viewer: Viewer,
  season: number,
  cursor?: string,
): Promise<Page<DuelStanding>> {
  const inSeason = sql`user_id = player.id and season = ${season}`;
  const total = (outcome: Outcome): Sql =>
    sql`coalesce(sum(duels) filter (where outcome = ${sql.lit(outcome)}), 0) as ${sql.id(outcome)}`;
  const paging = descending(
    [sql`won`, sql`drawn`, sql`-lost`, sql`player.id`],
    z.tuple([count, count, z.int(), id]),
    cursor,
  );
  const rows = await all<Paged<{ person: Person; tallies: Tallies; rivalry: RivalryRow }>>(
    db,
    sql`select ${personJson('player.id', viewer.now)} as person, ${talliesJson(inSeason)} as tallies,
        ${rivalryJson(viewer.id, sql`player.id`)} as rivalry, ${paging.cursor}
      from (select friend_id from friends where user_id = ${viewer.id} union all select ${viewer.id}) player (id),
        lateral (select ${total('won')}, ${total('drawn')}, ${total('lost')} from duel_records where ${inSeason}) record
      where ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage<DuelStanding>(
    rows.map(({ tallies, rivalry, ...row }) => ({
      ...row,
      season: toRecords(tallies),
      rivalry: toRivalry(rivalry),
    })),
  );
}
