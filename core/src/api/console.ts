/** The catalogue routes of the editors' console. */
import { z } from 'zod';
import { MAX_QUERY_LENGTH } from './catalogue';
import { route } from './route';
import { albumCard, count, idParams, page, pageQuery, text } from './shapes';

const searchQuery = pageQuery.extend({ q: text(MAX_QUERY_LENGTH).optional() });

const albumRow = albumCard.extend({ trackCount: count });
export type AlbumRow = z.infer<typeof albumRow>;

export const listConsoleAlbums = route({
  method: 'GET',
  path: '/console/albums',
  summary: 'Albums by title, optionally filtered by a search and a status',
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
  reply: albumRow,
});
