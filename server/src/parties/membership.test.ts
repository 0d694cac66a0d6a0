import { randomUUID } from 'node:crypto';
import { listNotifications } from '@runback/core/api/activity';
import * as api from '@runback/core/api/parties';
import { blockUser } from '@runback/core/api/people';
import { later, MINUTE_MS } from '@runback/core/calendar';
import { PARTY_IDLE_TIMEOUT_MS } from '@runback/core/party';
import { connectToParty, createLiveParty, createLobby, joinRoom } from '@runback/test/partyClient';
import { refusal, test } from '@runback/test/serverTest';
import { makeFriends } from '@runback/test/world';
import { describe, expect } from 'vitest';

describe('hosting', () => {
  test('simultaneous requests for one album open one party', async ({ world }) => {
    const [host, album] = [await world.listener(), await world.album()];
    const sendRequest = () => host.call(api.createParty, { body: { albumId: album.id } });

    const [firstParty, secondParty] = await Promise.all([sendRequest(), sendRequest()]);

    expect(secondParty.id).toBe(firstParty.id);
    expect(firstParty.room).toMatchObject({ state: 'lobby', hostId: host.id, participantCount: 1 });
  });

  test('an album that the user cannot open is refused', async ({ world }) => {
    const host = await world.listener();
    const sendRequest = ({ id }) => refusal(host.call(api.createParty, { body: { albumId: id } }));

    expect(await sendRequest(await world.album({ status: 'vault' }))).toBe('403 pro_required');
    expect(await sendRequest(await world.album({ status: 'announced' }))).toBe('409 not_released');
    expect(await sendRequest({ id: randomUUID() })).toBe('404 not_found');
  });
});

describe('invitations', () => {
  test('an invited friend is notified once, sees the party listed and can join', async ({ world }) => {
    const { party, host } = await createLobby(world);
    const friend = await world.listener();
    await makeFriends(host, friend);
    const params = { id: party.id, userId: friend.id };

    await host.call(api.inviteToParty, { params });
    await host.call(api.inviteToParty, { params });

    const { items } = await friend.call(listNotifications, { query: {} });
    expect(items.filter(({ kind }) => kind === 'partyInvite')).toMatchObject([
      { link: `/parties/${party.id}` },
    ]);
    expect(await friend.call(api.listParties, {})).toMatchObject([{ id: party.id, hasJoined: false }]);
    const participant = await joinRoom(world, party.id, friend);
    expect(await participant.fetchRoom()).toMatchObject({ participantCount: 3 });
  });

  test('only a friend can be invited', async ({ world }) => {
    const { party, host } = await createLobby(world);
    const params = { id: party.id, userId: (await world.listener()).id };

    expect(await refusal(host.call(api.inviteToParty, { params }))).toBe('403 not_friends');
  });

  test('a guest can neither invite nor read the code', async ({ world }) => {
    const { party, guest } = await createLobby(world);
    const friend = await world.listener();
    await makeFriends(guest, friend);
    const params = { id: party.id, userId: friend.id };

    expect(await refusal(guest.call(api.inviteToParty, { params }))).toBe('403 host_only');
    expect((await guest.call(api.getParty, { params })).invite).toBeNull();
  });

  test('an uninvited user is refused over HTTP and on the socket', async ({ world }) => {
    const { party, host } = await createLiveParty(world);
    const stranger = await world.listener();

    expect(await refusal(stranger.call(api.getParty, { params: party }))).toBe('404 not_found');
    expect(await refusal(connectToParty(world, party.id, stranger.token))).toBe('404 not_found');
    expect(await stranger.call(api.listParties, {})).toEqual([]);
    expect(await host.fetchRoom()).toMatchObject({ state: 'live', participantCount: 2 });
  });
});

describe('codes', () => {
  test('the link serves a page that opens the app', async ({ world }) => {
    const { party, code } = await createLobby(world);

    expect(await (await fetch(party.invite.url)).text()).toContain(`runback://join/${code}`);
  });

  test('an ended party admits nobody', async ({ world }) => {
    const { party, code, host } = await createLiveParty(world);
    await host.sendMessage('end');
    const user = await world.listener();

    expect(await refusal(user.call(api.joinPartyByCode, { params: { code } }))).toBe('409 party_ended');
    expect(await refusal(user.call(api.getParty, { params: party }))).toBe('404 not_found');
  });

  test('a guest whom the host blocks is disconnected and cannot use the code', async ({ world }) => {
    const { code, host, guest } = await createLiveParty(world);

    await host.call(blockUser, { params: guest });
    await host.fetchRoom();

    await guest.waitForDisconnect();
    expect(await refusal(guest.call(api.joinPartyByCode, { params: { code } }))).toBe('404 not_found');
  });
});

describe('leaving', () => {
  test("a guest's scores leave the room with them", async ({ world }) => {
    const { party, host, guest, trackId } = await createLiveParty(world);
    await guest.sendMessage('score', { trackId, value: 3 });

    await guest.call(api.leaveParty, { params: party });

    expect(await host.fetchRoom()).toMatchObject({ participantCount: 1, results: { trackMeans: [] } });
  });

  test('the host cannot leave an open party', async ({ world }) => {
    const { party, host } = await createLobby(world);

    expect(await refusal(host.call(api.leaveParty, { params: party }))).toBe('409 host_cannot_leave');
  });

  test("deleting the host's row removes them and makes the earliest guest the host", async ({ world }) => {
    const { album, host, guest, trackId } = await createLiveParty(world);
    await host.sendMessage('score', { trackId, value: 3 });

    await world.query('delete from users where id = $1', host.id);
    await guest.sendMessage('track', { trackId: album.trackIds[1] });

    expect(await guest.fetchRoom()).toMatchObject({
      hostId: guest.id,
      currentTrackId: album.trackIds[1],
      participants: [{ id: guest.id }],
      results: { trackMeans: [] },
    });
  });
});

describe('the idle timeout', () => {
  test('ends the party and tells the room', async ({ world }) => {
    const { guest } = await createLiveParty(world);
    const endedRoom = guest.waitForRoom('end');

    await world.passTo(later(world.clock.now(), PARTY_IDLE_TIMEOUT_MS));

    expect(await endedRoom).toMatchObject({ state: 'ended' });
    expect(await guest.call(api.listParties, {})).toEqual([]);
  });

  test('restarts with each score', async ({ world }) => {
    const { guest, trackId } = await createLiveParty(world);
    world.clock.advance(PARTY_IDLE_TIMEOUT_MS - MINUTE_MS);
    await guest.sendMessage('score', { trackId, value: 7 });

    await world.passTo(later(world.clock.now(), PARTY_IDLE_TIMEOUT_MS - MINUTE_MS));

    expect(await guest.fetchRoom()).toMatchObject({ state: 'live' });
  });
});
