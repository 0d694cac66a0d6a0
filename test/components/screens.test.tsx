import { listPopularAlbums, listPopularArtists } from '@runback/core/api/catalogue';
import { listDuels } from '@runback/core/api/duels';
import { getMyInvite } from '@runback/core/api/people';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSampleUser, renderApp } from './renderApp';

const user = getSampleUser();
const rival = getSampleUser('lowpass');
const pathValues = { me: user.id, rival: rival.id };

beforeAll(async () => {
  const { items: finishedDuels, open: openDuels } = await user.call(listDuels, { query: {} });
  const rivalDuel = finishedDuels.find((duel) => duel.rival.id === rival.id);
  Object.assign(pathValues, {
    album: (await user.call(listPopularAlbums, {}))[0].id,
    artist: (await user.call(listPopularArtists, {}))[0].id,
    code: (await rival.call(getMyInvite, {})).code,
    duelAlbum: rivalDuel.album.id,
    finishedDuel: rivalDuel.id,
    openDuel: openDuels[0].id,
  });
});

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

test.each([
  ['/search', 'What are you listening to?'],
  ['/leagues/week', 'How XP and prizes work'],
  ['/leagues/season', 'Season 2'],
  ['/leagues/duels', 'Your move'],
  ['/activity', /challenged you to a duel/],
  ['/profile', 'Trophy cabinet'],
  ['/albums/:album', 'Track by track'],
  ['/albums/:album/rate', 'Save rating'],
  ['/artists/:artist', 'Discography'],
  ['/people/:me/ratings', /left this month/],
  ['/people/:rival', 'Challenge'],
  ['/people/:rival/ratings/:duelAlbum', 'Track by track'],
  ['/people/:me/follows/followers', 'Following'],
  ['/people/:me/trophies', 'Badges'],
  ['/comparison', /^You \d/],
  ['/import-export', 'Bring your spreadsheet'],
  ['/invite', 'Copy code'],
  ['/invite/:code', "You're friends"],
  ['/seasons', 'Season 1'],
  ['/seasons/1', 'See your recap'],
  ['/seasons/1/me', 'XP by day'],
  ['/crowns', 'The world'],
  ['/streaks', /^\d+ days$/],
  ['/new-duel', 'Pick a friend'],
  ['/new-duel?opponentId=:rival', 'Open book'],
  ['/duels/:openDuel', /Both scores are due/],
  ['/duels/:finishedDuel', 'Run it back'],
  ['/rivalries', /^You vs them/],
])('%s mounts with its data', async (pathPattern, expectedText) => {
  await renderApp(pathPattern.replace(/:(\w+)/g, (_, name) => pathValues[name]));

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('the sign-in screens mount', async () => {
  await renderApp('/', { user: null });
  await fireEventAsync.changeText(await screen.findByLabelText('E-mail'), `${Platform.OS}@runback.test`);
  await pressButton('Send me a code');

  expect(await screen.findByText('Check your mail')).toBeOnTheScreen();
});

test('the onboarding screens mount', async () => {
  await renderApp('/', { user: getSampleUser(`new_${Platform.OS}`) });
  await fireEventAsync.changeText(await screen.findByLabelText('Handle'), `new_${Platform.OS}`);
  await pressButton('Continue');

  expect(await screen.findByText('Who do you listen to?')).toBeOnTheScreen();
});
