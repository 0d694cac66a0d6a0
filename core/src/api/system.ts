/** Health and media. */
import { z } from 'zod';
import { route } from './route';
import { mediaPath } from './shapes';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

export const getHealth = route({
  method: 'GET',
  path: '/health',
  summary: '200 once the database answers',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});

export const uploadMedia = route({
  method: 'POST',
  path: '/media',
  summary: 'Store one image or audio file, sent as multipart/form-data',
  reply: z.object({ url: z.url(), path: mediaPath, kind: z.enum(['image', 'audio']) }),
});
