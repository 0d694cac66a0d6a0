/** Notifications, the feed and pushes. */
import * as api from '@runback/core/api/activity';
import { z } from 'zod';
import type { Feature } from '../feature';
import { readFeed, readInbox, readNotifications } from './inbox';
import { PUSH_JOB } from './notify';
import { pushNotifications, saveDevice } from './push';

export const activityFeature: Feature = ({ app, db, services: { clock, pushSender }, handle, job }) => {
  handle(api.getInbox, ({ viewer }) => readInbox(db, viewer));
  handle(api.listNotifications, ({ viewer, query }) => readNotifications(db, viewer, query.cursor));
  handle(api.listFeed, ({ viewer, query }) => readFeed(db, viewer, query.cursor));
  handle(api.registerDevice, ({ session, body }) => saveDevice(db, session, body));

  handle(api.markNotificationsRead, async ({ viewer, body }) => {
    await db
      .updateTable('notifications')
      .set({ is_read: true })
      .where('user_id', '=', viewer.id)
      .where('id', '<=', body.throughId)
      .where('is_read', '=', false)
      .execute();
  });

  if (!pushSender) app.log.info('Pushes are off: no gateway is set');
  job(PUSH_JOB, async (ids) => {
    if (pushSender) await pushNotifications(db, pushSender, z.array(z.int()).parse(ids), clock.now());
  });
};
