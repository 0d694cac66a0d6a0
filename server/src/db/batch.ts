import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { memoize } from 'lodash-es';
import type { Db } from './connect';
import type { Sql } from './query';

/** Larger batches save little more, and would keep PostgreSQL from using several cores. */
const MAX_BATCH_SIZE = 8;

/**
 * Turns `readMany`, which returns one result per key in order, into a function of one key. Calls in the same
 * event loop iteration share a query, which saves round trips under load. Nothing is cached.
 */
export function createBatchedRead<Key, Result>(
  readMany: (db: Db, keys: readonly Key[]) => Promise<Result[]>,
): (db: Db, key: Key) => Promise<Result> {
  const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
  const getLoader = memoize((db: Db) => new DataLoader<Key, Result>((keys) => readMany(db, keys), options));
  return (db, key) => getLoader(db).load(key);
}

/** An array parameter whose length the planner cannot see, so that the statement is planned only once. */
export function toOpaqueArray(values: readonly unknown[], elementType: 'bytea' | 'uuid'): Sql {
  const arrayType = sql.raw(`${elementType}[]`);
  return sql`(select ${values}::${arrayType})::${arrayType}`;
}
