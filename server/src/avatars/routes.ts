/** Replaces and removes the signed-in user's avatar. */
import { deleteAvatar, setAvatar } from '@runback/core/api/avatar';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { transact } from '../db/query';
import type { FeatureHost } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { notFound } from '../http/refusal';
import { deleteAvatarFile, encodeAvatar, writeAvatarFile } from './files';

/** Files change under this lock, so that concurrent requests cannot delete the current file or orphan one. */
async function lockAvatarOwner(tx: Db, userId: string): Promise<void> {
  if ((await lockUsers(tx, userId)) === 0) throw notFound('listener');
}

async function replaceAvatar(
  tx: Db,
  mediaDirectory: string,
  userId: string,
  avatarUrl: string | null,
): Promise<void> {
  const { previousUrl } = await tx
    .selectFrom('users')
    .select('avatar_url as previousUrl')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (previousUrl === avatarUrl) return;
  await tx.updateTable('users').set({ avatar_url: avatarUrl }).where('id', '=', userId).execute();
  await deleteAvatarFile(mediaDirectory, previousUrl);
}

export function registerAvatarRoutes({ db, pool, settings, handle }: FeatureHost): void {
  const limitUploads = hourlyLimit(pool, 'photo changes', 30);

  handle(setAvatar, async ({ viewer, body }) => {
    await limitUploads(viewer.id);
    const image = await encodeAvatar(Buffer.from(body.image, 'base64'));
    return transact(db, async (tx) => {
      await lockAvatarOwner(tx, viewer.id);
      const avatarUrl = await writeAvatarFile(settings.MEDIA_DIR, viewer.id, image);
      await replaceAvatar(tx, settings.MEDIA_DIR, viewer.id, avatarUrl);
      return { avatarUrl };
    });
  });

  handle(deleteAvatar, ({ viewer }) =>
    transact(db, async (tx) => {
      await lockAvatarOwner(tx, viewer.id);
      await replaceAvatar(tx, settings.MEDIA_DIR, viewer.id, null);
    }),
  );
}
