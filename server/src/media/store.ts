/** Media files, named by their content. What a file is follows from its bytes, never from its name. */
import { hash, randomUUID } from 'node:crypto';
import { rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromBuffer } from 'file-type';
import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';
import { badInput } from '../http/refusal';

const IMAGE_TYPES = ['jpg', 'png', 'webp'];
const AUDIO_TYPES = ['mp3', 'm4a', 'aac', 'wav'];
const FORMAT_NAMES = { image: 'a JPEG, PNG or WebP image', audio: 'MP3, M4A, AAC or WAV audio' };
const MEDIA_PATH_PATTERN = /^\/media\/([0-9a-f]{40}\.(\w+))$/;
const LONGEST_SIDE = 1200;
const MAX_PIXELS = 50_000_000;

// Each image passes through once, so libvips' cache would only hold on to memory.
sharp.cache(false);

export type MediaKind = 'image' | 'audio';

export interface StoredMedia {
  path: string;
  kind: MediaKind;
}

function getMediaKind(extension: string): MediaKind | undefined {
  if (IMAGE_TYPES.includes(extension)) return 'image';
  return AUDIO_TYPES.includes(extension) ? 'audio' : undefined;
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

/** A file signature is not enough: the container must also describe audio of some length. */
async function validateAudio(bytes: Buffer): Promise<void> {
  const metadata = await parseBuffer(bytes, undefined, { duration: true, skipCovers: true }).catch(
    () => null,
  );
  if (!metadata?.format.duration) throw badInput('That audio file is damaged or empty.', 'bad_media');
}

/** Whether `path` was returned by `storeMedia` for a file of this `kind`. */
export async function isStoredMedia(mediaDir: string, path: string, kind: MediaKind): Promise<boolean> {
  const [, name, extension] = MEDIA_PATH_PATTERN.exec(path) ?? [];
  if (!name || !extension || getMediaKind(extension) !== kind) return false;
  return (await stat(join(mediaDir, name)).catch(() => null)) !== null;
}

export async function storeMedia(
  mediaDir: string,
  upload: Buffer,
  expectedKind?: MediaKind,
): Promise<StoredMedia> {
  const extension = (await fileTypeFromBuffer(upload))?.ext ?? '';
  const kind = getMediaKind(extension);
  if (expectedKind && kind !== expectedKind)
    throw badInput(`That file is not ${FORMAT_NAMES[expectedKind]}.`, 'bad_media');
  if (!kind) throw badInput(`Send ${FORMAT_NAMES.image}, or ${FORMAT_NAMES.audio}.`, 'bad_media');
  if (kind === 'audio') await validateAudio(upload);

  const bytes = kind === 'image' ? await cleanImage(upload) : upload;
  const name = `${hash('sha256', bytes).slice(0, 40)}.${extension}`;

  // Clients cache a name for good, so it must never be seen half written.
  const partial = join(mediaDir, `.${randomUUID()}`);
  await writeFile(partial, bytes);
  await rename(partial, join(mediaDir, name));
  return { path: `/media/${name}`, kind };
}
