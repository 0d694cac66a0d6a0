import { randomUUID } from 'node:crypto';
import * as api from '@runback/core/api/parties';
import { DAY_MS, later, MINUTE_MS } from '@runback/core/calendar';
import { createEditor } from '@runback/test/editor';
import { createLobby, joinRoom } from '@runback/test/partyClient';
import { allPages, refusal, test } from '@runback/test/serverTest';
import { START } from '@runback/test/world';
import { expect } from 'vitest';
import { PAGE_SIZE } from '../http/paging';

const STARTS_AT = later(new Date(START), DAY_MS).toISOString();

async function scheduleParty(world, { status = 'released' } = {}) {
  const [editor, album] = [await createEditor(world), await world.album({ status })];
  const body = { albumId: album.id, startsAt: STARTS_AT };
  return {
    editor,
    body,
    trackId: album.trackIds[0],
    party: await editor.call(api.scheduleReleaseParty, { body }),
  };
}

test('a release party is listed for everyone, and anyone can join', async ({ world }) => {
  const { party } = await scheduleParty(world);
  const user = await world.listener();
  expect(await user.call(api.listParties, {})).toMatchObject([
    { id: party.id, isRelease: true, startsAt: STARTS_AT },
  ]);

  const participant = await joinRoom(world, party.id, user);

  expect(await participant.fetchRoom()).toMatchObject({ state: 'lobby', participants: [{ id: user.id }] });
});

test('only an editor can schedule one', async ({ world }) => {
  const { body } = await scheduleParty(world);
  const user = await world.listener();

  expect(await refusal(user.call(api.scheduleReleaseParty, { body }))).toBe('403 editors_only');
});

test('an invalid schedule is refused', async ({ world }) => {
  const { editor, body } = await scheduleParty(world);
  const sendRequest = (overrides) =>
    refusal(editor.call(api.scheduleReleaseParty, { body: { ...body, ...overrides } }));

  expect(await sendRequest({ startsAt: '0000-01-01T00:00:00Z' })).toBe('400 bad_start_time');
  expect(await sendRequest({ startsAt: '9999-01-01T00:00:00Z' })).toBe('400 bad_start_time');
  expect(await sendRequest({ hostHandle: 'nobody' })).toBe('400 unknown_host');
  expect(await sendRequest({ albumId: randomUUID() })).toBe('404 not_found');
  expect(await sendRequest({ albumId: (await world.album({ status: 'vault' })).id })).toBe(
    '409 host_not_pro',
  );
});

test('the host cannot start before the scheduled time', async ({ world }) => {
  const { party, editor, trackId } = await scheduleParty(world);
  const host = await joinRoom(world, party.id, editor);

  expect(await refusal(host.sendMessage('track', { trackId }))).toBe('409 party_not_due');
});

test('the host cannot start while the album is only announced', async ({ world }) => {
  const { party, editor, trackId } = await scheduleParty(world, { status: 'announced' });
  world.clock.set(STARTS_AT);
  const host = await joinRoom(world, party.id, editor);

  expect(await refusal(host.sendMessage('track', { trackId }))).toBe('409 not_released');
});

test('the idle timeout counts from the scheduled time', async ({ world }) => {
  const { party, editor } = await scheduleParty(world);
  await joinRoom(world, party.id, editor);

  await world.passTo(later(new Date(STARTS_AT), 59 * MINUTE_MS));

  expect(await editor.call(api.getReleaseParty, { params: party })).toMatchObject({ state: 'lobby' });
});

test('an editor can assign another host', async ({ world }) => {
  const { party, editor, trackId } = await scheduleParty(world);
  const user = await world.listener({ handle: 'Presenter' });

  await editor.call(api.updateReleaseParty, {
    params: party,
    body: { startsAt: START, hostHandle: ' presenter ' },
  });

  const host = await joinRoom(world, party.id, user);
  await host.sendMessage('track', { trackId });
  expect(await host.fetchRoom()).toMatchObject({ state: 'live', hostId: user.id });
});

test('a party that has started cannot be rescheduled', async ({ world }) => {
  const { party, editor, body, trackId } = await scheduleParty(world);
  world.clock.set(STARTS_AT);
  await (await joinRoom(world, party.id, editor)).sendMessage('track', { trackId });

  expect(await refusal(editor.call(api.updateReleaseParty, { params: party, body }))).toBe(
    '409 party_started',
  );
});

test('deleting a party unlists it and disconnects its room', async ({ world }) => {
  const { party, editor } = await scheduleParty(world);
  const participant = await joinRoom(world, party.id, await world.listener());

  await editor.call(api.deleteReleaseParty, { params: party });

  await participant.waitForDisconnect();
  expect(await participant.call(api.listParties, {})).toEqual([]);
});

test('the console routes do not reach a private party', async ({ world }) => {
  const { editor } = await scheduleParty(world);
  const { party } = await createLobby(world);

  expect(await refusal(editor.call(api.getReleaseParty, { params: party }))).toBe('404 not_found');
  expect(await refusal(editor.call(api.deleteReleaseParty, { params: party }))).toBe('404 not_found');
});

test('the console list pages through parties with equal start times', async ({ world }) => {
  const { editor, body } = await scheduleParty(world);
  for (let index = 0; index < PAGE_SIZE; index++) await editor.call(api.scheduleReleaseParty, { body });

  const parties = await allPages(editor, api.listReleaseParties);

  expect(new Set(parties.map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
});
