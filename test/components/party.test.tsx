import { getAlbum, search } from '@runback/core/api/catalogue';
import { createParty } from '@runback/core/api/parties';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createMemoryBroadcaster } from './memoryBroadcaster';
import { getSampleUser, renderApp } from './renderApp';

const OTHER_PERSON = {
  id: '00000000-0000-4000-8000-000000000001',
  handle: 'otherguest',
  avatarUrl: null,
  isPro: false,
  crown: null,
  streak: 0,
};

// Drafts sync and the platforms run concurrently, so each uses its own album.
const ALBUM_TITLE = Platform.OS === 'ios' ? 'Low Orbit' : 'Bone Deep';

async function createHostedParty() {
  const user = getSampleUser('lowpass');
  const [{ id }] = (await user.call(search, { query: { q: ALBUM_TITLE } })).albums;
  const { tracks } = await user.call(getAlbum, { params: { id } });
  return { user, tracks, party: await user.call(createParty, { body: { albumId: id } }) };
}

/** The server supplies the party and its album, and the broadcaster supplies the room. */
async function renderRoom({ isHost = false } = {}) {
  const { user, tracks, party } = await createHostedParty();
  const host = isHost ? party.host : OTHER_PERSON;
  const broadcaster = createMemoryBroadcaster({ host, appUser: party.host });
  await renderApp(`/parties/${party.id}`, {
    user,
    services: { openPartyChannel: broadcaster.openPartyChannel },
  });
  await screen.findByText("Who's here");
  const sendAsHost = (event, message) => act(async () => broadcaster.receiveMessage(host, event, message));
  return { broadcaster, tracks, sendAsHost };
}

test('the host starts the party from the lobby', async () => {
  const { tracks } = await renderRoom({ isHost: true });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Start the party', disabled: false }));

  expect(await screen.findByRole('slider', { name: tracks[0].title })).toBeOnTheScreen();
});

test('the host can return to the previous track', async () => {
  const { tracks, sendAsHost } = await renderRoom({ isHost: true });
  await sendAsHost('track', { trackId: tracks[1].id });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Previous track' }));

  expect(await screen.findByRole('slider', { name: tracks[0].title })).toBeOnTheScreen();
});

test("a guest sees the room's mean and none of the host's controls", async () => {
  const { tracks, sendAsHost } = await renderRoom();
  await sendAsHost('track', { trackId: tracks[0].id });
  await fireEventAsync.press(
    await screen.findByRole('button', { name: `Type a score for ${tracks[0].title}` }),
  );
  await fireEventAsync.changeText(await screen.findByLabelText('Score'), '6');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Set score' }));

  await sendAsHost('score', { trackId: tracks[0].id, value: 9 });

  expect(await screen.findByLabelText('Room mean 7.5')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Next track' })).toBeNull();
});

test('a score set while disconnected reaches the room after the host has moved on', async () => {
  const { broadcaster, tracks, sendAsHost } = await renderRoom();
  await sendAsHost('track', { trackId: tracks[0].id });
  const slider = await screen.findByRole('slider', { name: tracks[0].title });
  await act(async () => broadcaster.disconnectApp());
  await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  const expectedMean = slider.props['aria-valuenow'] / 10;

  await sendAsHost('track', { trackId: tracks[1].id });
  await act(async () => broadcaster.reconnectApp());

  await waitFor(() =>
    expect(broadcaster.getRoom().results.trackMeans).toContainEqual({
      trackId: tracks[0].id,
      mean: expectedMean,
      count: 1,
    }),
  );
});

test('the end of the party shows its summary', async () => {
  const { tracks, sendAsHost } = await renderRoom();
  await sendAsHost('score', { trackId: tracks[0].id, value: 9 });

  await sendAsHost('end');

  expect(await screen.findByLabelText('Room 9.0')).toBeOnTheScreen();
});

test('the invite screen shows the code and the friends', async () => {
  const { user, party } = await createHostedParty();

  await renderApp(`/parties/${party.id}/invite`, { user });

  expect(await screen.findByText(party.invite.code)).toBeOnTheScreen();
  expect(await screen.findAllByRole('button', { name: /^Invite \w+$/ })).not.toHaveLength(0);
});

test("a typed code leads to the party's preview", async () => {
  const { party } = await createHostedParty();
  await renderApp('/join');
  const codeField = await screen.findByLabelText('Party code or link');

  await fireEventAsync.changeText(codeField, party.invite.code.toLowerCase());
  await fireEventAsync(codeField, 'submitEditing');

  expect(await screen.findByRole('button', { name: 'Join the party' })).toBeOnTheScreen();
});
