import { getAlbum } from '@runback/core/api/catalogue';
import { syncDrafts } from '@runback/core/api/drafts';
import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { dragSlider, findSlider } from '../harness/appActions';
import { findButton, findText, tapButton } from '../harness/appPage';
import { expect, selectAlbum, test } from '../harness/console';
import { hostPartyFor } from '../harness/partyPages';
import { makeFriends } from '../harness/world';

function findStat(page, name) {
  return page.getByRole('group', { name, exact: true });
}

function findTrackSlider(page, title) {
  return page.getByRole('slider', { name: title });
}

async function getDraftValues(user) {
  const { drafts } = await user.call(syncDrafts, { body: { since: 0, changes: [] } });
  return drafts.flatMap(({ edits }) => edits.map(({ edit }) => edit.value)).sort();
}

test(
  'a host and two guests on two servers rate an album together',
  { tag: ['@check10', '@party'] },
  async ({ world, openApp }) => {
    const secondServer = await world.addServer();
    const album = await world.album({ title: 'Group Listen', tracks: ['Opener', 'Closer'] });
    const [host, friend, stranger] = [await world.listener(), await world.listener(), await world.listener()];
    await makeFriends(host, friend);

    const hostPage = await openApp(host, `/albums/${album.id}`);
    await tapButton(hostPage, 'Start a listening party');
    await tapButton(hostPage, 'Invite friends');
    await tapButton(hostPage, `Invite ${friend.handle}`);
    await expect(findText(hostPage, 'Invited')).toBeVisible();
    const code = await hostPage.getByTestId('join-code').innerText();
    await tapButton(hostPage, 'Back');

    const friendPage = await openApp(friend, '/', secondServer.url);
    await tapButton(friendPage, new RegExp(`${host.handle} invited you`));
    const strangerPage = await openApp(stranger, `/join/${code}`);
    await tapButton(strangerPage, 'Join the party');
    await expect(findText(hostPage, '3 in the room')).toBeVisible();
    const pages = [hostPage, friendPage, strangerPage];

    await test.step('everyone sees the scores of the first track', async () => {
      await tapButton(hostPage, 'Start the party');
      for (const [index, page] of pages.entries())
        await dragSlider(findTrackSlider(page, 'Opener'), 7 + index);
      for (const page of pages) await expect(findStat(page, 'Room mean 8.0')).toBeVisible();
    });

    await test.step('the next track reaches every device', async () => {
      await tapButton(hostPage, 'Next track');
      for (const page of pages) await expect(findTrackSlider(page, 'Closer')).toBeVisible();
    });

    await test.step("a guest's scores are a draft until they save from the summary", async () => {
      await dragSlider(findTrackSlider(friendPage, 'Closer'), 9);
      await expect.poll(() => getDraftValues(friend)).toEqual([8, 9]);
      await tapButton(hostPage, 'End party');
      await tapButton(hostPage.getByRole('dialog'), 'End party');
      await expect(findStat(friendPage, 'Room 8.5')).toBeVisible();
      expect((await friend.call(getAlbum, { params: album })).myRating).toBeNull();

      await tapButton(friendPage, 'Save my rating');
      await expect(findText(friendPage, 'Rating saved')).toBeVisible();
      expect((await friend.call(getAlbum, { params: album })).myRating).toMatchObject({ score: 8.5 });
      expect(await getDraftValues(friend)).toEqual([]);
    });
  },
);

test(
  'a guest who loses the network comes back on the current track',
  { tag: ['@check10', '@party'] },
  async ({ world, openApp }) => {
    const [guest, album] = [await world.listener(), await world.album()];
    const { host, path } = await hostPartyFor(world, album, [guest]);
    await host.sendMessage('track', { trackId: album.trackIds[0] });
    const page = await openApp(guest, path);
    await dragSlider(findSlider(page, 0), 8);

    await page.context().setOffline(true);
    await expect(findText(page, /^Offline$/)).toBeVisible();
    await expect(page.getByRole('slider')).toHaveCount(0);
    await host.sendMessage('track', { trackId: album.trackIds[2] });
    await expect(findText(page, 'Track 1 of 4')).toBeVisible();
    await page.context().setOffline(false);

    await expect(findTrackSlider(page, 'Song 3')).toBeVisible();
    await expect(findButton(page, /^Song 1: room 8.0, you 8.0/)).toBeVisible();
  },
);

