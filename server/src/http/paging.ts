/** Cursors. One holds the sort key of the last row sent, so any page costs what the first does. */
import { id, instant, type Page } from '@runback/core/api/shapes';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Sql } from '../db/query';
import { badInput } from './refusal';

export const PAGE_SIZE = 30;

/** One row more than a page, which tells whether another follows. */
export const pageLimit: Sql = sql`limit ${sql.lit(PAGE_SIZE + 1)}`;

/** A row of a paged query selects its sort key as `cursor`, a JSON array. */
export type Paged<Item> = Item & { cursor: unknown[] };

export const cursorTime = instant.transform((time) => new Date(time));
export const timeAndId = z.tuple([cursorTime, id]);

export function readCursor<Key>(schema: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw badInput('That cursor is not from this list.');
  }
}

interface Descending {
  /** For the select list. */
  cursor: Sql;
  /** For the where clause. */
  isPast: Sql;
  /** Ends the query. */
  orderAndLimit: Sql;
}

/** The SQL for a page in descending order of `key`, whose last part must be unique. */
export function descending(key: Sql[], schema: z.ZodType<unknown[]>, cursor: string | undefined): Descending {
  const last = readCursor(schema, cursor);
  return {
    cursor: sql`json_build_array(${sql.join(key)}) as cursor`,
    isPast: last ? sql`(${sql.join(key)}) < (${sql.join(last)})` : sql`true`,
    orderAndLimit: sql`order by ${sql.join(key.map((part) => sql`${part} desc`))} ${pageLimit}`,
  };
}

export function toPage<Item>(rows: Paged<Item>[]): Page<Item> {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ cursor, ...item }) => item as Item),
    nextCursor: last ? Buffer.from(JSON.stringify(last.cursor)).toString('base64url') : null,
  };
}
