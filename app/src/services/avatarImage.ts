/** Turns a photo from the library into an avatar upload. */
import { AVATAR_SIZE } from '@runback/core/api/avatar';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

/** Returns the photo's URI, or `null` when the user cancels. The system picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  });
  return assets?.[0]?.uri ?? null;
}

/** Returns the central square of the photo as a base64 JPEG. It is encoded from pixels, so it has no location. */
export async function createAvatarImage(photoUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  // The picker may report a size of 0, so the size is read from the decoded photo.
  const photo = await context.renderAsync();
  const side = Math.min(photo.width, photo.height);
  const avatar = await context
    .crop({
      originX: Math.floor((photo.width - side) / 2),
      originY: Math.floor((photo.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: AVATAR_SIZE, height: AVATAR_SIZE })
    .renderAsync();
  const { base64 } = await avatar.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });

  for (const nativeObject of [avatar, photo, context]) nativeObject.release();
  if (!base64) throw new Error('ImageRef.saveAsync returned no base64 data');
  return base64;
}
