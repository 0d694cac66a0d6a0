/** A player's moves on one duel: accept, decline or withdraw, and lock in a saved rating. */
import { sql } from 'kysely';
import { notify } from '../activity/notify';
import type { Db } from '../db/connect';
import { first, one } from '../db/query';
import type { DuelState } from '../db/tables';
import { notAllowed, orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { type StoredRating, storedRatingJson } from '../ratings/savedTracks';
import { drawAlbum } from './blindDraw';
import { requireMayPlay } from './challenge';
import { endDuels } from './endings';
import { lockEntries } from './lockIn';

const WRONG_STATE: Record<DuelState, string> = {
  pending: 'This duel has not been accepted yet.',
  active: 'This duel has already been accepted.',
  done: 'This duel is already decided.',
  declined: 'This duel was declined or withdrawn.',
  expired: 'This duel has expired.',
};

interface Seat {
  state: DuelState;
  albumId: string | null;
  rivalId: string;
  isChallenger: boolean;
  isLockedIn: boolean;
}

/** Locks both players, then the duel, which must be the viewer's and in the given state. */
async function takeSeat(tx: Db, viewer: Viewer, duelId: string, state: 'pending' | 'active'): Promise<Seat> {
  await sql`select from users where id in (
      select unnest(array[user_id, rival_id]) from duel_players where duel_id = ${duelId} and user_id = ${viewer.id}
    ) order by id for no key update`.execute(tx);
  const found = await first<Seat>(
    tx,
    sql`select state, album_id as "albumId", rival_id as "rivalId", is_challenger as "isChallenger",
        score is not null as "isLockedIn"
      from duels join duel_players on duel_id = id where id = ${duelId} and user_id = ${viewer.id}
      for no key update of duels`,
  );
  const seat = orNotFound(found, 'duel');
  if (seat.state !== state) throw wrongState(`duel_${seat.state}`, WRONG_STATE[seat.state]);
  return seat;
}

export async function accept(tx: Db, viewer: Viewer, duelId: string): Promise<void> {
  const seat = await takeSeat(tx, viewer, duelId, 'pending');
  if (seat.isChallenger) throw notAllowed('own_challenge', 'Only the friend you challenged can accept.');
  await requireMayPlay(tx, viewer, seat.rivalId, seat.albumId);

  const albumId = seat.albumId ?? (await drawAlbum(tx, viewer.id, seat.rivalId, viewer.now));
  await tx
    .updateTable('duels')
    .set({ state: 'active', album_id: albumId })
    .where('id', '=', duelId)
    .execute();
  await tx
    .updateTable('duel_players')
    .set({ claimed_album_id: albumId })
    .where('duel_id', '=', duelId)
    .execute();
  await notify(
    tx,
    [{ userId: seat.rivalId, kind: 'duelAccepted', actorId: viewer.id, albumId, link: `/duels/${duelId}` }],
    viewer.now,
  );
}

export async function decline(tx: Db, viewer: Viewer, duelId: string): Promise<void> {
  const { isChallenger, rivalId, albumId } = await takeSeat(tx, viewer, duelId, 'pending');
  await endDuels(tx, sql`id = ${duelId}`, isChallenger ? 'withdrawn' : 'declined', viewer.now);
  if (isChallenger) return;
  await notify(
    tx,
    [{ userId: rivalId, kind: 'duelDeclined', actorId: viewer.id, albumId, link: `/duels/${duelId}` }],
    viewer.now,
  );
}

export async function lockInSaved(tx: Db, viewer: Viewer, duelId: string): Promise<void> {
  const seat = await takeSeat(tx, viewer, duelId, 'active');
  if (seat.isLockedIn) throw wrongState('already_locked_in', 'You have already locked in.');
  const albumId = orNotFound(seat.albumId, 'album');
  const { rating } = await one<{ rating: StoredRating | null }>(
    tx,
    sql`select ${storedRatingJson(viewer.id, albumId)} as rating`,
  );
  if (!rating) throw wrongState('not_rated', 'Rate the album first. Saving locks you in.');
  await lockEntries(tx, viewer, albumId, rating);
}

export async function markRevealed(tx: Db, viewer: Viewer, duelId: string): Promise<void> {
  await tx
    .updateTable('duel_players')
    .set({ is_revealed: true })
    .where('duel_id', '=', duelId)
    .where('user_id', '=', viewer.id)
    .where('outcome', 'is not', null)
    .execute();
}
