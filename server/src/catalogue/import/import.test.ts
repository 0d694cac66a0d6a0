import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getAlbum, getArtist } from '@runback/core/api/catalogue';
import { toRelease } from '@runback/dev/samples/release';
import { refusal, test } from '@runback/test/serverTest';
import { rate } from '@runback/test/world';
import { expect } from 'vitest';
import { importReleases } from './importReleases';

const release = (titles, changes = {}, title = 'Record') => ({
  ...toRelease({
    title,
    artists: ['One', 'Two'],
    date: '2001-09',
    discs: [titles.map((each) => ({ title: each }))],
  }),
  ...changes,
});
const load = (world, releases, rapOnly = false) =>
  importReleases(
    world.db,
    releases.map((each) => ({ place: 'test', release: each })),
    { rapOnly, now: world.clock.now() },
  );

async function onlyAlbum(world, listener) {
  const albums = await world.query('select id from albums');
  expect(albums).toHaveLength(1);
  return (listener ?? (await world.listener())).call(getAlbum, { params: albums[0] });
}

test('an album keeps its discs, its partial date and each credited artist, and leaves out video', async ({
  world,
}) => {
  const track = (title, video = false) => ({ title, recording: { id: randomUUID(), video } });
  const media = [
    { position: 2, format: 'CD', tracks: [track('C'), track('Clip', true)] },
    { position: 1, format: null, tracks: [track('A'), track('B'), track('[data track]')] },
    { position: 3, format: 'DVD-Video', tracks: [track('Concert')] },
  ];
  await load(world, [release([], { media })]);
  const me = await world.listener();
  const album = await onlyAlbum(world, me);
  expect(album.tracks.map(({ disc, position, title }) => `${disc}.${position} ${title}`)).toEqual([
    '1.1 A',
    '1.2 B',
    '2.1 C',
  ]);
  expect(album).toMatchObject({
    releaseDate: '2001-09',
    artistCredit: 'One & Two',
    artists: [{ name: 'One' }, { name: 'Two' }],
  });
  for (const params of album.artists)
    expect((await me.call(getArtist, { params, query: {} })).items).toMatchObject([{ id: album.id }]);
});

test.for(['as listed', 'reversed'])(
  'editions loaded %s make one album, from the earliest standard official one',
  async (order, { world }) => {
    const editions = [
      release(['Deluxe'], { id: randomUUID(), date: '2001-01-01', title: 'Record (Deluxe Edition)' }),
      release(['Clean'], { id: randomUUID(), date: '2001-01-01', disambiguation: 'clean' }),
      release(['Leak'], { id: randomUUID(), date: '2000-01-01', status: 'Bootleg' }),
      release(['Standard'], { id: randomUUID(), date: '2001-09-11' }),
      release(['Standard', 'Japan only'], { id: randomUUID(), date: '2001-09-11' }),
      release(['Later'], { id: randomUUID(), date: '2005' }),
      release(['Undated'], { id: randomUUID(), date: '' }),
    ];
    for (const edition of order === 'reversed' ? editions.toReversed() : editions)
      await load(world, [edition]);
    expect((await onlyAlbum(world)).tracks).toMatchObject([{ title: 'Standard' }]);
    expect(await load(world, editions)).toEqual({ added: 0, updated: 0, unchanged: 7, skipped: 0 });
  },
);

test('when a track list changes, scores stay with their songs and the album score stays as saved', async ({
  world,
}) => {
  const me = await world.listener();
  await load(world, [release(['A', 'B', 'C'])]);
  const before = await onlyAlbum(world, me);
  const rated = { id: before.id, trackIds: before.tracks.map(({ id }) => id) };
  await rate(me, rated, [1, 2, 9]);

  await load(world, [release(['New', 'B', 'A'])]);
  const { tracks, myRating } = await onlyAlbum(world, me);
  const valueOf = ({ id }) => myRating.tracks.find(({ trackId }) => trackId === id)?.value;
  expect(tracks.map((track) => [track.title, valueOf(track)])).toEqual([
    ['New', undefined],
    ['B', 2],
    ['A', 1],
  ]);
  expect(myRating.score).toBe(4);
  expect(await world.query('select title from tracks where is_retired')).toEqual([{ title: 'C' }]);
  expect(await refusal(rate(me, rated, 5))).toBe('400 unknown_track');
});

test('albums, EPs and mixtapes are taken, and with --rap-only just those tagged as rap', async ({
  world,
}) => {
  const ofKind = (title, group) => {
    const plain = release(['A'], {}, title);
    return { ...plain, 'release-group': { ...plain['release-group'], ...group } };
  };
  const releases = [
    ofKind('EP', { 'primary-type': 'EP' }),
    ofKind('Tape', { 'primary-type': null, 'secondary-types': ['Mixtape/Street'] }),
    ofKind('Soon', { 'first-release-date': '2027-04' }),
    ofKind('Single', { 'primary-type': 'Single' }),
    ofKind('Rock', { genres: [{ name: 'rock' }], tags: [{ name: 'discography' }] }),
  ];
  await load(world, releases, true);
  expect(
    await world.query(`select concat_ws(' ', title, type, status) as album from albums order by 1`),
  ).toEqual(['EP EP released', 'Soon album announced', 'Tape album released'].map((album) => ({ album })));
});

test('the command reports each record it cannot use, with the reason, and goes on', async ({ world }) => {
  const [lines, single] = ['dump', 'one.json'].map((name) => join(world.settings.MEDIA_DIR, name));
  const good = (title) => JSON.stringify(release(['A\u2028B'], {}, title));
  await writeFile(
    lines,
    [
      `\uFEFF${good('First')}`,
      '{"broken',
      '',
      JSON.stringify(release([], {}, 'Empty')),
      JSON.stringify(release(['A\0'])),
      good('Last'),
    ].join('\r\n'),
  );
  await writeFile(single, JSON.stringify(release(['A'], {}, 'Pretty'), null, 2));

  const command = promisify(execFile)('npm', ['run', '-s', 'catalogue:import', '--', lines, single, '-'], {
    env: { ...process.env, DATABASE_URL: world.settings.DATABASE_URL },
  });
  command.child.stdin.end(good('Piped'));
  const { stdout } = await command;
  expect(stdout).toContain('dump:2: not valid JSON');
  expect(stdout).toContain('dump:4: no audio tracks are listed');
  expect(stdout).toContain('dump:5: not a usable release (media.0.tracks.0.title');
  expect(stdout).toContain('Done: 4 added, 0 updated, 0 unchanged, 3 skipped');
});

test('a release whose date is in another format is skipped instead of stored without a date', async ({
  world,
}) => {
  expect(await load(world, [release(['Song'], { date: '08/05/2015' })])).toMatchObject({
    added: 0,
    skipped: 1,
  });
});
