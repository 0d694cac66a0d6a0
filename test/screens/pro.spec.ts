import { deleteMe } from '@runback/core/api/account';
import { listDuels } from '@runback/core/api/duels';
import { blockUser } from '@runback/core/api/people';
import { recordVisit } from '@runback/core/api/seasons';
import { findButton, findText, tapButton } from '../harness/appPage';
import { getSampleAlbum, getSampleUser, test } from '../harness/browserTest';
import { captureScreen } from '../harness/screenshots';
import { subscribeUser } from '../harness/subscriptions';
import { rate, type World } from '../harness/world';

const LONG_TITLE =
  'The Complete Unreleased Basement Recordings, Outtakes and Radio Freestyles 東京 1994 to 1999';

/** Records today's visit in advance, so that the streak toast does not cover the screen. */
async function createUser(world: World, handle?: string) {
  const user = await world.listener({ handle });
  await user.call(recordVisit, { body: { timeZone: 'UTC' } });
  return user;
}

test('the vault and the Paywall for a free account', async ({ world, openApp }) => {
  await world.album({ title: LONG_TITLE, status: 'vault' });
  const page = await openApp(await createUser(world), '/vault');
  await findButton(page, 'Unlock the vault').waitFor();
  await captureScreen(page, 'pro-vault-locked');
  await tapButton(page, 'Unlock the vault');
  await findButton(page, /^Subscribe/).waitFor();
  await captureScreen(page, 'pro-paywall-vault');

  await page.goto('/pro?reason=quota_exceeded');
  await tapButton(page, /^Subscribe/);
  await tapButton(page, 'Fail');
  await findText(page, "didn't go through").waitFor();
  await captureScreen(page, 'pro-paywall-failed');
  await page.context().setOffline(true);
  await findText(page, 'Offline').waitFor();
  await captureScreen(page, 'pro-paywall-offline');
});

test('the screens of a subscriber', async ({ world, openApp }) => {
  const user = await createUser(world, 'twenty_letter_handle');
  await subscribeUser(world, user);
  await rate(user, await getSampleAlbum(world, 'The Shoebox Sessions'), 9.6);
  const page = await openApp(user, '/vault');
  await findText(page, '9.6').waitFor();
  await captureScreen(page, 'pro-vault');
  await page.goto('/pro');
  await findText(page, 'Renews').waitFor();
  await captureScreen(page, 'pro-member');

  await page.goto('/settings');
  await findText(page, 'Renews').waitFor();
  await captureScreen(page, 'settings-subscriber');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'settings-delete-confirmation');
});

test('settings for a free account', async ({ world, openApp }) => {
  const user = await createUser(world);
  await user.call(blockUser, {
    params: await world.listener({ handle: 'twenty_letter_handle', isPro: true }),
  });
  const page = await openApp(user, '/settings');
  await page.getByRole('switch', { name: 'Leagues' }).tap();
  await captureScreen(page, 'settings', 1100);
  await tapButton(page, /^Streaming service/);
  await captureScreen(page, 'settings-music-service');
  await tapButton(page, 'Spotify');
  await tapButton(page, /^Handle and country/);
  await captureScreen(page, 'settings-profile');
  await tapButton(page, 'Back');

  await tapButton(page, 'Blocked people');
  await captureScreen(page, 'settings-blocked');
  await tapButton(page, /^Unblock/);
  await findText(page, "You haven't blocked anyone").waitFor();
  await captureScreen(page, 'settings-blocked-empty');
});

test('a finished duel against a deleted account', async ({ world, openApp }) => {
  const user = await getSampleUser(world, 'cratedigger');
  const { items } = await user.call(listDuels, { query: {} });
  const duel = items.find(
    ({ rival, result, isRevealed }) => rival?.handle === 'lowpass' && result && isRevealed,
  );
  await (await getSampleUser(world, 'lowpass')).call(deleteMe, {});
  const page = await openApp(user, `/duels/${duel?.id}`);
  await findText(page, 'Deleted user').waitFor();
  await captureScreen(page, 'settings-deleted-rival');
});

test.describe('on a server without billing', () => {
  test.use({ worldOptions: { services: { purchaseVerifiers: {} } } });

  test('the empty states', async ({ world, openApp }) => {
    await world.query("update albums set status = 'announced' where status = 'vault'");
    const page = await openApp(await createUser(world), '/pro');
    await findText(page, "Pro isn't on sale").waitFor();
    await captureScreen(page, 'pro-paywall-unavailable');
    await page.goto('/vault');
    await findText(page, 'The vault is empty').waitFor();
    await captureScreen(page, 'pro-vault-empty');
  });
});
