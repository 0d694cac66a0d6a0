/** Reading and changing my account. */
import { getMe, updateMe } from '@runback/core/api/account';
import { seasonAt } from '@runback/core/calendar';
import type { Feature } from '../feature';
import { changeMe, readMe } from './users';

export const accountFeature: Feature = ({ db, firstMonday, handle }) => {
  handle(getMe, ({ viewer }) => readMe(db, viewer));

  handle(updateMe, async ({ viewer, body, now }) => {
    await changeMe(db, viewer, body, seasonAt(firstMonday, now));
    return readMe(db, viewer);
  });
};
