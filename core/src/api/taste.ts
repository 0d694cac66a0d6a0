/** The figures that a profile derives from a user's final ratings. */
import { z } from 'zod';
import { route } from './route';
import { albumCard, artistCard, count, idParams, instant, score } from './shapes';

const scoreHistory = z.array(z.object({ score, at: instant }));
const ratingGroup = z.object({ ratingCount: count, averageScore: score });

const taste = z.object({
  ratingCount: count,
  classicCount: count,
  averageScore: score.nullable(),
  communityGap: z
    .number()
    .nullable()
    .describe("The mean of the user's score minus everyone else's. null when no album has another rating"),
  spread: z.array(count).describe('Album scores by whole point; the last of the ten includes 10.0'),
  topAlbums: z.array(z.object({ album: albumCard, score })),
  topArtists: z.array(ratingGroup.extend({ artist: artistCard })),
  decades: z.array(ratingGroup.extend({ decade: count })).describe('Most rated first'),
  history: scoreHistory.describe('Every saved score in time order, averaged over groups of equal size'),
  rescoredAlbums: z.array(z.object({ album: albumCard, score, history: scoreHistory })),
});
export type Taste = z.infer<typeof taste>;

export const getTaste = route({
  method: 'GET',
  path: '/users/:id/taste',
  summary: "A user's top albums, taste profile and score history",
  params: idParams,
  reply: taste,
});
