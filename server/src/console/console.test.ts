import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { getAlbum, search } from '@runback/core/api/catalogue';
import * as api from '@runback/core/api/console';
import { drawCover } from '@runback/dev/samples/covers';
import { makeBeat } from '@runback/dev/samples/previews';
import { createEditor } from '@runback/test/editor';
import { operationsOf } from '@runback/test/routeWalk';
import { allPages, refusal, test as serverTest } from '@runback/test/serverTest';
import { uploadFile } from '@runback/test/uploadFile';
import { rate } from '@runback/test/world';
import { range } from 'lodash-es';
import { expect } from 'vitest';

const test = serverTest.extend({ editor: async ({ world }, provide) => provide(await createEditor(world)) });

test('every console route refuses a listener and an anonymous caller', async ({ world }) => {
  const { token } = await world.listener({ isPro: true });
  const operations = (await operationsOf(world)).filter(
    ({ path, security }) => path.startsWith('/console') || security?.[0]?.session.includes('editor'),
  );
  expect(operations.map(({ path }) => path)).toEqual(
    expect.arrayContaining(['/console/albums', '/console/imports']),
  );

  for (const { method, path } of operations) {
    const url = world.url + path.replace(/\{\w+\}/g, randomUUID());
    const getErrorCode = async (headers) =>
      (await (await fetch(url, { method, headers })).json()).error?.code;
    expect(await getErrorCode({ authorization: `Bearer ${token}` }), `${method} ${path}`).toBe(
      'editors_only',
    );
    expect(await getErrorCode({}), `${method} ${path}`).toBe('no_session');
  }
});

test('the command grants and revokes the role, also for an open session', async ({ world }) => {
  const user = await world.listener({ handle: 'staff' });
  const runCommand = (...options) =>
    promisify(execFile)('npm', ['run', '-s', 'editor:grant', '--', ...options, 'Staff@runback.test'], {
      env: { ...process.env, DATABASE_URL: world.settings.DATABASE_URL },
    });
  await runCommand();
  expect(await refusal(user.call(api.listConsoleAlbums, { query: {} }))).toBe('not refused');
  await runCommand('--revoke');
  expect(await refusal(user.call(api.listConsoleAlbums, { query: {} }))).toBe('403 editors_only');
});

test('a new vault entry reaches a Pro member with its cover and preview', async ({ world, editor }) => {
  const coverUrl = (await uploadFile(world, editor, await drawCover(1))).path;
  const previewUrl = (await uploadFile(world, editor, makeBeat(0), 'audio/wav')).path;
  const artists = await Promise.all(
    ['One', 'Two'].map((name) => editor.call(api.createArtist, { body: { name } })),
  );
  const values = { title: 'Lost Era', type: 'album', status: 'vault', releaseDate: '2018', coverUrl };
  const tracks = [{ title: 'Leak', disc: 1, previewUrl }];
  await editor.call(api.createAlbum, {
    body: { ...values, tracks, isListed: true, artistIds: artists.map(({ id }) => id) },
  });

  const member = await world.listener({ isPro: true });
  const { albums } = await member.call(search, { query: { q: 'two lost era' } });
  expect(await member.call(getAlbum, { params: albums[0] })).toMatchObject({
    ...values,
    tracks,
    artistCredit: 'One & Two',
  });
});

test('scores follow tracks that are renamed, moved, or removed and added again', async ({
  world,
  editor,
}) => {
  const params = await world.album({ tracks: ['A', 'B', 'C'] });
  await rate(editor, params, [1, 5, 9]);
  const [first, second] = (await editor.call(api.getConsoleAlbum, { params })).tracks;
  const editedTracks = [{ ...second, title: 'Renamed' }, first];
  await editor.call(api.updateAlbum, { params, body: { tracks: editedTracks } });
  await editor.call(api.updateAlbum, {
    params,
    body: { tracks: [...editedTracks, { title: 'C', disc: 2 }] },
  });

  const { tracks } = await editor.call(getAlbum, { params });
  expect(
    tracks.map(({ disc, position, title, average }) => `${disc}.${position} ${title} ${average}`),
  ).toEqual(['1.1 Renamed 5', '1.2 A 1', '2.1 C 9']);
});

