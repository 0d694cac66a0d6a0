import { secureSessionStore } from './secureSessionStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, String(value)),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

const SESSION = { token: 'token', userId: 'user' };

test('loadSession returns the saved session', async () => {
  await secureSessionStore.saveSession(SESSION);
  expect(await secureSessionStore.loadSession()).toEqual(SESSION);
});

test('loadSession returns null after clearSession', async () => {
  await secureSessionStore.saveSession(SESSION);
  await secureSessionStore.clearSession();
  expect(await secureSessionStore.loadSession()).toBeNull();
});
