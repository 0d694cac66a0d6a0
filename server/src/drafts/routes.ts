/** Drafts. */
import { syncDrafts } from '@runback/core/api/drafts';
import { saveReadyDrafts } from '@runback/core/api/sheets';
import type { Feature } from '../feature';
import { saveIfReady } from './saveReady';
import { sync } from './sync';

export const draftsFeature: Feature = ({ db, handle }) => {
  handle(syncDrafts, ({ viewer, body }) => sync(db, viewer, body.since, body.changes));

  handle(saveReadyDrafts, async ({ viewer, body }) => {
    const outcomes = [];
    for (const albumId of body.albumIds)
      outcomes.push({ albumId, outcome: await saveIfReady(db, viewer, albumId) });
    return outcomes;
  });
};
