export interface Session {
  token: string;
  /** Selects the account's local data when the app starts offline. */
  userId: string;
}

export interface SessionStore {
  loadSession: () => Promise<Session | null>;
  saveSession: (session: Session) => Promise<void>;
  clearSession: () => Promise<void>;
}
