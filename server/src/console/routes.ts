/** Serves the editors' console at /admin, and its catalogue routes under /console. */
import serveStatic from '@fastify/static';
import * as api from '@runback/core/api/console';
import type { Feature } from '../feature';
import { CONSOLE_DIR } from '../paths';
import { validateMedia } from './albumRules';
import { addArtist, editArtist, listArtists, readArtistRow } from './artists';
import { listAlbums, readAlbumDetails } from './readAlbums';
import { deleteWeeklyAlbum, readWeeklyAlbums, saveWeeklyAlbum } from './weeklyAlbums';
import { addAlbum, editAlbum } from './writeAlbums';

export const consoleFeature: Feature = async ({ app, db, settings, handle }) => {
  await app.register(serveStatic, {
    root: CONSOLE_DIR,
    prefix: '/admin',
    redirect: true,
    decorateReply: false,
  });

  handle(api.listConsoleAlbums, ({ query }) => listAlbums(db, query));
  handle(api.getConsoleAlbum, ({ params }) => readAlbumDetails(db, params.id));
  handle(api.createAlbum, async ({ body, now }) => {
    await validateMedia(settings.MEDIA_DIR, body);
    return addAlbum(db, body, now);
  });
  handle(api.updateAlbum, async ({ params, body, now }) => {
    await validateMedia(settings.MEDIA_DIR, body);
    return editAlbum(db, params.id, body, now);
  });

  handle(api.listConsoleArtists, ({ query }) => listArtists(db, query));
  handle(api.getConsoleArtist, ({ params }) => readArtistRow(db, params.id));
  handle(api.createArtist, ({ body }) => addArtist(db, body));
  handle(api.updateArtist, ({ params, body }) => editArtist(db, params.id, body));

  handle(api.listWeeklyAlbums, ({ query }) => readWeeklyAlbums(db, query.cursor));
  handle(api.setWeeklyAlbum, ({ params, body }) => saveWeeklyAlbum(db, params.date, body));
  handle(api.clearWeeklyAlbum, ({ params }) => deleteWeeklyAlbum(db, params.date));
};
