import { connect, type Db } from '../db/connect';
import { migrate } from '../db/migrate';
import { readSettings, serverSettings } from '../settings';

/** Runs a command's work on the migrated database at DATABASE_URL. */
export async function withDatabase<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
  const { DATABASE_URL } = readSettings(serverSettings.pick({ DATABASE_URL: true }), process.env);
  const { db, pool } = connect(DATABASE_URL, (error) => console.error(error.message));
  try {
    await migrate(db, pool);
    return await work(db);
  } finally {
    await pool.end();
  }
}
