import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { systemSharing } from './systemSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = { name: 'ratings.csv', mimeType: 'text/csv' };

test('a temporary file is written to the cache directory', async () => {
  const content = Uint8Array.of(0, 128, 255);

  const { uri } = systemSharing.writeTemporaryFile({ name: 'story.png', mimeType: 'image/png', content });

  expect(uri).toBe(new File(Paths.cache, 'story.png').uri);
  expect(await new File(uri).bytes()).toEqual(content);
});

test('a temporary file replaces a longer one with the same name', async () => {
  systemSharing.writeTemporaryFile({ ...CSV_FILE, content: 'the first, longer content' });

  const { uri } = systemSharing.writeTemporaryFile({ ...CSV_FILE, content: 'second' });

  expect(await new File(uri).text()).toBe('second');
});

test('a file reaches the share sheet with its MIME type', async () => {
  await systemSharing.shareFile({ ...CSV_FILE, uri: 'file:///cache/ratings.csv' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/ratings.csv', { mimeType: 'text/csv' });
});

test('text reaches the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await systemSharing.shareText('Join me');

  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});
