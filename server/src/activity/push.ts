/** Sends notifications to their listeners' phones. */
import type { Device, Notification } from '@runback/core/api/activity';
import { NOTIFICATIONS, templateValues } from '@runback/core/notifications';
import { sql } from 'kysely';
import type { Session } from '../auth/sessions';
import type { Db } from '../db/connect';
import { all } from '../db/query';
import type { PushMessage, PushSender } from '../services';
import { notificationColumns } from './inbox';

/** A sender rejects with this to report that every message other than `failedMessages` needs no retry. */
export class PushDeliveryError extends Error {
  constructor(
    reason: string,
    readonly result: { failedMessages: PushMessage[]; deadTokens: string[] },
  ) {
    super(`Failed to deliver ${result.failedMessages.length} push messages: ${reason}`);
  }
}

interface Delivery {
  notificationId: number;
  message: PushMessage;
}

function toMessage(notification: Notification & Device): PushMessage {
  const { kind, link, platform, token } = notification;
  const values = templateValues(notification);
  const body = NOTIFICATIONS[kind].text.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
  return { platform, token, title: 'Runback', body, link };
}

async function listPendingDeliveries(db: Db, ids: number[], now: Date): Promise<Delivery[]> {
  const rows = await all<Notification & Device & { muted_topics: string[] }>(
    db,
    sql`select ${notificationColumns(now)}, platform, token, muted_topics
      from notifications join devices using (user_id) join users on users.id = user_id
      where notifications.id = any(${ids}) and not exists (
        select from push_deliveries where notification_id = notifications.id and token = devices.token
      ) order by notifications.id`,
  );
  return rows
    .filter((row) => !row.muted_topics.includes(NOTIFICATIONS[row.kind].topic))
    .map((row) => ({ notificationId: row.id, message: toMessage(row) }));
}

async function deleteDevices(db: Db, tokens: string[]): Promise<void> {
  await sql`delete from devices where token = any(${tokens})`.execute(db);
}

/** The joins skip devices and notifications that were deleted during the send. */
async function recordDeliveries(db: Db, deliveries: Delivery[]): Promise<void> {
  const rows = deliveries.map(({ notificationId, message }) => ({
    id: notificationId,
    token: message.token,
  }));
  await sql`insert into push_deliveries (notification_id, token)
    select id, token from json_to_recordset(${JSON.stringify(rows)}) delivered (id bigint, token text)
    join notifications using (id) join devices using (token) on conflict do nothing
  `.execute(db);
}

/** Rejects if any push failed. The job's retry then sends only the failed ones. */
export async function pushNotifications(db: Db, sender: PushSender, ids: number[], now: Date): Promise<void> {
  const deliveries = await listPendingDeliveries(db, ids, now);
  if (deliveries.length === 0) return;

  try {
    const { deadTokens } = await sender.send(deliveries.map(({ message }) => message));
    await deleteDevices(db, deadTokens);
  } catch (error) {
    if (error instanceof PushDeliveryError) {
      const { failedMessages, deadTokens } = error.result;
      await deleteDevices(db, deadTokens);
      await recordDeliveries(
        db,
        deliveries.filter(({ message }) => !failedMessages.includes(message)),
      );
    }
    throw error;
  }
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
