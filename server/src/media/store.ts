/** Media files, named by their content. What a file is follows from its bytes, never from its name. */
import { hash, randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { badInput } from '../http/refusal';

const IMAGE_TYPES = ['jpg', 'png', 'webp'];
const AUDIO_TYPES = ['mp3', 'm4a', 'aac', 'wav'];
const LONGEST_SIDE = 1200;
const MAX_PIXELS = 50_000_000;

// Each image passes through once, so libvips' cache would only hold on to memory.
sharp.cache(false);

export interface StoredMedia {
  path: string;
  kind: 'image' | 'audio';
}

/** Encoding it again proves that it is an image, and drops its metadata, location included. */
async function cleanImage(bytes: Buffer): Promise<Buffer> {
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toBuffer();
  } catch {
    throw badInput('That image is damaged, or larger than 50 megapixels.', 'bad_media');
  }
}

export async function storeMedia(mediaDir: string, upload: Buffer): Promise<StoredMedia> {
  const extension = (await fileTypeFromBuffer(upload))?.ext ?? '';
  const isImage = IMAGE_TYPES.includes(extension);
  if (!isImage && !AUDIO_TYPES.includes(extension)) {
    throw badInput('Send a JPEG, PNG or WebP image, or MP3, M4A, AAC or WAV audio.', 'bad_media');
  }
  const bytes = isImage ? await cleanImage(upload) : upload;
  const name = `${hash('sha256', bytes).slice(0, 40)}.${extension}`;

  // Clients cache a name for good, so it must never be seen half written.
  const partial = join(mediaDir, `.${randomUUID()}`);
  await writeFile(partial, bytes);
  await rename(partial, join(mediaDir, name));
  return { path: `/media/${name}`, kind: isImage ? 'image' : 'audio' };
}
