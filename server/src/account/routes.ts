/** Reading and changing my account. */
import { getMe, getServerConfig, updateMe } from '@runback/core/api/account';
import { seasonAt } from '@runback/core/calendar';
import { STORES } from '@runback/core/pro';
import type { Feature } from '../feature';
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
};
