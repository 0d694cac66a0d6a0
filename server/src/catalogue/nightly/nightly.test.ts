import { getAlbum } from '@runback/core/api/catalogue';
import { createAlbum, createArtist, getConsoleAlbum, updateAlbum } from '@runback/core/api/console';
import { setReleaseAlert } from '@runback/core/api/discover';
import { getImportRun, listImportRuns, startImport } from '@runback/core/api/imports';
import { drawCover } from '@runback/dev/samples/covers';
import { createEditor } from '@runback/test/editor';
import { listAlbumTitles, test } from '@runback/test/importTest';
import { createRelease } from '@runback/test/sourceRelease';
import { refusal, test as serverTest } from '@runback/test/serverTest';
import { rate } from '@runback/test/world';
import { expect } from 'vitest';
import { createCatalogueServices } from '../catalogueServices';
import { executeQueuedRun } from './executeRun';
import { claimQueuedRun } from './runs';

/** Imports `release`, and returns its album as route parameters. */
async function importAlbum({ world, source, runImport }, release) {
  source.releases[0] = release;
  await runImport();
  const [album] = await world.query(
    'select id, array(select id from tracks order by position) as "trackIds" from albums',
  );
  return album;
}

test('albums are found by genre, and by known artists unless tagged with another genre', async ({
  world,
  source,
  runImport,
}) => {
  await world.album({ title: 'Debut', artists: ['Known'] });
  source.releases.push(
    createRelease('Tagged'),
    createRelease('Untagged', { artist: 'Known', genres: [] }),
    createRelease('Rock side project', { artist: 'Known', genres: ['rock'] }),
    createRelease('Unrelated', { artist: 'Stranger', genres: [] }),
    createRelease('Old', { date: '2020-01-01' }),
  );
  expect(await runImport()).toMatchObject({ state: 'done', progress: { addedCount: 2 } });
  expect(await listAlbumTitles(world)).toEqual(['Debut', 'Tagged', 'Untagged']);
});

test('a second run rewrites no row of the catalogue', async ({ world, source, runImport }) => {
  source.releases.push(createRelease('Fresh'), createRelease('Soon', { date: '2027-04', tracks: [] }));
  source.covers.set(source.releases[0]['release-group'].id, await drawCover(1));
  const readRowVersions = () =>
    Promise.all(
      ['albums', 'artists', 'album_artists', 'tracks'].map((table) =>
        world.query(`select xmin::text, * from ${table}`),
      ),
    );
  await runImport();
  const expected = await readRowVersions();

  expect((await runImport()).progress).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 2,
    coverCount: 0,
  });
  expect(await readRowVersions()).toEqual(expected);
});

test('scores stay on their songs after a run that reorders the tracks', async ({
  world,
  source,
  runImport,
}) => {
  const user = await world.listener();
  const album = await importAlbum(
    { world, source, runImport },
    createRelease('Fresh', { tracks: ['A', 'B', 'C'] }),
  );
  await rate(user, album, [1, 5, 9]);

  source.releases[0] = createRelease('Fresh', { tracks: ['C', 'A', 'B'] });
  await runImport();
  const { tracks, myRating } = await user.call(getAlbum, { params: album });
  const getScore = ({ id }) => myRating.tracks.find(({ trackId }) => trackId === id).value;
  expect(tracks.map((track) => `${track.title} ${getScore(track)}`)).toEqual(['C 9', 'A 1', 'B 5']);
});

test('a run keeps every field that an editor changed', async ({ world, source, editor, runImport }) => {
  const release = createRelease('Fresh');
  source.covers.set(release['release-group'].id, await drawCover(1));
  const params = await importAlbum({ world, source, runImport }, release);
  const artist = await editor.call(createArtist, { body: { name: 'Alias' } });
  const edited = await editor.call(updateAlbum, {
    params,
    body: {
      title: 'Edited',
      artistIds: [artist.id],
      type: 'EP',
      status: 'announced',
      releaseDate: '2027-06',
      coverUrl: null,
      isListed: false,
      tracks: [{ title: 'Only', disc: 1 }],
    },
  });

  source.releases[0] = createRelease('Fresh', { date: '2027-03-02', tracks: ['X'] });
  expect((await runImport()).progress.updatedCount).toBe(1);
  expect(await editor.call(getConsoleAlbum, { params })).toEqual(edited);
});

