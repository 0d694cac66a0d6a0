import { getMe, signOut, verifyCode } from '@runback/core/api/account';
import { type AuthProvider, HttpError } from 'react-admin';
import { callApi } from '../api/client';
import { clearSessionToken, readSessionToken, saveSessionToken } from '../api/sessionToken';

export interface Credentials {
  email: string;
  code: string;
}

/** The local token is cleared even if the server is unreachable or has already revoked it. */
async function endSession(): Promise<void> {
  if (readSessionToken()) await callApi(signOut, {}).catch(() => undefined);
  clearSessionToken();
}

function isAccessError(error: unknown): error is HttpError {
  return error instanceof HttpError && (error.status === 401 || error.status === 403);
}

export const authProvider: AuthProvider = {
  async login(credentials: Credentials) {
    const { token, user } = await callApi(verifyCode, { body: credentials });
    saveSessionToken(token);
    if (user.isEditor) return;
    await endSession();
    throw new Error("This account isn't an editor. Ask whoever runs the server to make it one.");
  },
  logout: endSession,
  checkAuth: () =>
    readSessionToken() ? Promise.resolve() : Promise.reject(new Error('Sign in to continue.')),
  checkError: (error) => (isAccessError(error) ? Promise.reject(error) : Promise.resolve()),
  async getIdentity() {
    const { id, email } = await callApi(getMe, {});
    return { id, fullName: email ?? undefined };
  },
};
