import { openDatabaseAsync } from 'expo-sqlite';
import { createBillingStub } from '../../../test/components/billingStub';
import { createSessionManager } from './sessionManager';
import { createLocalDatabase } from './storage/localDatabase';
import { createQueryStorage } from './storage/queryStorage';

const ACTION = { kind: 'score', trackId: 'track', value: 8 };

async function createManager() {
  const database = await createLocalDatabase(await openDatabaseAsync('test.db'));
  const services = {
    apiUrl: '',
    sessionStore: { loadSession: async () => null, saveSession: jest.fn(), clearSession: jest.fn() },
    billing: createBillingStub(),
    push: { unregister: jest.fn() },
  };
  return { database, manager: await createSessionManager(services, database) };
}

async function signInWithLocalData({ manager, database }, userId) {
  await manager.startSession({ token: userId, userId });
  const { account } = manager.store.getState();
  await account.preferences.setValue('recentSearches', ['query']);
  await account.drafts.applyActions({ album: { id: 'album' }, trackIds: ['track'], saved: [] }, [ACTION]);
  await createQueryStorage(database, userId).setItem('key', '{}');
  return account;
}

async function listTablesContaining(database, text) {
  const tableNames = [];
  for (const { name } of await database.selectRows(
    "select name from sqlite_master where type = 'table'",
    [],
  )) {
    if (JSON.stringify(await database.selectRows(`select * from ${name}`, [])).includes(text))
      tableNames.push(name);
  }
  return tableNames;
}

test("deleteLocalAccount removes that account's rows from every local table, and no other's", async () => {
  const context = await createManager();
  const { manager, database } = context;
  await signInWithLocalData(context, 'kept-user');
  await manager.endSession();
  const keptTables = await listTablesContaining(database, 'kept-user');
  expect(keptTables.length).toBeGreaterThan(1);

  await manager.deleteLocalAccount(await signInWithLocalData(context, 'deleted-user'));

  expect(await listTablesContaining(database, 'deleted-user')).toEqual([]);
  expect(await listTablesContaining(database, 'kept-user')).toEqual(keptTables);
});
