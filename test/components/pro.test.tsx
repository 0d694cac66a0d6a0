import { getMe, signInWithApple, startAppleSignIn, updateMe } from '@runback/core/api/account';
import { createApiCaller, createHttpClient } from '@runback/app/src/services/api/httpClient';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { getSampleUser, renderApp } from './renderApp';

const { apiUrl } = JSON.parse(process.env.COMPONENT_TEST_SERVER);

/** Has the test server's issuer sign a token for a new Apple ID. */
async function requestCredential({ authorizationUrl }) {
  const { data } = await axios.post(authorizationUrl, { email: `${crypto.randomUUID()}@runback.test` });
  return { identityToken: data.id_token, authorizationCode: data.code };
}

/** For tests that change the account, because the sample users are shared. */
async function createUser() {
  const callApi = createApiCaller(createHttpClient({ apiUrl }));
  const request = await callApi(startAppleSignIn, {});
  const { token, user } = await callApi(signInWithApple, {
    body: { ...(await requestCredential(request)), nonce: request.nonce },
  });
  const call = createApiCaller(createHttpClient({ apiUrl, token }));
  await call(updateMe, { body: { handle: `user_${user.id.slice(0, 8)}`, country: 'US' } });
  return { id: user.id, token, call };
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test.each([
  ['/vault', 'cratedigger', 'Unlock the vault'],
  ['/pro?reason=quota_exceeded', 'cratedigger', 'Yearly · Save 50%'],
  ['/pro', 'lowpass', "You're Pro"],
  ['/settings/profile', 'cratedigger', 'A new country counts from the next season.'],
  ['/settings/blocked', 'completist', "You haven't blocked anyone"],
])('%s mounts for %s', async (path, handle, expectedText) => {
  await renderApp(path, { user: getSampleUser(handle) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("the Paywall's button shows the store's price for the selected plan", async () => {
  await renderApp('/pro');

  await fireEventAsync.press(await screen.findByRole('radio', { name: /¥600 a month/ }));

  expect(screen.getByRole('button', { name: 'Subscribe for ¥600 a month' })).toBeEnabled();
});

test('a notification switch mutes its topic on the server', async () => {
  const user = await createUser();
  await renderApp('/settings', { user });

  await fireEventAsync.press(await screen.findByRole('switch', { name: /^Duels/ }));

  await waitFor(async () => expect((await user.call(getMe, {})).mutedTopics).toEqual(['duels']));
});

test('Apple sign-in leads a new user to onboarding', async () => {
  await renderApp('/', { user: null, services: { appleAuth: { requestCredential } } });

  await pressButton('Continue with Apple');

  expect(await screen.findByText('Pick your name')).toBeOnTheScreen();
});

test('deleting the account returns to sign-in', async () => {
  await renderApp('/settings/delete-account', { user: await createUser() });

  await pressButton('Delete my account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});
