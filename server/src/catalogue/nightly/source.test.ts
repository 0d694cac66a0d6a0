import { randomUUID } from 'node:crypto';
import { drawCover } from '@runback/dev/samples/covers';
import { listAlbumTitles, test } from '@runback/test/importTest';
import { createRelease } from '@runback/test/sourceRelease';
import { range } from 'lodash-es';
import { expect, onTestFinished, vi } from 'vitest';
import { createCatalogueServices } from '../catalogueServices';

const isSearch = ({ url }) => url.startsWith('/ws/2/release-group?');
const isBrowse = ({ url }) => url.startsWith('/ws/2/release?');

/** Answers every browse request with 404, so that a large result is counted as skipped and not stored. */
function hideEditions(source) {
  source.intercept = (request, reply) => isBrowse(request) && reply.status(404).send();
}

test('requests identify the app and its operator', async ({ source, runImport }) => {
  const userAgents = new Set();
  source.intercept = ({ headers }) => userAgents.add(headers['user-agent']);
  source.releases.push(createRelease('Fresh'));
  await runImport();
  expect([...userAgents]).toEqual(['Runback/1.0.0 ( https://runback.test )']);
});

test('requests keep the default interval, and the delay doubles after each 503', async ({ source }) => {
  const statuses = [200, 503, 503, 200];
  const requestTimes = [];
  vi.useFakeTimers({ now: 0, toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  const fetchSpy = vi.spyOn(globalThis, 'fetch').mockImplementation(async () => {
    requestTimes.push(Date.now());
    return Response.json({ count: 0, 'release-groups': [] }, { status: statuses.shift() });
  });
  onTestFinished(() => {
    vi.useRealTimers();
    fetchSpy.mockRestore();
  });

  const { catalogueSource } = createCatalogueServices(source.environment);
  const search = () => catalogueSource.searchReleaseGroups('', 0, new AbortController().signal);
  await Promise.all([search().then(search), vi.advanceTimersByTimeAsync(60_000)]);
  expect(requestTimes).toEqual([0, 1100, 3300, 7700]);
});

test('a run succeeds when every request first answers 503', async ({ source, runImport }) => {
  const release = createRelease('Fresh');
  source.releases.push(release);
  source.covers.set(release['release-group'].id, await drawCover(1));
  const seenUrls = new Set();
  source.intercept = ({ url }, reply) => {
    if (seenUrls.has(url)) return;
    seenUrls.add(url);
    return reply.status(503).send();
  };
  expect(await runImport()).toMatchObject({
    state: 'done',
    progress: { addedCount: 1, coverCount: 1, errorCount: 0 },
  });
});

test('a run fails when the source answers only 503', async ({ source, runImport }) => {
  source.intercept = (_request, reply) => reply.status(503).send();
  expect(await runImport()).toMatchObject({
    state: 'failed',
    progress: { errors: [{ subject: 'Search by genre', message: expect.stringContaining('503') }] },
  });
});

test('a run stops after five albums fail in a row', async ({ source, runImport }) => {
  source.releases.push(...range(8).map((index) => createRelease(`Album ${index}`)));
  source.intercept = (request, reply) => isBrowse(request) && reply.status(503).send();
  expect(await runImport()).toMatchObject({ state: 'failed', progress: { errorCount: 5 } });
});

test('short search pages are read to the end', async ({ source, runImport }) => {
  source.releases.push(...range(5).map((index) => createRelease(`Album ${index}`)));
  source.intercept = (request) => void (request.query.limit = '2');
  expect((await runImport()).progress).toMatchObject({ addedCount: 5, errorCount: 0 });
});

test('an empty search page ends the search and is reported', async ({ source, runImport }) => {
  source.intercept = (request, reply) => isSearch(request) && reply.send({ count: 3, 'release-groups': [] });
  expect((await runImport()).progress.errors).toEqual([
    { subject: 'Search by genre', message: 'The source returned only part of the results.' },
  ]);
});

test('editions on later pages are read when the track limit shortens a page', async ({
  world,
  source,
  runImport,
}) => {
  const boxSet = createRelease('Fresh', { tracks: range(300).map((index) => `Take ${index}`) });
  source.releases.push(...range(3).map(() => ({ ...boxSet, id: randomUUID() })), createRelease('Fresh'));
  await runImport();
  expect(await world.query('select title from tracks order by position')).toEqual([
    { title: 'A' },
    { title: 'B' },
  ]);
});

test('a search with more than 500 results is split by date', async ({ source, runImport }) => {
  source.releases.push(
    ...range(520).map((index) => createRelease(`Album ${index}`, { date: `2027-02-${10 + (index % 10)}` })),
  );
  hideEditions(source);
  expect((await runImport()).progress).toMatchObject({ skippedCount: 520, errorCount: 0 });
});

test('year-only dates, which no split separates, yield 500 results and a report', async ({
  source,
  runImport,
}) => {
  source.releases.push(...range(510).map((index) => createRelease(`Album ${index}`, { date: '2027' })));
  hideEditions(source);
  expect((await runImport()).progress).toMatchObject({ skippedCount: 500, errorCount: 1 });
});

test('a malformed record is reported, and the others are imported', async ({ world, source, runImport }) => {
  source.releases.push({ ...createRelease('Broken'), title: 42 }, createRelease('Fresh'));
  expect((await runImport()).progress.errors).toMatchObject([
    { message: expect.stringContaining('not a usable release (title') },
  ]);
  expect(await listAlbumTitles(world)).toEqual(['Fresh']);
});

test('a redirect from a merged MBID updates the album and adds no duplicate', async ({
  world,
  source,
  runImport,
}) => {
  const [merged, survivor] = ['Working Title', 'Final Title'].map((title) =>
    createRelease(title, { date: '2027-04-02' }),
  );
  source.releases.push(merged);
  await runImport();
  const [{ id }] = await world.query('select id from albums');

  source.releases[0] = survivor;
  const [mergedMbid, survivorMbid] = [merged, survivor].map((release) => release['release-group'].id);
  source.intercept = ({ url }, reply) =>
    url.includes(mergedMbid) && reply.redirect(url.replace(mergedMbid, survivorMbid), 301);
  await runImport();
  expect(await world.query('select id, title from albums')).toEqual([{ id, title: 'Final Title' }]);
});

test('a cover is copied through its redirect and served from /media', async ({
  world,
  source,
  runImport,
}) => {
  const release = createRelease('Fresh');
  source.releases.push(release);
  source.covers.set(release['release-group'].id, await drawCover(1));
  await runImport();
  const [{ cover_url }] = await world.query('select cover_url from albums');
  expect((await fetch(world.url + cover_url, { method: 'HEAD' })).headers.get('content-type')).toMatch(
    /^image\//,
  );
});

test('a missing cover is no error, and is copied once it exists', async ({ source, runImport }) => {
  const release = createRelease('Fresh');
  source.releases.push(release);
  expect((await runImport()).progress).toMatchObject({ addedCount: 1, coverCount: 0, errorCount: 0 });
  source.covers.set(release['release-group'].id, await drawCover(1));
  expect((await runImport()).progress.coverCount).toBe(1);
});

test('a cover that is not an image is reported', async ({ source, runImport }) => {
  const release = createRelease('Fresh');
  source.releases.push(release);
  source.covers.set(release['release-group'].id, Buffer.from('<html>'));
  expect(await runImport()).toMatchObject({
    state: 'done',
    progress: { coverCount: 0, errors: [{ subject: 'Cover of Fresh' }] },
  });
});
