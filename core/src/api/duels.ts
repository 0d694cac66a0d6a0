/** Duels and rivalries. A duel is always shown from the side of the player who asks. */
import { z } from 'zod';
import { DUEL_ENDINGS, DUEL_MODES, DUEL_STATES, OUTCOMES } from '../duel';
import { route } from './route';
import { albumCard, count, id, idParams, instant, page, pageQuery, person, score, trackPair } from './shapes';

const outcome = z.enum(OUTCOMES);

const record = z.record(outcome, count);
export type DuelRecord = z.infer<typeof record>;

const records = z.record(z.enum(['all', ...DUEL_MODES]), record);
export type DuelRecords = z.infer<typeof records>;

const rivalry = z.object({ records, form: z.array(outcome).describe('The last five, latest first') });
export type Rivalry = z.infer<typeof rivalry>;

const listedDuel = z.object({
  id,
  state: z.enum(DUEL_STATES),
  mode: z.enum(DUEL_MODES),
  ending: z.enum(DUEL_ENDINGS).nullable(),
  winnerId: id.nullable(),
  outcome: outcome.nullable(),
  isChallenger: z.boolean(),
  isMyMove: z.boolean(),
  isRevealed: z.boolean().describe('Whether I have watched the reveal'),
  rival: person.nullable(),
  album: albumCard.nullable().describe('null until a blind duel is accepted'),
  expiresAt: instant,
  endedAt: instant.nullable(),
  myScore: score.nullable(),
  rivalLockedIn: z.boolean(),
  result: z
    .object({ rivalScore: score, target: z.object({ total: z.number(), count }) })
    .nullable()
    .describe('null until settled, and while another duel seals the album'),
});
export type ListedDuel = z.infer<typeof listedDuel>;

const duel = listedDuel.extend({
  savedScore: score.nullable().describe('My final rating of the album, which can be locked in as it is'),
  tracks: z.array(trackPair),
  rivalry,
});
export type Duel = z.infer<typeof duel>;

const challenge = z.object({ opponentId: id, albumId: id.nullish() });

export const createDuel = route({
  method: 'POST',
  path: '/duels',
  summary: 'Challenge a friend. Without an album the duel is blind',
  body: challenge,
  reply: duel,
});

export const previewDuel = route({
  method: 'GET',
  path: '/albums/:id/duel-preview',
  summary: 'Who has rated an album that I might pick',
  params: idParams,
  query: z.object({ opponentId: id }),
  reply: z.object({
    album: albumCard,
    iHaveRated: z.boolean(),
    rivalHasRated: z.boolean(),
    otherRatings: count,
  }),
});

export const getDuel = route({
  method: 'GET',
  path: '/duels/:id',
  summary: 'One of my duels',
  params: idParams,
  reply: duel,
});

const move = { method: 'POST', params: idParams, reply: duel } as const;

export const acceptDuel = route({ ...move, path: '/duels/:id/accept', summary: 'Accept a challenge' });
export const declineDuel = route({
  ...move,
  path: '/duels/:id/decline',
  summary: 'Decline a challenge, or withdraw my own',
});
export const lockInDuel = route({
  ...move,
  path: '/duels/:id/lock-in',
  summary: 'Enter my saved rating as it is',
});
export const markDuelRevealed = route({
  ...move,
  path: '/duels/:id/revealed',
  summary: 'Note that I have watched the reveal',
});

export const listDuels = route({
  method: 'GET',
  path: '/duels',
  summary: "My finished duels, with the open ones and the season's record on the first page",
  query: pageQuery,
  reply: page(listedDuel).extend({ open: z.array(listedDuel), records }),
});

export const getRivalry = route({
  method: 'GET',
  path: '/users/:id/rivalry',
  summary: 'My record against someone',
  params: idParams,
  reply: rivalry,
});

const duelStanding = z.object({ person, season: records, rivalry });
export type DuelStanding = z.infer<typeof duelStanding>;

export const getDuelTable = route({
  method: 'GET',
  path: '/rivalries',
  summary: "My friends' duel records this season, and mine against each",
  query: pageQuery,
  reply: page(duelStanding),
});
