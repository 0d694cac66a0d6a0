import { mkdir, writeFile } from 'node:fs/promises';
import { listDuels } from '@runback/core/api/duels';
import { findButton, findText, tapButton } from '../harness/appPage';
import { getSampleAlbum, getSampleUser, test } from '../harness/browserTest';
import { captureScreen } from '../harness/screenshots';
import { receiveSharedFile, RENDER_TIMEOUT_MS } from '../harness/sharedFiles';
import { rate } from '../harness/world';

const EXPORT_DIRECTORY = '.local/screens/exports';
const LONG_TITLE =
  'The Unabridged and Entirely True Account of Everything That Happened on the Last Night Bus';

const EDGE_CASES = [
  { name: 'one-track-zero', title: '?', tracks: 1, values: [0] },
  {
    name: 'japanese-classic',
    title: '真夜中の東京ラップ物語',
    tracks: Array(14).fill('雨の交差点で君を待つ'),
    values: 9.8,
  },
  {
    name: 'forty-tracks',
    title: LONG_TITLE,
    tracks: Array(40).fill(LONG_TITLE),
    values: Array.from({ length: 40 }, (_, index) => (index % 9 === 4 ? null : 10 - (index % 8))),
  },
];

async function saveExport(fileName: string, content: Buffer) {
  await mkdir(EXPORT_DIRECTORY, { recursive: true });
  await writeFile(`${EXPORT_DIRECTORY}/${fileName}`, content);
}

async function captureStyles(page, name) {
  for (const style of ['Live average', 'Story image', 'Rank reveal']) {
    await page.getByRole('radio', { name: style }).tap();
    await captureScreen(page, `share-${name}-${style.toLowerCase().replace(' ', '-')}`);
  }
}

test('share composer', async ({ world, openApp }) => {
  const user = await world.listener({ handle: 'nightowl' });
  const album = await getSampleAlbum(world, 'Four Corners');
  await rate(user, album, [8.4, null, 9.6, 6.2]);
  const page = await openApp(user, `/albums/${album.id}/share`);
  await captureStyles(page, 'composer');
  await tapButton(page, 'Reorder tracks');
  await captureScreen(page, 'share-reorder');
  await tapButton(page, 'Done');

  await tapButton(page, 'Make video');
  await captureScreen(page, 'share-rendering');
  await findButton(page, 'Share video').waitFor({ timeout: RENDER_TIMEOUT_MS });
  await captureScreen(page, 'share-video');
  await saveExport('rank-reveal.mp4', await receiveSharedFile(page, 'Share video'));

  await tapButton(page, 'Edit');
  await page.evaluate(() => Reflect.deleteProperty(window, 'VideoEncoder'));
  await tapButton(page, 'Make video');
  await saveExport('story.jpg', await receiveSharedFile(page, 'Share image instead'));
  await captureScreen(page, 'share-failed');
});

test('share a duel', async ({ world, openApp }) => {
  const user = await getSampleUser(world, 'cratedigger');
  const { items } = await user.call(listDuels, { query: {} });
  const page = await openApp(user, `/duels/${items.find(({ outcome }) => outcome === 'won').id}/share`);
  await saveExport('duel.jpg', await receiveSharedFile(page, 'Share image'));
  await captureScreen(page, 'share-duel');
});

test('share an unrated album', async ({ world, openApp }) => {
  const page = await openApp(await world.listener(), `/albums/${(await world.album()).id}/share`);
  await findText(page, 'Nothing to share yet').waitFor();
  await captureScreen(page, 'share-unrated');
});

test('share while the cover cannot be loaded', async ({ world, openApp }) => {
  const user = await world.listener();
  const album = await getSampleAlbum(world, 'Four Corners');
  await rate(user, album, 8);
  const page = await openApp(user, `/albums/${album.id}`);
  await findButton(page, 'Share').waitFor();
  await captureScreen(page, 'share-album-button');
  await page.route('**/media/**', (route) => route.abort());
  await tapButton(page, 'Share');
  await findButton(page, 'Retry').waitFor();
  await captureScreen(page, 'share-cover-error');
  await page.unroute('**/media/**');
  await tapButton(page, 'Retry');
  await findButton(page, 'Make video').waitFor();
});

test.describe('the last frame of each style, without a cover', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  for (const { name, title, tracks, values } of EDGE_CASES) {
    test(name, async ({ world, openApp }) => {
      const user = await world.listener({ handle: 'a_twenty_char_handle' });
      const album = await world.album({ title, tracks });
      await rate(user, album, values);
      await captureStyles(await openApp(user, `/albums/${album.id}/share`), name);
    });
  }
});
