/** The rules of listening parties. */
import { HOUR_MS } from './calendar';

export const PARTY_STATES = ['lobby', 'live', 'ended'] as const;
export type PartyState = (typeof PARTY_STATES)[number];

/** A party ends after this long without a new participant, a score or a track change. */
export const PARTY_IDLE_TIMEOUT_MS = HOUR_MS;

export const MAX_SMALL_ROOM_SIZE = 20;

/** A large room receives batched totals instead of each participant's score. */
export function isLargeRoom(participantCount: number): boolean {
  return participantCount > MAX_SMALL_ROOM_SIZE;
}
