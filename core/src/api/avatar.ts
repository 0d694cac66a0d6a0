/** The signed-in user's profile picture. */
import { z } from 'zod';
import { route } from './route';
import { mediaPath } from './shapes';

/** The width and height of a stored avatar, in pixels. */
export const AVATAR_SIZE = 512;

export const setAvatar = route({
  method: 'PUT',
  path: '/me/avatar',
  summary: 'Replace my avatar',
  body: z.object({ image: z.base64().describe('A JPEG, PNG or WebP image. The request is at most 1 MB') }),
  reply: z.object({ avatarUrl: mediaPath }),
});

export const deleteAvatar = route({ method: 'DELETE', path: '/me/avatar', summary: 'Remove my avatar' });
