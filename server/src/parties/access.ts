/** Who may enter a party and who hosts it. The SQL fragments need a `parties` row in scope. */
import type { PartyState } from '@runback/core/party';
import type { AlbumStatus } from '@runback/core/quota';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { first, type Sql } from '../db/query';
import { notAllowed, orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { isBlockedEitherWay } from '../people/blocks';
import { RatingBarred } from '../ratings/allowance';

/** After the host's account is deleted, the earliest participant hosts. In a release party that must be an editor. */
export const currentHostId: Sql<string | null> = sql`coalesce(parties.host_id, (
  select successor.id from party_members member join users successor on successor.id = member.user_id
  where member.party_id = parties.id and member.joined_at is not null and (successor.is_editor or not parties.is_release)
  order by member.joined_at, member.user_id limit 1))`;

export const participantCount: Sql<number> = sql`(select count(joined_at) from party_members where party_id = parties.id)`;

export function hasJoined(userId: string): Sql<boolean> {
  return sql`exists (select from party_members member
    where member.party_id = parties.id and member.user_id = ${userId} and member.joined_at is not null)`;
}

export function isBlockedFromParty(userId: string | Sql): Sql<boolean> {
  return sql`(not parties.is_release and ${isBlockedEitherWay(userId, currentHostId)})`;
}

export function isAdmitted(userId: string | Sql): Sql<boolean> {
  return sql`(parties.is_release or (not ${isBlockedFromParty(userId)}
    and exists (select from party_members member where member.party_id = parties.id and member.user_id = ${userId})))`;
}

export function isVaultLocked(userId: string | Sql): Sql<boolean> {
  return sql`((select album.status = 'vault' from albums album where album.id = parties.album_id)
    and not (select account.is_pro from users account where account.id = ${userId}))`;
}

export interface PartyAccess {
  id: string;
  albumId: string;
  albumStatus: AlbumStatus;
  state: PartyState;
  startsAt: Date;
  isRelease: boolean;
  isHost: boolean;
  hasJoined: boolean;
}

/** Rejects with 404 unless `viewer` is admitted, and with `pro_required` for a vault album without Pro. */
export async function requirePartyAccess(db: Db, viewer: Viewer, partyId: string): Promise<PartyAccess> {
  const row = await first<PartyAccess & { isLocked: boolean }>(
    db,
    sql`select parties.id, album_id as "albumId", albums.status as "albumStatus", state, starts_at as "startsAt",
        is_release as "isRelease", ${currentHostId} is not distinct from ${viewer.id} as "isHost",
        ${hasJoined(viewer.id)} as "hasJoined", ${isVaultLocked(viewer.id)} as "isLocked"
      from parties join albums on albums.id = album_id where parties.id = ${partyId} and ${isAdmitted(viewer.id)}`,
  );
  const { isLocked, ...access } = orNotFound(row, 'party');
  if (isLocked) throw new RatingBarred('pro_required');
  return access;
}

export function requireHost({ isHost }: PartyAccess): void {
  if (!isHost) throw notAllowed('host_only', 'Only the host can do that.');
}

export function requireNotEnded({ state }: PartyAccess): void {
  if (state === 'ended') throw wrongState('party_ended', 'This party has ended.');
}
