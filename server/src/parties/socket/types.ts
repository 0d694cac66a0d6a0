import type { PartyEvent, PartyServerEvents } from '@runback/core/api/partySocket';
import type { LimitFunction } from 'p-limit';
import type { Server, Socket } from 'socket.io';
import type { Session } from '../../auth/sessions';

/** Client messages are unvalidated until `applyMessage` parses them. */
type ClientEvents = Record<string, (...args: unknown[]) => void>;

interface InterServerEvents {
  partyEvent: (partyId: string, event: PartyEvent) => void;
}

interface SocketData extends Session {
  partyId: string;
  token: string | undefined;
  /** Runs the socket's messages one at a time, in order of arrival. */
  enqueueMessage: LimitFunction;
}

export type PartyServer = Server<ClientEvents, PartyServerEvents, InterServerEvents, SocketData>;
export type PartySocket = Socket<ClientEvents, PartyServerEvents, InterServerEvents, SocketData>;
