/** The cover puzzle: the daily round, unlimited rounds and the editors' schedule. */
import * as api from '@runback/core/api/puzzle';
import { getPuzzleDay } from '@runback/core/puzzle';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import { createCoverPixelator } from './covers';
import { readDailyPuzzle } from './daily';
import { recordGuess } from './guess';
import { deletePuzzleDay, listPuzzleDays, setPuzzleDay } from './schedule';
import { readUnlimitedPuzzle, startRound } from './unlimited';

export const puzzleFeature: Feature = ({ app, db, settings, handle }) => {
  const pixelateCover = createCoverPixelator(settings.MEDIA_DIR, app.log);

  handle(api.getDailyPuzzle, ({ viewer }) => readDailyPuzzle(db, pixelateCover, viewer));
  handle(api.getUnlimitedPuzzle, ({ viewer }) => readUnlimitedPuzzle(db, viewer));
  handle(api.startUnlimitedRound, ({ viewer }) =>
    transact(db, (tx) => startRound(tx, pixelateCover, viewer)),
  );
  handle(api.submitPuzzleGuess, ({ viewer, params, body }) =>
    transact(db, (tx) => recordGuess(tx, viewer, params.id, body)),
  );

  handle(api.listScheduledPuzzles, ({ query, now }) => listPuzzleDays(db, getPuzzleDay(now), query.cursor));
  handle(api.schedulePuzzle, ({ params: { day }, body: { albumId }, now }) =>
    transact(db, (tx) => setPuzzleDay(tx, pixelateCover, { day, today: getPuzzleDay(now), albumId })),
  );
  handle(api.unschedulePuzzle, ({ params: { day }, now }) =>
    transact(db, (tx) => deletePuzzleDay(tx, { day, today: getPuzzleDay(now) })),
  );
};
