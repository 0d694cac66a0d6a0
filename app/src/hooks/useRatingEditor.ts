import type { Album, Track } from '@runback/core/api/catalogue';
import { type DraftTrack, hasChanged } from '@runback/core/draft';
import zipWith from 'lodash/zipWith';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../contexts/AccountContext';
import { getDraftBase, resolveTracks } from '../services/drafts/localDraft';
import { createRatingEditor, createUndoStore, type RatingEditor } from '../services/drafts/ratingEditor';
import { showErrorToast } from '../services/toasts';
import { useDraft } from './useDrafts';

export interface EditorRow extends DraftTrack {
  track: Track;
}

export interface RatingEditorState {
  /** Keeps its identity across edits, so that memoized rows do not re-render. */
  editor: RatingEditor;
  /** One per track, in album order: the saved rating with the draft applied. */
  rows: EditorRow[];
  hasChanges: boolean;
  isSynced: boolean;
  canUndo: boolean;
}

export function useRatingEditor(album: Album): RatingEditorState {
  const { drafts } = useAccount();
  const [undoStore] = useState(createUndoStore);
  const base = useMemo(() => getDraftBase(album), [album]);
  const editor = useMemo(
    () => createRatingEditor({ drafts, base, undoStore, onError: showErrorToast }),
    [drafts, base, undoStore],
  );
  const canUndo = useStore(undoStore, ({ steps }) => steps.length > 0);
  const draft = useDraft(album.id);

  const rows = zipWith(album.tracks, resolveTracks(base, draft?.edits), (track, draftTrack) => ({
    ...draftTrack,
    track,
  }));
  return { editor, rows, canUndo, hasChanges: rows.some(hasChanged), isSynced: !draft?.queuedChanges.length };
}
