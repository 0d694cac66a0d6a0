/** The catalogue routes of the editors' console. */
import { z } from 'zod';
import { isReleaseDate } from '../releaseDate';
import { MAX_TRACKS } from '../score';
import { MAX_QUERY_LENGTH } from './catalogue';
import { route } from './route';
import { albumCard, artist, count, id, idParams, mediaPath, note, page, pageQuery, text } from './shapes';

const MAX_ARTISTS_PER_ALBUM = 30;

const searchQuery = pageQuery.extend({ q: text(MAX_QUERY_LENGTH).optional() });
const name = text(300).trim().min(1, 'This cannot be blank');

export const trackValues = z.object({
  id: id.nullish().describe('Absent for a new track. Scores follow this id'),
  title: name,
  disc: z.int().min(0).max(9999),
  featuring: text(1000).trim().nullable().default(null),
  durationMs: z.int32().positive('Enter a length above 0').nullable().default(null),
  previewUrl: mediaPath.max(100).nullable().default(null),
  isInterludeHint: z.boolean().default(false),
});
export type TrackValues = z.infer<typeof trackValues>;

export const albumValues = z.object({
  title: name,
  artistIds: z.array(id).min(1, 'Choose at least one artist').max(MAX_ARTISTS_PER_ALBUM),
  type: albumCard.shape.type,
  status: albumCard.shape.status,
  releaseDate: z.string().refine(isReleaseDate, 'Use YYYY, YYYY-MM or YYYY-MM-DD').nullable(),
  coverUrl: mediaPath.max(100).nullable(),
  isListed: z.boolean().describe('Whether Coming soon lists the album while it is announced'),
  tracks: z.array(trackValues).max(MAX_TRACKS),
});
export type AlbumValues = z.infer<typeof albumValues>;
export type AlbumField = keyof AlbumValues;

const albumRow = albumCard.extend({ trackCount: count, alertCount: count, isListed: z.boolean() });
export type AlbumRow = z.infer<typeof albumRow>;

const albumDetails = albumRow.extend({
  artistIds: z.array(id),
  tracks: z.array(trackValues),
  editedFields: z.array(albumValues.keyof()).describe('The fields that the import no longer updates'),
});
export type AlbumDetails = z.infer<typeof albumDetails>;

export const listConsoleAlbums = route({
  method: 'GET',
  path: '/console/albums',
  summary: 'Albums by title, or by date when filtered to announced ones',
  access: 'editor',
  query: searchQuery.extend({ status: albumCard.shape.status.optional() }),
  reply: page(albumRow),
});

export const getConsoleAlbum = route({
  method: 'GET',
  path: '/console/albums/:id',
  summary: 'An album as editors see it',
  access: 'editor',
  params: idParams,
  reply: albumDetails,
});

export const createAlbum = route({
  method: 'POST',
  path: '/console/albums',
  summary: 'Add a released, announced or vault album',
  access: 'editor',
  body: albumValues,
  reply: albumDetails,
});

export const updateAlbum = route({
  method: 'PATCH',
  path: '/console/albums/:id',
  summary: 'Change an album. Changing its status to released queues its alerts',
  access: 'editor',
  params: idParams,
  body: albumValues.partial(),
  reply: albumDetails,
});

export const artistValues = z.object({ name, mbid: id.nullable().default(null) });
export type ArtistValues = z.infer<typeof artistValues>;

const artistRow = artist.extend({ mbid: id.nullable(), albumCount: count });
export type ArtistRow = z.infer<typeof artistRow>;

export const listConsoleArtists = route({
  method: 'GET',
  path: '/console/artists',
  summary: 'Artists by name',
  access: 'editor',
  query: searchQuery,
  reply: page(artistRow),
});

export const getConsoleArtist = route({
  method: 'GET',
  path: '/console/artists/:id',
  summary: 'An artist as editors see it',
  access: 'editor',
  params: idParams,
  reply: artistRow,
});

export const createArtist = route({
  method: 'POST',
  path: '/console/artists',
  summary: 'Add an artist',
  access: 'editor',
  body: artistValues,
  reply: artistRow,
});

export const updateArtist = route({
  method: 'PUT',
  path: '/console/artists/:id',
  summary: "Change an artist. A new name also replaces the old one in their albums' credits",
  access: 'editor',
  params: idParams,
  body: artistValues,
  reply: artistRow,
});

export const weekDate = z.iso.date().refine((date) => date >= '2001', 'Use a date from 2001 on');
const weekParams = z.object({ date: weekDate.describe('Any day of the week') });

export const weeklyAlbumValues = z.object({ albumId: id, note: note.trim().nullable().default(null) });
export type WeeklyAlbumValues = z.infer<typeof weeklyAlbumValues>;

const weeklyAlbum = weeklyAlbumValues.extend({
  id: weekDate.describe("The week's Monday"),
  album: albumCard,
});
export type WeeklyAlbum = z.infer<typeof weeklyAlbum>;

export const listWeeklyAlbums = route({
  method: 'GET',
  path: '/console/weekly-albums',
  summary: 'The albums of the week, latest week first',
  access: 'editor',
  query: pageQuery,
  reply: page(weeklyAlbum),
});

export const setWeeklyAlbum = route({
  method: 'PUT',
  path: '/console/weekly-albums/:date',
  summary: 'Pick or replace the album of a week',
  access: 'editor',
  params: weekParams,
  body: weeklyAlbumValues,
  reply: weeklyAlbum,
});

export const clearWeeklyAlbum = route({
  method: 'DELETE',
  path: '/console/weekly-albums/:date',
  summary: 'Remove the album of a week',
  access: 'editor',
  params: weekParams,
});
