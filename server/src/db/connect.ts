/** The connection pool, and Kysely on top of it. */
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { DB } from './tables';

/** The pool or a transaction. */
export type Db = Kysely<DB>;

const POOL_SIZE = 16;
const MAX_PREPARED = 1000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

const statementNames = new Map<string, string>();

/** PostgreSQL plans a named statement once per connection. Pass lists as arrays to keep the text fixed. */
function nameOf(text: string, values: unknown[]): string | undefined {
  if (values.length > 0 && !statementNames.has(text) && statementNames.size < MAX_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

function preparing(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ name: nameOf(text, values), text, values });
  return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
}

export function connect(url: string, onLost: (error: Error) => void): { db: Db; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: 15_000,
    idleTimeoutMillis: 300_000,
    // A prepared statement is planned for the average user's few rows. At the default random_page_cost of 4
    // the planner then sorts all of a user's rows, instead of reading one page of them in index order.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
    types,
  });
  // The pool reports idle connections only. One that is lost while in use reports for itself.
  pool.on('error', onLost).on('connect', (client) => client.on('error', onLost));
  const dialect = new PostgresDialect({
    pool: { connect: async () => preparing(await pool.connect()), end: () => pool.end() },
  });
  return { db: new Kysely<DB>({ dialect }), pool };
}
