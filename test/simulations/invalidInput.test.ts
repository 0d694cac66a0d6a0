import { createDuel } from '@runback/core/api/duels';
import { errorReply } from '@runback/core/api/shapes';
import { expect } from 'vitest';
import { operationsOf } from '../harness/routeWalk';
import { test } from '../harness/serverTest';
import { makeFriends } from '../harness/world';
import { listInvalidRequests } from './invalidRequests';

async function createEditor(world) {
  const editor = await world.listener({ isPro: true });
  await world.query('update users set is_editor = true where id = $1', editor.id);
  return editor;
}

async function sendRequest(world, user, { method, url, body }) {
  const response = await fetch(world.url + url, {
    method,
    body,
    headers: { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' },
  });
  const isClearError =
    response.status >= 400 && response.status < 500 && errorReply.safeParse(await response.json()).success;
  return { status: response.status, isClearError };
}

test('every route answers invalid input with a clear 4xx error, and none with a 5xx', async ({ world }) => {
  const user = await createEditor(world);
  const friend = await world.listener();
  const album = await world.album({ tracks: 1 });
  await makeFriends(user, friend);
  const duel = await friend.call(createDuel, { body: { opponentId: user.id, albumId: album.id } });
  const [artist] = await world.query('select id from artists');
  const idsByKeyword = Object.entries({
    track: album.trackIds[0],
    artist: artist.id,
    album: album.id,
    duel: duel.id,
  });

  const failures = [];
  let requestCount = 0;
  for (const operation of await operationsOf(world)) {
    const getId = (name) =>
      idsByKeyword.find(([keyword]) => (name === 'id' ? operation.path : name).includes(keyword))?.[1] ??
      friend.id;
    for (const request of listInvalidRequests(operation, getId)) {
      const { status, isClearError } = await sendRequest(world, user, request);
      if (status >= 500 || (request.isInvalid && !isClearError))
        failures.push(`${request.description}: ${status}`);
      requestCount += 1;
    }
  }

  expect(requestCount).toBeGreaterThan(500);
  expect(failures).toEqual([]);
});

test.for([
  ['truncated JSON', '{"handle":', 400],
  ['a __proto__ key', '{"__proto__":{"isPro":true}}', 400],
  ['more than 1 MB', JSON.stringify({ handle: 'x'.repeat(1_050_000) }), 413],
])('a body with %s is refused', async ([, body, expectedStatus], { world }) => {
  const result = await sendRequest(world, await world.listener(), { method: 'PATCH', url: '/me', body });

  expect(result).toEqual({ status: expectedStatus, isClearError: true });
});
