/** A plain socket.io client of /party/:id, and the set-up that party tests share. */
import assert from 'node:assert';
import { createParty, joinPartyByCode, type PartyRoom, partyRoom } from '@runback/core/api/parties';
import { PARTY_EVENTS, PARTY_SOCKET_PATH, type PartyEvent } from '@runback/core/api/partySocket';
import type { Listener } from '@runback/dev/server/apiClient';
import { io, type Socket } from 'socket.io-client';
import type { World } from './world';

export interface PartyClient {
  socket: Socket;
  /** Resolves once the server has applied the message. Rejects with the refusal's `status` and `code`. */
  sendMessage: (event: string, payload?: unknown) => Promise<void>;
  /** Resolves with the first room for which `predicate` holds, among the `event` messages that arrive from now on. */
  waitForRoom: (event: PartyEvent, predicate?: (room: PartyRoom) => boolean) => Promise<PartyRoom>;
  waitForDisconnect: () => Promise<unknown>;
}

/** Does not send `join`, and does not reconnect. Rejects with the refusal's `status` and `code`. */
export async function connectToParty(
  server: { url: string },
  partyId: string,
  token?: string,
): Promise<PartyClient> {
  const socket = io(server.url, {
    path: PARTY_SOCKET_PATH + partyId,
    addTrailingSlash: false,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: { token },
  });
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error: Error & { data?: object }) =>
      reject(Object.assign(error, error.data)),
    );
  });
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

  return {
    socket,
    async sendMessage(event, payload = {}) {
      const { error } = await socket.emitWithAck(event, payload);
      if (error) throw Object.assign(new Error(error.message), error);
    },
    waitForRoom: (event, predicate = () => true) =>
      new Promise((resolve) => {
        socket.on(event, function handleRoom(room: PartyRoom) {
          if (!predicate(room)) return;
          socket.off(event, handleRoom);
          resolve(room);
        });
      }),
    waitForDisconnect: () => disconnection,
  };
}

export interface Participant extends Listener, PartyClient {
  /** Every room received, oldest first. */
  rooms: PartyRoom[];
  /** Asks for the current state, as a reconnecting client does. */
  fetchRoom: () => Promise<PartyRoom>;
}

/** Connects, sends `join` and waits for the state. Every room received is checked against its schema. */
export async function joinRoom(
  server: { url: string },
  partyId: string,
  user: Listener,
): Promise<Participant> {
  const client = await connectToParty(server, partyId, user.token);
  const rooms: PartyRoom[] = [];
  for (const event of PARTY_EVENTS) {
    client.socket.on(event, (room: PartyRoom) => {
      assert.deepStrictEqual(room, partyRoom.parse(room));
      rooms.push(room);
    });
  }

  async function requestRoom() {
    const [room] = await Promise.all([client.waitForRoom('join'), client.sendMessage('join')]);
    return room;
  }

  // The first room can come from a broadcast that began before the request. Broadcasts never overlap.
  const fetchRoom = () => requestRoom().then(requestRoom);

  await requestRoom();
  return { ...user, ...client, rooms, fetchRoom };
}

/** A private party in its lobby, with a connected host and guest. The guest connects to `guestServer`. */
export async function createLobby(world: World, { isVault = false, guestServer = { url: world.url } } = {}) {
  const album = await world.album({ status: isVault ? 'vault' : 'released' });
  const hostUser = await world.listener({ isPro: isVault });
  const guestUser = await world.listener({ isPro: isVault });
  const party = await hostUser.call(createParty, { body: { albumId: album.id } });
  const code = String(party.invite?.code);
  await guestUser.call(joinPartyByCode, { params: { code } });

  const host = await joinRoom(world, party.id, hostUser);
  const guest = await joinRoom(guestServer, party.id, guestUser);
  return { album, party, code, host, guest };
}

/** `createLobby`, advanced to the first track. */
export async function createLiveParty(world: World, options?: Parameters<typeof createLobby>[1]) {
  const lobby = await createLobby(world, options);
  const [trackId] = lobby.album.trackIds;
  await Promise.all([lobby.guest.waitForRoom('track'), lobby.host.sendMessage('track', { trackId })]);
  return { ...lobby, trackId };
}
