/** Reading, changing and deleting my account, and the server's public configuration. */
import { deleteMe, getMe, getServerConfig, updateMe } from '@runback/core/api/account';
import { seasonAt } from '@runback/core/calendar';
import { STORES } from '@runback/core/pro';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { deleteAccount } from './deleteAccount';
import { changeMe, readMe } from './users';

export const accountFeature: Feature = ({ db, settings, services, firstMonday, handle }) => {
  handle(getServerConfig, () =>
    Promise.resolve({
      hasAppleSignIn: services.appleId !== undefined,
      stores: STORES.filter((store) => services.purchaseVerifiers?.[store]),
      links: {
        terms: settings.TERMS_URL ?? null,
        privacy: settings.PRIVACY_URL ?? null,
        support: settings.SUPPORT_URL ?? null,
      },
    }),
  );

  handle(getMe, ({ viewer }) => readMe(db, viewer));

  handle(updateMe, async ({ viewer, body, now }) => {
    await changeMe(db, viewer, body, seasonAt(firstMonday, now));
    return readMe(db, viewer);
  });

  handle(deleteMe, ({ viewer }) => transact(db, (tx) => deleteAccount(tx, viewer, settings.MEDIA_DIR)));
};
