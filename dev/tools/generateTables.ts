/** `npm run db:types`: writes the tables' types from a freshly migrated database. */
import { execFileSync } from 'node:child_process';
import { connect } from '@runback/server/db/connect';
import { migrate } from '@runback/server/db/migrate';
import { createDatabase, dropDatabase } from '../server/databases';

const OUTPUT = 'server/src/db/tables.d.ts';
const name = `runback_types_${process.pid}`;
const url = await createDatabase(name);
const { db, pool } = connect(url, console.error);
try {
  await migrate(db, pool);
  const options = [
    '--include-pattern=public.*',
    '--date-parser=string',
    '--numeric-parser=number',
    '--type-mapping={"int8":"number","numeric":"number"}',
  ];
  execFileSync('kysely-codegen', [`--url=${url}`, '--dialect=postgres', `--out-file=${OUTPUT}`, ...options], {
    stdio: 'inherit',
  });
  execFileSync('prettier', ['--write', OUTPUT]);
} finally {
  await pool.end();
  await dropDatabase(name);
}
