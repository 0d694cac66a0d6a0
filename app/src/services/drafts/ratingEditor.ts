/** Translates the Rate screen's controls into draft edits, and keeps the undo history. */
import type { DraftAction, Edit } from '@runback/core/api/drafts';
import type { DraftTrack } from '@runback/core/draft';
import { nearestScore } from '@runback/core/score';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { DraftService } from './draftService';
import { type DraftBase, resolveTracks } from './localDraft';

/** The thumb's position on an untouched slider. The steppers count from it. */
export const SLIDER_MIDPOINT = 5;

/** Each step holds the edits that revert one user action. */
type UndoStore = StoreApi<{ steps: Edit[][] }>;

export function createUndoStore(): UndoStore {
  return createStore<{ steps: Edit[][] }>(() => ({ steps: [] }));
}

export interface RatingEditor {
  setScore: (trackId: string, score: number) => void;
  adjustScore: (trackId: string, delta: number) => void;
  /** Undone as a single step. */
  markNotApplicable: (trackIds: string[]) => void;
  /** Restores the score from before N/A was turned on, or the saved value if there was none. */
  clearNotApplicable: (trackId: string) => void;
  setNote: (trackId: string, note: string) => void;
  undoLastEdit: () => void;
  discardDraft: () => void;
}

interface RatingEditorOptions {
  drafts: DraftService;
  base: DraftBase;
  undoStore: UndoStore;
  /** Called when an edit could not be written to SQLite. */
  onError: (error: unknown) => void;
}

/** Returns the edit that puts `track` back as it is before `edit` is applied. */
function getInverseEdit(edit: Edit, { trackId, value, earlier, note }: DraftTrack): Edit {
  if (edit.kind === 'note') return { kind: 'note', trackId, note };
  return value === undefined ? { kind: 'reset', trackId } : { kind: 'score', trackId, value, earlier };
}

export function createRatingEditor({ drafts, base, undoStore, onError }: RatingEditorOptions): RatingEditor {
  function applyActions(actions: DraftAction[]): void {
    drafts.applyActions(base, actions).catch(onError);
  }

  /** `createEdit` returns `null` for a track that needs no change. */
  function editTracks(trackIds: string[], createEdit: (track: DraftTrack) => Edit | null): void {
    const edits: Edit[] = [];
    const inverseEdits: Edit[] = [];
    for (const track of resolveTracks({ ...base, trackIds }, drafts.getDraft(base.album.id)?.edits)) {
      const edit = createEdit(track);
      if (!edit) continue;
      edits.push(edit);
      inverseEdits.push(getInverseEdit(edit, track));
    }
    if (edits.length === 0) return;
    undoStore.setState(({ steps }) => ({ steps: [...steps, inverseEdits] }));
    applyActions(edits);
  }

  function editScore(trackId: string, getScore: (track: DraftTrack) => number): void {
    editTracks([trackId], (track) => {
      const value = nearestScore(getScore(track));
      return value === track.value ? null : { kind: 'score', trackId, value };
    });
  }

  return {
    setScore: (trackId, score) => editScore(trackId, () => score),
    adjustScore: (trackId, delta) =>
      editScore(trackId, ({ value, earlier }) => (value ?? earlier ?? SLIDER_MIDPOINT) + delta),
    markNotApplicable: (trackIds) =>
      editTracks(trackIds, ({ trackId, value }) =>
        value === null ? null : { kind: 'score', trackId, value: null, earlier: value },
      ),
    clearNotApplicable: (trackId) =>
      editTracks([trackId], ({ earlier }) =>
        earlier === undefined ? { kind: 'reset', trackId } : { kind: 'score', trackId, value: earlier },
      ),
    setNote: (trackId, note) =>
      editTracks([trackId], (track) => (note === track.note ? null : { kind: 'note', trackId, note })),
    undoLastEdit() {
      const { steps } = undoStore.getState();
      const inverseEdits = steps.at(-1);
      if (!inverseEdits) return;
      undoStore.setState({ steps: steps.slice(0, -1) });
      applyActions(inverseEdits);
    },
    discardDraft() {
      undoStore.setState({ steps: [] });
      applyActions([{ kind: 'discard' }]);
    },
  };
}
