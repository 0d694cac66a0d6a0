/** The prizes at the end of a season. */
import type { Metal } from './trophy';

export interface SeasonPrize {
  from: number;
  to: number;
  /** The cup's metal, or `null` for the rank trophy. */
  cup: Metal | null;
}

export const SEASON_PRIZES: readonly SeasonPrize[] = [
  { from: 1, to: 1, cup: 'diamond' },
  { from: 2, to: 2, cup: 'gold' },
  { from: 3, to: 3, cup: 'silver' },
  { from: 4, to: 10, cup: 'bronze' },
  { from: 11, to: 100, cup: null },
];

export function seasonPrize(rank: number): SeasonPrize | undefined {
  return SEASON_PRIZES.find(({ to }) => rank <= to);
}

/** The closest prize that is better than the one this rank wins. */
export function nextPrize(rank: number): SeasonPrize | undefined {
  return SEASON_PRIZES.filter(({ to }) => to < rank).at(-1);
}

/** Drawing level is not enough, since equal XP ranks whoever reached it first. XP comes in fives. */
export function xpToPass(mine: number, theirs: number): number {
  return theirs - mine + 5;
}
