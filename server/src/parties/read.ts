/** The replies of the party routes. */
import type { ListedParty, Party } from '@runback/core/api/parties';
import { sql } from 'kysely';
import type { Session } from '../auth/sessions';
import type { Db } from '../db/connect';
import { all, first, type Sql } from '../db/query';
import { albumJson, jsonRow, personColumns } from '../db/shapes';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';
import { currentHostId, hasJoined, isBlockedFromParty, participantCount, requirePartyAccess } from './access';
import { readRestrictions, readUnrestrictedRoom, restrictRoom } from './room';

export const JOIN_LINK_PATH = 'join';

const MAX_LISTED_OWN_PARTIES = 20;
const MAX_LISTED_RELEASE_PARTIES = 10;

export function selectListedParties(viewer: Viewer, extraColumns: Sql[] = []): Sql<ListedParty> {
  const host = sql`select ${personColumns('host', viewer.now)} from users host
    where host.id = ${currentHostId} and not ${isBlockedEitherWay(viewer.id, sql`host.id`)}`;
  const columns = sql`parties.id, ${albumJson('parties.album_id')} as album, ${jsonRow(host)} as host,
    is_release as "isRelease", state, starts_at as "startsAt", ${participantCount} as "participantCount",
    ${hasJoined(viewer.id)} as "hasJoined"`;
  return sql`select ${sql.join([columns, ...extraColumns])} from parties`;
}

export function readOpenParties(db: Db, viewer: Viewer): Promise<ListedParty[]> {
  const ownIds = sql`select id from parties join party_members on party_id = id
    where user_id = ${viewer.id} and state <> 'ended'
    order by joined_at desc nulls last, starts_at desc limit ${sql.lit(MAX_LISTED_OWN_PARTIES)}`;
  const releaseIds = sql`select id from parties where is_release and state <> 'ended'
    order by last_active_at limit ${sql.lit(MAX_LISTED_RELEASE_PARTIES)}`;
  return all<ListedParty>(
    db,
    sql`${selectListedParties(viewer)}
      where id = any(array(${ownIds}) || array(${releaseIds})) and not ${isBlockedFromParty(viewer.id)}
      order by is_release, starts_at, id`,
  );
}

export async function readPartyByCode(db: Db, viewer: Viewer, code: string): Promise<ListedParty> {
  const party = await first<ListedParty>(
    db,
    sql`${selectListedParties(viewer)} where code = ${code} and not ${isBlockedFromParty(viewer.id)}`,
  );
  return orNotFound(party, 'party');
}

export async function readParty(
  db: Db,
  { viewer, session }: { viewer: Viewer; session: Session },
  partyId: string,
  publicUrl: string,
): Promise<Party> {
  const { now } = viewer;
  const { isHost, isRelease } = await requirePartyAccess(db, viewer, partyId);
  const invitedFriendIds = sql`array(select friend_id from friends join party_members member on member.user_id = friend_id
    where friends.user_id = ${viewer.id} and member.party_id = parties.id order by friend_id) as "memberIds"`;
  const row = await first<ListedParty & { code: string; memberIds: string[] }>(
    db,
    sql`${selectListedParties(viewer, [sql`code`, invitedFriendIds])} where id = ${partyId}`,
  );
  const { code, memberIds, ...party } = orNotFound(row, 'party');
  const room = orNotFound(await readUnrestrictedRoom(db, partyId, now), 'party');
  const [restrictions] = await readRestrictions(db, { partyId, room, tokenHashes: [session.tokenHash], now });

  return {
    ...party,
    room: restrictRoom(room, orNotFound(restrictions, 'party')),
    invite: isHost || isRelease ? { code, url: `${publicUrl}/${JOIN_LINK_PATH}/${code}`, memberIds } : null,
  };
}