test('adding a preview leaves the track list open to the import', async ({ world, editor }) => {
  const params = await world.album({ tracks: 1 });
  const previewUrl = (await uploadFile(world, editor, makeBeat(0), 'audio/wav')).path;
  const [track] = (await editor.call(api.getConsoleAlbum, { params })).tracks;
  const tracks = [{ ...track, previewUrl }];
  expect(await editor.call(api.updateAlbum, { params, body: { tracks } })).toMatchObject({
    tracks,
    editedFields: [],
  });
});

test('an album that is released early is dated today', async ({ world, editor }) => {
  const params = await world.album({ status: 'announced', date: '2027-06-04' });
  expect((await editor.call(api.updateAlbum, { params, body: { status: 'released' } })).releaseDate).toBe(
    '2027-03-03',
  );
});

test('an invalid change is refused and changes nothing', async ({ world, editor }) => {
  const [params, otherAlbum] = [await world.album(), await world.album()];
  const expected = await editor.call(api.getConsoleAlbum, { params });
  const [track] = expected.tracks;
  const imagePath = (await uploadFile(world, editor, await drawCover(1))).path;
  const audioPath = (await uploadFile(world, editor, makeBeat(0), 'audio/wav')).path;

  for (const [changes, expectedError] of [
    [{ title: '  ' }, '400 bad_input'],
    [{ releaseDate: '2027-02-30' }, '400 bad_input'],
    [{ artistIds: [randomUUID()] }, '400 bad_input'],
    [{ artistIds: [...expected.artistIds, ...expected.artistIds] }, '400 bad_input'],
    [{ tracks: [track, track] }, '400 bad_input'],
    [{ tracks: [{ ...track, id: otherAlbum.trackIds[0] }] }, '400 bad_input'],
    [{ tracks: [{ ...track, previewUrl: imagePath }] }, '400 bad_media'],
    [{ coverUrl: audioPath }, '400 bad_media'],
    [{ coverUrl: `/media/${'0'.repeat(40)}.png` }, '400 bad_media'],
    [{ tracks: [] }, '409 no_tracks'],
    [{ status: 'announced' }, '409 already_due'],
  ]) {
    const body = { title: 'Changed', ...changes };
    expect(await refusal(editor.call(api.updateAlbum, { params, body })), JSON.stringify(changes)).toBe(
      expectedError,
    );
  }
  expect(await editor.call(api.getConsoleAlbum, { params })).toEqual(expected);
});

test("renaming an artist changes only that name in their albums' credits", async ({ world, editor }) => {
  const { artistIds } = await editor.call(api.getConsoleAlbum, {
    params: await world.album({ artists: ['Acer', 'Ace'] }),
  });
  await editor.call(api.updateArtist, { params: { id: artistIds[1] }, body: { name: 'Ca$$ius' } });
  const { albums } = await editor.call(search, { query: { q: 'cassius' } });
  expect(albums).toMatchObject([{ artistCredit: 'Acer & Ca$$ius' }]);
});

test('two artists cannot share a MusicBrainz ID', async ({ editor }) => {
  const body = { name: 'One', mbid: randomUUID() };
  await editor.call(api.createArtist, { body });
  expect(await refusal(editor.call(api.createArtist, { body }))).toBe('409 mbid_taken');
});

test('the album and artist lists filter and page in name order', async ({ world, editor }) => {
  const expected = range(10, 43).map((number) => `Volume ${number}`);
  for (const title of expected.toReversed()) await world.album({ title, artists: [title] });
  await world.album({ title: 'Volume 99', status: 'vault' });
  await world.album({ title: 'Other' });

  const albums = await allPages(editor, api.listConsoleAlbums, {
    query: { q: 'volume', status: 'released' },
  });
  const artists = await allPages(editor, api.listConsoleArtists, { query: { q: 'volume' } });
  expect(albums.map(({ title }) => title)).toEqual(expected);
  expect(artists.map(({ name }) => name)).toEqual(expected);
});

test('a vault album cannot be the album of the week', async ({ world, editor }) => {
  const body = { albumId: (await world.album({ status: 'vault' })).id };
  expect(await refusal(editor.call(api.setWeeklyAlbum, { params: { date: '2027-03-01' }, body }))).toBe(
    '409 vault_album',
  );
});
