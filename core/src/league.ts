/** Weekly leagues: who moves, and what they win. */
import type { Metal } from './trophy';

export const TIERS = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Legend'] as const;
export type Tier = (typeof TIERS)[number];

export const GROUP_SIZE = 20;
export const PROMOTED = 5;
export const RELEGATED = 5;

export function tierAfter(tier: Tier, rank: number, players: number): Tier {
  const index = TIERS.indexOf(tier);
  if (rank <= PROMOTED) return TIERS[index + 1] ?? tier;
  if (rank > players - RELEGATED) return TIERS[index - 1] ?? tier;
  return tier;
}

export type TierMove = 'up' | 'stay' | 'down';

export function tierMove(from: Tier, to: Tier): TierMove {
  if (from === to) return 'stay';
  return TIERS.indexOf(to) > TIERS.indexOf(from) ? 'up' : 'down';
}

export function leagueTrophy(tier: Tier, rank: number): Metal | null {
  if (rank === 1) return tier === 'Legend' ? 'diamond' : 'gold';
  if (rank === 2) return 'silver';
  return rank <= PROMOTED ? 'bronze' : null;
}
