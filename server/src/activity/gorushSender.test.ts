import { registerDevice } from '@runback/core/api/activity';
import { createWorld } from '@runback/test/world';
import Fastify from 'fastify';
import { range } from 'lodash-es';
import { expect, test as baseTest } from 'vitest';
import { createPushSender } from './gorushSender';
import { notify } from './notify';

/** Answers like gorush with `core.sync: true` and masked tokens. `errors` maps a token to its platform's error. */
async function startGateway() {
  const app = Fastify({ forceCloseConnections: true });
  const gateway = { delivered: [], errors: new Map(), isDown: false, close: () => app.close() };
  app.post('/api/push', async ({ body: { notifications } }, reply) => {
    if (gateway.isDown) return reply.status(502).send('Bad Gateway');
    if (notifications.length > 100) return reply.status(400).send({ code: 400, message: 'over limit' });

    const hasFailed = ({ tokens }) => gateway.errors.has(tokens[0]);
    gateway.delivered.push(...notifications.filter((notification) => !hasFailed(notification)));
    const logs = notifications.filter(hasFailed).map(({ notif_id, tokens, platform, message }) => ({
      notif_id,
      type: 'failed-push',
      platform: platform === 1 ? 'ios' : 'android',
      token: '**********',
      message,
      error: gateway.errors.get(tokens[0]),
    }));
    return { success: 'ok', counts: notifications.length, logs };
  });
  const sender = createPushSender({ GORUSH_URL: await app.listen({ host: '127.0.0.1', port: 0 }) });
  return Object.assign(gateway, { sender });
}

const test = baseTest.extend({
  gateway: async ({}, provide) => {
    const gateway = await startGateway();
    await provide(gateway);
    await gateway.close();
  },
  world: async ({ gateway }, provide) => {
    const world = await createWorld({ services: { pushSender: gateway.sender } });
    await provide(world);
    await world.close();
  },
});

function createMessage(token, values = {}) {
  return { platform: 'ios', token, title: 'Runback', body: 'Out now', link: '/albums/1', ...values };
}

const getDeliveredTokens = (gateway) => gateway.delivered.flatMap(({ tokens }) => tokens);

async function notifyDevices(world, tokens) {
  const notices = [];
  for (const token of tokens) {
    const user = await world.listener();
    await user.call(registerDevice, { body: { platform: 'ios', token } });
    notices.push({ userId: user.id, kind: 'crownLost', link: '/crowns' });
  }
  await notify(world.db, notices, world.clock.now());
  await world.jobs.drain();
}

async function retryFailedJobs(world) {
  // graphile-worker unlocks a failed job after `drain` has resolved.
  await expect
    .poll(() => world.query('select from graphile_worker.jobs where locked_at is not null'), {
      timeout: 30_000,
    })
    .toEqual([]);
  await world.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await world.jobs.drain();
}

test('without GORUSH_URL there is no sender', () => {
  expect(createPushSender({})).toBeUndefined();
});

test('each platform gets the link where expo-notifications reads it, and only iOS gets a topic', async ({
  gateway,
}) => {
  await gateway.sender.send([createMessage('iphone'), createMessage('pixel', { platform: 'android' })]);
  const shared = { title: 'Runback', message: 'Out now', data: { body: { link: '/albums/1' } } };
  expect(gateway.delivered).toEqual([
    {
      ...shared,
      notif_id: '0',
      tokens: ['iphone'],
      platform: 1,
      topic: 'app.runback',
      push_type: 'alert',
      sound: 'default',
    },
    { ...shared, notif_id: '1', tokens: ['pixel'], platform: 2 },
  ]);
});

test('250 messages are split into requests that gorush accepts', async ({ gateway }) => {
  const tokens = range(250).map(String);
  await gateway.sender.send(tokens.map((token) => createMessage(token)));
  expect(getDeliveredTokens(gateway)).toEqual(tokens);
});

test('a long text is cut to fit the payload limit', async ({ gateway }) => {
  await gateway.sender.send([createMessage('iphone', { body: '𝄞'.repeat(2000) })]);
  expect(Buffer.byteLength(JSON.stringify(gateway.delivered[0]))).toBeLessThan(4096);
});

test.for(['Unregistered', 'Requested entity was not found.', 'NotRegistered'])(
  'the error "%s" marks a token as dead',
  async (error, { gateway }) => {
    gateway.errors.set('dead', error);
    expect(await gateway.sender.send([createMessage('live'), createMessage('dead')])).toEqual({
      deadTokens: ['dead'],
    });
  },
);

test('a dead token is deleted, and one that may belong to the other APNs environment is kept', async ({
  world,
  gateway,
}) => {
  gateway.errors.set('dead', 'Unregistered').set('sandbox', 'BadDeviceToken');
  await notifyDevices(world, ['dead', 'sandbox']);
  expect(await world.query('select token from devices')).toEqual([{ token: 'sandbox' }]);
});

test('pushes are retried after a gateway outage', async ({ world, gateway }) => {
  gateway.isDown = true;
  await notifyDevices(world, ['first', 'second']);
  gateway.isDown = false;
  await retryFailedJobs(world);
  expect(getDeliveredTokens(gateway)).toEqual(['first', 'second']);
});

test('a retry after a partial failure repeats no delivered push', async ({ world, gateway }) => {
  gateway.errors.set('first', 'ServiceUnavailable');
  await notifyDevices(world, ['first', 'second']);
  gateway.errors.clear();
  await retryFailedJobs(world);
  expect(getDeliveredTokens(gateway)).toEqual(['second', 'first']);
});
