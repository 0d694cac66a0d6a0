/** Notifications, the feed and push registration. */
import { z } from 'zod';
import { type NotificationKind, NOTIFICATIONS } from '../notifications';
import { route } from './route';
import { albumCard, count, id, instant, page, pageQuery, person, score, text } from './shapes';

const notification = z.object({
  id: count,
  kind: z.enum(Object.keys(NOTIFICATIONS) as NotificationKind[]),
  actor: person.nullable(),
  album: albumCard.nullable(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
  link: z.string().describe('The path of the screen that it opens'),
  isRead: z.boolean(),
  at: instant,
});
export type Notification = z.infer<typeof notification>;

export const getInbox = route({
  method: 'GET',
  path: '/me/inbox',
  summary: "What waits for me: the tabs' counts and the albums sealed by my duels",
  reply: z.object({ unread: count, duelMoves: count, sealedAlbumIds: z.array(id) }),
});

export const listNotifications = route({
  method: 'GET',
  path: '/notifications',
  summary: 'My notifications, latest first',
  query: pageQuery,
  reply: page(notification),
});

export const markNotificationsRead = route({
  method: 'POST',
  path: '/notifications/read',
  summary: 'Mark notifications read, up to the latest that I was shown',
  body: z.object({ throughId: count }),
});

const feedItem = z.object({ person, album: albumCard, score, savedAt: instant });
export type FeedItem = z.infer<typeof feedItem>;

export const listFeed = route({
  method: 'GET',
  path: '/feed',
  summary: 'Ratings by the people I follow, latest first',
  query: pageQuery,
  reply: page(feedItem),
});

const device = z.object({ platform: z.enum(['ios', 'android']), token: text(512).min(1) });
export type Device = z.infer<typeof device>;

export const registerDevice = route({
  method: 'PUT',
  path: '/me/device',
  summary: "Send this session's pushes to a phone",
  body: device,
});
