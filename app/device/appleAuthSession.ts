/** Apple's sign-in page in the system's authentication browser. */
import { APPLE_RETURN_URL } from '@runback/core/api/account';
import { AuthRequest } from 'expo-auth-session';
import type { AppleAuth } from '../src/services/interfaces/appleAuth';

export const appleAuthSession: AppleAuth = {
  async requestCredential({ authorizationUrl, clientId, state }) {
    // `redirectUri` is only the link to wait for. Apple's own redirect_uri is in `authorizationUrl`.
    const request = new AuthRequest({ clientId, state, redirectUri: APPLE_RETURN_URL, usePKCE: false });
    const result = await request.promptAsync({}, { url: authorizationUrl });
    if (result.type !== 'success' && result.type !== 'error') return null;
    if (result.params.error === 'user_cancelled_authorize') return null;
    if (result.error) throw result.error;

    const { id_token: identityToken, code: authorizationCode } = result.params;
    if (!identityToken || !authorizationCode) throw new Error('The return URL has no id_token or no code');
    return { identityToken, authorizationCode };
  },
};
