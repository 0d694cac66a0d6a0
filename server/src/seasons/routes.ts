/** Leagues, seasons, crowns, streaks and trophies. */
import * as api from '@runback/core/api/seasons';
import { DAY_MS, dayStart, later, seasonAt, type SeasonSpan, seasonSpan } from '@runback/core/calendar';
import { renewSession } from '../auth/sessions';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { notFound } from '../http/refusal';
import { settleThrough } from './closing/settle';
import { readCabinet, readCrowns } from './honours';
import { readMySeason, readPastSeasons } from './recap';
import { readStandings } from './standings';
import { countVisit, readStreaks, retireLapsedStreaks } from './streaks';
import { markSeen, readWeek } from './week';

export const seasonsFeature: Feature = ({ db, firstMonday, handle, whenDue }) => {
  function seasonFor(wanted: api.SeasonRef, now: Date): SeasonSpan {
    const current = seasonAt(firstMonday, now);
    if (wanted === 'current') return current;
    if (wanted > current.number) throw notFound('season');
    return seasonSpan(firstMonday, wanted);
  }

  handle(api.getWeek, ({ viewer }) => readWeek(db, viewer));
  handle(api.markResultsSeen, ({ viewer, body }) => markSeen(db, viewer, body));
  handle(api.getStandings, ({ viewer, params, query, now }) =>
    readStandings(db, viewer, seasonFor(params.season, now), query.scope, query.cursor),
  );
  handle(api.getMySeason, ({ viewer, params, now }) =>
    readMySeason(db, viewer, seasonFor(params.season, now)),
  );
  handle(api.listPastSeasons, ({ viewer, query }) => readPastSeasons(db, viewer, query.cursor));
  handle(api.getCabinet, ({ params }) => readCabinet(db, params.id));
  handle(api.listStreaks, ({ query, now }) => readStreaks(db, now, query.cursor));

  handle(api.getCrowns, async ({ now }) => ({
    crowns: await readCrowns(db, seasonAt(firstMonday, now).number, now),
    recountAt: later(dayStart(now), DAY_MS).toISOString(),
  }));

  handle(api.recordVisit, async ({ viewer, session, body, now }) => {
    await renewSession(db, session, now);
    return transact(db, (tx) => countVisit(tx, viewer, body.timeZone));
  });

  whenDue((now) => settleThrough(db, now));
  whenDue((now) => retireLapsedStreaks(db, now));
};
