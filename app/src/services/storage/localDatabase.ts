/** The device's SQLite database, migrated and behind a single queue. */
import pLimit from 'p-limit';
import { MIGRATIONS } from './migrations';

type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export type Statement = [sql: string, values: SqlValue[]];

export interface LocalDatabase {
  selectRows: <Row>(...statement: Statement) => Promise<Row[]>;
  runStatement: (...statement: Statement) => Promise<void>;
  runTransaction: (statements: Statement[]) => Promise<void>;
}

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('pragma user_version', []);
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await connection.withTransactionAsync(async () => {
    for (const migration of pendingMigrations) await connection.execAsync(migration);
    await connection.execAsync(`pragma user_version = ${MIGRATIONS.length}`);
  });
}

export async function createLocalDatabase(connection: SqlConnection): Promise<LocalDatabase> {
  await applyMigrations(connection);
  // `withTransactionAsync` includes any statement that runs concurrently, so all work is serialized.
  const enqueue = pLimit(1);

  return {
    selectRows: <Row>(sql: string, values: SqlValue[]) =>
      enqueue(() => connection.getAllAsync<Row>(sql, values)),
    async runStatement(sql, values) {
      await enqueue(() => connection.runAsync(sql, values));
    },
    runTransaction: (statements) =>
      enqueue(() =>
        connection.withTransactionAsync(async () => {
          for (const [sql, values] of statements) await connection.runAsync(sql, values);
        }),
      ),
  };
}
