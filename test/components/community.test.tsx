import { listPopularAlbums, search } from '@runback/core/api/catalogue';
import { listUserLists } from '@runback/core/api/lists';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getSampleUser, renderApp } from './renderApp';

const user = getSampleUser();

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test('a thread opens from the discussion, and its reply form counts code points', async () => {
  const [album] = await user.call(listPopularAlbums, {});
  await renderApp(`/albums/${album.id}/discussion`);
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Threads' }));
  await pressButton(/1 reply/);
  await pressButton(/^Reply to /);

  await fireEventAsync.changeText(await screen.findByLabelText('Your reply'), '🔥🔥');

  expect(screen.getByText('2 / 2,000')).toBeOnTheScreen();
});

test.each([
  ['review', 'Your review'],
  ['new-thread', 'Your thread'],
])('leaving the %s form with unsent text asks first', async (path, label) => {
  const [album] = await user.call(listPopularAlbums, {});
  await renderApp(`/albums/${album.id}/${path}`);
  await fireEventAsync.changeText(await screen.findByLabelText(label), 'Unsent');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the profile opens the taste page', async () => {
  await renderApp('/profile');
  await fireEventAsync.press(await screen.findByText('Full taste profile'));
  expect(await screen.findByText('Top artists')).toBeOnTheScreen();
});

test("a screen reader's action moves an album up a ranked list", async () => {
  const { items } = await user.call(listUserLists, { params: user, query: {} });
  await renderApp(`/lists/${items.find(({ kind }) => kind === 'ranked').id}`);
  await fireEventAsync.press(await screen.findByLabelText('Edit list'));
  const row = await screen.findByLabelText(/Number 2$/);

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'up' } });

  expect(row).toHaveAccessibleName(/Number 1$/);
});

test("a screen reader's action moves an album to a tier and announces it", async () => {
  const { artists } = await user.call(search, { query: { q: 'umber' } });
  await renderApp(`/artists/${artists[0].id}/tier-list`);
  const row = await screen.findByLabelText('Kiln, Not ranked yet');

  await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'moveToA' } });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Kiln, A tier, Number 1');
});

test('a new list cannot be saved without a title', async () => {
  await renderApp(`/people/${user.id}/lists`);
  await pressButton('New list');
  await fireEventAsync.press(await screen.findByText('Albums sorted from S to D'));
  await pressButton('Save list');
  expect(await screen.findByText('Give the list a title')).toBeOnTheScreen();
});
