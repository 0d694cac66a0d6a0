/** Starting a duel. */
import type { previewDuel } from '@runback/core/api/duels';
import type { Reply } from '@runback/core/api/route';
import { later } from '@runback/core/calendar';
import { DUEL_MS } from '@runback/core/duel';
import { sql } from 'kysely';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { first, one } from '../db/query';
import { albumJson } from '../db/shapes';
import { notAllowed, orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { lockPair } from '../people/blocks';
import { areFriends } from '../people/follows';
import { allowanceJson, isCounted, type RatingRights, requireMayRate } from '../ratings/allowance';
import { drawAlbum } from './blindDraw';

const MAX_OPEN_DUELS = 250;

/** Refuses now what a Save would refuse later. A blind duel's album is always a new, released one. */
export async function requireMayPlay(
  tx: Db,
  viewer: Viewer,
  rivalId: string,
  albumId: string | null,
): Promise<void> {
  const album = albumId
    ? sql`select id, status from albums where id = ${albumId}`
    : sql`select null::uuid as id, 'released' as status`;
  const found = await first<RatingRights & { isRivalPro: boolean }>(
    tx,
    sql`select status, ${allowanceJson(viewer.id)} as allowance, ${isCounted(viewer.id, sql`album.id`)} as "isCounted",
      (select is_pro from users where id = ${rivalId}) as "isRivalPro" from (${album}) album`,
  );
  const rights = orNotFound(found, 'album');
  requireMayRate(rights, viewer.now);
  if (rights.status === 'vault' && !rights.isRivalPro)
    throw wrongState('rival_not_pro', 'You both need Pro to duel on an album from the vault.');
}

/** Gives the new duel's id. */
export async function challenge(
  tx: Db,
  viewer: Viewer,
  rivalId: string,
  albumId: string | null,
): Promise<string> {
  await lockPair(tx, viewer, rivalId);
  const facts = await one<{ areFriends: boolean; hasDuelled: boolean; openDuels: number }>(
    tx,
    sql`select ${areFriends(viewer.id, rivalId)} as "areFriends",
      exists (select from duel_players
        where user_id = ${viewer.id} and rival_id = ${rivalId} and claimed_album_id = ${albumId}) as "hasDuelled",
      (select count(*) from duel_players where user_id = ${viewer.id} and ended_at is null and is_challenger) as "openDuels"`,
  );
  if (!facts.areFriends)
    throw notAllowed('not_friends', 'You can only duel a friend: someone you follow who follows you.');
  if (facts.hasDuelled)
    throw wrongState('already_duelled', 'You two already have a duel on this album. Pick another.');
  if (facts.openDuels >= MAX_OPEN_DUELS)
    throw wrongState('too_many_duels', `You have ${MAX_OPEN_DUELS} open challenges. Finish some first.`);
  await requireMayPlay(tx, viewer, rivalId, albumId);
  // Only to learn that there is one. The draw that counts is made at acceptance.
  if (!albumId) await drawAlbum(tx, viewer.id, rivalId, viewer.now);

  const { id } = await tx
    .insertInto('duels')
    .values({ mode: albumId ? 'open' : 'blind', album_id: albumId, expires_at: later(viewer.now, DUEL_MS) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('duel_players')
    .values([
      { duel_id: id, is_challenger: true, user_id: viewer.id, rival_id: rivalId, claimed_album_id: albumId },
      { duel_id: id, is_challenger: false, user_id: rivalId, rival_id: viewer.id, claimed_album_id: albumId },
    ])
    .execute();
  await notify(
    tx,
    [{ userId: rivalId, kind: 'challenged', actorId: viewer.id, albumId, link: `/duels/${id}` }],
    viewer.now,
  );
  return id;
}

export async function readPreview(
  db: Db,
  viewer: Viewer,
  rivalId: string,
  albumId: string,
): Promise<Reply<typeof previewDuel>> {
  const preview = await first<Reply<typeof previewDuel>>(
    db,
    sql`select ${albumJson('stats.album_id')} as album, ${isCounted(viewer.id, sql`stats.album_id`)} as "iHaveRated",
        ${isCounted(rivalId, sql`stats.album_id`)} as "rivalHasRated", count - (select count(*) from ratings
          where user_id in (${viewer.id}, ${rivalId}) and album_id = stats.album_id) as "otherRatings"
      from album_stats stats where album_id = ${albumId}`,
  );
  return orNotFound(preview, 'album');
}
