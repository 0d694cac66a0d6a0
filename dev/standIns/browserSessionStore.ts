import type { Session, SessionStore } from '@runback/app/src/services/interfaces/sessionStore';

const STORAGE_KEY = 'session';

export const browserSessionStore: SessionStore = {
  loadSession: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as Session | null),
  saveSession: (session) => Promise.resolve(localStorage.setItem(STORAGE_KEY, JSON.stringify(session))),
  clearSession: () => Promise.resolve(localStorage.removeItem(STORAGE_KEY)),
};
