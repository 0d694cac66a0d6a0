/** Brings the database up to date. Safe when several servers start at once. */
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './connect';
import { takeLock } from './locks';
import { transact } from './query';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const name of await readdir(MIGRATIONS_DIR)) {
    const text = await readFile(join(MIGRATIONS_DIR, name), 'utf8');
    migrations[name] = { up: async (db) => void (await sql.raw(text).execute(db)) };
  }
  return migrations;
}

export async function migrate(db: Db, pool: Pool): Promise<void> {
  await transact(db, async (guard) => {
    await takeLock(guard, 'migration');
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error as Error;
  });
}
