/** Settles each midnight that has passed, oldest first: crowns, then the week and season that end there. */
import { DAY_MS, later, seasonAt, weekStart } from '@runback/core/calendar';
import type { Db } from '../../db/connect';
import { takeLock } from '../../db/locks';
import { transact } from '../../db/query';
import { readCalendar } from '../calendar';
import { seatWaitingPlayers } from '../seating';
import { closeSeason } from './closeSeason';
import { closeWeek } from './closeWeek';
import { passCrowns } from './passCrowns';

/** Waits for the awards under way, after which none can land before this midnight. */
async function freeze(tx: Db, midnight: Date): Promise<void> {
  await takeLock(tx, 'awards');
  await tx
    .updateTable('calendar')
    .set({ frozen_through: midnight })
    .where('frozen_through', '<', midnight)
    .execute();
}

/** All of a midnight's results are one transaction, so a crash leaves nothing half done. */
async function settle(tx: Db, midnight: Date): Promise<void> {
  await takeLock(tx, 'settling');
  const calendar = await readCalendar(tx);
  if (calendar.settled_through >= midnight) return;

  const endedDay = later(midnight, -DAY_MS);
  const season = seasonAt(calendar.first_monday, endedDay);
  const endsWeek = weekStart(midnight) > endedDay;
  await passCrowns(tx, season, midnight);
  if (endsWeek) await closeWeek(tx, weekStart(endedDay), midnight);
  if (season.end <= midnight) await closeSeason(tx, season);

  // Awards pause only from here on, so that none is left waiting for a seat.
  await takeLock(tx, 'awards');
  if (endsWeek) await seatWaitingPlayers(tx, midnight);
  await tx.updateTable('calendar').set({ settled_through: midnight }).execute();
}

export async function settleThrough(db: Db, now: Date): Promise<void> {
  const { settled_through } = await readCalendar(db);
  for (let midnight = later(settled_through, DAY_MS); midnight <= now; midnight = later(midnight, DAY_MS)) {
    await transact(db, (tx) => freeze(tx, midnight));
    await transact(db, (tx) => settle(tx, midnight));
  }
}
