/** The sample editor, the album of the week and some release alerts. */
import { setWeeklyAlbum } from '@runback/core/api/console';
import { setReleaseAlert } from '@runback/core/api/discover';
import { toIsoDate } from '@runback/core/releaseDate';
import { listenerOn } from '../server/apiClient';
import { SAMPLE_EDITOR } from './listeners';
import type { Scene } from './scene';

const ALERT_COUNT = 7;

export async function addEditorialSamples({ server, players }: Scene): Promise<void> {
  const { db, clock } = server;

  function findAlbum(title: string): Promise<{ id: string }> {
    return db.selectFrom('albums').select('id').where('title', '=', title).executeTakeFirstOrThrow();
  }

  const editor = await listenerOn(server, SAMPLE_EDITOR.handle, SAMPLE_EDITOR.country);
  await db.updateTable('users').set({ is_editor: true }).where('id', '=', editor.id).execute();
  await editor.call(setWeeklyAlbum, {
    params: { date: toIsoDate(clock.now()) },
    body: {
      albumId: (await findAlbum('Lagos to Lewisham')).id,
      note: 'Two cities, one drum pattern, and not a bar wasted.',
    },
  });

  const announcedAlbum = await findAlbum('Perennial');
  for (const player of players.slice(0, ALERT_COUNT))
    await player.call(setReleaseAlert, { params: announcedAlbum });
}
