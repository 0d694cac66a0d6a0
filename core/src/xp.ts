/** What earns XP, and how much. */

export const XP_SOURCES = ['rating', 'duel', 'review', 'puzzle'] as const;
export type XpSource = (typeof XP_SOURCES)[number];

export const XP = {
  rating: 10,
  duelWin: 20,
  review: 5,
  dailyPuzzle: 30,
  extraGuess: 5,
  unlimitedPuzzle: 5,
} as const;