test('a run still updates the fields that no editor changed', async ({
  world,
  source,
  editor,
  runImport,
}) => {
  const params = await importAlbum({ world, source, runImport }, createRelease('Fresh'));
  await editor.call(updateAlbum, { params, body: { title: 'Edited' } });
  source.releases[0] = createRelease('Fresh', { date: '2027-03-02', tracks: ['X'] });
  await runImport();
  expect(await editor.call(getConsoleAlbum, { params })).toMatchObject({
    title: 'Edited',
    releaseDate: '2027-03-02',
    tracks: [{ title: 'X' }],
  });
});

test('an album that an editor announced is completed, not duplicated', async ({
  world,
  source,
  editor,
  runImport,
}) => {
  const artist = await editor.call(createArtist, { body: { name: 'One' } });
  const values = {
    type: 'album',
    status: 'announced',
    releaseDate: null,
    coverUrl: null,
    isListed: true,
    tracks: [],
  };
  const { id } = await editor.call(createAlbum, {
    body: { ...values, title: 'FRESH', artistIds: [artist.id] },
  });

  source.releases.push(createRelease('Fresh'));
  await runImport();
  expect(await world.query('select id, status from albums')).toEqual([{ id, status: 'released' }]);
  expect(await world.query('select id from artists where mbid is not null')).toEqual([{ id: artist.id }]);
});

test('a run that supplies the tracks of a due album releases it and sends its alerts', async ({
  world,
  source,
  runImport,
}) => {
  const user = await world.listener();
  const params = await importAlbum(
    { world, source, runImport },
    createRelease('Soon', { date: '2027-03-03', tracks: [] }),
  );
  await user.call(setReleaseAlert, { params });

  source.releases[0] = createRelease('Soon', { date: '2027-03-03' });
  await runImport();
  expect(await world.query('select user_id, kind from notifications')).toEqual([
    { user_id: user.id, kind: 'released' },
  ]);
});

test('an interrupted run starts again and finishes', async ({ world, source, editor }) => {
  source.releases.push(createRelease('First'), createRelease('Second'));
  const shutdown = new AbortController();
  source.intercept = ({ url }) => url.includes(source.releases[1]['release-group'].id) && shutdown.abort();
  const run = await editor.call(startImport, {});
  const services = {
    clock: world.clock,
    ...createCatalogueServices({ ...source.environment, MUSICBRAINZ_INTERVAL_MS: '1' }),
  };
  await executeQueuedRun(world.db, services, {
    mediaDirectory: world.settings.MEDIA_DIR,
    signal: shutdown.signal,
  });
  await world.jobs.drain();
  expect(await listAlbumTitles(world)).toEqual(['First']);

  await world.passTo('2027-03-03T12:11:00Z');
  await world.jobs.drain();
  expect(await editor.call(getImportRun, { params: run })).toMatchObject({
    state: 'done',
    progress: { addedCount: 2 },
  });
  expect(await listAlbumTitles(world)).toEqual(['First', 'Second']);
});

test('a run whose worker crashes three times fails', async ({ world, editor }) => {
  const run = await editor.call(startImport, {});
  for (const hour of [13, 14, 15]) {
    await claimQueuedRun(world.db, world.clock.now());
    await world.passTo(`2027-03-03T${hour}:00:00Z`);
  }
  expect((await editor.call(getImportRun, { params: run })).state).toBe('failed');
});

test('only one run is under way at a time', async ({ editor }) => {
  await editor.call(startImport, {});
  expect(await refusal(editor.call(startImport, {}))).toBe('409 import_running');
});

test('the nightly job starts a scheduled run', async ({ world, editor }) => {
  await world.query(`select graphile_worker.add_job('nightly_import')`);
  await world.jobs.drain();
  expect((await editor.call(listImportRuns, { query: {} })).items).toMatchObject([
    { isScheduled: true, state: 'done' },
  ]);
});

serverTest('without a source the import cannot be started', async ({ world }) => {
  expect(await refusal((await createEditor(world)).call(startImport, {}))).toBe('409 import_off');
});
