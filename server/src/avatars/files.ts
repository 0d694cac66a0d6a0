/** Avatar files. No two users share a file, and no cover does, so deleting one affects only its owner. */
import { createHash, randomUUID } from 'node:crypto';
import { rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { AVATAR_SIZE } from '@runback/core/api/avatar';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { badInput } from '../http/refusal';

const AVATAR_URL_PREFIX = '/media/avatar-';
const ACCEPTED_EXTENSIONS = ['jpg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 16_000_000;

/** Returns a square JPEG. Encoding drops all metadata, including the location. */
export async function encodeAvatar(upload: Buffer): Promise<Buffer> {
  const fileType = await fileTypeFromBuffer(upload).catch(() => undefined);
  if (!fileType || !ACCEPTED_EXTENSIONS.includes(fileType.ext))
    throw badInput('Choose a JPEG, PNG or WebP image.', 'bad_media');
  try {
    return await sharp(upload, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(AVATAR_SIZE, AVATAR_SIZE, { fit: 'cover' })
      .jpeg()
      .toBuffer();
  } catch {
    throw badInput('That image is damaged, or larger than 16 megapixels.', 'bad_media');
  }
}

/** Returns the media path, which is derived from `userId` and the content of `image`. */
export async function writeAvatarFile(
  mediaDirectory: string,
  userId: string,
  image: Buffer,
): Promise<string> {
  const digest = createHash('sha256').update(userId).update(image).digest('hex');
  const avatarUrl = `${AVATAR_URL_PREFIX}${digest.slice(0, 40)}.jpg`;

  // Media is served as immutable, so the file must appear atomically.
  const temporaryPath = join(mediaDirectory, `.${randomUUID()}`);
  await writeFile(temporaryPath, image);
  await rename(temporaryPath, join(mediaDirectory, basename(avatarUrl)));
  return avatarUrl;
}

/** `avatarUrl` is a value of `users.avatar_url`. Does nothing for `null` or for a file that is already gone. */
export async function deleteAvatarFile(mediaDirectory: string, avatarUrl: string | null): Promise<void> {
  if (avatarUrl?.startsWith(AVATAR_URL_PREFIX))
    await rm(join(mediaDirectory, basename(avatarUrl)), { force: true });
}