test(
  'the app reconnects by itself when only the socket drops',
  { tag: '@party' },
  async ({ world, openApp }) => {
    const [guest, album] = [await world.listener(), await world.album()];
    const { host, path } = await hostPartyFor(world, album, [guest]);
    await host.sendMessage('track', { trackId: album.trackIds[0] });
    const appConnection = new Promise((resolve) =>
      world.app.server.once('upgrade', (_request, connection) => resolve(connection)),
    );
    const page = await openApp(guest, path);
    await expect(findText(page, /^Live$/)).toBeVisible();

    (await appConnection).destroy();
    await host.sendMessage('track', { trackId: album.trackIds[1] });

    await expect(findTrackSlider(page, 'Song 2')).toBeVisible();
  },
);

test('a duel that starts during the party seals the room', { tag: '@party' }, async ({ world, openApp }) => {
  const [guest, album] = [await world.listener(), await world.album()];
  const { host, path } = await hostPartyFor(world, album, [guest]);
  const [trackId] = album.trackIds;
  await host.sendMessage('track', { trackId });
  await host.sendMessage('score', { trackId, value: 6.1 });
  const page = await openApp(guest, path);
  await expect(findStat(page, 'Room mean 6.1')).toBeVisible();

  await makeFriends(guest, host);
  await host.call(acceptDuel, {
    params: await guest.call(createDuel, { body: { opponentId: host.id, albumId: album.id } }),
  });
  await host.sendMessage('score', { trackId, value: 7.3 });

  await expect(findText(page, 'Sealed until you lock in')).toBeVisible();
  await expect(page.getByText(/6\.1|7\.3/)).toHaveCount(0);
});

test(
  'the banner leads back to the room until the guest leaves',
  { tag: '@party' },
  async ({ world, openApp }) => {
    const [guest, album] = [await world.listener(), await world.album()];
    const { host } = await hostPartyFor(world, album, [guest]);
    const page = await openApp(guest, '/search');

    await tapButton(page, /^Back to the party/);
    await tapButton(page, 'Leave party');
    await tapButton(page.getByRole('dialog'), 'Leave party');

    await expect(page.getByRole('searchbox')).toBeVisible();
    await expect(findButton(page, /^Back to the party/)).toBeHidden();
    expect(await host.fetchRoom()).toMatchObject({ participantCount: 1 });
  },
);

test(
  'a release party scheduled in the console is open to everyone until it is deleted',
  { tag: '@party' },
  async ({ world, openApp, openConsole }) => {
    await world.album({ title: 'Midnight Premiere' });
    const consolePage = await openConsole('/release-parties/create');
    const row = consolePage.getByRole('row', { name: /Midnight Premiere/ });
    await selectAlbum(consolePage, 'Midnight Premiere');
    await consolePage.getByLabel('Start').fill('2027-03-05T20:00');
    await consolePage.getByRole('button', { name: 'Save' }).click();
    await row.getByRole('link', { name: 'Edit' }).click();
    await consolePage.getByLabel("Host's handle").fill('cratedigger');
    await consolePage.getByRole('button', { name: 'Save' }).click();
    await expect(row).toContainText(/Mar 5, 2027, 8:00\sPM.*cratedigger/);

    const page = await openApp(await world.listener());
    await tapButton(page, /^Midnight Premiere Release party/);
    await expect(findText(page, '1 in the room')).toBeVisible();

    await row.getByRole('button', { name: 'Delete' }).click();
    await consolePage.getByRole('button', { name: 'Confirm' }).click();
    await expect(findText(page, "We couldn't find that party.")).toBeVisible();
  },
);
