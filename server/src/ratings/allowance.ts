/** Reads a listener's allowance, and turns what bars a rating into a refusal. */
import { type AlbumStatus, type Allowance, type RatingBar, ratingBar } from '@runback/core/quota';
import { sql } from 'kysely';
import type { Sql } from '../db/query';
import { jsonRow } from '../db/shapes';
import { Refusal } from '../http/refusal';

const REFUSALS: Record<RatingBar, { status: number; message: string }> = {
  not_released: { status: 409, message: "This album isn't out yet, so it can't be rated." },
  pro_required: { status: 403, message: 'Rating albums from the vault takes Runback Pro.' },
  quota_exceeded: { status: 409, message: "You've used this month's free ratings." },
};

export class RatingBarred extends Refusal {
  constructor(readonly bar: RatingBar) {
    super(REFUSALS[bar].status, bar, REFUSALS[bar].message);
  }
}

export function allowanceJson(userId: string | Sql): Sql<Allowance> {
  return jsonRow(sql`select is_pro as "isPro", albums_counted as "albumsCounted",
    quota_month as "quotaMonth", quota_used as "quotaUsed" from users where id = ${userId}`);
}

export function isCounted(userId: Sql | string, albumId: Sql): Sql<boolean> {
  return sql`exists (select from counted_albums counted where counted.user_id = ${userId} and counted.album_id = ${albumId})`;
}

export interface RatingRights {
  allowance: Allowance;
  status: AlbumStatus;
  isCounted: boolean;
}

export function requireMayRate(rights: RatingRights, now: Date): void {
  const bar = ratingBar(rights.allowance, rights, now);
  if (bar) throw new RatingBarred(bar);
}
