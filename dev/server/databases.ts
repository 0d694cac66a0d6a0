/** Makes and drops databases on the PostgreSQL server at DATABASE_URL, for dev, tests and the benchmark. */
import pg from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

function serverUrl(): string {
  return process.env.DATABASE_URL || LOCAL_SERVER;
}

export function databaseUrl(name: string): string {
  return serverUrl().replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

async function onServer(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: serverUrl(), connectionTimeoutMillis: 4000 });
  await client.connect().catch((error: unknown) => {
    throw new Error(
      `Could not sign in to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${String(error)}).\n` +
        'Start the server, or set DATABASE_URL in the environment or in .env to a role that may create databases:\n' +
        '  DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/postgres',
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function databaseExists(name: string): Promise<boolean> {
  return (await onServer('select from pg_database where datname = $1', [name])).rowCount === 1;
}

/** The `file_copy` strategy forces two checkpoints, so it is faster only for a large `template`. */
export async function createDatabase(
  name: string,
  template = 'template0',
  strategy: 'wal_log' | 'file_copy' = 'wal_log',
): Promise<string> {
  await onServer(
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)}
      encoding 'UTF8' strategy ${strategy}`,
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  // `with (force)` fails for a role that is not a superuser while an autovacuum worker is connected.
  await onServer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

/** Makes and fills a database unless it exists. It gets its name last, so a broken fill is done again. */
export async function ensureDatabase(name: string, fill: (url: string) => Promise<void>): Promise<string> {
  if (!(await databaseExists(name))) {
    const unfinished = `${name}_filling`;
    await dropDatabase(unfinished);
    await fill(await createDatabase(unfinished));
    await onServer(
      `alter database ${pg.escapeIdentifier(unfinished)} rename to ${pg.escapeIdentifier(name)}`,
    );
  }
  return databaseUrl(name);
}
