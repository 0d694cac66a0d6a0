/** A draft as this device sees it: the server's last copy with the unconfirmed changes applied. */
import type { Album } from '@runback/core/api/catalogue';
import type { Draft, DraftAction, Stamp } from '@runback/core/api/drafts';
import { albumCard } from '@runback/core/api/shapes';
import { type DraftTrack, hasChanged, overlay } from '@runback/core/draft';
import { albumScore, type Tally, tally } from '@runback/core/score';

export interface QueuedChange extends Stamp {
  albumId: string;
  action: DraftAction;
  /** Epoch milliseconds on the device's clock. Only the age derived from it is sent. */
  createdAt: number;
}

/** The album, track list and saved scores that edits apply to. */
export type DraftBase = Pick<Draft, 'album' | 'trackIds' | 'saved'>;

export interface LocalDraft {
  serverDraft: Draft;
  queuedChanges: QueuedChange[];
  /** The server's edits followed by the queued ones, without those that a queued discard removes. */
  edits: Draft['edits'];
  /** Whether any track differs from the saved rating. */
  hasChanges: boolean;
  score: number | null;
  counts: Tally;
  /** Epoch milliseconds. */
  updatedAt: number;
}

export function getDraftBase(album: Album): DraftBase {
  return {
    album: albumCard.parse(album),
    trackIds: album.tracks.map(({ id }) => id),
    saved: album.myRating?.tracks ?? [],
  };
}

export function getStampKey({ writer, seq }: Stamp): string {
  return `${writer}:${seq}`;
}

export function resolveTracks({ trackIds, saved }: DraftBase, edits: Draft['edits'] = []): DraftTrack[] {
  return overlay(
    trackIds,
    saved,
    edits.map(({ edit }) => edit),
  );
}

export function buildLocalDraft(serverDraft: Draft, queuedChanges: QueuedChange[]): LocalDraft {
  let edits = [...serverDraft.edits];
  for (const { writer, seq, action } of queuedChanges) {
    if (action.kind === 'discard') edits = [];
    else edits.push({ writer, seq, edit: action });
  }

  const tracks = resolveTracks(serverDraft, edits);
  const values = tracks.map(({ value }) => value);
  return {
    serverDraft,
    queuedChanges,
    edits,
    hasChanges: tracks.some(hasChanged),
    score: albumScore(values),
    counts: tally(values),
    updatedAt: queuedChanges.at(-1)?.createdAt ?? Date.parse(serverDraft.updatedAt),
  };
}
