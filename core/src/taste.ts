/** How a user's scores compare with everyone else's. */

export type Leaning = 'harsher' | 'aligned' | 'kinder';

const MIN_LEANING_GAP = 0.2;

/** `communityGap` is the mean of the user's score minus everyone else's, in points. */
export function getLeaning(communityGap: number): Leaning {
  if (Math.abs(communityGap) < MIN_LEANING_GAP) return 'aligned';
  return communityGap > 0 ? 'kinder' : 'harsher';
}
