import { signOut } from '@runback/core/api/account';
import { startLocalServer } from '@runback/dev/server/localServer';
import { connectToParty, createLiveParty, createLobby, joinRoom } from '@runback/test/partyClient';
import { refusal, test } from '@runback/test/serverTest';
import { describe, expect } from 'vitest';

const POLL_OPTIONS = { timeout: 30_000 };

/** Unlike `world.addServer`, this leaves closing the server to the test. */
function startSecondServer({ settings: { DATABASE_URL, MEDIA_DIR }, clock }) {
  return startLocalServer({ settings: { DATABASE_URL, MEDIA_DIR, LOG_LEVEL: 'error' }, clock });
}

/** Only the connections to this test's own database. */
async function getListenProcessIds(world) {
  const rows = await world.query(
    `select pid from pg_stat_activity where datname = current_database() and query like 'LISTEN "socket.io%'`,
  );
  return rows.map(({ pid }) => pid);
}

describe('sessions', () => {
  test('a connection without a valid token is refused', async ({ world }) => {
    const { party } = await createLobby(world);

    for (const token of [undefined, 'unknown', { token: 1 }])
      expect(await refusal(connectToParty(world, party.id, token))).toBe('401 no_session');
  });

  test('a malformed party ID is refused', async ({ world }) => {
    const { token } = await world.listener();

    expect(await refusal(connectToParty(world, 'not-a-uuid', token))).toBe('404 not_found');
  });

  test('a host who has signed out can no longer send', async ({ world }) => {
    const { party, host } = await createLobby(world);
    // A server with no broadcast in flight, which would evict the socket before it sends.
    const client = await connectToParty(await world.addServer(), party.id, host.token);
    await host.call(signOut, {});

    expect(await refusal(client.sendMessage('end'))).toBe('401 no_session');
  });

  test('a guest who has signed out no longer receives', async ({ world }) => {
    const { host, guest, trackId } = await createLiveParty(world);
    await guest.call(signOut, {});

    await host.sendMessage('score', { trackId, value: 7.3 });

    await guest.waitForDisconnect();
    expect(JSON.stringify(guest.rooms)).not.toContain('7.3');
  });
});

describe('messages', () => {
  test('a guest can neither advance nor end', async ({ world }) => {
    const { album, guest, trackId } = await createLiveParty(world);

    expect(await refusal(guest.sendMessage('track', { trackId: album.trackIds[1] }))).toBe('403 host_only');
    expect(await refusal(guest.sendMessage('end'))).toBe('403 host_only');
    expect(await guest.fetchRoom()).toMatchObject({ state: 'live', currentTrackId: trackId });
  });

  test('malformed messages are refused and change nothing', async ({ world }) => {
    const { host, trackId } = await createLiveParty(world);
    const [foreignTrackId] = (await world.album()).trackIds;
    const expectedRoom = await host.fetchRoom();

    for (const [event, payload] of [
      ['dance', {}],
      ['__proto__', {}],
      ['error', {}],
      ['end', 'now'],
      ['track', null],
      ['track', { trackId: 2 }],
      ['track', { trackId: foreignTrackId }],
      ['score', []],
      ['score', Buffer.from('8')],
      ['score', { trackId }],
      ['score', { trackId: '\0', value: 8 }],
      ['score', { trackId: foreignTrackId, value: 8 }],
      ...[10.1, -0.1, 7.25, '8'].map((value) => ['score', { trackId, value }]),
    ]) {
      expect(await refusal(host.sendMessage(event, payload)), JSON.stringify([event, payload])).toMatch(
        /^400/,
      );
    }
    expect(await host.fetchRoom()).toEqual(expectedRoom);
  });

  test('an oversized message closes only its own connection', async ({ world }) => {
    const { host, guest, trackId } = await createLiveParty(world);

    guest.socket.emit('score', { trackId, value: 8, padding: 'x'.repeat(5000) });

    await guest.waitForDisconnect();
    expect(await host.fetchRoom()).toMatchObject({ state: 'live', results: { scores: [] } });
  });

  test('an unparsable packet closes only its own connection', async ({ world }) => {
    const { host, guest } = await createLiveParty(world);

    guest.socket.io.engine.write('2["score",{');

    await guest.waitForDisconnect();
    expect(await host.fetchRoom()).toMatchObject({ state: 'live' });
  });

  test('a user who exceeds the rate limit is refused', async ({ world }) => {
    const { guest } = await createLobby(world);

    const outcomes = await Promise.all(Array.from({ length: 250 }, () => refusal(guest.sendMessage('join'))));

    expect(outcomes).toContain('429 rate_limited');
  });

  test("a socket's messages apply in order without waiting for acknowledgements", async ({ world }) => {
    const { host, trackId } = await createLiveParty(world);

    for (let value = 0; value <= 9; value++) host.socket.emit('score', { trackId, value });
    host.socket.emit('end');

    expect(await host.waitForRoom('end')).toMatchObject({ results: { albumMean: 9 } });
  });

  test('a lobby takes no score', async ({ world }) => {
    const { album, guest } = await createLobby(world);
    const message = { trackId: album.trackIds[0], value: 8 };

    expect(await refusal(guest.sendMessage('score', message))).toBe('409 party_not_started');
  });

  test('an ended party takes no score and no track', async ({ world }) => {
    const { host, trackId } = await createLiveParty(world);
    await host.sendMessage('end');

    expect(await refusal(host.sendMessage('score', { trackId, value: 8 }))).toBe('409 party_ended');
    expect(await refusal(host.sendMessage('track', { trackId }))).toBe('409 party_ended');
  });
});

describe('several servers', () => {
  test('a score reaches a participant on another server', async ({ world }) => {
    const { host, guest, trackId } = await createLiveParty(world, { guestServer: await world.addServer() });
    const room = host.waitForRoom('score');

    await guest.sendMessage('score', { trackId, value: 8.4 });

    expect((await room).results.scores).toEqual([{ userId: guest.id, trackId, value: 8.4 }]);
  });

  test('a restart loses neither the track nor the scores', async ({ world }) => {
    const guestServer = await startSecondServer(world);
    const { party, guest, trackId } = await createLiveParty(world, { guestServer });
    await guest.sendMessage('score', { trackId, value: 8.4 });

    await guestServer.close();
    const reconnectedGuest = await joinRoom(await world.addServer(), party.id, guest);

    expect(reconnectedGuest.rooms[0]).toMatchObject({ currentTrackId: trackId, results: { albumMean: 8.4 } });
  });

  test('closing a server disconnects its sockets and its LISTEN connection', async ({ world }) => {
    const guestServer = await startSecondServer(world);
    const { guest } = await createLiveParty(world, { guestServer });
    expect(await getListenProcessIds(world)).toHaveLength(2);

    await guestServer.close();

    await guest.waitForDisconnect();
    await expect.poll(() => getListenProcessIds(world), POLL_OPTIONS).toHaveLength(1);
  });

  test('events cross servers again after the LISTEN connections were lost', async ({ world }) => {
    const { host, guest } = await createLiveParty(world, { guestServer: await world.addServer() });
    const lostIds = await getListenProcessIds(world);

    await world.query('select pg_terminate_backend(pid) from unnest($1::int[]) pid', lostIds);
    const getNewIds = async () => (await getListenProcessIds(world)).filter((pid) => !lostIds.includes(pid));
    await expect.poll(getNewIds, POLL_OPTIONS).toHaveLength(2);

    const [room] = await Promise.all([guest.waitForRoom('end'), host.sendMessage('end')]);
    expect(room.state).toBe('ended');
  });
});
