import { getMe } from '@runback/core/api/account';
import { getAlbum } from '@runback/core/api/catalogue';
import {
  completeOnboarding,
  dragSlider,
  findSlider,
  openAlbumFromSearch,
  scoreTracks,
  signInByEmail,
} from '../harness/appActions';
import { findButton, findText, selectTab, tapButton } from '../harness/appPage';
import { expect, getSampleAlbum, test } from '../harness/browserTest';
import { rate } from '../harness/world';

const EP_TITLE = 'Four Corners';

async function getMyRating(user, album) {
  return (await user.call(getAlbum, { params: { id: album.id } })).myRating;
}

test('a new user scores 8, 9, N/A and 7, and saves a final 8.0 @check1', async ({ world, openApp }) => {
  const page = await openApp(null);
  await signInByEmail(page, world.mailbox, 'newcomer@runback.test');
  await completeOnboarding(page, 'newcomer');
  await openAlbumFromSearch(page, 'four corners', EP_TITLE);
  await tapButton(page, 'Rate');
  await scoreTracks(page, [8, 9, null, 7]);
  await tapButton(page, 'Save rating');

  await expect(page.getByRole('group', { name: 'You 8.0', exact: true })).toBeVisible();
  const user = await world.listener({ handle: 'newcomer' });
  expect(await getMyRating(user, await getSampleAlbum(world, EP_TITLE))).toMatchObject({
    state: 'final',
    score: 8,
  });
});

test('10, 10, 10 and 9 saves as a 9.8 Classic @check2', async ({ world, openApp }) => {
  const album = await getSampleAlbum(world, EP_TITLE);
  const page = await openApp(await world.listener(), `/albums/${album.id}/rate`);
  await scoreTracks(page, [10, 10, 10, 9]);
  await tapButton(page, 'Save rating');

  await expect(page.getByRole('group', { name: 'You 9.8', exact: true })).toContainText('Classic');
});

test('Rate opens the Paywall when the quota is used up @check3', async ({ world, openApp }) => {
  const user = await world.listener();
  await world.leaveQuota(user, 0);
  const page = await openApp(user, `/albums/${(await getSampleAlbum(world, EP_TITLE)).id}`);
  await tapButton(page, 'Rate');

  await expect(page).toHaveURL(/\/pro\?reason=quota_exceeded/);
});

test('editing a rating is allowed without quota and leaves the quota unchanged @check4', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  const album = await getSampleAlbum(world, EP_TITLE);
  await rate(user, album, 7);
  await world.leaveQuota(user, 0);
  const page = await openApp(user, `/albums/${album.id}`);
  await tapButton(page, 'Edit rating');
  await dragSlider(findSlider(page, 0), 9);
  await expect(findText(page, '7.0 → 7.5')).toBeVisible();
  await tapButton(page, 'Save rating');
  await tapButton(page, 'Done');

  await expect(page.getByRole('group', { name: 'You 7.5', exact: true })).toBeVisible();
  expect((await user.call(getMe, {})).quota).toMatchObject({ left: 0, albumsCounted: 60 });
});

test('a Save refused with 409 opens the Paywall and keeps the scores @rating', async ({ world, openApp }) => {
  const user = await world.listener();
  const page = await openApp(user, `/albums/${(await getSampleAlbum(world, EP_TITLE)).id}/rate`);
  await scoreTracks(page, [6, 7, 8, 9]);
  await world.leaveQuota(user, 0);
  await tapButton(page, 'Save rating');
  await expect(page).toHaveURL(/\/pro\?reason=quota_exceeded/);
  await tapButton(page, 'Back');

  await expect(page.getByTestId('live-mean')).toHaveValue('7.5');
});

test('Discard returns to the saved scores @rating', async ({ world, openApp }) => {
  const user = await world.listener();
  const album = await getSampleAlbum(world, EP_TITLE);
  await rate(user, album, 7);
  const page = await openApp(user, `/albums/${album.id}/rate`);
  await scoreTracks(page, [1, null]);
  await tapButton(page, 'Discard');
  await tapButton(page, 'Discard draft');

  await expect(page.getByTestId('live-mean')).toHaveValue('7.0');
});

test('a deleted rating leaves My ratings @rating', async ({ world, openApp }) => {
  const user = await world.listener();
  await rate(user, await getSampleAlbum(world, EP_TITLE), 7);
  const page = await openApp(user, `/people/${user.id}/ratings`);
  await tapButton(page, /^Four Corners/);
  await tapButton(page, 'More actions');
  await tapButton(page, 'Delete my rating');
  await tapButton(page, 'Delete rating');
  await expect(findText(page, 'Not rated yet')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(findText(page, 'No ratings yet')).toBeVisible();
});

test('a search that led to a result is remembered after a restart @search', async ({ world, openApp }) => {
  const page = await openApp(await world.listener());
  await openAlbumFromSearch(page, 'four corners', EP_TITLE);
  await findButton(page, 'Rate').waitFor();
  await page.goto('/');
  await selectTab(page, 'Search');

  await expect(findButton(page, 'four corners')).toBeVisible();
});

test('a wrong sign-in code shows an error beside the field @account', async ({ world, openApp }) => {
  const page = await openApp(null);
  const wrongCodeMailbox = {
    codeFor: (email) => (world.mailbox.codeFor(email) === '111111' ? '222222' : '111111'),
  };
  await signInByEmail(page, wrongCodeMailbox, 'someone@runback.test');

  await expect(page.getByRole('alert')).toContainText('That code is wrong');
});
