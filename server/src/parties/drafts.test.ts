import { randomUUID } from 'node:crypto';
import { getAlbum } from '@runback/core/api/catalogue';
import { syncDrafts } from '@runback/core/api/drafts';
import { createLiveParty } from '@runback/test/partyClient';
import { test } from '@runback/test/serverTest';
import { rate } from '@runback/test/world';
import { expect } from 'vitest';

async function syncEdits(user, changes = []) {
  const { drafts } = await user.call(syncDrafts, { body: { since: 0, changes } });
  return drafts.flatMap(({ edits }) => edits.map(({ edit }) => edit));
}

/** Moves the clock back, so that the next message is processed after a request that arrived later. */
function backdateNextMessage(world) {
  world.clock.advance(-1000);
}

test("a score goes to its sender's draft and to nobody else's", async ({ world }) => {
  const { host, guest, trackId } = await createLiveParty(world);

  await guest.sendMessage('score', { trackId, value: 8.4 });

  expect(await syncEdits(guest)).toEqual([{ kind: 'score', trackId, value: 8.4 }]);
  expect(await syncEdits(host)).toEqual([]);
});

test('a score leaves a final rating unchanged', async ({ world }) => {
  const { album, guest, trackId } = await createLiveParty(world);
  await rate(guest, album, 6);

  await guest.sendMessage('score', { trackId, value: 10 });

  expect(await guest.call(getAlbum, { params: album })).toMatchObject({
    myRating: { score: 6 },
    community: { score: 6 },
  });
});

test('a Save clears the scores that the server copied to the draft', async ({ world }) => {
  const { album, guest, trackId } = await createLiveParty(world);
  await guest.sendMessage('score', { trackId, value: 8.4 });

  await rate(guest, album, 6);

  expect(await syncEdits(guest)).toEqual([]);
});

test('a score that a Save overtakes opens no draft', async ({ world }) => {
  const { album, guest, trackId } = await createLiveParty(world);
  await rate(guest, album, 6);

  backdateNextMessage(world);
  await guest.sendMessage('score', { trackId, value: 8.4 });

  expect(await syncEdits(guest)).toEqual([]);
});

test("a score loses to the user's later edit, even if it is processed last", async ({ world }) => {
  const { album, guest, trackId } = await createLiveParty(world);
  const action = { kind: 'score', trackId, value: 3 };
  await syncEdits(guest, [{ writer: randomUUID(), seq: 1, albumId: album.id, ageMs: 0, action }]);

  backdateNextMessage(world);
  await guest.sendMessage('score', { trackId, value: 8.4 });

  expect(await syncEdits(guest)).toEqual([action]);
});

test('the server makes no copy for a client that syncs its own draft', async ({ world }) => {
  const { guest, trackId } = await createLiveParty(world);

  await guest.sendMessage('score', { trackId, value: 8.4, isInDraft: true });

  expect(await syncEdits(guest)).toEqual([]);
});
