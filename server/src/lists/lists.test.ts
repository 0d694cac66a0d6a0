import { randomUUID } from 'node:crypto';
import { getAlbum } from '@runback/core/api/catalogue';
import * as api from '@runback/core/api/lists';
import { blockUser } from '@runback/core/api/people';
import { MIXED_TEXT } from '@runback/test/posts';
import { allPages, refusal, test as serverTest } from '@runback/test/serverTest';
import { range } from 'lodash-es';
import { expect } from 'vitest';

const test = serverTest.extend({
  owner: async ({ world }, provide) => provide(await world.listener()),
  visitor: async ({ world }, provide) => provide(await world.listener()),
});

const EMPTY_LIST = { title: 'A list', kind: 'tier', items: [] };

function createList(user, fields = {}) {
  return user.call(api.createList, { body: { ...EMPTY_LIST, ...fields } });
}

test('a visitor reads a tier list as saved, in tier order', async ({ world, owner, visitor }) => {
  const items = [];
  for (const [title, tier] of [
    ['Unplaced', null],
    ['Weak', 'D'],
    ['Best', 'S'],
    ['Also great', 'S'],
  ])
    items.push({ albumId: (await world.album({ title })).id, tier });
  const list = await visitor.call(api.getList, {
    params: await createList(owner, { title: MIXED_TEXT, items }),
  });
  expect(list.title).toBe(MIXED_TEXT);
  expect(list.items.map(({ album }) => album.title)).toEqual(['Best', 'Also great', 'Weak', 'Unplaced']);
});

test('an update replaces the title and the order', async ({ world, owner }) => {
  const items = [{ albumId: (await world.album()).id }, { albumId: (await world.album()).id }];
  const list = await createList(owner, { kind: 'ranked', items });
  await owner.call(api.updateList, {
    params: list,
    body: { title: 'New', kind: 'ranked', items: items.toReversed() },
  });
  expect(await owner.call(api.getList, { params: list })).toMatchObject({
    title: 'New',
    items: list.items.toReversed(),
  });
});

test("nobody can change another person's list", async ({ world, owner, visitor }) => {
  const list = await createList(owner, { title: 'Mine', items: [{ albumId: (await world.album()).id }] });
  expect(await refusal(visitor.call(api.updateList, { params: list, body: EMPTY_LIST }))).toBe(
    '404 not_found',
  );
  expect(await refusal(visitor.call(api.deleteList, { params: list }))).toBe('404 not_found');
  expect(await owner.call(api.getList, { params: list })).toEqual(list);
});

test('an invalid update is rejected and changes nothing', async ({ world, owner }) => {
  const albumId = (await world.album()).id;
  const list = await createList(owner, { title: 'Mine', items: [{ albumId }] });
  for (const [fields, expected] of [
    [{ title: ' ' }, '400 bad_input'],
    [{ title: 'a'.repeat(101) }, '400 bad_input'],
    [{ items: [{ albumId }, { albumId: albumId.toUpperCase() }] }, '400 bad_input'],
    [{ items: [{ albumId, tier: 'F' }] }, '400 bad_input'],
    [{ kind: 'ranked', items: [{ albumId, tier: 'S' }] }, '400 bad_input'],
    [{ items: range(101).map(() => ({ albumId: randomUUID() })) }, '400 bad_input'],
    [{ items: null }, '400 bad_input'],
    [{ items: [null] }, '400 bad_input'],
    [{ items: [{ albumId: randomUUID() }] }, '404 not_found'],
  ]) {
    const body = { ...EMPTY_LIST, ...fields };
    expect(await refusal(owner.call(api.updateList, { params: list, body }))).toBe(expected);
  }
  expect(await owner.call(api.getList, { params: list })).toEqual(list);
});

test("a user's lists page without gaps or repeats", async ({ owner }) => {
  const lists = await Promise.all(range(32).map(() => createList(owner)));
  const summaries = await allPages(owner, api.listUserLists, { params: owner });
  expect(summaries.map(({ id }) => id).sort()).toEqual(lists.map(({ id }) => id).sort());
});

test("a block hides the owner's lists", async ({ owner, visitor }) => {
  const list = await createList(owner);
  await owner.call(blockUser, { params: visitor });
  expect(await allPages(visitor, api.listUserLists, { params: owner })).toEqual([]);
  expect(await refusal(visitor.call(api.getList, { params: list }))).toBe('404 not_found');
});

test('deleting a user row deletes their lists', async ({ world, owner }) => {
  await createList(owner, { items: [{ albumId: (await world.album()).id }] });
  await world.query('delete from users where id = $1', owner.id);
  expect(await world.query('select id from lists')).toEqual([]);
});

test("an artist's template holds their released albums, oldest first", async ({ world, owner }) => {
  const album = await world.album({ title: 'Second', date: '2015' });
  await world.album({ title: 'Debut', date: '2011-04-01' });
  await world.album({ status: 'announced' });
  await world.album({ status: 'vault' });
  await world.album({ artists: ['Someone Else'] });
  const { artists } = await owner.call(getAlbum, { params: album });
  const { albums } = await owner.call(api.getTierListTemplate, { params: artists[0] });
  expect(albums.map(({ title }) => title)).toEqual(['Debut', 'Second']);
});
