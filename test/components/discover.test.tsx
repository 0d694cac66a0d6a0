import { fireEventAsync, screen } from '@testing-library/react-native';
import { getSampleUser, renderApp } from './renderApp';

test('Discover shows the album of the week', async () => {
  await renderApp('/');
  expect(await screen.findByText(/^Two cities, one drum pattern/)).toBeOnTheScreen();
});

test('Notify in Coming soon opens its dialog', async () => {
  await renderApp('/coming-soon');
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Notify: Escape Velocity' }));
  expect(await screen.findByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
});

test('an empty list of new releases leads to the artists to follow', async () => {
  await renderApp('/new-releases', { user: getSampleUser('editor') });
  await screen.findByText('Nothing new lately');
  await fireEventAsync.press(screen.getByText('Follow artists'));
  expect(await screen.findAllByText('Follow')).not.toHaveLength(0);
});
