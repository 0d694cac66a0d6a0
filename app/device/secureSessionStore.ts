/** Stores the session in the iOS keychain or the Android keystore. */
import * as SecureStore from 'expo-secure-store';
import type { Session, SessionStore } from '../src/services/interfaces/sessionStore';

const STORAGE_KEY = 'session';

export const secureSessionStore: SessionStore = {
  async loadSession() {
    return JSON.parse((await SecureStore.getItemAsync(STORAGE_KEY)) ?? 'null') as Session | null;
  },
  saveSession: (session) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(session)),
  clearSession: () => SecureStore.deleteItemAsync(STORAGE_KEY),
};
