/** Invites. Accepting one makes both follows at once. */
import { type getInvite, JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH } from '@runback/core/api/people';
import type { Reply } from '@runback/core/api/route';
import { sql } from 'kysely';
import { customAlphabet } from 'nanoid';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { first } from '../db/query';
import { personJson } from '../db/shapes';
import { orNotFound } from '../http/refusal';
import type { Viewer } from '../http/router';
import { lockPair } from './blocks';
import { addFollow, areFriends } from './follows';

export const newJoinCode: () => string = customAlphabet(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH);

export async function readInvite(db: Db, viewer: Viewer, code: string): Promise<Reply<typeof getInvite>> {
  const invite = await first<Reply<typeof getInvite>>(
    db,
    sql`select ${personJson('users.id', viewer.now)} as person, ${areFriends(viewer.id, sql`users.id`)} as "isFriend"
      from users where invite_code = ${code}`,
  );
  return orNotFound(invite, 'invite');
}

export async function befriend(tx: Db, viewer: Viewer, code: string): Promise<void> {
  const { person, isFriend } = await readInvite(tx, viewer, code);
  if (isFriend) return;
  await lockPair(tx, viewer, person.id);
  const added = [
    await addFollow(tx, viewer, person.id),
    await addFollow(tx, { ...viewer, id: person.id }, viewer.id),
  ];
  if (!added.includes(true)) return;
  await notify(
    tx,
    [{ userId: person.id, kind: 'inviteAccepted', actorId: viewer.id, link: `/people/${viewer.id}` }],
    viewer.now,
  );
}
