/** Holds the signed-in account, and starts and ends sessions. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Account, openAccount } from './account';
import type { AppServices } from './appServices';
import type { Session } from './interfaces/sessionStore';
import { startPurchaseSync } from './purchases';
import type { LocalDatabase } from './storage/localDatabase';

export interface SessionManager {
  store: StoreApi<{ account: Account | null }>;
  startSession: (session: Session) => Promise<void>;
  /** Deletes the token and the cached replies. The account's drafts stay on the device. */
  endSession: () => Promise<void>;
  /** Ends the session, and also deletes the drafts and preferences of `account` from the device. */
  deleteLocalAccount: (account: Account) => Promise<void>;
}

export async function createSessionManager(
  services: AppServices,
  database: LocalDatabase,
): Promise<SessionManager> {
  const { apiUrl, sessionStore, billing, push } = services;
  const store = createStore<{ account: Account | null }>(() => ({ account: null }));
  let stopPurchaseSync: (() => void) | undefined;

  async function activateSession(session: Session): Promise<void> {
    function handleUnauthorized(): void {
      // A late 401 for an earlier token must not end the current session.
      if (store.getState().account?.token === session.token) void endSession();
    }
    const account = await openAccount({ session, apiUrl, database, onUnauthorized: handleUnauthorized });
    store.setState({ account });
    stopPurchaseSync = startPurchaseSync(billing, account);
  }

  async function startSession(session: Session): Promise<void> {
    await sessionStore.saveSession(session);
    await activateSession(session);
  }

  async function endSession(): Promise<void> {
    const { account } = store.getState();
    store.setState({ account: null });
    stopPurchaseSync?.();
    await sessionStore.clearSession();
    // `unregister` rejects on Android while offline, which must not block signing out.
    await Promise.allSettled([account?.cache.clearCache(), push.unregister()]);
  }

  async function deleteLocalAccount({ drafts, preferences }: Account): Promise<void> {
    await endSession();
    await Promise.all([drafts.deleteLocalData(), preferences.deleteAll()]);
  }

  const storedSession = await sessionStore.loadSession();
  if (storedSession) await activateSession(storedSession);
  return { store, startSession, endSession, deleteLocalAccount };
}
