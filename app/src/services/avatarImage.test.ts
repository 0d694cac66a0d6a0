import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createAvatarImage, pickPhoto } from './avatarImage';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test('cancelling the picker gives no photo', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto()).toBeNull();
});

test.each([
  [4032, 3024, { originX: 504, originY: 0, width: 3024, height: 3024 }],
  [300, 501, { originX: 0, originY: 100, width: 300, height: 300 }],
])('a %i × %i photo is cropped to its central square', async (width, height, expected) => {
  const image = { width, height, saveAsync: async () => ({ base64: 'AAAA' }), release: jest.fn() };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);

  await createAvatarImage('file:///photo.heic');

  expect(context.crop).toHaveBeenCalledWith(expected);
});
