/** Profiles, follows, blocks and invites. */
import * as api from '@runback/core/api/people';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { serveAppLink } from '../http/appLinkPage';
import { hourlyLimit } from '../http/hourlyLimit';
import { block } from './blocks';
import { follow } from './follows';
import { befriend, readInvite } from './invites';
import { readBlocked, readFollows, readFriends, readProfile } from './profiles';

export const peopleFeature: Feature = ({ app, db, pool, settings, handle }) => {
  const limitCodes = hourlyLimit(pool, 'invite codes', 200);
  const unlink = async (table: 'follows' | 'blocks', userId: string, targetId: string): Promise<void> => {
    await db.deleteFrom(table).where('user_id', '=', userId).where('target_id', '=', targetId).execute();
  };

  handle(api.getProfile, ({ viewer, params }) => readProfile(db, viewer, params.id));
  handle(api.listFollows, ({ viewer, params, query }) =>
    readFollows(db, viewer, params.id, query.side, query.cursor),
  );
  handle(api.listFriends, ({ viewer, query }) => readFriends(db, viewer, query.albumId, query.cursor));
  handle(api.listBlocked, ({ viewer, query }) => readBlocked(db, viewer, query.cursor));

  handle(api.followUser, ({ viewer, params }) => transact(db, (tx) => follow(tx, viewer, params.id)));
  handle(api.unfollowUser, ({ viewer, params }) => unlink('follows', viewer.id, params.id));
  handle(api.blockUser, ({ viewer, params }) => transact(db, (tx) => block(tx, viewer, params.id)));
  handle(api.unblockUser, ({ viewer, params }) => unlink('blocks', viewer.id, params.id));

  handle(api.getMyInvite, async ({ viewer }) => {
    const { code } = await db
      .selectFrom('users')
      .select('invite_code as code')
      .where('id', '=', viewer.id)
      .executeTakeFirstOrThrow();
    return { code, url: `${settings.PUBLIC_URL}/invite/${code}` };
  });
  handle(api.getInvite, async ({ viewer, params }) => {
    await limitCodes(viewer.id);
    return readInvite(db, viewer, params.code);
  });
  handle(api.acceptInvite, async ({ viewer, params }) => {
    await limitCodes(viewer.id);
    await transact(db, (tx) => befriend(tx, viewer, params.code));
  });
  serveAppLink(app, {
    path: 'invite',
    heading: 'A friend wants to duel you on Runback',
    place: 'Profile, Invite friends',
  });
};
