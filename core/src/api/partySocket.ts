/** The socket.io protocol at /party/:id. docs/parties.md describes it. */
import { z } from 'zod';
import type { PartyRoom } from './parties';
import { id, score } from './shapes';

export const PARTY_SOCKET_PATH = '/party/';

export const PARTY_EVENTS = ['join', 'track', 'score', 'end'] as const;
export type PartyEvent = (typeof PARTY_EVENTS)[number];

export const partyMessages = {
  join: z.object({}),
  track: z.object({ trackId: id }),
  score: z.object({
    trackId: id,
    /** `null` is N/A, and 'untouched' withdraws an earlier score. */
    value: z.union([score, z.null(), z.literal('untouched')]),
    /** Set by a client that syncs its own draft. Otherwise the server writes the score to the draft. */
    isInDraft: z.boolean().optional(),
  }),
  end: z.object({}),
} satisfies Record<PartyEvent, z.ZodType>;

export type PartyMessage<Event extends PartyEvent> = z.infer<(typeof partyMessages)[Event]>;

/** An HTTP error's fields with its status. It is also the `data` of a refused connection's error. */
export interface PartyError {
  status: number;
  code: string;
  message: string;
}

export interface PartyAcknowledgement {
  error: PartyError | null;
}

/** Each event from the server carries the whole room, so a client that misses one is corrected by the next. */
export type PartyServerEvents = Record<PartyEvent, (room: PartyRoom) => void>;
