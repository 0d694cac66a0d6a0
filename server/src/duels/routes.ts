/** Duels and rivalries. */
import * as api from '@runback/core/api/duels';
import { seasonAt } from '@runback/core/calendar';
import type { Db } from '../db/connect';
import { transact } from '../db/query';
import type { Feature } from '../feature';
import type { Viewer } from '../http/router';
import { challenge, readPreview } from './challenge';
import { expireMyOverdue, expireOverdue, remindOfDeadlines } from './endings';
import { accept, decline, lockInSaved, markRevealed } from './moves';
import { readDuel, readDuels } from './read';
import { readDuelTable, readRivalry } from './records';

type Move = (tx: Db, viewer: Viewer, duelId: string) => Promise<void>;

export const duelsFeature: Feature = ({ db, firstMonday, handle, whenDue }) => {
  async function play(move: Move, viewer: Viewer, duelId: string): Promise<api.Duel> {
    await expireMyOverdue(db, viewer);
    await transact(db, (tx) => move(tx, viewer, duelId));
    return readDuel(db, viewer, duelId);
  }

  handle(api.acceptDuel, ({ viewer, params }) => play(accept, viewer, params.id));
  handle(api.declineDuel, ({ viewer, params }) => play(decline, viewer, params.id));
  handle(api.lockInDuel, ({ viewer, params }) => play(lockInSaved, viewer, params.id));
  handle(api.markDuelRevealed, ({ viewer, params }) => play(markRevealed, viewer, params.id));

  handle(api.createDuel, async ({ viewer, body }) => {
    await expireMyOverdue(db, viewer);
    const duelId = await transact(db, (tx) => challenge(tx, viewer, body.opponentId, body.albumId ?? null));
    return readDuel(db, viewer, duelId);
  });

  handle(api.getDuel, async ({ viewer, params }) => {
    await expireMyOverdue(db, viewer);
    return readDuel(db, viewer, params.id);
  });

  handle(api.listDuels, async ({ viewer, query, now }) => {
    await expireMyOverdue(db, viewer);
    return readDuels(db, viewer, seasonAt(firstMonday, now).number, query.cursor);
  });

  handle(api.previewDuel, ({ viewer, params, query }) =>
    readPreview(db, viewer, query.opponentId, params.id),
  );
  handle(api.getRivalry, ({ viewer, params }) => readRivalry(db, viewer, params.id));
  handle(api.getDuelTable, ({ viewer, query, now }) =>
    readDuelTable(db, viewer, seasonAt(firstMonday, now).number, query.cursor),
  );

  whenDue((now) => expireOverdue(db, now));
  whenDue((now) => remindOfDeadlines(db, now));
};
