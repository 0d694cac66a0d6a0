/** Runs the production entry point with the App Store set up, and Google Play and Apple sign-in off. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { getMe, getServerConfig, startAppleSignIn } from '@runback/core/api/account';
import { submitPurchase } from '@runback/core/api/pro';
import { DAY_MS, later } from '@runback/core/calendar';
import { apiCaller } from '@runback/dev/server/apiClient';
import { movableClock } from '@runback/dev/server/clock';
import { freePort } from '@runback/dev/server/localServer';
import { addressesOf, operationsOf } from '@runback/test/routeWalk';
import { refusal } from '@runback/test/serverTest';
import { startStores } from '@runback/test/stores/startStores';
import { createWorld, through } from '@runback/test/world';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

const START_TIMEOUT_MS = 90_000;
const SESSION_ENDING_OPERATIONS = ['POST /auth/sign-out', 'DELETE /me'];

let stores;
let world;
let serverProcess;
let url;
let serverLog = '';

beforeAll(async () => {
  stores = await startStores();
  world = await createWorld({ clock: movableClock('running') });
  const { DATABASE_URL, SMTP_URL, MAIL_FROM, MEDIA_DIR, HOST } = world.settings;
  const PORT = String(await freePort());
  url = `http://${HOST}:${PORT}`;
  serverProcess = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: {
      DATABASE_URL,
      SMTP_URL,
      MAIL_FROM,
      MEDIA_DIR,
      HOST,
      PORT,
      PUBLIC_URL: url,
      ...stores.appStore.settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  serverProcess.stdout.on('data', (chunk) => (serverLog += chunk));
  await vi.waitFor(() => fetch(`${url}/health`), { timeout: START_TIMEOUT_MS, interval: 200 });
});

afterAll(async () => {
  if (serverProcess.kill()) await once(serverProcess, 'exit');
  await Promise.all([world.close(), stores.close()]);
});

async function createUser() {
  return through({ url }, await world.listener());
}

test('a verified purchase makes a user Pro', async () => {
  const user = await createUser();
  const token = await stores.appStore.issueToken({
    state: 'active',
    expiresAt: later(new Date(), DAY_MS),
    accountId: user.id,
  });
  await user.call(submitPurchase, { body: { store: 'appStore', token } });
  expect((await user.call(getMe, {})).isPro).toBe(true);
});

test('no operation makes a user Pro from the fields of a request', async () => {
  const user = await createUser();
  const { token } = world.store.createSubscription('customer', {
    planId: 'yearly',
    accountId: user.id,
    state: 'active',
  });
  const body = JSON.stringify({ isPro: true, is_pro: true, isActive: true, store: 'appStore', token });
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  const writeOperations = (await operationsOf({ url })).filter(
    ({ method, path }) => method !== 'GET' && !SESSION_ENDING_OPERATIONS.includes(`${method} ${path}`),
  );
  expect(writeOperations.map(({ path }) => path)).toContain(submitPurchase.path);

  for (const operation of writeOperations) {
    for (const address of addressesOf(operation, { ids: [user.id], text: 'pro' }))
      await fetch(url + address, { method: operation.method, headers, body });
  }
  expect((await user.call(getMe, {})).isPro).toBe(false);
});

test.each(['/dev', '/dev/store/customer', '/dev/apple/auth/keys'])('%s does not exist', async (path) => {
  expect((await fetch(url + path)).status).toBe(404);
});

test('the config lists only the services that are set up', async () => {
  expect(await apiCaller(url)(getServerConfig, {})).toEqual({
    hasAppleSignIn: false,
    stores: ['appStore'],
    links: { terms: null, privacy: null, support: null },
  });
});

test('a service without settings rejects its requests', async () => {
  const user = await createUser();
  const body = { store: 'googlePlay', token: 'token' };
  expect(await refusal(user.call(submitPurchase, { body }))).toBe('409 store_off');
  expect(await refusal(apiCaller(url)(startAppleSignIn, {}))).toBe('409 apple_sign_in_off');
});

test('a service without settings logs one line at start-up', () => {
  expect(serverLog.match(/(Apple sign-in|App Store billing|Google Play billing) is off/g)).toEqual([
    'Apple sign-in is off',
    'Google Play billing is off',
  ]);
});
