/** Who wins a duel: the entry closer to the unrounded mean of everyone else's ratings. */
import { HOUR_MS } from './calendar';
import { scoreGap, toTenths } from './score';

export const DUEL_MS = 72 * HOUR_MS;
export const DUEL_REMINDER_MS = 12 * HOUR_MS;

export const DUEL_STATES = ['pending', 'active', 'done', 'declined', 'expired'] as const;
export const DUEL_MODES = ['blind', 'open'] as const;
export const DUEL_ENDINGS = ['settled', 'declined', 'withdrawn', 'timedOut', 'calledOff'] as const;
export const OUTCOMES = ['won', 'drawn', 'lost'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export type DuelEnding = (typeof DUEL_ENDINGS)[number];

/** Everyone else's final ratings: the sum of their scores, and how many there are. */
export interface Target {
  total: number;
  count: number;
}

/** The distance from the target in tenths, times the count, which keeps it a whole number. */
function scaledDistance(score: number, { total, count }: Target): number {
  return Math.abs(toTenths(score) * count - toTenths(total));
}

export function duelOutcome(mine: number, theirs: number, target: Target): Outcome {
  const lead = scaledDistance(theirs, target) - scaledDistance(mine, target);
  if (lead === 0) return 'drawn';
  return lead > 0 ? 'won' : 'lost';
}

export interface DuelFigures {
  target: string;
  myDistance: string;
  theirDistance: string;
  /** How much closer the winner was. `null` when that is less than 0.01. */
  margin: string | null;
}

/** The reveal's figures, with a second decimal wherever one would tell a different story. */
export function duelFigures(mine: number, theirs: number, target: Target): DuelFigures {
  const my = scaledDistance(mine, target);
  const their = scaledDistance(theirs, target);
  const lead = Math.abs(my - their);
  const rounded = (scaled: number, decimals: number): number =>
    Math.round((scaled * 10 ** (decimals - 1)) / target.count) / 10 ** decimals;

  const roundedTarget = { total: rounded(toTenths(target.total), 1), count: 1 };
  const looksTied = lead > 0 && (rounded(my, 1) === rounded(their, 1) || rounded(lead, 1) === 0);
  const misleads = duelOutcome(mine, theirs, roundedTarget) !== duelOutcome(mine, theirs, target);
  const isMarginConsistent = Math.abs(scoreGap(rounded(my, 1), rounded(their, 1))) === rounded(lead, 1);
  const decimals = looksTied || misleads || !isMarginConsistent ? 2 : 1;
  const show = (scaled: number): string => rounded(scaled, decimals).toFixed(decimals);

  return {
    target: show(toTenths(target.total)),
    myDistance: show(my),
    theirDistance: show(their),
    margin: lead * 10 < target.count ? null : show(lead),
  };
}
