import { getAlbum } from '@runback/core/api/catalogue';
import { syncDrafts } from '@runback/core/api/drafts';
import { disconnectApi, scoreTracks, signInByEmail } from '../harness/appActions';
import { findButton, findText, selectTab, tapButton } from '../harness/appPage';
import { expect, getSampleAlbum, test } from '../harness/browserTest';

async function getServerDraftValues(user) {
  const { drafts } = await user.call(syncDrafts, { body: { since: 0, changes: [] } });
  return drafts.flatMap(({ edits }) => edits.map(({ edit }) => edit.value)).sort();
}

test('an offline rating survives a restart and syncs as a draft on reconnect @check11', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  const album = await getSampleAlbum(world, 'Four Corners');
  const page = await openApp(user, `/albums/${album.id}`);
  await findButton(page, 'Rate').waitFor();
  const reconnect = await disconnectApi(page, world.url);
  await tapButton(page, 'Rate');
  await scoreTracks(page, [6, 7, 8, 9]);
  await expect(findText(page, 'Draft on this phone')).toBeVisible();
  await tapButton(page, 'Save as draft');
  await findText(page, /^Saved as a draft/).waitFor();

  await page.goto('/');
  await tapButton(page, /Ready to save$/);
  await expect(page.getByTestId('live-mean')).toHaveValue('7.5');
  expect(await getServerDraftValues(user)).toEqual([]);

  await reconnect();
  await expect(findText(page, 'Draft synced')).toBeVisible();
  expect(await getServerDraftValues(user)).toEqual([6, 7, 8, 9]);
  expect((await user.call(getAlbum, { params: { id: album.id } })).myRating).toBeNull();
});

test('a draft continues on a second phone @offline', async ({ world, openApp }) => {
  const user = await world.listener();
  const firstPhone = await openApp(user, `/albums/${(await getSampleAlbum(world, 'Four Corners')).id}/rate`);
  await scoreTracks(firstPhone, [9, 8]);
  await expect.poll(() => getServerDraftValues(user)).toEqual([8, 9]);
  const secondPhone = await openApp(user);

  await expect(findButton(secondPhone, /^Four Corners.*2 of 4$/)).toBeVisible();
});

test("one phone's Save replaces the shared draft on the other phone's open screen @offline", async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  const path = `/albums/${(await world.album({ tracks: 1 })).id}/rate`;
  const firstPhone = await openApp(user, path);
  await scoreTracks(firstPhone, [6]);
  await findText(firstPhone, 'Draft synced').waitFor();
  const secondPhone = await openApp(user, path);
  await scoreTracks(secondPhone, [9]);
  await tapButton(secondPhone, 'Save rating');
  await findText(secondPhone, 'Rating saved').waitFor();

  await firstPhone.context().setOffline(true);
  await findText(firstPhone, 'Save as draft').waitFor();
  await firstPhone.context().setOffline(false);

  await expect(findText(firstPhone, /^Saved$/)).toBeVisible();
  await expect(firstPhone.getByTestId('live-mean')).toHaveValue('9.0');
});

test.describe('an unsynced draft after a 401 @offline', () => {
  async function createDraftWithExpiredSession(world, openApp) {
    const user = await world.listener({ handle: 'owner' });
    const page = await openApp(user, `/albums/${(await getSampleAlbum(world, 'Four Corners')).id}/rate`);
    await findButton(page, 'Save rating').waitFor();
    const reconnect = await disconnectApi(page, world.url);
    await scoreTracks(page, [9]);
    await world.query('delete from sessions where user_id = $1', user.id);
    await reconnect();
    return page;
  }

  test('returns when its owner signs in again', async ({ world, openApp }) => {
    const page = await createDraftWithExpiredSession(world, openApp);
    await signInByEmail(page, world.mailbox, 'owner@runback.test');

    await expect(findText(page, 'Draft synced')).toBeVisible();
    await expect(page.getByTestId('live-mean')).toHaveValue('9.0');
  });

  test('is neither shown to nor sent by the next account', async ({ world, openApp }) => {
    const page = await createDraftWithExpiredSession(world, openApp);
    const nextUser = await world.listener({ handle: 'next_user' });
    await signInByEmail(page, world.mailbox, 'next_user@runback.test');

    await expect(findText(page, /0.scored · 4.left/)).toBeVisible();
    expect(await getServerDraftValues(nextUser)).toEqual([]);
  });
});

test('the league table shows its last data with "Offline" after a restart @offline', async ({
  world,
  openApp,
}) => {
  const user = await world.listener();
  await world.award(user, 35);
  const page = await openApp(user, '/leagues');
  await findButton(page, /You.*35$/).waitFor();
  await selectTab(page, 'Season');
  await findText(page, 'Season 2').waitFor();
  await disconnectApi(page, world.url);
  await page.goto('/leagues');

  await expect(page.getByRole('status')).toHaveText(/Offline/);
  await expect(findButton(page, /You.*35$/)).toBeVisible();
});
