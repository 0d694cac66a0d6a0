/** Writes notifications, and queues their pushes in the same transaction. */
import type { NotificationKind, NotificationValues } from '@runback/core/notifications';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import type { Sql } from '../db/query';

export const PUSH_JOB = 'push';
const NOTIFICATIONS_PER_JOB = 100;

export interface Notice {
  userId: string;
  kind: NotificationKind;
  actorId?: string;
  albumId?: string | null;
  /** The path of the screen that it opens. */
  link: string;
  /** For the template. Never a score, which a duel might be sealing, nor a name, which might be deleted. */
  values?: NotificationValues;
}

/** For many at once. The query gives the fields of a `Notice`, in their order. */
export async function notifyFrom(tx: Db, notices: Sql, at: Date): Promise<void> {
  await sql`with added as (
      insert into notifications (user_id, kind, actor_id, album_id, link, details, at)
      select *, ${at} from (${notices}) notice (recipient) where recipient is not null returning id, user_id
    )
    select count(graphile_worker.add_job(${PUSH_JOB}, ids, max_attempts => 8)) from (
      select json_agg(id) as ids from added where exists (select from devices where user_id = added.user_id)
      group by id / ${sql.lit(NOTIFICATIONS_PER_JOB)}
    ) batch
  `.execute(tx);
}

export function notify(tx: Db, notices: Notice[], at: Date): Promise<void> {
  return notifyFrom(
    tx,
    sql`select "userId", kind, "actorId", "albumId", link, coalesce("values", '{}')
      from json_to_recordset(${JSON.stringify(notices)})
        given ("userId" uuid, kind text, "actorId" uuid, "albumId" uuid, link text, "values" jsonb)`,
    at,
  );
}
