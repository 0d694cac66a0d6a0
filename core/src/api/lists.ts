/** Users' ranked lists and tier lists. */
import { z } from 'zod';
import { LIST_KINDS, LIST_TIERS, MAX_LIST_ITEMS, MAX_LIST_TITLE_LENGTH } from '../albumList';
import { route } from './route';
import { albumCard, artist, count, id, idParams, instant, page, pageQuery, person, text } from './shapes';

export const listTitle = text(MAX_LIST_TITLE_LENGTH).regex(/\S/, 'Give the list a title');

const tier = z.enum(LIST_TIERS).nullable();

const listInput = z
  .object({
    title: listTitle,
    kind: z.enum(LIST_KINDS),
    items: z.array(z.object({ albumId: id, tier: tier.default(null) })).max(MAX_LIST_ITEMS),
  })
  .refine(({ items }) => new Set(items.map(({ albumId }) => albumId)).size === items.length, {
    path: ['items'],
    error: 'An album can be in a list only once',
  })
  .refine(({ kind, items }) => kind === 'tier' || items.every((item) => item.tier === null), {
    path: ['items'],
    error: 'A ranked list has no tiers',
  });
export type ListInput = z.infer<typeof listInput>;

const listItem = z.object({ album: albumCard, tier });
export type ListItem = z.infer<typeof listItem>;

const listHeader = z.object({ id, title: z.string(), kind: z.enum(LIST_KINDS), updatedAt: instant });

const albumList = listHeader.extend({ owner: person, items: z.array(listItem) });
export type AlbumList = z.infer<typeof albumList>;

const listSummary = listHeader.extend({ albumCount: count, coverUrl: albumCard.shape.coverUrl });
export type ListSummary = z.infer<typeof listSummary>;

export const listUserLists = route({
  method: 'GET',
  path: '/users/:id/lists',
  summary: "A user's lists, most recently changed first",
  params: idParams,
  query: pageQuery,
  reply: page(listSummary),
});

export const getList = route({
  method: 'GET',
  path: '/lists/:id',
  summary: 'A list with its albums in order',
  params: idParams,
  reply: albumList,
});

export const createList = route({
  method: 'POST',
  path: '/lists',
  summary: 'Create a list',
  body: listInput,
  reply: albumList,
});

export const updateList = route({
  method: 'PUT',
  path: '/lists/:id',
  summary: 'Replace the title, kind and albums of my list',
  params: idParams,
  body: listInput,
  reply: albumList,
});

export const deleteList = route({
  method: 'DELETE',
  path: '/lists/:id',
  summary: 'Delete my list',
  params: idParams,
});

export const getTierListTemplate = route({
  method: 'GET',
  path: '/artists/:id/tier-list-template',
  summary: "An artist's released albums, oldest first, up to the size of a list",
  params: idParams,
  reply: z.object({ artist, albums: z.array(albumCard) }),
});
