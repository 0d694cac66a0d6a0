/** Runs expo-auth-session's own JavaScript, and replaces only the system browser. */
import { openAuthSessionAsync } from 'expo-web-browser';
import { appleAuthSession } from './appleAuthSession';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REQUEST = {
  authorizationUrl: 'https://apple.test/auth/authorize?state=s1',
  clientId: 'client',
  state: 's1',
};

function completeWithQuery(query) {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: `runback://auth/apple?${query}` });
  return appleAuthSession.requestCredential(REQUEST);
}

test("opens the server's URL unchanged, and waits for the app's link", async () => {
  await completeWithQuery('state=s1&code=c&id_token=t');
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(REQUEST.authorizationUrl, 'runback://auth/apple', {});
});

test('returns the token and the code from the link', async () => {
  expect(await completeWithQuery('state=s1&code=c&id_token=t')).toEqual({
    identityToken: 't',
    authorizationCode: 'c',
  });
});

test("returns null when the user cancels on Apple's page", async () => {
  expect(await completeWithQuery('state=s1&error=user_cancelled_authorize')).toBeNull();
});

test.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValueOnce({ type });
  expect(await appleAuthSession.requestCredential(REQUEST)).toBeNull();
});

test.each(['state=other&code=c&id_token=t', 'state=s1&error=invalid_request', 'state=s1&code=c'])(
  'rejects a link with %s',
  (query) => expect(completeWithQuery(query)).rejects.toThrow(),
);
