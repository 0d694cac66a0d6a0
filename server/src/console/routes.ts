/** Serves the editors' console at /admin, and its catalogue routes under /console. */
import serveStatic from '@fastify/static';
import { getConsoleAlbum, listConsoleAlbums } from '@runback/core/api/console';
import type { Feature } from '../feature';
import { CONSOLE_DIR } from '../paths';
import { listAlbums, readAlbum } from './readAlbums';

export const consoleFeature: Feature = async ({ app, db, handle }) => {
  await app.register(serveStatic, {
    root: CONSOLE_DIR,
    prefix: '/admin',
    redirect: true,
    decorateReply: false,
  });

  handle(listConsoleAlbums, ({ query }) => listAlbums(db, query));
  handle(getConsoleAlbum, ({ params }) => readAlbum(db, params.id));
};
