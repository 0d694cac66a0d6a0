/** Small JSON values stored on the device. */
import type { LocalDatabase } from './localDatabase';

/** The scope of values that belong to no account. Every other scope is a user ID. */
export const DEVICE_SCOPE = 'device';

export interface Preferences {
  getValue: <Value>(key: string, defaultValue: Value) => Promise<Value>;
  setValue: (key: string, value: unknown) => Promise<void>;
  deleteAll: () => Promise<void>;
}

export function createPreferences(database: LocalDatabase, scope: string): Preferences {
  return {
    async getValue<Value>(key: string, defaultValue: Value) {
      const [row] = await database.selectRows<{ value: string }>(
        'select value from preferences where scope = ? and key = ?',
        [scope, key],
      );
      return row ? (JSON.parse(row.value) as Value) : defaultValue;
    },
    setValue: (key, value) =>
      database.runStatement('insert or replace into preferences values (?, ?, ?)', [
        scope,
        key,
        JSON.stringify(value),
      ]),
    deleteAll: () => database.runStatement('delete from preferences where scope = ?', [scope]),
  };
}
