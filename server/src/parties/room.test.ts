import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { getParty, inviteToParty, joinPartyByCode } from '@runback/core/api/parties';
import { blockUser } from '@runback/core/api/people';
import { MAX_SMALL_ROOM_SIZE } from '@runback/core/party';
import { connectToParty, createLiveParty, createLobby, joinRoom } from '@runback/test/partyClient';
import { refusal, test } from '@runback/test/serverTest';
import { makeFriends, rate } from '@runback/test/world';
import { describe, expect } from 'vitest';

async function sealAlbum(world, player, album) {
  const rival = await world.listener();
  await makeFriends(player, rival);
  const duel = await player.call(createDuel, { body: { opponentId: rival.id, albumId: album.id } });
  await rival.call(acceptDuel, { params: duel });
}

describe('results', () => {
  test('means count 0, leave out N/A and round half up', async ({ world }) => {
    const { album, host, guest } = await createLiveParty(world);
    const [firstId, secondId] = album.trackIds;

    await host.sendMessage('score', { trackId: firstId, value: 9.4 });
    await guest.sendMessage('score', { trackId: firstId, value: 9.5 });
    await host.sendMessage('track', { trackId: secondId });
    await host.sendMessage('score', { trackId: secondId, value: 0 });
    await guest.sendMessage('score', { trackId: secondId, value: null });

    expect((await guest.fetchRoom()).results).toEqual({
      albumMean: 4.8,
      trackMeans: [
        { trackId: firstId, mean: 9.5, count: 2 },
        { trackId: secondId, mean: 0, count: 1 },
      ],
      scores: [
        { userId: host.id, trackId: secondId, value: 0 },
        { userId: guest.id, trackId: secondId, value: null },
      ],
      participantMeans: [
        { userId: host.id, mean: 4.7 },
        { userId: guest.id, mean: 9.5 },
      ],
    });
  });

  test('a withdrawn score leaves the results', async ({ world }) => {
    const { host, guest, trackId } = await createLiveParty(world);
    await guest.sendMessage('score', { trackId, value: 6 });

    await guest.sendMessage('score', { trackId, value: 'untouched' });

    expect((await host.fetchRoom()).results).toMatchObject({ albumMean: null, scores: [] });
  });

  test('a large room receives totals and no individual score', async ({ world }) => {
    const { code, host, guest, trackId } = await createLiveParty(world);
    for (let count = 2; count <= MAX_SMALL_ROOM_SIZE; count++)
      await (await world.listener()).call(joinPartyByCode, { params: { code } });
    const batch = host.waitForRoom('score', ({ results }) => results.trackMeans[0]?.count === 2);

    await host.sendMessage('score', { trackId, value: 6 });
    await guest.sendMessage('score', { trackId, value: 9 });

    expect(await batch).toMatchObject({
      participantCount: MAX_SMALL_ROOM_SIZE + 1,
      results: { trackMeans: [{ trackId, mean: 7.5, count: 2 }], scores: [], participantMeans: [] },
    });
  });

  test('a block hides two guests from each other', async ({ world }) => {
    const { party, code, guest, trackId } = await createLiveParty(world);
    const user = await world.listener();
    await user.call(joinPartyByCode, { params: { code } });
    const blockedGuest = await joinRoom(world, party.id, user);
    await guest.call(blockUser, { params: blockedGuest });

    await guest.sendMessage('score', { trackId, value: 2 });
    await blockedGuest.sendMessage('score', { trackId, value: 4 });

    expect(JSON.stringify(await guest.fetchRoom())).not.toContain(blockedGuest.id);
    expect(JSON.stringify(await blockedGuest.fetchRoom())).not.toContain(guest.id);
  });
});

describe('sealing', () => {
  test('a duel that starts on another server seals a connected player at once', async ({ world }) => {
    const { album, host, guest, trackId } = await createLiveParty(world, {
      guestServer: await world.addServer(),
    });
    await sealAlbum(world, guest, album);
    const rooms = Promise.all([guest.waitForRoom('score'), guest.waitForRoom('end')]);

    await host.sendMessage('score', { trackId, value: 7.3 });
    await host.sendMessage('end');

    expect(await rooms).toMatchObject([{ results: null }, { results: null }]);
    expect(JSON.stringify(guest.rooms)).not.toContain('7.3');
  });

  test('the HTTP reply is sealed too', async ({ world }) => {
    const { album, party, host, guest, trackId } = await createLiveParty(world);
    await host.sendMessage('score', { trackId, value: 7.3 });

    await sealAlbum(world, guest, album);

    expect((await guest.call(getParty, { params: party })).room.results).toBeNull();
  });

  test("the others still receive a sealed player's scores", async ({ world }) => {
    const { album, host, guest, trackId } = await createLiveParty(world);
    await sealAlbum(world, guest, album);

    await guest.sendMessage('score', { trackId, value: 5 });

    expect((await host.fetchRoom()).results.albumMean).toBe(5);
  });

  test('locking in unseals the room', async ({ world }) => {
    const { album, host, guest, trackId } = await createLiveParty(world);
    await sealAlbum(world, guest, album);
    await host.sendMessage('score', { trackId, value: 7.3 });

    await rate(guest, album, 5);

    expect((await guest.fetchRoom()).results.albumMean).toBe(7.3);
  });
});

describe('the vault', () => {
  test('a free user can neither be invited nor use the code', async ({ world }) => {
    const { party, code, host } = await createLobby(world, { isVault: true });
    const freeUser = await world.listener();
    await makeFriends(host, freeUser);
    const params = { id: party.id, userId: freeUser.id };

    expect(await refusal(host.call(inviteToParty, { params }))).toBe('409 friend_not_pro');
    expect(await refusal(freeUser.call(joinPartyByCode, { params: { code } }))).toBe('403 pro_required');
  });

  test('a guest whose Pro lapses is disconnected before the next score', async ({ world }) => {
    const { party, host, guest, trackId } = await createLiveParty(world, { isVault: true });
    await world.query('update users set is_pro = false where id = $1', guest.id);

    await host.sendMessage('score', { trackId, value: 7.3 });

    await guest.waitForDisconnect();
    expect(JSON.stringify(guest.rooms)).not.toContain('7.3');
    expect(await refusal(connectToParty(world, party.id, guest.token))).toBe('403 pro_required');
  });
});
