import { signOut, updateMe } from '@runback/core/api/account';
import {
  getInbox,
  listNotifications,
  markNotificationsRead,
  registerDevice,
} from '@runback/core/api/activity';
import * as api from '@runback/core/api/people';
import { allPages, refusal, test } from '@runback/test/serverTest';
import { makeFriends } from '@runback/test/world';
import { expect } from 'vitest';

const friendIds = async (listener) => (await allPages(listener, api.listFriends)).map(({ id }) => id);

test('accepting an invite makes both follows, from its code as people type it or from its link', async ({
  world,
}) => {
  const host = await world.listener();
  const { code, url } = await host.call(api.getMyInvite, {});
  for (const typed of [code, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase(), `${url}?from=chat`]) {
    const guest = await world.listener();
    await guest.call(api.acceptInvite, { params: { code: typed } });
    expect(await friendIds(guest)).toEqual([host.id]);
  }
  expect(await allPages(host, api.listFollows, { params: host, query: { side: 'followers' } })).toHaveLength(
    3,
  );
  expect(await refusal(host.call(api.acceptInvite, { params: { code } }))).toBe('400 yourself');
  expect(await refusal(host.call(api.acceptInvite, { params: { code: '00000000' } }))).toBe('404 not_found');
  expect(await (await fetch(url)).text()).toContain(`runback://invite/${code}`);
});

test('a block ends the friendship and bars a new one either way, until it is lifted', async ({ world }) => {
  const [me, pest] = [await world.listener(), await world.listener()];
  await makeFriends(me, pest);
  await me.call(api.blockUser, { params: pest });
  expect([await friendIds(me), await allPages(me, api.listBlocked)]).toMatchObject([[], [{ id: pest.id }]]);
  expect(await refusal(pest.call(api.followUser, { params: me }))).toBe('403 blocked');
  expect(await refusal(pest.call(api.acceptInvite, { params: await me.call(api.getMyInvite, {}) }))).toBe(
    '403 blocked',
  );
  await me.call(api.unblockUser, { params: pest });
  await makeFriends(me, pest);
  expect(await friendIds(me)).toEqual([pest.id]);
});

test('a new follower is announced once, and counts as unread until it is seen', async ({ world }) => {
  const [me, fan] = [await world.listener(), await world.listener()];
  for (const route of [api.followUser, api.unfollowUser, api.followUser])
    await fan.call(route, { params: me });
  const notifications = await allPages(me, listNotifications);
  expect(notifications).toMatchObject([
    { kind: 'followed', actor: { id: fan.id }, link: `/people/${fan.id}` },
  ]);
  expect((await me.call(getInbox, {})).unread).toBe(1);
  await me.call(markNotificationsRead, { body: { throughId: notifications[0].id } });
  expect((await me.call(getInbox, {})).unread).toBe(0);
});

test('a push goes to a registered phone, unless its topic is muted or the phone has signed out', async ({
  world,
}) => {
  const fan = await world.listener({ handle: 'big_fan' });
  const [open, muted, gone] = [await world.listener(), await world.listener(), await world.listener()];
  for (const each of [open, muted, gone])
    await each.call(registerDevice, { body: { platform: 'ios', token: each.handle } });
  await muted.call(updateMe, { body: { mutedTopics: ['social'] } });
  await gone.call(signOut, {});
  for (const each of [open, muted, gone]) await fan.call(api.followUser, { params: each });
  await world.jobs.drain();
  expect(world.pushes.waiting).toMatchObject([
    { token: open.handle, body: 'big_fan followed you', link: `/people/${fan.id}` },
  ]);
});
