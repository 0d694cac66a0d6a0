/** SQLite storage for one account's cached API replies. */
import { getMe } from '@runback/core/api/account';
import { getAlbum } from '@runback/core/api/catalogue';
import { DAY_MS } from '@runback/core/calendar';
import type { AsyncStorage } from '@tanstack/query-persist-client-core';
import type { LocalDatabase } from './localDatabase';

const RETENTION_MS = 30 * DAY_MS;

/** Rating offline requires these replies, so they never expire. */
const PERMANENT_ROUTES = [getMe, getAlbum];

export interface QueryStorage extends AsyncStorage {
  deleteContaining: (text: string) => Promise<void>;
  deleteExpired: () => Promise<void>;
  deleteAll: () => Promise<void>;
}

/** `key` contains the query key as JSON. */
function getExpiryTime(key: string): number | null {
  const isPermanent = PERMANENT_ROUTES.some(({ path }) => key.includes(JSON.stringify(path)));
  return isPermanent ? null : Date.now() + RETENTION_MS;
}

export function createQueryStorage(
  { selectRows, runStatement }: LocalDatabase,
  userId: string,
): QueryStorage {
  return {
    async getItem(key) {
      const [row] = await selectRows<{ value: string }>(
        'select value from query_cache where user_id = ? and key = ?',
        [userId, key],
      );
      return row?.value;
    },
    setItem: (key, value) =>
      runStatement('insert or replace into query_cache values (?, ?, ?, ?)', [
        userId,
        key,
        getExpiryTime(key),
        value,
      ]),
    removeItem: (key) => runStatement('delete from query_cache where user_id = ? and key = ?', [userId, key]),
    deleteContaining: (text) =>
      runStatement('delete from query_cache where user_id = ? and instr(value, ?)', [userId, text]),
    deleteExpired: () => runStatement('delete from query_cache where expires_at < ?', [Date.now()]),
    deleteAll: () => runStatement('delete from query_cache where user_id = ?', [userId]),
  };
}
