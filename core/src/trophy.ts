/** Kinds of trophy, and the steps of each badge. */

export const METALS = ['bronze', 'silver', 'gold', 'diamond'] as const;
export type Metal = (typeof METALS)[number];

export const TROPHY_KINDS = ['season', 'crown', 'countryCrown', 'league', 'rank'] as const;
export type TrophyKind = (typeof TROPHY_KINDS)[number];

export const BADGES = ['albums', 'streak', 'duelWins', 'reviews', 'puzzles'] as const;
export type Badge = (typeof BADGES)[number];

const BADGE_STEPS: Record<Badge, Record<Metal, number>> = {
  albums: { bronze: 5, silver: 25, gold: 100, diamond: 500 },
  streak: { bronze: 7, silver: 30, gold: 100, diamond: 365 },
  duelWins: { bronze: 1, silver: 10, gold: 50, diamond: 200 },
  reviews: { bronze: 1, silver: 10, gold: 50, diamond: 200 },
  puzzles: { bronze: 3, silver: 25, gold: 100, diamond: 365 },
};

export interface BadgeProgress {
  level: Metal | null;
  /** The count that earns the next metal, or `null` at diamond. */
  nextAt: number | null;
}

export function badgeProgress(badge: Badge, count: number): BadgeProgress {
  const steps = BADGE_STEPS[badge];
  const earned = METALS.filter((metal) => count >= steps[metal]);
  const next = METALS[earned.length];
  return { level: earned.at(-1) ?? null, nextAt: next ? steps[next] : null };
}
