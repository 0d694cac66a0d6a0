import { randomUUID } from 'node:crypto';
import { getMe } from '@runback/core/api/account';
import { getAlbum } from '@runback/core/api/catalogue';
import { MAX_CHANGES_PER_SYNC } from '@runback/core/api/drafts';
import { deleteRating } from '@runback/core/api/ratings';
import { DAY_MS } from '@runback/core/calendar';
import fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../harness/serverTest';
import { rate } from '../harness/world';
import { createDevice } from './simulatedDevice';

/** Two phones of one user, whose clocks are a year wrong in opposite directions. */
async function createPhones(world, savedValues) {
  const user = await world.listener();
  const album = await world.album({ tracks: 2 });
  if (savedValues) await rate(user, album, savedValues);
  const phoneA = await createDevice(world, user, album, { clockOffsetMs: 365 * DAY_MS });
  const phoneB = await createDevice(world, user, album, { clockOffsetMs: -365 * DAY_MS });
  return { user, album, phoneA, phoneB };
}

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.syncDrafts();
}

test('edits to different tracks merge', async ({ world }) => {
  const { phoneA, phoneB } = await createPhones(world, [7, 7]);
  await phoneA.setScore(0, 9);
  await phoneB.setScore(1, 8);
  await syncInOrder(phoneA, phoneB, phoneA);

  expect([phoneA.getValues(), phoneB.getValues()]).toEqual([
    [9, 8],
    [9, 8],
  ]);
});

test('the later edit to a track wins, even when it arrives first', async ({ world }) => {
  const { phoneA, phoneB } = await createPhones(world, [7, 7]);
  await phoneA.setScore(0, 1);
  await phoneB.setScore(0, 2);
  await syncInOrder(phoneB, phoneA, phoneB);

  expect([phoneA.getValues(), phoneB.getValues()]).toEqual([
    [2, 7],
    [2, 7],
  ]);
});

test("another phone's offline edit arrives as a draft after a Save", async ({ world }) => {
  const { user, album, phoneA, phoneB } = await createPhones(world, [7, 7]);
  await phoneB.setScore(1, 3);
  await phoneA.setScore(0, 9);
  await phoneA.saveDraft();
  await syncInOrder(phoneB, phoneA);

  expect((await user.call(getAlbum, { params: album })).myRating.score).toBe(8);
  expect(phoneA.getValues()).toEqual([9, 3]);
});

test('Save does not include an edit that was not on screen', async ({ world }) => {
  const { phoneA, phoneB } = await createPhones(world, [7, 7]);
  await phoneB.setScore(1, 3);
  await phoneB.syncDrafts();
  await phoneA.setScore(0, 9);

  expect((await phoneA.saveDraft()).score).toBe(8);
});

test('Save removes the draft from both phones', async ({ world }) => {
  const { phoneA, phoneB } = await createPhones(world, [7, 7]);
  await phoneA.setScore(0, 9);
  await syncInOrder(phoneA, phoneB);
  await phoneB.saveDraft();
  await syncInOrder(phoneA, phoneB);

  expect([phoneA.getDraft(), phoneB.getDraft()]).toEqual([undefined, undefined]);
});

test('Delete drops an older edit that arrives afterwards', async ({ world }) => {
  const { user, album, phoneA } = await createPhones(world, [7, 7]);
  await phoneA.setScore(0, 9);
  world.clock.advance(1000);
  await user.call(deleteRating, { params: album });
  await phoneA.syncDrafts();

  expect(phoneA.getValues()).toEqual([undefined, undefined]);
});

test('syncing a complete draft spends no quota', async ({ world }) => {
  const { user, phoneA } = await createPhones(world);
  await phoneA.setScore(0, 9);
  await phoneA.setScore(1, 8);
  await phoneA.syncDrafts();

  expect((await user.call(getMe, {})).quota.albumsCounted).toBe(0);
});

test('a queue longer than one request syncs whole', async ({ world }) => {
  const { phoneA, phoneB } = await createPhones(world);
  for (let count = 0; count < MAX_CHANGES_PER_SYNC; count += 1) await phoneA.setScore(0, 5);
  await phoneA.setScore(1, 6);
  await syncInOrder(phoneA, phoneB);

  expect(phoneB.getValues()).toEqual([5, 6]);
});

test('a change that the server rejects does not block later ones', async ({ world }) => {
  const { phoneA, phoneB } = await createPhones(world);
  await phoneA.applyAction({ kind: 'score', trackId: randomUUID(), value: 1 });
  await phoneA.setScore(0, 5);
  await syncInOrder(phoneA, phoneB);

  expect(phoneB.getValues()).toEqual([5, undefined]);
  expect(phoneA.getDraft().queuedChanges).toEqual([]);
});

test('an edit that SQLite cannot store is reported and reverted', async ({ world }) => {
  const { phoneA } = await createPhones(world, [7, 7]);
  await phoneA.database.runStatement('pragma query_only = true', []);

  await expect(phoneA.setScore(0, 9)).rejects.toThrow(/readonly/);
  expect(phoneA.getValues()).toEqual([7, 7]);
});

const stepArbitrary = fc.record({
  kind: fc.constantFrom('score', 'score', 'score', 'note', 'discard', 'sync', 'sync', 'sync', 'restart'),
  phoneIndex: fc.nat(1),
  trackIndex: fc.nat(1),
  value: fc.option(fc.nat(100).map((tenths) => tenths / 10)),
  fault: fc.constantFrom(undefined, 'dropRequest', 'dropResponse', 'repeatRequest', 'delayRequest'),
});

/** Applies `step` to a phone, and to `expected`, in which the latest action always wins. */
async function runStep({ kind, trackIndex, value, fault }, phone, album, expected) {
  if (kind === 'score') {
    await phone.setScore(trackIndex, value);
    expected.values[trackIndex] = value;
  } else if (kind === 'note') {
    await phone.applyAction({ kind: 'note', trackId: album.trackIds[trackIndex], note: String(value) });
    expected.notes[trackIndex] = String(value);
  } else if (kind === 'discard') {
    await phone.applyAction({ kind: 'discard' });
    Object.assign(expected, { values: [7, 7], notes: ['', ''] });
  } else if (kind === 'restart') {
    await phone.restartApp();
  } else {
    await phone.syncDrafts(fault);
    // Delayed requests arrive after a later one has succeeded, in reverse order.
    if (!fault)
      for (const deliverRequest of phone.delayedRequests.splice(0).reverse()) await deliverRequest();
  }
}

test('two phones converge on the latest edits despite dropped, repeated and reordered requests', async ({
  world,
}) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 15, maxLength: 40 }),
    async (steps) => {
      const { album, phoneA, phoneB } = await createPhones(world, [7, 7]);
      const expected = { values: [7, 7], notes: ['', ''] };
      for (const step of steps) await runStep(step, [phoneA, phoneB][step.phoneIndex], album, expected);
      await syncInOrder(phoneA, phoneB, phoneA);

      for (const phone of [phoneA, phoneB])
        expect({ values: phone.getValues(), notes: phone.getNotes() }).toEqual(expected);
    },
  );
  await fc.assert(property, { numRuns: 40 });
});
