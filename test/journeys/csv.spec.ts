import { readFile } from 'node:fs/promises';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, getSampleAlbum, test } from '../harness/browserTest';
import { rate } from '../harness/world';

async function chooseFile(page, buffer) {
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'ratings.csv', mimeType: 'text/csv', buffer }),
  );
  await tapButton(page, 'Choose a file');
}

async function exportRatings(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Export my ratings')]);
  return readFile(await download.path());
}

test.describe('CSV @csv', () => {
  test('an export imports into a new account and saves', async ({ world, openApp }) => {
    const exporter = await world.listener();
    await rate(exporter, await getSampleAlbum(world, 'Four Corners'), [8, 9, null, 7]);
    const exportedFile = await exportRatings(await openApp(exporter, '/import-export'));

    const page = await openApp(await world.listener(), '/import-export');
    await chooseFile(page, exportedFile);
    await tapButton(page, 'Make 1 draft');
    await tapButton(page, 'Save all ready (1)');

    await expect(page.getByRole('heading', { name: 'My ratings' })).toBeVisible();
    await expect(findButton(page, /^Four Corners.*8\.0$/)).toBeVisible();
  });

  test('the shared file starts with exactly one byte order mark', async ({ world, openApp }) => {
    const exportedFile = await exportRatings(await openApp(await world.listener(), '/import-export'));

    expect(exportedFile.toString()).toMatch(/^\uFEFF[^\uFEFF]/);
  });

  test('a file with album scores only is explained', async ({ world, openApp }) => {
    const page = await openApp(await world.listener(), '/import-export');
    await chooseFile(page, Buffer.from('Artist,Album,Rating\nNia Tempo,Four Corners,8'));

    await expect(findText(page, /album scores only/)).toBeVisible();
  });

  test('a file over 10 MB is refused', async ({ world, openApp }) => {
    const page = await openApp(await world.listener(), '/import-export');
    await chooseFile(page, Buffer.alloc(10 * 1024 * 1024 + 1));

    await expect(findText(page, /^This file is over 10 MB/)).toBeVisible();
  });
});
