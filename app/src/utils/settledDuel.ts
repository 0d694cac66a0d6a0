import type { Duel } from '@runback/core/api/duels';
import type { TrackPair } from '@runback/core/api/shapes';
import { scoreGap } from '@runback/core/score';
import orderBy from 'lodash/orderBy';

type ResultField = 'album' | 'outcome' | 'myScore' | 'result';

/** A finished duel whose result this player may see. */
export type SettledDuel = Duel & { [Field in ResultField]: NonNullable<Duel[Field]> };

/** Below the smallest difference between two scores, and above agreement. */
const NOT_APPLICABLE_SPLIT = 0.05;

/** The server sets `result` only together with the other result fields. */
export function isSettledDuel(duel: Duel): duel is SettledDuel {
  return duel.result !== null;
}

function getSplit({ mine, theirs }: TrackPair): number {
  if (typeof mine === 'number' && typeof theirs === 'number') return Math.abs(scoreGap(mine, theirs));
  return mine === theirs ? 0 : NOT_APPLICABLE_SPLIT;
}

/** Largest difference first. Equal differences keep the album's order. */
export function sortBySplit(tracks: TrackPair[]): TrackPair[] {
  return orderBy(tracks, getSplit, 'desc');
}
