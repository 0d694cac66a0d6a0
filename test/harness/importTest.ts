/** Vitest's `test`, with a server whose real import clients call a local MusicBrainz stand-in. */
import { getImportRun, startImport } from '@runback/core/api/imports';
import { startMusicBrainzServer } from '@runback/dev/server/musicBrainzServer';
import { createCatalogueServices } from '@runback/server/catalogue/catalogueServices';
import { test as baseTest } from 'vitest';
import { createEditor } from './editor';
import { createWorld } from './world';

export const test = baseTest.extend({
  /** Set `source.intercept` to observe a request, or to answer it with `reply`. */
  source: async ({}, provide) => {
    const source = await startMusicBrainzServer((app) =>
      app.addHook('onRequest', async (request, reply) => source.intercept?.(request, reply)),
    );
    await provide(source);
    await source.close();
  },

  world: async ({ source }, provide) => {
    const services = createCatalogueServices({ ...source.environment, MUSICBRAINZ_INTERVAL_MS: '1' });
    const world = await createWorld({ services });
    await provide(world);
    await world.close();
  },

  editor: async ({ world }, provide) => provide(await createEditor(world)),

  /** Runs the import to its end, and returns the run. */
  runImport: async ({ world, editor }, provide) =>
    provide(async () => {
      const { id } = await editor.call(startImport, {});
      await world.jobs.drain();
      return editor.call(getImportRun, { params: { id } });
    }),
});

export async function listAlbumTitles(world) {
  return (await world.query('select title from albums order by title')).map(({ title }) => title);
}
