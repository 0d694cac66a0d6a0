/** Albums and artists. */
import {
  followArtist,
  getAlbum,
  getArtist,
  listPopularAlbums,
  listPopularArtists,
  unfollowArtist,
} from '@runback/core/api/catalogue';
import type { Feature } from '../feature';
import { orNotFound } from '../http/refusal';
import { readAlbum } from './albumPage';
import { popularAlbums, popularArtists, readArtist } from './browse';
import { registerNightlyImport } from './nightly/routes';

export const catalogueFeature: Feature = (host) => {
  const { db, handle } = host;
  registerNightlyImport(host);

  handle(getAlbum, ({ viewer, params }) => readAlbum(db, viewer, params.id));
  handle(getArtist, ({ viewer, params, query }) => readArtist(db, viewer, params.id, query.cursor));
  handle(listPopularAlbums, ({ viewer }) => popularAlbums(db, viewer));
  handle(listPopularArtists, ({ viewer }) => popularArtists(db, viewer));

  handle(followArtist, async ({ viewer, params }) => {
    orNotFound(
      await db.selectFrom('artists').select('id').where('id', '=', params.id).executeTakeFirst(),
      'artist',
    );
    await db
      .insertInto('artist_follows')
      .values({ user_id: viewer.id, artist_id: params.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

  handle(unfollowArtist, async ({ viewer, params }) => {
    await db
      .deleteFrom('artist_follows')
      .where('user_id', '=', viewer.id)
      .where('artist_id', '=', params.id)
      .execute();
  });
};
