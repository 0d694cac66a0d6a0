/** Reads a room once, and derives what each viewer may see of it. */
import type { PartyRoom, RoomResults } from '@runback/core/api/parties';
import type { Person, TrackScore } from '@runback/core/api/shapes';
import { isLargeRoom, MAX_SMALL_ROOM_SIZE } from '@runback/core/party';
import { albumScore } from '@runback/core/score';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { all, first } from '../db/query';
import { jsonList, personJson } from '../db/shapes';
import { isSealed } from '../duels/sealing';
import { isBlockedEitherWay } from '../people/blocks';
import { currentHostId, isAdmitted, isVaultLocked, participantCount } from './access';

const LARGE_ROOM_AVATAR_COUNT = 5;

interface RoomRow extends Omit<PartyRoom, 'participants' | 'results'> {
  members: { person: Person; scores: TrackScore[] }[];
  tracks: { trackId: string; values: number[] }[];
}

/** What one session may not see of a room. */
export interface RoomRestrictions {
  isSealed: boolean;
  /** The listed participants with a block to or from the session's user. */
  hiddenUserIds: string[];
}

function summarizeScores(row: RoomRow): RoomResults {
  const itemizedMembers = isLargeRoom(row.participantCount) ? [] : row.members;
  const trackMeans = row.tracks.flatMap(({ trackId, values }) => {
    const mean = albumScore(values);
    return mean === null ? [] : [{ trackId, mean, count: values.length }];
  });
  return {
    albumMean: albumScore(trackMeans.map(({ mean }) => mean)),
    trackMeans,
    scores: itemizedMembers.flatMap(({ person, scores }) =>
      scores
        .filter(({ trackId }) => trackId === row.currentTrackId)
        .map((score) => ({ userId: person.id, ...score })),
    ),
    participantMeans: itemizedMembers.map(({ person, scores }) => ({
      userId: person.id,
      mean: albumScore(scores.map(({ value }) => value)),
    })),
  };
}

/** The result contains everyone's scores. Send it to a client only through `restrictRoom`. */
export async function readUnrestrictedRoom(
  db: Db,
  partyId: string,
  now: Date,
): Promise<PartyRoom | undefined> {
  const scores = sql`select track_id as "trackId", value from party_scores
    where party_id = parties.id and user_id = earliest.user_id`;
  const members = sql`select ${personJson('earliest.user_id', now)} as person, ${jsonList(scores)} as scores from (
      select user_id from party_members where party_id = parties.id and joined_at is not null
      order by user_id is distinct from ${currentHostId}, joined_at, user_id limit ${sql.lit(MAX_SMALL_ROOM_SIZE)}
    ) earliest`;
  const tracks = sql`select track_id as "trackId", "values" from (
      select track_id, json_agg(value) as "values" from party_scores
      where party_id = parties.id and value is not null group by track_id
    ) scored join tracks on tracks.id = track_id
    where tracks.album_id = parties.album_id and not is_retired order by disc, position`;

  const row = await first<RoomRow>(
    db,
    sql`select state, ${currentHostId} as "hostId", current_track_id as "currentTrackId",
        ${participantCount} as "participantCount", ${jsonList(members)} as members, ${jsonList(tracks)} as tracks
      from parties where id = ${partyId}`,
  );
  if (!row) return undefined;

  const people = row.members.map(({ person }) => person);
  return {
    state: row.state,
    hostId: row.hostId,
    currentTrackId: row.currentTrackId,
    participantCount: row.participantCount,
    participants: isLargeRoom(row.participantCount) ? people.slice(0, LARGE_ROOM_AVATAR_COUNT) : people,
    results: summarizeScores(row),
  };
}

interface RestrictionsQuery {
  partyId: string;
  room: PartyRoom;
  tokenHashes: Buffer[];
  now: Date;
}

/**
 * Returns one entry per token hash, in order. An entry is `undefined` if the session has ended or lost access.
 * This runs after `room` was read, so no score that is newer than a duel's acceptance passes as unsealed.
 */
export async function readRestrictions(
  db: Db,
  { partyId, room, tokenHashes, now }: RestrictionsQuery,
): Promise<(RoomRestrictions | undefined)[]> {
  const userId = sql.ref('sessions.user_id');
  const rows = await all<RoomRestrictions & { tokenHash: string }>(
    db,
    sql`select encode(token_hash, 'hex') as "tokenHash",
        ${isSealed({ id: userId, now }, sql`parties.album_id`)} as "isSealed",
        array(select listed.id from unnest(${room.participants.map(({ id }) => id)}::uuid[]) listed (id)
          where ${isBlockedEitherWay(userId, sql`listed.id`)}) as "hiddenUserIds"
      from sessions, parties
      where token_hash = any(${tokenHashes}) and sessions.expires_at > ${now} and parties.id = ${partyId}
        and ${isAdmitted(userId)} and not ${isVaultLocked(userId)}`,
  );
  const restrictionsByHash = new Map(rows.map(({ tokenHash, ...restrictions }) => [tokenHash, restrictions]));
  return tokenHashes.map((tokenHash) => restrictionsByHash.get(tokenHash.toString('hex')));
}

export function restrictRoom(room: PartyRoom, restrictions: RoomRestrictions): PartyRoom {
  const isVisible = (userId: string): boolean => !restrictions.hiddenUserIds.includes(userId);
  const results = restrictions.isSealed ? null : room.results;
  return {
    ...room,
    participants: room.participants.filter(({ id }) => isVisible(id)),
    results: results && {
      ...results,
      scores: results.scores.filter(({ userId }) => isVisible(userId)),
      participantMeans: results.participantMeans.filter(({ userId }) => isVisible(userId)),
    },
  };
}
