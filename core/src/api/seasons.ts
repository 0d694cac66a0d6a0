/** Leagues, seasons, crowns, streaks and trophies. */
import { z } from 'zod';
import { TIERS } from '../league';
import { isTimeZone } from '../streak';
import { BADGES, METALS, TROPHY_KINDS } from '../trophy';
import { XP_SOURCES } from '../xp';
import { route } from './route';
import { albumCard, count, idParams, instant, page, pageQuery, person, score } from './shapes';

const tier = z.enum(TIERS);
const metal = z.enum(METALS);

const standing = z.object({ rank: count, person: person.nullable(), xp: count });
export type Standing = z.infer<typeof standing>;

const weekResult = z.object({ weekStart: instant, tier, nextTier: tier, rank: count, xp: count });
export type WeekResult = z.infer<typeof weekResult>;

const week = z.object({
  tier,
  closesAt: instant,
  xp: count,
  table: z.array(standing).describe('Empty before my first XP, and until last week has been counted'),
  unseenResult: weekResult.nullable(),
  unseenSeason: count.nullable().describe('A finished season whose recap I have not been offered'),
});
export type Week = z.infer<typeof week>;

export const getWeek = route({
  method: 'GET',
  path: '/league',
  summary: "This week's league group",
  reply: week,
});

export const markResultsSeen = route({
  method: 'POST',
  path: '/league/seen',
  summary: 'Note that I have seen my results up to a week and a season',
  body: z.object({ weekStart: instant.optional(), season: z.int32().optional() }),
});

const season = z.object({ number: count, startsAt: instant, endsAt: instant, isClosed: z.boolean() });
export type Season = z.infer<typeof season>;

const seasonParams = z.object({
  season: z.union([z.literal('current'), z.coerce.number<number>().int().min(1).max(9999)]),
});
export type SeasonRef = z.infer<typeof seasonParams>['season'];

export const STANDINGS_SCOPES = ['world', 'country', 'friends'] as const;
export type StandingsScope = (typeof STANDINGS_SCOPES)[number];

const myStanding = z.object({
  rank: count,
  xp: count,
  toNextPlace: count.nullable(),
  toNextPrize: z.object({ xp: count, cup: metal.nullable() }).nullable(),
});
export type MyStanding = z.infer<typeof myStanding>;

export const getStandings = route({
  method: 'GET',
  path: '/seasons/:season/standings',
  summary: "A season's table, with my exact rank on the first page",
  params: seasonParams,
  query: pageQuery.extend({ scope: z.enum(STANDINGS_SCOPES).default('world') }),
  reply: page(standing).extend({ season, country: z.string().nullable(), me: myStanding.nullable() }),
});

const mySeason = z.object({
  season,
  rank: count.nullable(),
  xp: count,
  bySource: z.array(z.object({ source: z.enum(XP_SOURCES), xp: count, times: count })),
  byDay: z.array(count).describe('XP on each of the 28 days'),
  albumsRated: count,
  topAlbum: z.object({ album: albumCard, score }).nullable(),
  boldest: z.object({ album: albumCard, score, communityScore: score }).nullable(),
});
export type MySeason = z.infer<typeof mySeason>;

export const getMySeason = route({
  method: 'GET',
  path: '/seasons/:season/me',
  summary: 'My season so far, or its recap',
  params: seasonParams,
  reply: mySeason,
});

const pastSeason = z.object({ season, winner: standing.nullable(), myRank: count.nullable() });
export type PastSeason = z.infer<typeof pastSeason>;

export const listPastSeasons = route({
  method: 'GET',
  path: '/seasons',
  summary: 'Finished seasons, latest first',
  query: pageQuery,
  reply: page(pastSeason),
});

const crown = z.object({
  country: z.string().nullable().describe('null for the overall crown'),
  holder: person,
  xp: count,
  since: instant,
  challenger: z.object({ person, xp: count }).nullable(),
});
export type Crown = z.infer<typeof crown>;

export const getCrowns = route({
  method: 'GET',
  path: '/crowns',
  summary: 'Who wears each crown',
  reply: z.object({ crowns: z.array(crown), recountAt: instant }),
});

export const recordVisit = route({
  method: 'POST',
  path: '/me/visits',
  summary: 'Count an opening of the app toward the streak',
  body: z.object({
    timeZone: z.string().max(64).refine(isTimeZone, 'Use a time zone name such as Europe/Paris'),
  }),
  reply: z.object({ streak: count, isNewDay: z.boolean() }),
});

export const listStreaks = route({
  method: 'GET',
  path: '/streaks',
  summary: 'The longest running streaks',
  query: pageQuery,
  reply: page(z.object({ rank: count, person })),
});

const trophy = z.object({
  kind: z.enum(TROPHY_KINDS),
  level: metal.nullable(),
  tier: tier.nullable(),
  season: count.nullable(),
  rank: count.nullable(),
  country: z.string().nullable(),
  times: count,
  awardedAt: instant,
});
export type Trophy = z.infer<typeof trophy>;

export const getCabinet = route({
  method: 'GET',
  path: '/users/:id/trophies',
  summary: "A listener's trophies, and the counts behind their badges",
  params: idParams,
  reply: z.object({ trophies: z.array(trophy), badges: z.record(z.enum(BADGES), count) }),
});
