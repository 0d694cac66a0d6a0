import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: 12, arrayBuffer: async () => `bytes of ${uri}` })),
}));

test('a cancelled picker resolves with null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile()).toBeNull();
});

test('size and content come from the cached copy, because a provider may report no size', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'ratings.csv', uri: 'file:///cache/1.csv' }],
  });
  const file = await documentPicker.pickFile();

  expect(file).toMatchObject({ name: 'ratings.csv', sizeBytes: 12 });
  expect(await file.readBytes()).toBe('bytes of file:///cache/1.csv');
});
