/** Who may rate what: the free allowance, the vault and unreleased albums. */

export const OPEN_ALBUMS = 50;
export const MONTHLY_ALBUMS = 10;

export const ALBUM_STATUSES = ['released', 'announced', 'vault'] as const;
export type AlbumStatus = (typeof ALBUM_STATUSES)[number];

export const RATING_BARS = ['not_released', 'pro_required', 'quota_exceeded'] as const;
export type RatingBar = (typeof RATING_BARS)[number];

export interface Allowance {
  isPro: boolean;
  /** Albums ever saved, deleted ratings included. */
  albumsCounted: number;
  /** The UTC month, as YYYY-MM, that `quotaUsed` belongs to. */
  quotaMonth: string;
  quotaUsed: number;
}

function monthOf(now: Date): string {
  return now.toISOString().slice(0, 7);
}

/** A month never moves back, even when one server's clock trails another's. */
function thisMonth({ quotaMonth, quotaUsed }: Allowance, now: Date): { month: string; used: number } {
  const month = monthOf(now);
  return quotaMonth >= month ? { month: quotaMonth, used: quotaUsed } : { month, used: 0 };
}

export function nextQuotaMonth(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}

/** New albums that can still be saved this month. `null` means no limit. */
export function ratingsLeft(allowance: Allowance, now: Date): number | null {
  if (allowance.isPro) return null;
  const open = Math.max(0, OPEN_ALBUMS - allowance.albumsCounted);
  return open + Math.max(0, MONTHLY_ALBUMS - thisMonth(allowance, now).used);
}

/** The allowance after an album's first Save. */
export function countAlbum(allowance: Allowance, now: Date): Allowance {
  const { month, used } = thisMonth(allowance, now);
  return {
    isPro: allowance.isPro,
    albumsCounted: allowance.albumsCounted + 1,
    quotaMonth: month,
    quotaUsed: allowance.albumsCounted >= OPEN_ALBUMS ? used + 1 : used,
  };
}

/** What stops this listener from saving a rating of the album, if anything. */
export function ratingBar(
  allowance: Allowance,
  album: { status: AlbumStatus; isCounted: boolean },
  now: Date,
): RatingBar | null {
  if (album.status === 'announced') return 'not_released';
  if (album.status === 'vault' && !allowance.isPro) return 'pro_required';
  return !album.isCounted && ratingsLeft(allowance, now) === 0 ? 'quota_exceeded' : null;
}
