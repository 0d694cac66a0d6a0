import { acceptDuel, createDuel } from '@runback/core/api/duels';
import { inviteToParty } from '@runback/core/api/parties';
import { MAX_SMALL_ROOM_SIZE } from '@runback/core/party';
import { dragSlider, findSlider } from '../harness/appActions';
import { findButton, findText, tapButton } from '../harness/appPage';
import { getSampleAlbum, getSampleUser } from '../harness/browserTest';
import { test } from '../harness/console';
import { connectToParty, joinRoom } from '../harness/partyClient';
import { hostPartyFor } from '../harness/partyPages';
import { captureScreen } from '../harness/screenshots';
import { makeFriends } from '../harness/world';

const LONG_TITLE =
  '夜明けのカセット: The Extraordinarily Long and Winding Account of One Summer Spent Upstairs';

test('hosting a party', async ({ world, openApp }) => {
  const album = await getSampleAlbum(world, 'Four Corners');
  const guestUsers = [await getSampleUser(world, 'lowpass'), await getSampleUser(world, 'snarehead')];
  const { party, host, path } = await hostPartyFor(world, album, guestUsers);
  for (const friend of [guestUsers[0], await getSampleUser(world, 'subwoofer_sue')])
    await makeFriends(host, friend);
  const guests = await Promise.all(guestUsers.map((user) => joinRoom(world, party.id, user)));

  const page = await openApp(host, path);
  await findText(page, "Who's here").waitFor();
  await captureScreen(page, 'party-lobby');
  await tapButton(page, 'Invite friends');
  await captureScreen(page, 'party-invite');
  await tapButton(page, 'Back');

  for (const [trackIndex, trackId] of album.trackIds.entries()) {
    await host.sendMessage('track', { trackId });
    await findText(page, `Track ${trackIndex + 1} of`).waitFor();
    for (const [index, guest] of guests.entries())
      await guest.sendMessage('score', { trackId, value: 9.5 - trackIndex - index });
    await dragSlider(findSlider(page, 0), 7 + trackIndex / 2);
    if (trackIndex === 2) await captureScreen(page, 'party-live');
  }
  await page.context().setOffline(true);
  await findText(page, 'Scoring is paused').waitFor();
  await captureScreen(page, 'party-offline');
  await page.context().setOffline(false);
  await tapButton(page, 'End party');
  await captureScreen(page, 'party-end-confirmation');
  await tapButton(page.getByRole('dialog'), 'End party');
  await findText(page, "That's a wrap").waitFor();
  await captureScreen(page, 'party-summary');
});

test('ways into a party', async ({ world, openApp }) => {
  const user = await world.listener();
  const { party, host, code } = await hostPartyFor(world, await getSampleAlbum(world, 'Four Corners'), []);
  await makeFriends(host, user);
  await host.call(inviteToParty, { params: { id: party.id, userId: user.id } });
  const liveAlbum = await world.album({ title: LONG_TITLE });
  const liveParty = await hostPartyFor(world, liveAlbum, [user]);
  await liveParty.host.sendMessage('track', { trackId: liveAlbum.trackIds[0] });

  const page = await openApp(user);
  await findButton(page, /Release party/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'party-discover');
  await tapButton(page, /Release party/);
  await findText(page, '1 in the room').waitFor();
  await captureScreen(page, 'party-release-lobby');
  await tapButton(page, 'Back');
  await tapButton(page, 'Join with a code');
  await page.getByRole('textbox').fill('AAAAAAAA');
  await captureScreen(page, 'party-code');
  await page.getByRole('textbox').press('Enter');
  await findText(page, 'No party has that code').waitFor();
  await captureScreen(page, 'party-code-unknown');
  await tapButton(page, 'Enter a code');
  await page.getByRole('textbox').fill(code);
  await page.getByRole('textbox').press('Enter');
  await findButton(page, 'Join the party').waitFor();
  await captureScreen(page, 'party-join');
});

test('a large room, then sealed by a duel', async ({ world, openApp }) => {
  const album = await world.album({ title: LONG_TITLE, tracks: [LONG_TITLE, 'Second Song'] });
  const users = await Promise.all(Array.from({ length: MAX_SMALL_ROOM_SIZE + 2 }, () => world.listener()));
  const { party, host, path } = await hostPartyFor(world, album, users);
  const [player, ...others] = users;
  const [trackId] = album.trackIds;
  await host.sendMessage('track', { trackId });
  for (const [index, { token }] of others.entries())
    await (
      await connectToParty(world, party.id, token)
    ).sendMessage('score', { trackId, value: 6 + (index % 5) });

  const page = await openApp(player, path);
  await findText(page, /^Live$/).waitFor();
  await captureScreen(page, 'party-large');
  await makeFriends(player, host);
  const duel = await player.call(createDuel, { body: { opponentId: host.id, albumId: album.id } });
  await host.call(acceptDuel, { params: duel });
  await host.sendMessage('track', { trackId: album.trackIds[1] });
  await findText(page, 'Sealed until you lock in').waitFor();
  await captureScreen(page, 'party-sealed');
  await host.sendMessage('end');
  await findText(page, "That's a wrap").waitFor();
  await captureScreen(page, 'party-summary-sealed');
});

test('release parties in the console', async ({ openConsole }) => {
  const page = await openConsole('/release-parties');
  await page.getByText('Scheduled').waitFor();
  await page.screenshot({ path: '.local/screens/console/release-parties.png', animations: 'disabled' });
  await page.getByRole('link', { name: 'Schedule a party' }).click();
  await page.getByLabel("Host's handle").waitFor();
  await page.screenshot({ path: '.local/screens/console/release-party-create.png', animations: 'disabled' });
});
