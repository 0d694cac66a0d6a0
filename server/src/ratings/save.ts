/** Save: one transaction for the rating, its history, the quota, duel entries, XP and statistics. */
import type { Stamp } from '@runback/core/api/drafts';
import type { SaveResult, SubmittedTrack } from '@runback/core/api/ratings';
import { countAlbum } from '@runback/core/quota';
import { isClassic } from '@runback/core/score';
import { XP } from '@runback/core/xp';
import { sql } from 'kysely';
import { difference, unionBy } from 'lodash-es';
import type { Db } from '../db/connect';
import { first } from '../db/query';
import { jsonList } from '../db/shapes';
import { clearSeenEdits } from '../drafts/edits';
import { lockEntries, lockWithRivals } from '../duels/lockIn';
import { isSealed } from '../duels/sealing';
import { orNotFound, wrongState } from '../http/refusal';
import type { Viewer } from '../http/router';
import { awardXp } from '../seasons/awards';
import { rankMoves } from '../seasons/ranks';
import { allowanceJson, isCounted, type RatingRights, requireMayRate } from './allowance';
import { checkTracks } from './checkTracks';
import { type StoredRating, storedRatingJson } from './savedTracks';
import { moveStatistics } from './statistics';

export interface Submission {
  albumId: string;
  tracks: SubmittedTrack[];
  seen: Stamp[];
  /** The duels that the user was told this Save locks. `undefined` allows any. */
  expectedDuelIds?: string[];
  paysXp: boolean;
}

interface Facts extends RatingRights {
  tracks: { id: string; title: string }[];
  rating: StoredRating | null;
  hasDraft: boolean;
  hasDuel: boolean;
}

async function readFacts(tx: Db, viewer: Viewer, albumId: string): Promise<Facts> {
  const facts = await first<Facts>(
    tx,
    sql`select status, ${allowanceJson(viewer.id)} as allowance,
        ${isCounted(viewer.id, sql`albums.id`)} as "isCounted",
        ${jsonList(sql`select id, title from tracks where album_id = albums.id and not is_retired order by disc, position`)} as tracks,
        ${storedRatingJson(viewer.id, albumId)} as rating,
        exists (select from drafts where user_id = ${viewer.id} and album_id = albums.id) as "hasDraft",
        ${isSealed(viewer, sql`albums.id`)} as "hasDuel"
      from albums where id = ${albumId}`,
  );
  return orNotFound(facts, 'album');
}

async function writeRating(
  tx: Db,
  { id, now }: Viewer,
  { albumId, tracks }: Submission,
  score: number,
  facts: Facts,
): Promise<void> {
  const saved = new Map(facts.rating?.tracks.map((track) => [track.trackId, track]));
  const hasMoved = tracks.some(({ trackId, value }) => saved.get(trackId)?.value !== value);
  const allowance = facts.isCounted ? facts.allowance : countAlbum(facts.allowance, now);

  await sql`with rating as (
      insert into ratings (user_id, album_id, score, saved_at) values (${id}, ${albumId}, ${score}, ${now})
      on conflict (user_id, album_id) do update set score = excluded.score,
        saved_at = case when ${hasMoved} then excluded.saved_at else ratings.saved_at end
      returning id, score
    ), scores as (
      insert into track_scores (rating_id, track_id, value, note)
      select rating.id, track.* from rating, unnest(
        ${tracks.map(({ trackId }) => trackId)}::uuid[],
        ${tracks.map(({ value }) => value)}::numeric[],
        ${tracks.map(({ trackId, note }) => note ?? saved.get(trackId)?.note ?? '')}::text[]
      ) track
      on conflict (rating_id, track_id) do update set value = excluded.value, note = excluded.note
    ), history as (
      insert into score_history (rating_id, score, at)
      select id, score, ${now} from rating where ${score !== facts.rating?.score}
    ), counted as (
      insert into counted_albums values (${id}, ${albumId}, ${now}) on conflict do nothing
    )
    update users set rating_count = rating_count + 1, albums_counted = ${allowance.albumsCounted},
      quota_month = ${allowance.quotaMonth}, quota_used = ${allowance.quotaUsed}
    where id = ${id} and ${facts.rating === null}
  `.execute(tx);
}

export async function save(tx: Db, viewer: Viewer, submission: Submission): Promise<SaveResult> {
  const { albumId, tracks, seen, expectedDuelIds, paysXp } = submission;
  await lockWithRivals(tx, viewer, albumId);
  const facts = await readFacts(tx, viewer, albumId);
  // An album's status comes first, since a refusal of the list would name the vault's tracks.
  requireMayRate({ ...facts, isCounted: true }, viewer.now);
  const score = checkTracks(tracks, facts.tracks);
  requireMayRate(facts, viewer.now);

  const lockedDuelIds = facts.hasDuel ? await lockEntries(tx, viewer, albumId, { score, tracks }) : [];
  if (expectedDuelIds && difference(lockedDuelIds, expectedDuelIds).length > 0) {
    throw wrongState(
      'duel_started',
      'Your duel on this album has started. Save again to lock in these scores.',
    );
  }
  await writeRating(tx, viewer, submission, score, facts);
  if (facts.hasDraft) await clearSeenEdits(tx, viewer, albumId, seen);

  const earnsXp = paysXp && !facts.isCounted;
  const paid = earnsXp
    ? await awardXp(
        tx,
        { userId: viewer.id, source: 'rating', cause: albumId, amount: XP.rating },
        viewer.now,
      )
    : null;
  const ranks = paid && (await rankMoves(tx, paid));
  // The scores of retired tracks stay stored, so they must also stay in the track statistics.
  const storedTracks = unionBy(tracks, facts.rating?.tracks, 'trackId');
  const community = await moveStatistics(tx, albumId, facts.rating, { score, tracks: storedTracks });

  return {
    state: 'final',
    score,
    isClassic: isClassic(score),
    previousScore: facts.rating?.score ?? null,
    community,
    xp: paid?.amount ?? 0,
    ranks,
    lockedDuelIds,
  };
}
