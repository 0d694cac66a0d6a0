/** Apple sign-in in the browser: prompts for an address, and has the dev server's issuer sign a token for it. */
import type { AppleAuth } from '@runback/app/src/services/interfaces/appleAuth';

export const browserAppleAuth: AppleAuth = {
  async requestCredential({ authorizationUrl }) {
    const email = window.prompt('Apple sign-in stand-in: enter any e-mail address')?.trim();
    if (!email) return null;
    const response = await fetch(authorizationUrl, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email }),
    });
    const { id_token, code } = (await response.json()) as { id_token: string; code: string };
    return { identityToken: id_token, authorizationCode: code };
  },
};
