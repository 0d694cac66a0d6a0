/** Release alerts. The `queue_release_alerts` trigger queues the job that sends them. */
import { sql } from 'kysely';
import { type Notice, notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { all, type Sql, transact } from '../db/query';
import { orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';

export const RELEASE_ALERTS_JOB = 'release_alerts';
const ALERTS_PER_TRANSACTION = 1000;

/** For a query on `albums`. */
export function selectHasAlert(viewer: { id: string | Sql }): Sql<boolean> {
  return sql`exists (
    select from release_alerts where user_id = ${viewer.id} and album_id = albums.id and sent_at is null
  ) as "hasAlert"`;
}

export function setAlert(db: Db, viewer: Viewer, albumId: string): Promise<void> {
  return transact(db, async (tx) => {
    // The row lock makes a concurrent release wait, so that its job sees this alert.
    const album = await tx
      .selectFrom('albums')
      .select('status')
      .where('id', '=', albumId)
      .forShare()
      .executeTakeFirst();
    if (orNotFound(album, 'album').status !== 'announced') {
      throw wrongState('not_announced', 'This album is no longer coming soon.');
    }
    await tx
      .insertInto('release_alerts')
      .values({ user_id: viewer.id, album_id: albumId })
      .onConflict((conflict) => conflict.columns(['user_id', 'album_id']).doUpdateSet({ sent_at: null }))
      .execute();
  });
}

export async function clearAlert(db: Db, viewer: Viewer, albumId: string): Promise<void> {
  await db
    .deleteFrom('release_alerts')
    .where('user_id', '=', viewer.id)
    .where('album_id', '=', albumId)
    .execute();
}

/** Marks alerts as sent and writes their notifications atomically. Returns how many it sent. */
async function sendAlertBatch(tx: Db, albumId: string, now: Date): Promise<number> {
  const recipients = await all<{ userId: string }>(
    tx,
    sql`update release_alerts set sent_at = ${now}
      where album_id = ${albumId} and user_id = any(array(
        select user_id from release_alerts where album_id = ${albumId} and sent_at is null
        limit ${sql.lit(ALERTS_PER_TRANSACTION)} for update
      )) and exists (select from albums where id = ${albumId} and status = 'released')
      returning user_id as "userId"`,
  );
  const notices = recipients.map(({ userId }): Notice => ({
    userId,
    kind: 'released',
    albumId,
    link: `/albums/${albumId}`,
  }));
  await notify(tx, notices, now);
  return notices.length;
}

export async function sendAlerts(db: Db, albumId: string, now: Date): Promise<void> {
  let sentCount: number;
  do {
    sentCount = await transact(db, (tx) => sendAlertBatch(tx, albumId, now));
  } while (sentCount === ALERTS_PER_TRANSACTION);
}
