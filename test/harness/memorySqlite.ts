/** Real SQLite in memory, behind the part of expo-sqlite's API that the app uses. */
import type { SqlConnection } from '@runback/app/src/services/storage/localDatabase';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export async function openMemoryDatabase(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, values) => database.run(sql, values),
    async getAllAsync(sql, values) {
      const [result] = database.exec(sql, values);
      return (
        result?.values.map((row) =>
          Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
        ) ?? []
      );
    },
    async withTransactionAsync(task) {
      database.exec('begin');
      try {
        await task();
        database.exec('commit');
      } catch (error) {
        database.exec('rollback');
        throw error;
      }
    },
  };
}
