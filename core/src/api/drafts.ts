/** Draft sync. docs/offline.md explains the merge. */
import { z } from 'zod';
import { route } from './route';
import { albumCard, count, id, instant, note, savedTrack, score } from './shapes';

export const MAX_CHANGES_PER_SYNC = 500;

const edit = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('score'), trackId: id, value: score.nullable(), earlier: score.optional() }),
  z.object({ kind: z.literal('reset'), trackId: id }).describe('Back to the saved score, or to untouched'),
  z.object({ kind: z.literal('note'), trackId: id, note }),
]);
export type Edit = z.infer<typeof edit>;

const action = z.discriminatedUnion('kind', [...edit.options, z.object({ kind: z.literal('discard') })]);
export type DraftAction = z.infer<typeof action>;

/** Names one change. A writer is one launch of the app, and numbers its changes upwards. */
export const stamp = z.object({ writer: id, seq: z.int32().positive() });
export type Stamp = z.infer<typeof stamp>;

const change = stamp.extend({ albumId: id, ageMs: count, action });
export type Change = z.infer<typeof change>;

const draft = z.object({
  album: albumCard,
  trackIds: z.array(id),
  saved: z.array(savedTrack),
  edits: z.array(stamp.extend({ edit })).describe('Empty once the draft is saved or discarded'),
  updatedAt: instant,
});
export type Draft = z.infer<typeof draft>;

export const syncDrafts = route({
  method: 'POST',
  path: '/drafts/sync',
  summary: 'Send the oldest unconfirmed changes in order, and get the drafts changed since a revision',
  body: z.object({ since: count, changes: z.array(change).max(MAX_CHANGES_PER_SYNC) }),
  reply: z.object({
    revision: count,
    hasMore: z.boolean(),
    drafts: z.array(draft),
    refused: z.array(stamp).describe('Changes to a track that the album does not have'),
  }),
});
