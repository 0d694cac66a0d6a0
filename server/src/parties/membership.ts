/** Hosting, inviting, joining and leaving. */
import type { AlbumStatus } from '@runback/core/quota';
import { sql } from 'kysely';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first, one } from '../db/query';
import { notAllowed, orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { lockPair } from '../people/blocks';
import { areFriends } from '../people/follows';
import { newJoinCode } from '../people/invites';
import { RatingBarred } from '../ratings/allowance';
import { isVaultLocked, requireHost, requireNotEnded, requirePartyAccess } from './access';
import { buildActivityUpdate } from './idleTimeout';

/** Idempotent. Only a first join resets the idle timeout, so reconnecting clients do not keep a party open. */
export async function addParticipant(db: Db, { id, now }: Viewer, partyId: string): Promise<void> {
  await sql`with joined as (
      insert into party_members (party_id, user_id, joined_at) values (${partyId}, ${id}, ${now})
      on conflict (party_id, user_id) do update set joined_at = excluded.joined_at where party_members.joined_at is null
      returning party_id
    ) ${buildActivityUpdate(sql`(select party_id from joined)`, now)}`.execute(db);
}

/** Returns the party's ID. The quota does not apply, because a party writes only drafts. */
export async function hostParty(tx: Db, viewer: Viewer, albumId: string): Promise<string> {
  await lockUsers(tx, viewer.id);
  const row = await first<{ status: AlbumStatus; isPro: boolean; openPartyId: string | null }>(
    tx,
    sql`select status, (select is_pro from users where id = ${viewer.id}) as "isPro",
        (select id from parties where host_id = ${viewer.id} and album_id = albums.id
          and not is_release and state <> 'ended') as "openPartyId"
      from albums where id = ${albumId}`,
  );
  const { status, isPro, openPartyId } = orNotFound(row, 'album');
  if (status === 'announced') throw new RatingBarred('not_released');
  if (status === 'vault' && !isPro) throw new RatingBarred('pro_required');
  if (openPartyId) return openPartyId;

  const { id } = await tx
    .insertInto('parties')
    .values({
      album_id: albumId,
      host_id: viewer.id,
      is_release: false,
      code: newJoinCode(),
      starts_at: viewer.now,
      last_active_at: viewer.now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await addParticipant(tx, viewer, id);
  return id;
}

export async function inviteFriend(tx: Db, viewer: Viewer, partyId: string, friendId: string): Promise<void> {
  const party = await requirePartyAccess(tx, viewer, partyId);
  if (!party.isRelease) requireHost(party);
  requireNotEnded(party);

  await lockPair(tx, viewer, friendId);
  const { isFriend, isLocked } = await one<{ isFriend: boolean; isLocked: boolean }>(
    tx,
    sql`select ${areFriends(viewer.id, friendId)} as "isFriend", ${isVaultLocked(friendId)} as "isLocked"
      from parties where id = ${partyId}`,
  );
  if (!isFriend) throw notAllowed('not_friends', 'You can only invite a friend. Anyone else needs the code.');
  if (isLocked) throw wrongState('friend_not_pro', 'Your friend needs Pro to hear an album from the vault.');

  const invitation = await first(
    tx,
    sql`insert into party_members (party_id, user_id) values (${partyId}, ${friendId})
      on conflict do nothing returning user_id`,
  );
  if (!invitation) return;
  await notify(
    tx,
    [
      {
        userId: friendId,
        kind: 'partyInvite',
        actorId: viewer.id,
        albumId: party.albumId,
        link: `/parties/${partyId}`,
      },
    ],
    viewer.now,
  );
}

/** Returns whether `viewer` was a member. It needs no access, so that a lapsed Pro member can leave a vault party. */
export async function removeMember(db: Db, viewer: Viewer, partyId: string): Promise<boolean> {
  const hostedParty = await first(
    db,
    sql`select from parties where id = ${partyId} and host_id = ${viewer.id} and state <> 'ended'`,
  );
  if (hostedParty) throw wrongState('host_cannot_leave', "You're the host. End the party instead.");

  const { numDeletedRows } = await db
    .deleteFrom('party_members')
    .where('party_id', '=', partyId)
    .where('user_id', '=', viewer.id)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
