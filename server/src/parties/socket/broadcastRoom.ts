/** Sends a room's state to this server's sockets. Access and sealing are checked again for every broadcast. */
import type { PartyEvent } from '@runback/core/api/partySocket';
import { isLargeRoom } from '@runback/core/party';
import type { Db } from '../../db/connect';
import { readRestrictions, readUnrestrictedRoom, restrictRoom, type RoomRestrictions } from '../room';
import type { PartyServer, PartySocket } from './types';

interface BroadcastOptions {
  io: PartyServer;
  db: Db;
  partyId: string;
  events: PartyEvent[];
  now: Date;
}

function getLocalSockets({ sockets: namespace }: PartyServer, partyId: string): PartySocket[] {
  const socketIds = namespace.adapter.rooms.get(partyId) ?? [];
  return [...socketIds].flatMap((socketId) => namespace.sockets.get(socketId) ?? []);
}

/** Closing the transport makes the client reconnect, and the refused handshake then tells it the reason. */
function evictSocket(socket: PartySocket): void {
  socket.conn.close();
}

export async function broadcastRoom({
  io,
  db,
  partyId,
  events,
  now,
}: BroadcastOptions): Promise<{ isLarge: boolean }> {
  const room = await readUnrestrictedRoom(db, partyId, now);
  const sockets = getLocalSockets(io, partyId);
  if (!room) {
    sockets.forEach(evictSocket);
    return { isLarge: false };
  }
  const tokenHashes = sockets.map(({ data }) => data.tokenHash);
  const restrictionsByIndex = await readRestrictions(db, { partyId, room, tokenHashes, now });

  // Sockets with equal restrictions share one encoded packet.
  const groups = new Map<string, { restrictions: RoomRestrictions; socketIds: string[] }>();
  for (const [index, socket] of sockets.entries()) {
    const restrictions = restrictionsByIndex[index];
    if (!restrictions) {
      evictSocket(socket);
      continue;
    }
    const key = JSON.stringify(restrictions);
    const group = groups.get(key) ?? { restrictions, socketIds: [] };
    group.socketIds.push(socket.id);
    groups.set(key, group);
  }

  for (const { restrictions, socketIds } of groups.values()) {
    const visibleRoom = restrictRoom(room, restrictions);
    for (const event of events) io.local.to(socketIds).emit(event, visibleRoom);
  }
  return { isLarge: isLargeRoom(room.participantCount) };
}
