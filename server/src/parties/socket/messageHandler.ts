/** Authenticates connections, and checks, orders and applies their messages. */
import { PARTY_EVENTS, PARTY_SOCKET_PATH, type PartyEvent } from '@runback/core/api/partySocket';
import { id } from '@runback/core/api/shapes';
import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { requireSession } from '../../auth/sessions';
import type { Db } from '../../db/connect';
import { badInput, orNotFound, Refusal } from '../../http/refusal';
import { requirePartyAccess } from '../access';
import { applyMessage } from '../actions';
import type { PartySocket } from './types';

const MAX_MESSAGES_PER_WINDOW = 100;
const RATE_WINDOW_SECONDS = 10;

/** Joins and scores use at most this many connections, so a burst cannot starve a track change or an HTTP request. */
const BULK_CONCURRENCY = 6;

interface IncomingMessage {
  eventName: unknown;
  payload: unknown;
  receivedAt: Date;
}

/** Resolves with the event that was applied, or rejects with a `Refusal`. */
type HandleMessage = (socket: PartySocket, message: IncomingMessage) => Promise<PartyEvent>;

/** Fills `socket.data`, or rejects with a `Refusal`. */
export async function authenticateSocket(db: Db, socket: PartySocket, now: Date): Promise<void> {
  const { auth, url } = socket.handshake;
  const token = typeof auth.token === 'string' ? auth.token : undefined;
  const session = await requireSession(db, token, now);
  const [pathSegment] = url.slice(PARTY_SOCKET_PATH.length).split(/[/?]/);
  const partyId = orNotFound(id.safeParse(pathSegment).data, 'party');
  await requirePartyAccess(db, { id: session.userId, now }, partyId);
  socket.data = { ...session, token, partyId, enqueueMessage: pLimit(1) };
}

export function createMessageHandler(db: Db): HandleMessage {
  const rateLimiter = new RateLimiterMemory({
    points: MAX_MESSAGES_PER_WINDOW,
    duration: RATE_WINDOW_SECONDS,
  });
  const enqueueBulkMessage = pLimit(BULK_CONCURRENCY);

  return async ({ data: { userId, token, partyId, enqueueMessage } }, { eventName, payload, receivedAt }) => {
    await rateLimiter.consume(userId).catch(() => {
      throw new Refusal(429, 'rate_limited', "That's too fast. Try again in a few seconds.");
    });
    const event = PARTY_EVENTS.find((name) => name === eventName);
    if (!event) throw badInput(`The event must be one of: ${PARTY_EVENTS.join(', ')}.`);

    const processMessage = async (): Promise<void> => {
      await requireSession(db, token, receivedAt);
      const viewer = { id: userId, now: receivedAt };
      const party = await requirePartyAccess(db, viewer, partyId);
      await applyMessage({ db, viewer, party }, event, payload);
    };
    const isBulk = event === 'join' || event === 'score';
    await enqueueMessage(() => (isBulk ? enqueueBulkMessage(processMessage) : processMessage()));
    return event;
  };
}
