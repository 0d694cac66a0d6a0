/** A release party for the newest album, tomorrow evening. */
import { DAY_MS, dayStart, HOUR_MS, later } from '@runback/core/calendar';
import { scheduleReleaseParty } from '@runback/server/parties/releaseParties';
import type { Scene } from './scene';

const HOST_HANDLE = 'lowpass';
const START_OFFSET_MS = DAY_MS + 20 * HOUR_MS;

export async function addPartySamples({ server: { db, clock } }: Scene): Promise<void> {
  const now = clock.now();
  const host = await db
    .selectFrom('users')
    .select('id')
    .where('handle', '=', HOST_HANDLE)
    .executeTakeFirstOrThrow();
  const album = await db
    .selectFrom('albums')
    .select('id')
    .where('status', '=', 'released')
    .where('release_date', 'is not', null)
    .orderBy('release_date', 'desc')
    .executeTakeFirstOrThrow();

  const startsAt = later(dayStart(now), START_OFFSET_MS).toISOString();
  await scheduleReleaseParty(db, { id: host.id, now }, { albumId: album.id, startsAt });
}
