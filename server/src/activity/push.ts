/** Sends notifications to their listeners' phones. */
import type { Device, Notification } from '@runback/core/api/activity';
import { NOTIFICATIONS, templateValues } from '@runback/core/notifications';
import { sql } from 'kysely';
import type { Session } from '../auth/sessions';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import type { PushMessage, PushSender } from '../services';
import { notificationColumns } from './inbox';

function toMessage(notification: Notification & Device): PushMessage {
  const { kind, link, platform, token } = notification;
  const values = templateValues(notification);
  const body = NOTIFICATIONS[kind].text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
  return { platform, token, title: 'Runback', body, link };
}

export async function pushNotifications(db: Db, sender: PushSender, ids: number[], now: Date): Promise<void> {
  const rows = await all<Notification & Device & { muted_topics: string[] }>(
    db,
    sql`select ${notificationColumns(now)}, platform, token, muted_topics
      from notifications join devices using (user_id) join users on users.id = user_id
      where notifications.id = any(${ids}) order by notifications.id`,
  );
  const messages = rows
    .filter((row) => !row.muted_topics.includes(NOTIFICATIONS[row.kind].topic))
    .map(toMessage);
  if (messages.length === 0) return;
  const { deadTokens } = await sender.send(messages);
  await sql`delete from devices where token = any(${deadTokens})`.execute(db);
}

/** A session has one phone, and a phone serves whoever registered it last. */
export async function saveDevice(db: Db, session: Session, { platform, token }: Device): Promise<void> {
  const owner = { platform, session_hash: session.tokenHash, user_id: session.userId };
  await db
    .with('replaced', (query) =>
      query.deleteFrom('devices').where('session_hash', '=', session.tokenHash).where('token', '<>', token),
    )
    .insertInto('devices')
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
    .execute();
}
