import { signOut } from '@runback/core/api/account';
import { registerDevice } from '@runback/core/api/activity';
import { followArtist, getAlbum } from '@runback/core/api/catalogue';
import { clearWeeklyAlbum, setWeeklyAlbum, updateAlbum } from '@runback/core/api/console';
import * as api from '@runback/core/api/discover';
import { createEditor } from '@runback/test/editor';
import { allPages, refusal, test } from '@runback/test/serverTest';
import { range } from 'lodash-es';
import { expect } from 'vitest';
import { sendAlerts } from './alerts';

const getTitles = (albums) => albums.map(({ title }) => title);

function announceAlbum(world, values = {}) {
  return world.album({ title: 'Soon', date: '2027-03-12', status: 'announced', ...values });
}

async function followArtistOf(user, album) {
  const { artists } = await user.call(getAlbum, { params: album });
  await user.call(followArtist, { params: artists[0] });
}

async function createSubscriber(world, album) {
  const user = await world.listener();
  await user.call(registerDevice, { body: { platform: 'ios', token: user.handle } });
  await user.call(api.setReleaseAlert, { params: album });
  return user;
}

async function setStatus(world, album, status) {
  await world.query('update albums set status = $2 where id = $1', album.id, status);
  await world.jobs.drain();
}

test('new releases are the recent released albums of followed artists, newest first', async ({ world }) => {
  const user = await world.listener();
  expect((await user.call(api.getDiscover, {})).followsArtists).toBe(false);
  await followArtistOf(user, await world.album({ title: 'Old', date: '2026-01-01' }));
  await world.album({ title: 'January', date: '2027-01-15' });
  await world.album({ title: 'March', date: '2027-03-01', artists: ['Guest', 'Test Artist'] });
  await world.album({ title: 'Vault', date: '2027-02-01', status: 'vault' });
  await world.album({ title: 'Unfollowed', date: '2027-02-01', artists: ['Other'] });
  await announceAlbum(world);
  expect(getTitles((await user.call(api.getDiscover, {})).newReleases)).toEqual(['March', 'January']);
});

test('coming soon lists exact dates before vague ones, without hidden or overdue albums', async ({
  world,
}) => {
  for (const date of ['2027', '2027-03', '2027-03-20', '2027-04-01', '2027-02'])
    await announceAlbum(world, { title: date, date });
  const editor = await createEditor(world);
  await editor.call(updateAlbum, { params: await announceAlbum(world), body: { isListed: false } });
  expect(getTitles(await allPages(editor, api.listComingSoon))).toEqual([
    '2027-03-20',
    '2027-03',
    '2027-04-01',
    '2027',
  ]);
});

test('both lists page through albums that share a date', async ({ world }) => {
  const user = await world.listener();
  const expected = range(33)
    .map((index) => `Album ${index}`)
    .sort();
  for (const title of expected) await announceAlbum(world, { title });
  const comingSoon = await allPages(user, api.listComingSoon);
  expect(getTitles(comingSoon).sort()).toEqual(expected);

  await followArtistOf(user, comingSoon[0]);
  await world.passTo('2027-03-12T00:00:00Z');
  expect(getTitles(await allPages(user, api.listNewReleases)).sort()).toEqual(expected);
});

test('the album of the week is the latest pick whose week has begun', async ({ world }) => {
  const editor = await createEditor(world);
  const getCurrentTitle = async () => (await editor.call(api.getDiscover, {})).albumOfTheWeek?.title;
  for (const date of ['2027-03-05', '2027-03-08']) {
    await editor.call(setWeeklyAlbum, {
      params: { date },
      body: { albumId: (await world.album({ title: date })).id },
    });
  }
  expect(await getCurrentTitle()).toBe('2027-03-05');
  await world.passTo('2027-03-08T00:00:00Z');
  expect(await getCurrentTitle()).toBe('2027-03-08');
  await editor.call(clearWeeklyAlbum, { params: { date: '2027-03-08' } });
  expect(await getCurrentTitle()).toBe('2027-03-05');
});

test("an editor's release queues the alerts, and a job sends them", async ({ world }) => {
  const album = await announceAlbum(world);
  const user = await createSubscriber(world, album);
  await (await createEditor(world)).call(updateAlbum, { params: album, body: { status: 'released' } });
  expect(await world.query('select from notifications')).toEqual([]);

  await world.jobs.drain();
  expect(world.pushes.waiting).toMatchObject([
    { token: user.handle, body: 'Soon by Test Artist is out now', link: `/albums/${album.id}` },
  ]);
});

test('a released album with my alert is on Discover although I follow nobody', async ({ world }) => {
  const album = await announceAlbum(world);
  const user = await createSubscriber(world, album);
  expect(await user.call(api.getDiscover, {})).toMatchObject({
    newReleases: [],
    comingSoon: [{ hasAlert: true }],
  });
  await setStatus(world, album, 'released');
  expect(await user.call(api.getDiscover, {})).toMatchObject({
    newReleases: [{ id: album.id }],
    comingSoon: [],
  });
});

test('only an album with a full date and tracks is released by the clock', async ({ world }) => {
  await createSubscriber(world, await announceAlbum(world, { title: 'Due' }));
  await createSubscriber(world, await announceAlbum(world, { title: 'Month only', date: '2027-03' }));
  await createSubscriber(world, await announceAlbum(world, { title: 'No tracks', tracks: 0 }));
  await createSubscriber(world, await announceAlbum(world, { title: 'Tomorrow', date: '2027-03-13' }));
  await world.passTo('2027-03-12T00:00:00Z');
  await world.jobs.drain();
  expect(world.pushes.waiting).toMatchObject([{ body: 'Due by Test Artist is out now' }]);
});

test('an album that is released twice alerts each user once', async ({ world }) => {
  const album = await announceAlbum(world);
  await createSubscriber(world, album);
  for (const status of ['released', 'announced', 'released']) await setStatus(world, album, status);
  expect(world.pushes.waiting).toHaveLength(1);
});

test('concurrent jobs notify each of 2,500 users once', async ({ world }) => {
  const album = await world.album();
  await world.query(
    `with added as (insert into users (invite_code, created_at) select i, '2027-03-01' from generate_series(1, 2500) i returning id)
      insert into release_alerts select id, $1 from added`,
    album.id,
  );
  await Promise.all(range(2).map(() => sendAlerts(world.db, album.id, world.clock.now())));
  expect(await world.query('select count(*), count(distinct user_id) as users from notifications')).toEqual([
    { count: 2500, users: 2500 },
  ]);
});

test('a cancelled alert is not sent', async ({ world }) => {
  const album = await announceAlbum(world);
  const user = await createSubscriber(world, album);
  expect((await user.call(getAlbum, { params: album })).hasAlert).toBe(true);
  await user.call(api.clearReleaseAlert, { params: album });
  await setStatus(world, album, 'released');
  expect(await world.query('select from notifications')).toEqual([]);
});

test('a phone that signed out gets no push', async ({ world }) => {
  const album = await announceAlbum(world);
  await (await createSubscriber(world, album)).call(signOut, {});
  await setStatus(world, album, 'released');
  expect(await world.query('select kind from notifications')).toEqual([{ kind: 'released' }]);
  expect(world.pushes.waiting).toEqual([]);
});

test('an alert needs an announced album', async ({ world }) => {
  const user = await world.listener();
  expect(await refusal(user.call(api.setReleaseAlert, { params: await world.album() }))).toBe(
    '409 not_announced',
  );
});
