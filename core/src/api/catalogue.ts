/** Search, artists and albums. */
import { z } from 'zod';
import { RATING_BARS } from '../quota';
import { route } from './route';
import {
  albumCard,
  artist,
  artistCard,
  community,
  count,
  id,
  idParams,
  instant,
  mediaPath,
  page,
  pageQuery,
  person,
  savedTrack,
  score,
  text,
} from './shapes';

export const MAX_QUERY_LENGTH = 300;

const track = z.object({
  id,
  title: z.string(),
  disc: count,
  position: count,
  durationMs: count.nullable(),
  featuring: z.string().nullable(),
  previewUrl: mediaPath.nullable(),
  isInterludeHint: z.boolean(),
  average: score.nullable().describe("The community's mean for the track, leaving out N/A"),
});
export type Track = z.infer<typeof track>;

export const finalRating = z.object({ state: z.literal('final'), score, isClassic: z.boolean() });

const album = albumCard.extend({
  artists: z.array(artist),
  tracks: z.array(track),
  community: community.nullable().describe('null while sealed by a duel'),
  spread: z
    .array(count)
    .nullable()
    .describe('Album scores by whole point; the last of the ten includes 10.0'),
  followed: z.array(z.object({ person, score })),
  myRating: finalRating
    .extend({ tracks: z.array(savedTrack), history: z.array(z.object({ score, at: instant })) })
    .nullable(),
  bar: z.enum(RATING_BARS).nullable().describe('What a Save would be refused with'),
  hasAlert: z.boolean().describe('Whether a release alert is waiting to be sent'),
  duels: z.array(z.object({ id, rival: person, expiresAt: instant })).describe('The duels a Save would lock'),
});
export type Album = z.infer<typeof album>;

export const listedAlbum = albumCard.extend({ myScore: score.nullable() });
export type ListedAlbum = z.infer<typeof listedAlbum>;

export const search = route({
  method: 'GET',
  path: '/search',
  summary: 'Find albums, artists and people',
  query: z.object({ q: text(MAX_QUERY_LENGTH) }),
  reply: z.object({ albums: z.array(listedAlbum), artists: z.array(artistCard), people: z.array(person) }),
});

export const getAlbum = route({
  method: 'GET',
  path: '/albums/:id',
  summary: 'All that the album page and the Rate screen show',
  params: idParams,
  reply: album,
});

export const listPopularAlbums = route({
  method: 'GET',
  path: '/popular/albums',
  summary: 'The most rated albums',
  reply: z.array(listedAlbum),
});

export const listPopularArtists = route({
  method: 'GET',
  path: '/popular/artists',
  summary: 'The artists of the most rated albums',
  reply: z.array(artistCard),
});

export const getArtist = route({
  method: 'GET',
  path: '/artists/:id',
  summary: 'An artist and their discography, newest first',
  params: idParams,
  query: pageQuery,
  reply: page(listedAlbum).extend({ artist: artistCard }),
});

export const followArtist = route({
  method: 'PUT',
  path: '/artists/:id/follow',
  summary: 'Follow an artist',
  params: idParams,
});

export const unfollowArtist = route({
  method: 'DELETE',
  path: '/artists/:id/follow',
  summary: 'Stop following an artist',
  params: idParams,
});
