import type { Page } from '@playwright/test';
import { getMe } from '@runback/core/api/account';
import { getAlbum } from '@runback/core/api/catalogue';
import { getSubscription } from '@runback/core/api/pro';
import { findSlider, scoreTracks } from '../harness/appActions';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, test } from '../harness/browserTest';
import { subscribeUser } from '../harness/subscriptions';
import { rate } from '../harness/world';

async function buyPro(page: Page) {
  await tapButton(page, /^Subscribe/);
  await tapButton(page, 'Pay');
}

test('a locked vault entry leads to the Paywall, and can be rated after a purchase @check9', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  const album = await world.album({ title: 'Lost Reels', status: 'vault', tracks: 2 });
  const page = await openApp(user);
  await tapButton(page, /^The vault/);
  await tapButton(page, /^Lost Reels.*Locked$/);
  await tapButton(page, 'Unlock with Pro');
  await expect(findText(page, 'The vault is for Pro members')).toBeVisible();

  await buyPro(page);
  await tapButton(page, 'Rate');
  await scoreTracks(page, [8, 9]);
  await tapButton(page, 'Save rating');
  await findButton(page, 'Done').waitFor();

  expect((await user.call(getAlbum, { params: album })).myRating).toMatchObject({
    state: 'final',
    score: 8.5,
  });
});

test('without quota, Rate leads through a purchase to a saved rating @check3', async ({ world, openApp }) => {
  const user = await world.listener();
  const album = await world.album({ tracks: 2 });
  await world.leaveQuota(user, 0);
  const page = await openApp(user, `/albums/${album.id}`);
  await tapButton(page, 'Rate');
  await expect(findText(page, "You've used this month's ratings")).toBeVisible();
  await page.getByRole('radio', { name: '$3.99 a month' }).tap();

  await buyPro(page);
  await tapButton(page, 'Rate');
  await scoreTracks(page, [7, 8]);
  await tapButton(page, 'Save rating');
  await findButton(page, 'Done').waitFor();

  expect((await user.call(getAlbum, { params: album })).myRating?.score).toBe(7.5);
  expect((await user.call(getSubscription, {})).subscription?.planId).toBe('monthly');
});

test('scores survive a refused Save and the purchase that follows @pro', async ({ world, openApp }) => {
  const user = await world.listener();
  const album = await world.album({ tracks: 2 });
  await world.leaveQuota(user, 0);
  const page = await openApp(user, `/albums/${album.id}/rate`);
  await scoreTracks(page, [6, 9]);
  await tapButton(page, 'Save rating');

  await buyPro(page);
  await expect(findSlider(page, 1)).toHaveAttribute('aria-valuetext', '9.0');
  await tapButton(page, 'Save rating');
  await findButton(page, 'Done').waitFor();

  expect((await user.call(getAlbum, { params: album })).myRating?.score).toBe(7.5);
});

test('a cancelled, failed or pending purchase is reported and grants nothing @pro', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  const page = await openApp(user, '/pro');
  const messagesByChoice = {
    Cancel: 'Purchase cancelled',
    Fail: "The purchase didn't go through",
    'Leave pending': 'Your purchase is pending',
  };
  for (const [choice, expectedMessage] of Object.entries(messagesByChoice)) {
    await tapButton(page, /^Subscribe/);
    await tapButton(page, choice);
    await expect(findText(page, expectedMessage)).toBeVisible();
  }
  expect((await user.call(getMe, {})).isPro).toBe(false);
});

test('Restore activates a subscription that the server has not seen @pro', async ({ world, openApp }) => {
  const user = await world.listener();
  const page = await openApp(user, '/pro');
  await tapButton(page, 'Restore purchase');
  await expect(findText(page, 'no active subscription')).toBeVisible();
  const customerId = await page.evaluate(() => String(localStorage.getItem('storeCustomerId')));
  world.store.createSubscription(customerId, { planId: 'yearly', accountId: user.id, state: 'active' });

  await tapButton(page, 'Restore purchase');

  await expect(findText(page, 'Welcome to Pro')).toBeVisible();
  expect((await user.call(getMe, {})).isPro).toBe(true);
});

test('after a lapse a vault rating is read-only @pro', async ({ world, openApp }) => {
  const user = await world.listener();
  await subscribeUser(world, user);
  await rate(user, await world.album({ title: 'Lost Reels', status: 'vault' }), 8);
  await world.store.setState(world.db, user.id, 'lapsed');

  const page = await openApp(user, '/vault');
  await tapButton(page, /^Lost Reels.*8\.0.*Locked$/);

  await expect(findText(page, 'Your rating is kept, and is read-only without Pro.')).toBeVisible();
  await expect(findButton(page, 'Edit rating')).toBeHidden();
});
