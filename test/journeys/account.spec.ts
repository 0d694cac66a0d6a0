import { getMe } from '@runback/core/api/account';
import { blockUser } from '@runback/core/api/people';
import { signInByEmail } from '../harness/appActions';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, getSampleUser, test } from '../harness/browserTest';

test('Apple sign-in creates an account with the verified address @accounts', async ({ world, openApp }) => {
  const page = await openApp(null);
  page.once('dialog', (dialog) => dialog.accept('ada@icloud.test'));

  await tapButton(page, 'Continue with Apple');

  await expect(findText(page, 'Pick your name')).toBeVisible();
  expect(await world.query('select email from apple_identities join users on id = user_id')).toEqual([
    { email: 'ada@icloud.test' },
  ]);
});

test.describe('on a server without Apple settings', () => {
  test.use({ worldOptions: { services: { appleId: undefined } } });

  test('the sign-in screen has no Apple button @accounts', async ({ openApp }) => {
    const page = await openApp(null);
    // The links come from the same response as the Apple flag.
    await findButton(page, 'Privacy').waitFor();
    await expect(findButton(page, 'Continue with Apple')).toBeHidden();
  });
});

test('changes in Settings reach the server @settings', async ({ world, openApp }) => {
  const user = await world.listener();
  const page = await openApp(user, '/settings');

  await page.getByRole('switch', { name: 'Duels' }).tap();
  await page.getByRole('switch', { name: 'Releases' }).tap();
  await tapButton(page, /^Streaming service/);
  await tapButton(page, 'Tidal');
  await tapButton(page, /^Handle and country/);
  await page.getByRole('textbox', { name: 'Handle' }).fill('renamed');
  await tapButton(page, /^Country/);
  await tapButton(page, 'Albania');
  await tapButton(page, 'Save');

  await expect(findText(page, 'renamed · Albania')).toBeVisible();
  expect(await user.call(getMe, {})).toMatchObject({
    mutedTopics: ['duels', 'releases'],
    musicService: 'tidal',
  });
});

test('a notification switch reverts when it cannot be saved @settings', async ({ world, openApp }) => {
  const page = await openApp(await world.listener(), '/settings');
  const duelsSwitch = page.getByRole('switch', { name: 'Duels' });
  await page.route(`${world.url}/me`, (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );

  await duelsSwitch.tap();

  await expect(findText(page, "Couldn't reach Runback")).toBeVisible();
  await expect(duelsSwitch).toBeChecked();
});

test('unblocking removes a person from the blocked list @settings', async ({ world, openApp }) => {
  const user = await world.listener();
  await user.call(blockUser, { params: await world.listener({ handle: 'heckler' }) });
  const page = await openApp(user, '/settings');
  await tapButton(page, 'Blocked people');

  await tapButton(page, 'Unblock heckler');

  await expect(findText(page, "You haven't blocked anyone")).toBeVisible();
});

test('after a deletion the same address starts a new account @accounts', async ({ world, openApp }) => {
  const page = await openApp(await getSampleUser(world, 'cratedigger'), '/settings');
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
  await expect(findText(page, 'Your account has been deleted')).toBeVisible();

  await signInByEmail(page, world.mailbox, 'cratedigger@runback.test');

  await expect(findText(page, 'Pick your name')).toBeVisible();
});
