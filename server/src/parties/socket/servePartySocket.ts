/**
 * The socket at /party/:id. A change is committed first. Servers then exchange only the party's ID and the event's
 * name, and each reads the state from PostgreSQL for its own sockets.
 */
import type { PartyAcknowledgement, PartyError, PartyEvent } from '@runback/core/api/partySocket';
import type { FeatureHost } from '../../feature';
import { Refusal } from '../../http/refusal';
import { broadcastRoom } from './broadcastRoom';
import { authenticateSocket, createMessageHandler } from './messageHandler';
import { createRoomFeed, type RoomFeed } from './roomFeed';
import { createSocketServer } from './socketServer';
import type { PartySocket } from './types';

type Acknowledge = (acknowledgement: PartyAcknowledgement) => void;

interface PartyPublisher {
  /** Broadcasts the party's state on every server. Call it after the change has been committed. */
  publishEvent: (partyId: string, event: PartyEvent) => void;
}

export function servePartySocket({ app, db, pool, services: { clock } }: FeatureHost): PartyPublisher {
  const { io, trackTask } = createSocketServer(app, pool);
  const handleMessage = createMessageHandler(db);
  const feedsByPartyId = new Map<string, RoomFeed>();

  function logFailure(error: unknown): void {
    app.log.error({ stack: error instanceof Error ? error.stack : error }, 'A party socket task failed');
  }

  function toPartyError(error: unknown): PartyError {
    if (error instanceof Refusal) return { status: error.status, code: error.code, message: error.message };
    logFailure(error);
    return { status: 500, code: 'server_error', message: 'Something went wrong on our side. Try again.' };
  }

  function enqueueLocalEvent(partyId: string, event: PartyEvent): void {
    feedsByPartyId.get(partyId)?.enqueueEvent(event);
  }

  function publishEvent(partyId: string, event: PartyEvent): void {
    io.serverSideEmit('partyEvent', partyId, event);
    enqueueLocalEvent(partyId, event);
  }

  function openFeed(partyId: string): RoomFeed {
    return createRoomFeed((events) =>
      trackTask(broadcastRoom({ io, db, partyId, events, now: clock.now() })).catch((error: unknown) => {
        logFailure(error);
        return { isLarge: false };
      }),
    );
  }

  async function answerMessage(socket: PartySocket, eventName: unknown, args: unknown[]): Promise<void> {
    const acknowledge = args.find((arg): arg is Acknowledge => typeof arg === 'function');
    const payload = args.find((arg) => arg !== acknowledge);
    try {
      const event = await handleMessage(socket, { eventName, payload, receivedAt: clock.now() });
      publishEvent(socket.data.partyId, event);
      acknowledge?.({ error: null });
    } catch (error) {
      const partyError = toPartyError(error);
      acknowledge?.({ error: partyError });
    }
  }

  io.use((socket, next) => {
    trackTask(authenticateSocket(db, socket, clock.now())).then(
      () => next(),
      (error: unknown) => {
        const data = toPartyError(error);
        // A client does not retry a refused handshake, but it does retry a closed transport.
        if (error instanceof Refusal) next(Object.assign(new Error(data.message), { data }));
        else socket.conn.close();
      },
    );
  });

  io.on('connection', (socket) => {
    const { partyId } = socket.data;
    if (!feedsByPartyId.has(partyId)) feedsByPartyId.set(partyId, openFeed(partyId));
    void socket.join(partyId);
    socket.onAny(
      (eventName: unknown, ...args: unknown[]) => void trackTask(answerMessage(socket, eventName, args)),
    );
  });

  io.on('partyEvent', enqueueLocalEvent);

  io.sockets.adapter.on('delete-room', (partyId: string) => {
    feedsByPartyId.get(partyId)?.close();
    feedsByPartyId.delete(partyId);
  });

  return { publishEvent };
}
