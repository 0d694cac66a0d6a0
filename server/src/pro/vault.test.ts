import { getAlbum } from '@runback/core/api/catalogue';
import { listVaultAlbums } from '@runback/core/api/pro';
import { allPages, refusal, test } from '@runback/test/serverTest';
import { subscribeUser } from '@runback/test/subscriptions';
import { rate } from '@runback/test/world';
import { range } from 'lodash-es';
import { expect } from 'vitest';
import { PAGE_SIZE } from '../http/paging';

test('the vault lists only vault albums, most recently added first, across pages', async ({ world }) => {
  const expectedIds = [];
  await world.album();
  for (const index of range(PAGE_SIZE + 1)) {
    world.clock.advance(1000);
    expectedIds.unshift((await world.album({ title: `Era ${index}`, status: 'vault', tracks: 1 })).id);
  }
  const albums = await allPages(await world.listener(), listVaultAlbums);
  expect(albums.map(({ id }) => id)).toEqual(expectedIds);
});

test('a vault rating is kept and is read-only after a lapse', async ({ world }) => {
  const user = await world.listener();
  const album = await world.album({ status: 'vault' });
  await subscribeUser(world, user);
  await rate(user, album, 8);

  await world.store.setState(world.db, user.id, 'lapsed');

  expect(await refusal(rate(user, album, 9))).toBe('403 pro_required');
  expect((await user.call(getAlbum, { params: album })).myRating.score).toBe(8);
});
