/** Discover and release alerts. */
import { z } from 'zod';
import { listedAlbum } from './catalogue';
import { route } from './route';
import { albumCard, idParams, page, pageQuery } from './shapes';

const upcomingAlbum = albumCard.extend({ hasAlert: z.boolean() });
export type UpcomingAlbum = z.infer<typeof upcomingAlbum>;

const albumOfTheWeek = listedAlbum.extend({ note: z.string().nullable() });
export type AlbumOfTheWeek = z.infer<typeof albumOfTheWeek>;

const discover = z.object({
  followsArtists: z.boolean(),
  newReleases: z.array(listedAlbum),
  albumOfTheWeek: albumOfTheWeek.nullable(),
  comingSoon: z.array(upcomingAlbum),
});
export type Discover = z.infer<typeof discover>;

export const getDiscover = route({
  method: 'GET',
  path: '/discover',
  summary: 'The album of the week, and the first items of new releases and coming soon',
  reply: discover,
});

export const listNewReleases = route({
  method: 'GET',
  path: '/discover/new-releases',
  summary: 'Recent releases by followed artists or with a release alert, newest first',
  query: pageQuery,
  reply: page(listedAlbum),
});

export const listComingSoon = route({
  method: 'GET',
  path: '/discover/coming-soon',
  summary: 'Announced albums, soonest first',
  query: pageQuery,
  reply: page(upcomingAlbum),
});

export const setReleaseAlert = route({
  method: 'PUT',
  path: '/albums/:id/alert',
  summary: 'Notify me when an announced album is released',
  params: idParams,
});

export const clearReleaseAlert = route({
  method: 'DELETE',
  path: '/albums/:id/alert',
  summary: 'Cancel a release alert',
  params: idParams,
});
