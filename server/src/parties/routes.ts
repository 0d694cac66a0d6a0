/** Listening parties and release parties. */
import * as api from '@runback/core/api/parties';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { serveAppLink } from '../http/appLinkPage';
import { hourlyLimit } from '../http/hourlyLimit';
import { requireNotEnded, requirePartyAccess } from './access';
import { endIdleParties } from './idleTimeout';
import { addParticipant, hostParty, inviteFriend, removeMember } from './membership';
import { JOIN_LINK_PATH, readOpenParties, readParty, readPartyByCode } from './read';
import {
  deleteReleaseParty,
  readReleaseParties,
  readReleaseParty,
  scheduleReleaseParty,
  updateReleaseParty,
} from './releaseParties';
import { servePartySocket } from './socket/servePartySocket';

export const partiesFeature: Feature = (featureHost) => {
  const { app, db, pool, settings, handle, whenDue } = featureHost;
  const { publishEvent } = servePartySocket(featureHost);
  const limitParties = hourlyLimit(pool, 'new parties', 30);
  const limitInvitations = hourlyLimit(pool, 'party invitations', 200);
  const limitCodes = hourlyLimit(pool, 'party codes', 200);

  handle(api.listParties, ({ viewer }) => readOpenParties(db, viewer));
  handle(api.getParty, ({ viewer, session, params }) =>
    readParty(db, { viewer, session }, params.id, settings.PUBLIC_URL),
  );

  handle(api.createParty, async ({ viewer, session, body }) => {
    await limitParties(viewer.id);
    const partyId = await transact(db, (tx) => hostParty(tx, viewer, body.albumId));
    return readParty(db, { viewer, session }, partyId, settings.PUBLIC_URL);
  });

  handle(api.inviteToParty, async ({ viewer, params }) => {
    await limitInvitations(viewer.id);
    await transact(db, (tx) => inviteFriend(tx, viewer, params.id, params.userId));
  });

  handle(api.leaveParty, async ({ viewer, params }) => {
    if (await removeMember(db, viewer, params.id)) publishEvent(params.id, 'join');
  });

  handle(api.getPartyByCode, async ({ viewer, params }) => {
    await limitCodes(viewer.id);
    return readPartyByCode(db, viewer, params.code);
  });

  handle(api.joinPartyByCode, async ({ viewer, session, params }) => {
    await limitCodes(viewer.id);
    const { id } = await readPartyByCode(db, viewer, params.code);
    await transact(db, async (tx) => {
      await addParticipant(tx, viewer, id);
      // Access depends on the membership, so it is checked second. A refusal rolls the membership back.
      requireNotEnded(await requirePartyAccess(tx, viewer, id));
    });
    publishEvent(id, 'join');
    return readParty(db, { viewer, session }, id, settings.PUBLIC_URL);
  });

  serveAppLink(app, {
    path: JOIN_LINK_PATH,
    heading: 'Join a listening party on Runback',
    place: 'Discover, Join with a code',
  });

  handle(api.listReleaseParties, ({ viewer, query }) => readReleaseParties(db, viewer, query.cursor));
  handle(api.getReleaseParty, ({ viewer, params }) => readReleaseParty(db, viewer, params.id));
  handle(api.scheduleReleaseParty, ({ viewer, body }) => scheduleReleaseParty(db, viewer, body));

  handle(api.updateReleaseParty, async ({ viewer, params, body }) => {
    const party = await updateReleaseParty(db, viewer, params.id, body);
    publishEvent(party.id, 'join');
    return party;
  });

  handle(api.deleteReleaseParty, async ({ params }) => {
    await deleteReleaseParty(db, params.id);
    publishEvent(params.id, 'end');
  });

  whenDue(async (now) => {
    for (const partyId of await endIdleParties(db, now)) publishEvent(partyId, 'end');
  });
};
