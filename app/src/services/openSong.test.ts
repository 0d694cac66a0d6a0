import { songLinks } from '@runback/core/musicServices';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { openSong } from './openSong';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const links = songLinks('spotify', 'Wrench & Ratchet', 'What?');

beforeEach(() => jest.clearAllMocks());

test('a song opens in the installed app, and not in the browser', async () => {
  await openSong(links);

  expect(openURL).toHaveBeenCalledWith('spotify:search:Wrench%20%26%20Ratchet%20What%3F');
  expect(openBrowserAsync).not.toHaveBeenCalled();
});

test('a song opens in the browser when the app is not installed', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found to handle the intent'));
  await openSong(links);

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://open.spotify.com/search/Wrench%20%26%20Ratchet%20What%3F',
  );
});
