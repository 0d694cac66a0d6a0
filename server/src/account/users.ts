/** The listener's own account. */
import type { Me, updateMe } from '@runback/core/api/account';
import type { ParsedInput } from '@runback/core/api/route';
import type { SeasonSpan } from '@runback/core/calendar';
import { type Allowance, nextQuotaMonth, ratingsLeft } from '@runback/core/quota';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first, isDuplicate, transact } from '../db/query';
import { personColumns } from '../db/shapes';
import { orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { newJoinCode } from '../people/invites';
import { allowanceJson } from '../ratings/allowance';
import { changeCountry } from '../seasons/country';
import { currentTier } from '../seasons/seating';

/** `email` is null for an Apple account that shares none, which always makes a new user. */
export async function findOrCreateUser(db: Db, email: string | null, now: Date): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ email, invite_code: newJoinCode(), created_at: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function readMe(db: Db, { id, now }: Viewer): Promise<Me> {
  const row = await first<Omit<Me, 'quota'> & { allowance: Allowance }>(
    db,
    sql`select ${personColumns('users', now)}, email, country, xp, is_editor as "isEditor",
        music_service as "musicService", muted_topics as "mutedTopics",
        ${currentTier(sql`users.id`)} as "leagueTier", ${allowanceJson(id)} as allowance
      from users where id = ${id}`,
  );
  const { allowance, ...me } = orNotFound(row, 'account');
  const { albumsCounted } = allowance;
  return {
    ...me,
    quota: { left: ratingsLeft(allowance, now), albumsCounted, renewsAt: nextQuotaMonth(now).toISOString() },
  };
}

export async function changeMe(
  db: Db,
  viewer: Viewer,
  { country, ...plain }: ParsedInput<typeof updateMe>['body'],
  season: SeasonSpan,
): Promise<void> {
  try {
    await transact(db, async (tx) => {
      if (country) await changeCountry(tx, viewer, country, season);
      if (Object.keys(plain).length === 0) return;
      await tx
        .updateTable('users')
        .set({ handle: plain.handle, music_service: plain.musicService, muted_topics: plain.mutedTopics })
        .where('id', '=', viewer.id)
        .execute();
    });
  } catch (error) {
    throw isDuplicate(error) ? wrongState('handle_taken', 'That handle is taken. Try another.') : error;
  }
}
