/** Running SQL and transactions. */
import type { RawBuilder } from 'kysely';
import pg from 'pg';
import type { Db } from './connect';

const DEADLOCK = '40P01';
const UNIQUE_VIOLATION = '23505';

/** A piece of SQL. */
export type Sql<Value = unknown> = RawBuilder<Value>;

export async function all<Row>(db: Db, query: Sql<Row>): Promise<Row[]> {
  return (await query.execute(db)).rows;
}

export async function first<Row>(db: Db, query: Sql<Row>): Promise<Row | undefined> {
  return (await all(db, query))[0];
}

/** For a query that always gives a row. */
export async function one<Row>(db: Db, query: Sql<Row>): Promise<Row> {
  const row = await first(db, query);
  if (row === undefined) throw new Error('The query gave no row');
  return row;
}

export function isDuplicate(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION;
}

/** Runs `work` in a transaction, and again if PostgreSQL ends it to break a deadlock. */
export async function transact<Result>(
  db: Db,
  work: (tx: Db) => Promise<Result>,
  retries = 2,
): Promise<Result> {
  try {
    return await db.transaction().execute(work);
  } catch (error) {
    if (retries > 0 && error instanceof pg.DatabaseError && error.code === DEADLOCK)
      return transact(db, work, retries - 1);
    throw error;
  }
}
