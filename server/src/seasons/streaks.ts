/** Daily streaks and their leaderboard. */
import type { Reply } from '@runback/core/api/route';
import type { listStreaks, recordVisit } from '@runback/core/api/seasons';
import { count, id, type Person } from '@runback/core/api/shapes';
import { streakAfterVisit } from '@runback/core/streak';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import { personColumns } from '../db/shapes';
import { pageLimit, readCursor, toPage } from '../http/paging';
import type { Viewer } from '../http/router';

export async function countVisit(tx: Db, viewer: Viewer, zone: string): Promise<Reply<typeof recordVisit>> {
  const before = await tx
    .selectFrom('users')
    .select(['streak_count as count', 'streak_last_day as lastDay'])
    .where('id', '=', viewer.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const streak = streakAfterVisit(before, DateTime.fromJSDate(viewer.now, { zone }).toFormat('yyyy-MM-dd'));
  await tx
    .updateTable('users')
    .set({
      streak_count: streak.count,
      streak_best: sql`greatest(streak_best, ${streak.count})`,
      streak_last_day: streak.lastDay,
      streak_lapses_at: DateTime.fromISO(streak.lastDay, { zone })
        .plus({ days: 2 })
        .startOf('day')
        .toJSDate(),
    })
    .where('id', '=', viewer.id)
    .execute();
  return { streak: streak.count, isNewDay: streak.lastDay !== before.lastDay };
}

export async function readStreaks(db: Db, now: Date, cursor?: string): Promise<Reply<typeof listStreaks>> {
  const [ranksSent = 0, ...lastKey] = readCursor(z.tuple([count, z.int32(), id]), cursor) ?? [];
  const people = await all<Person>(
    db,
    sql`select ${personColumns('users', now)} from users where streak_lapses_at > ${now}
      ${cursor ? sql`and (-streak_count, id) > (${sql.join(lastKey)})` : sql``} order by -streak_count, id ${pageLimit}`,
  );
  return toPage(
    people.map((person, index) => {
      const rank = ranksSent + index + 1;
      return { rank, person, cursor: [rank, -person.streak, person.id] };
    }),
  );
}

/** Takes lapsed streaks out of the leaderboard's index. They already show as 0. */
export async function retireLapsedStreaks(db: Db, now: Date): Promise<void> {
  await sql`update users set streak_lapses_at = null
    where id in (select id from users where streak_lapses_at <= ${now} limit 5000 for no key update skip locked)`.execute(
    db,
  );
}
