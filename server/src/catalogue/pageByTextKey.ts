import { id, text } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Sql } from '../db/query';
import { type descending, pageLimit, readCursor } from '../http/paging';

const textAndId = z.tuple([text(400), id]);

/** The ascending counterpart of `descending`, ordered by the text `key` and then by `id`. */
export function pageByTextKey(key: Sql, cursor: string | undefined): ReturnType<typeof descending> {
  const lastKey = readCursor(textAndId, cursor);
  return {
    cursor: sql`json_build_array(${key}, id) as cursor`,
    isPast: lastKey ? sql`(${key}, id) > (${sql.join(lastKey)})` : sql`true`,
    orderAndLimit: sql`order by ${key}, id ${pageLimit}`,
  };
}
