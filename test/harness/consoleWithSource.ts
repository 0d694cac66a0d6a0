/** The console's `test`, on a server that imports from a stand-in with one valid and one malformed release. */
import { startMusicBrainzServer } from '@runback/dev/server/musicBrainzServer';
import { createCatalogueServices } from '@runback/server/catalogue/catalogueServices';
import { test as consoleTest } from './console';
import { createRelease } from './sourceRelease';

export const test = consoleTest.extend({
  async worldOptions({}, provide) {
    const source = await startMusicBrainzServer();
    source.releases.push(createRelease('Fresh Import'), { ...createRelease('Broken'), title: null });
    await provide({
      services: createCatalogueServices({ ...source.environment, MUSICBRAINZ_INTERVAL_MS: '1' }),
    });
    await source.close();
  },
});
