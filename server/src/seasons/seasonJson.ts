import type { Season } from '@runback/core/api/seasons';
import type { SeasonSpan } from '@runback/core/calendar';
import { sql } from 'kysely';
import type { Sql } from '../db/query';
import { jsonRow } from '../db/shapes';

export function seasonJson({ number, start, end }: SeasonSpan): Sql<Season> {
  return jsonRow(sql`select ${number}::int as number, ${start}::timestamptz as "startsAt",
    ${end}::timestamptz as "endsAt", settled_through >= ${end} as "isClosed" from calendar`);
}
