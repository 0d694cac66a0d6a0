/** The socket.io implementation of `PartyChannel`. */
import {
  PARTY_EVENTS,
  PARTY_SOCKET_PATH,
  type PartyAcknowledgement,
  type PartyEvent,
  type PartyServerEvents,
} from '@runback/core/api/partySocket';
import { io, type Socket } from 'socket.io-client';
import { ApiError } from '../api/apiError';
import type { PartyChannel, PartyChannelOptions } from '../interfaces/partyChannel';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8000;

type ClientEvents = Record<
  PartyEvent,
  (message: unknown, acknowledge: (reply: PartyAcknowledgement) => void) => void
>;

export function openSocketChannel({
  apiUrl,
  token,
  partyId,
  onRoom,
  onDisconnect,
  onRefusal,
}: PartyChannelOptions): PartyChannel {
  // socket.io reads a path in the URL as a namespace, so the API's own path prefix goes into `path`.
  const { origin, pathname } = new URL(apiUrl + PARTY_SOCKET_PATH + partyId);
  const socket: Socket<PartyServerEvents, ClientEvents> = io(origin, {
    path: pathname,
    addTrailingSlash: false,
    transports: ['websocket'],
    forceNew: true,
    auth: { token },
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendMessage(event: PartyEvent, message: unknown): Promise<void> {
    return new Promise((resolve, reject) => {
      function handleAcknowledgement(networkError: Error | null, reply: PartyAcknowledgement): void {
        if (networkError) reject(new ApiError(0, 'network_error', networkError.message));
        else if (reply.error) reject(new ApiError(reply.error.status, reply.error.code, reply.error.message));
        else resolve();
      }
      socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emit(event, message, handleAcknowledgement);
    });
  }

  /** Unlike `socket.disconnect()`, closing the transport triggers a reconnection. */
  function restartConnection(): void {
    if (socket.connected) socket.io.engine.close();
  }

  for (const event of PARTY_EVENTS) socket.on(event, onRoom);
  socket.on('connect', () => void sendMessage('join', {}).catch(restartConnection));
  socket.on('disconnect', onDisconnect);
  socket.on('connect_error', () => {
    // socket.io retries a network failure by itself, but not a refusal.
    if (socket.active) return;
    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    onRefusal();
  });

  return {
    sendMessage,
    close() {
      clearTimeout(retryTimer);
      socket.off().disconnect();
    },
  };
}
