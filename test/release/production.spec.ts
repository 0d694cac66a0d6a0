import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createDatabase, dropDatabase } from '@runback/dev/server/databases';
import { completeOnboarding, dragSlider, openAlbumFromSearch, signInByEmail } from '../harness/appActions';
import { findText, selectTab, tapButton } from '../harness/appPage';
import { test as baseTest, expect } from '../harness/browserTest';
import { runNpmScript, startProductionServer } from '../harness/productionServer';
import { captureScreen } from '../harness/screenshots';

/** A directory with rap-releases.jsonl and musicbrainz/release-*.json. */
const DATA_DIRECTORY = process.env.CATALOGUE_DATA_DIRECTORY;

const test = baseTest.extend({
  async server({}, provide, testInfo) {
    const databaseName = `runback_test_production_${process.pid}`;
    const databaseUrl = await createDatabase(databaseName);
    const server = await startProductionServer(databaseUrl, testInfo.outputPath('media'));
    await provide({ ...server, databaseUrl });
    const exitCode = await server.stop();
    await dropDatabase(databaseName);
    expect(exitCode, 'Exit code after SIGTERM').toBe(0);
  },
});

async function signUp(server, openApp) {
  const page = await openApp(null, '/', server.url);
  await signInByEmail(page, server.mailbox, 'first@runback.test');
  await completeOnboarding(page, 'first_user');
  return page;
}

// The tests share one build directory.
test.describe.configure({ mode: 'default' });

test('the production server has the console and no dev page', async ({ server }) => {
  expect((await fetch(`${server.url}/admin`)).status).toBe(200);
  expect((await fetch(`${server.url}/dev`)).status).toBe(404);
});

test('every tab opens for the first user of an empty server', async ({ server, openApp }) => {
  const page = await signUp(server, openApp);
  for (const tab of ['Discover', 'Search', 'Leagues', 'Season', 'Duels', 'Activity', 'Profile']) {
    await selectTab(page, tab);
    await captureScreen(page, `empty-server-${tab.toLowerCase()}`);
    await expect(findText(page, "Couldn't load this")).toHaveCount(0);
  }
});

test('an imported double album is found and all of its 25 tracks are rated', async ({ server, openApp }) => {
  test.skip(!DATA_DIRECTORY, 'CATALOGUE_DATA_DIRECTORY is not set');
  const releaseFiles = (await readdir(join(DATA_DIRECTORY, 'musicbrainz'))).map((name) =>
    join(DATA_DIRECTORY, 'musicbrainz', name),
  );
  await runNpmScript(
    ['catalogue:import', '--', join(DATA_DIRECTORY, 'rap-releases.jsonl'), ...releaseFiles],
    { DATABASE_URL: server.databaseUrl },
  );

  const page = await signUp(server, openApp);
  await openAlbumFromSearch(page, 'jay z blueprint 2', 'The Blueprint²');
  await page.setViewportSize({ width: 390, height: 3600 });
  await tapButton(page, 'Rate');
  await expect(page.getByRole('slider')).toHaveCount(25);
  for (const slider of await page.getByRole('slider').all()) await dragSlider(slider, 7.5);
  await tapButton(page, 'Save rating');

  await expect(page.getByRole('group', { name: 'You 7.5', exact: true })).toContainText(/25.scored/);
});
