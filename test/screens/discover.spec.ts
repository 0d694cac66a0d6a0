import { setWeeklyAlbum } from '@runback/core/api/console';
import { findButton, findText, tapButton } from '../harness/appPage';
import { getSampleUser, test } from '../harness/browserTest';
import { createEditor } from '../harness/editor';
import { captureScreen } from '../harness/screenshots';

const LONG_TITLE =
  '夜行バス: A Very Long Title About Everything That Happened on the Way Home From the Last Show';

test('Discover and its lists', async ({ world, openApp }) => {
  const page = await openApp(await getSampleUser(world, 'cratedigger'));
  await findText(page, 'New for you').waitFor();
  await captureScreen(page, 'discover-whole', 1700);
  await tapButton(page, 'See all: New for you');
  await captureScreen(page, 'discover-new-releases');
  await tapButton(page, 'Follow artists');
  await captureScreen(page, 'discover-follow-artists');
});

test('release alerts', async ({ world, openApp }) => {
  await world.album({ title: LONG_TITLE, status: 'announced', date: '2028' });
  const page = await openApp(await getSampleUser(world, 'cratedigger'), '/coming-soon');
  await tapButton(page, 'Notify: Escape Velocity');
  await captureScreen(page, 'discover-notify-dialog');
  await tapButton(page, 'Notify me');
  await findButton(page, 'Alert on: Escape Velocity').waitFor();
  await captureScreen(page, 'discover-coming-soon');

  await page.evaluate(() => localStorage.setItem('pushPermission', 'denied'));
  await page.reload();
  await tapButton(page, 'Notify: Errata');
  await captureScreen(page, 'discover-notify-refused');
  await tapButton(page, 'Close');
  await tapButton(page, /^Perennial/);
  await captureScreen(page, 'discover-album-refused');
});

test('a new user, with nothing announced', async ({ world, openApp }) => {
  const editor = await createEditor(world);
  const { id: albumId } = await world.album({ title: LONG_TITLE });
  await editor.call(setWeeklyAlbum, { params: { date: '2027-03-01' }, body: { albumId } });
  await world.query('update albums set is_listed = false');

  const page = await openApp(editor, '/coming-soon');
  await findText(page, 'Nothing announced').waitFor();
  await captureScreen(page, 'discover-coming-soon-empty');
  await tapButton(page, 'Back');
  await captureScreen(page, 'discover-new-user');
});
