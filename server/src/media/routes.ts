/** Uploading covers, avatars and previews, and serving them. */
import { mkdir } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import serveStatic from '@fastify/static';
import { MAX_UPLOAD_BYTES, uploadMedia } from '@runback/core/api/system';
import type { FastifyRequest } from 'fastify';
import { isEditor } from '../auth/sessions';
import type { Feature } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { badInput, Refusal } from '../http/refusal';
import { type MediaKind, storeMedia } from './store';

const MEDIA_KINDS: MediaKind[] = ['image', 'audio'];

async function readUpload(request: FastifyRequest): Promise<{ bytes: Buffer; mimeType: string }> {
  try {
    const file = await request.file();
    if (file) return { bytes: await file.toBuffer(), mimeType: file.mimetype };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new Refusal(413, 'too_large', 'A file can be at most 10 MB.');
    }
  }
  throw badInput('Send one file as multipart/form-data.');
}

export const mediaFeature: Feature = async ({ app, db, pool, settings, handle }) => {
  const limitUploads = hourlyLimit(pool, 'uploads', 60);
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  await app.register(multipart, { limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, parts: 10 } });
  await app.register(serveStatic, {
    root: settings.MEDIA_DIR,
    prefix: '/media/',
    immutable: true,
    maxAge: '365d',
    index: false,
    dotfiles: 'ignore',
  });

  handle(uploadMedia, async ({ viewer, request }) => {
    if (!(await isEditor(db, viewer.id))) await limitUploads(viewer.id);
    const { bytes, mimeType } = await readUpload(request);
    const declaredKind = MEDIA_KINDS.find((kind) => mimeType.startsWith(`${kind}/`));
    const stored = await storeMedia(settings.MEDIA_DIR, bytes, declaredKind);
    return { ...stored, url: settings.PUBLIC_URL + stored.path };
  });
};
