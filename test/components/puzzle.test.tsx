import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSampleUser, renderApp } from './renderApp';

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

test("Discover's card opens the daily puzzle at its coarsest grid", async () => {
  await renderApp('/');

  await pressButton(/^Daily puzzle/);

  expect(await screen.findByLabelText('Pixelated album cover, 4 by 4 blocks')).toBeOnTheScreen();
});

test('unlimited mode leads to the daily puzzle while that is unfinished', async () => {
  await renderApp('/puzzle/unlimited');

  await pressButton("Play today's puzzle");

  expect(await screen.findByText('Worth 30 XP')).toBeOnTheScreen();
});

test('giving up on the daily puzzle leads to an unlimited round', async () => {
  // Each platform uses its own account, because the two run concurrently and a day has one play.
  await renderApp('/puzzle', { user: getSampleUser(Platform.OS === 'ios' ? 'lowpass' : 'completist') });
  for (const guessNumber of [1, 2, 3, 4, 5]) {
    await pressButton('Skip');
    await screen.findByText(`Guess ${guessNumber + 1} of 6`);
  }

  await pressButton('Give up');
  await pressButton('Play unlimited');

  expect(await screen.findByText('Worth 5 XP')).toBeOnTheScreen();
});
