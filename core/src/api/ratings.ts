/** Saving ratings and reading them back. */
import { z } from 'zod';
import { MAX_TRACKS } from '../score';
import { finalRating, MAX_QUERY_LENGTH } from './catalogue';
import { stamp } from './drafts';
import { route } from './route';
import {
  albumCard,
  community,
  count,
  id,
  idParams,
  instant,
  note,
  page,
  pageQuery,
  person,
  score,
  text,
  trackPair,
} from './shapes';

const rankMove = z.object({ from: count.nullable(), to: count });
export type RankMove = z.infer<typeof rankMove>;

const rankMoves = z.object({ week: rankMove.nullable(), season: rankMove });
export type RankMoves = z.infer<typeof rankMoves>;

const saveResult = finalRating.extend({
  previousScore: score.nullable(),
  community,
  xp: count,
  ranks: rankMoves.nullable(),
  lockedDuelIds: z.array(id),
});
export type SaveResult = z.infer<typeof saveResult>;

// The value is checked against the album, so that a refusal can name the track.
const submittedTrack = z.object({
  trackId: id,
  value: z.number().nullable().describe('0 to 10 in steps of 0.1, or null for N/A'),
  note: note.optional().describe('Left out, the saved note stays'),
});
export type SubmittedTrack = z.infer<typeof submittedTrack>;

export const saveRating = route({
  method: 'PUT',
  path: '/albums/:id/rating',
  summary: 'Save a final rating, which also locks any duel on the album',
  params: idParams,
  body: z.object({
    tracks: z.array(submittedTrack).max(MAX_TRACKS),
    seen: z
      .array(stamp)
      .max(5 * MAX_TRACKS)
      .optional()
      .describe('The draft edits that this Save replaces'),
    expectedDuelIds: z
      .array(id)
      .optional()
      .describe('When given, a Save that would lock any other duel fails with duel_started'),
  }),
  reply: saveResult,
});

export const deleteRating = route({
  method: 'DELETE',
  path: '/albums/:id/rating',
  summary: 'Delete my rating and its draft',
  params: idParams,
});

const listedRating = z.object({
  album: albumCard,
  score,
  communityScore: score.nullable(),
  savedAt: instant,
});
export type ListedRating = z.infer<typeof listedRating>;

export const RATING_SORTS = ['date', 'score', 'year'] as const;
export type RatingSort = (typeof RATING_SORTS)[number];

export const listRatings = route({
  method: 'GET',
  path: '/users/:id/ratings',
  summary: "A listener's final ratings",
  params: idParams,
  query: pageQuery.extend({
    sort: z.enum(RATING_SORTS).default('date'),
    only: z.literal('classics').optional(),
    q: text(MAX_QUERY_LENGTH).optional(),
  }),
  reply: page(listedRating),
});

export const getRatingBesideMine = route({
  method: 'GET',
  path: '/users/:id/ratings/:albumId',
  summary: "Someone's rating, track by track beside mine",
  params: z.object({ id, albumId: id }),
  reply: z.object({ person, album: albumCard, score, myScore: score.nullable(), tracks: z.array(trackPair) }),
});

export const COMPARISON_SIDES = ['all', 'higher', 'lower'] as const;
export type ComparisonSide = (typeof COMPARISON_SIDES)[number];

const comparedRating = z.object({ album: albumCard, score, communityScore: score });
export type ComparedRating = z.infer<typeof comparedRating>;

export const listComparison = route({
  method: 'GET',
  path: '/me/comparison',
  summary: "My scores against the community's, furthest apart first",
  query: pageQuery.extend({ side: z.enum(COMPARISON_SIDES).default('all') }),
  reply: page(comparedRating),
});
