/** What each socket event changes in the database. */
import type { Edit } from '@runback/core/api/drafts';
import { type PartyEvent, type PartyMessage, partyMessages } from '@runback/core/api/partySocket';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { first, transact } from '../db/query';
import { writeEditsNow } from '../drafts/edits';
import { SERVER_STAMP } from '../drafts/stamps';
import { badInput, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { RatingBarred } from '../ratings/allowance';
import { type PartyAccess, requireHost, requireNotEnded } from './access';
import { buildActivityUpdate } from './idleTimeout';
import { addParticipant } from './membership';

interface ActionContext {
  db: Db;
  /** `viewer.now` is when the message arrived, which can be before it is processed. */
  viewer: Viewer;
  party: PartyAccess;
}

function parseMessage<Message>(schema: z.ZodType<Message>, payload: unknown): Message {
  const result = schema.safeParse(payload ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw badInput(`${issue?.path.join('.') || 'message'}: ${issue?.message}`);
}

async function requireAlbumTrack({ db, party }: ActionContext, trackId: string): Promise<void> {
  const track = await first(
    db,
    sql`select from tracks where id = ${trackId} and album_id = ${party.albumId} and not is_retired`,
  );
  if (!track) throw badInput(`Track ${trackId} is not on this album.`, 'unknown_track');
}

async function joinRoom({ db, viewer, party }: ActionContext): Promise<void> {
  if (!party.hasJoined && party.state !== 'ended') await addParticipant(db, viewer, party.id);
}

/** The message names the track, so a repeated message does not skip one. */
async function changeTrack(context: ActionContext, { trackId }: PartyMessage<'track'>): Promise<void> {
  const { db, viewer, party } = context;
  requireHost(party);
  requireNotEnded(party);
  if (party.albumStatus === 'announced') throw new RatingBarred('not_released');
  if (party.isRelease && viewer.now < party.startsAt)
    throw wrongState('party_not_due', "This party can't start before its scheduled time.");
  await requireAlbumTrack(context, trackId);

  await sql`update parties set state = 'live', current_track_id = ${trackId},
      last_active_at = greatest(last_active_at, ${viewer.now})
    where id = ${party.id} and state <> 'ended'`.execute(db);
}

async function copyScoreToDraft(
  { db, viewer, party: { albumId } }: ActionContext,
  { trackId, value }: PartyMessage<'score'>,
): Promise<void> {
  const edit: Edit = value === 'untouched' ? { kind: 'reset', trackId } : { kind: 'score', trackId, value };
  await transact(db, async (tx) => {
    await lockUsers(tx, viewer.id);
    // A Save can overtake a queued message, which must not then reopen the draft.
    const laterSave = await first(
      tx,
      sql`select from ratings where user_id = ${viewer.id} and album_id = ${albumId} and saved_at > ${viewer.now}`,
    );
    if (!laterSave) await writeEditsNow(tx, viewer, [{ albumId, edit }], SERVER_STAMP);
  });
}

/** Accepts any track of the album, because the host can advance while a score is in flight. */
async function recordScore(context: ActionContext, message: PartyMessage<'score'>): Promise<void> {
  const { db, viewer, party } = context;
  const { trackId, value, isInDraft } = message;
  requireNotEnded(party);
  if (party.state === 'lobby') throw wrongState('party_not_started', "This party hasn't started yet.");
  if (!party.hasJoined) throw wrongState('not_joined', 'Join the party before you score.');
  await requireAlbumTrack(context, trackId);

  const write =
    value === 'untouched'
      ? sql`delete from party_scores where party_id = ${party.id} and user_id = ${viewer.id} and track_id = ${trackId}`
      : sql`insert into party_scores values (${party.id}, ${viewer.id}, ${trackId}, ${value})
          on conflict (party_id, user_id, track_id) do update set value = excluded.value`;
  await sql`with written as (${write}) ${buildActivityUpdate(party.id, viewer.now)}`.execute(db);
  if (!isInDraft) await copyScoreToDraft(context, message);
}

async function endParty({ db, party }: ActionContext): Promise<void> {
  requireHost(party);
  await db.updateTable('parties').set({ state: 'ended' }).where('id', '=', party.id).execute();
}

/** Validates `payload` and applies it. Rejects with a `Refusal` if the message is invalid or not allowed. */
export async function applyMessage(
  context: ActionContext,
  event: PartyEvent,
  payload: unknown,
): Promise<void> {
  switch (event) {
    case 'join':
      parseMessage(partyMessages.join, payload);
      return joinRoom(context);
    case 'track':
      return changeTrack(context, parseMessage(partyMessages.track, payload));
    case 'score':
      return recordScore(context, parseMessage(partyMessages.score, payload));
    case 'end':
      parseMessage(partyMessages.end, payload);
      return endParty(context);
  }
}
