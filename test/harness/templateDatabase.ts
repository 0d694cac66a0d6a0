/** Migrates one database for the run. Each test server gets a copy of it. */
import './environment';
import { createDatabase, dropDatabase } from '@runback/dev/server/databases';
import { connect } from '@runback/server/db/connect';
import { migrate } from '@runback/server/db/migrate';

export default async function setup() {
  const name = `runback_test_${process.pid}`;
  await dropDatabase(name);
  const { db, pool } = connect(await createDatabase(name), console.error);
  await migrate(db, pool);
  await pool.end();
  process.env.TEMPLATE_DATABASE = name;
  return () => dropDatabase(name);
}
