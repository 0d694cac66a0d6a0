/** Fills an empty database with the samples, as they would stand at `now`. */
import { base, Faker } from '@faker-js/faker';
import { later, WEEK_MS, weekStart } from '@runback/core/calendar';
import { listenerOn } from '../server/apiClient';
import { movableClock } from '../server/clock';
import { type LocalServerOptions, startLocalServer } from '../server/localServer';
import { loadCatalogue } from './catalogue';
import { addCommunitySamples } from './community';
import { addEditorialSamples } from './editorial';
import { playHistory } from './history';
import { SAMPLE_LISTENERS } from './listeners';
import { storeSampleMedia } from './media';
import { addPartySamples } from './party';
import type { Player, Scene } from './scene';

/** Enough for one whole season and half of the next. */
const WEEKS_PLAYED = 6;

export async function fillWithSamples(settings: LocalServerOptions['settings'], now: Date): Promise<void> {
  const firstMonday = later(weekStart(now), -WEEKS_PLAYED * WEEK_MS);
  const server = await startLocalServer({
    settings: { ...settings, LOG_LEVEL: 'error' },
    clock: movableClock('stopped', firstMonday),
  });
  const { db } = server;
  const random = new Faker({ locale: base, seed: 8 });
  try {
    await loadCatalogue(db, random, await storeSampleMedia(settings.MEDIA_DIR), now);
    const albums = await db
      .selectFrom('albums')
      .select('id')
      .where('status', '=', 'released')
      .orderBy('cover_url')
      .execute();

    const players: Player[] = [];
    for (const sample of SAMPLE_LISTENERS) {
      const listener = await listenerOn(server, sample.handle, sample.country);
      if (sample.isPro)
        await db.updateTable('users').set({ is_pro: true }).where('id', '=', listener.id).execute();
      players.push({ ...sample, ...listener, rated: new Set() });
    }

    const scene: Scene = { server, random, players, albumIds: albums.map(({ id }) => id) };
    await playHistory(scene, firstMonday, now);
    await addEditorialSamples(scene);
    await addCommunitySamples(scene);
    await addPartySamples(scene);
  } finally {
    await server.close();
  }
}
