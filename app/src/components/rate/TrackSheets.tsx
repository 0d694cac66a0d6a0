/** The sheets that a track row opens. One set serves all rows. */
import type { Album } from '@runback/core/api/catalogue';
import { type ReactNode, useCallback, useState } from 'react';
import type { RatingEditorState } from '../../hooks/useRatingEditor';
import { NoteSheet } from './NoteSheet';
import { OpenInSheet } from './OpenInSheet';
import { ScoreSheet } from './ScoreSheet';

type TrackSheetKind = 'score' | 'note' | 'openIn';
export type OpenTrackSheet = (kind: TrackSheetKind, trackId: string) => void;

interface SheetRequest {
  kind: TrackSheetKind;
  trackId: string;
  isOpen: boolean;
  /** Increments on each opening, to reset the sheet's form state. */
  key: number;
}

interface TrackSheetController {
  request: SheetRequest | undefined;
  openSheet: OpenTrackSheet;
  closeSheet: () => void;
}

export function useTrackSheets(): TrackSheetController {
  const [request, setRequest] = useState<SheetRequest>();
  const openSheet = useCallback<OpenTrackSheet>(
    (kind, trackId) =>
      setRequest((previous) => ({ kind, trackId, isOpen: true, key: (previous?.key ?? 0) + 1 })),
    [],
  );
  return {
    request,
    openSheet,
    closeSheet: () => setRequest((previous) => previous && { ...previous, isOpen: false }),
  };
}

interface TrackSheetsProps {
  album: Album;
  editorState: Pick<RatingEditorState, 'rows' | 'editor'>;
  controller: TrackSheetController;
}

export function TrackSheets({
  album,
  editorState: { rows, editor },
  controller: { request, closeSheet },
}: TrackSheetsProps): ReactNode {
  const row = rows.find(({ trackId }) => trackId === request?.trackId);
  if (!request || !row) return null;

  const sheetProps = { title: row.track.title, isOpen: request.isOpen, onClose: closeSheet };
  switch (request.kind) {
    case 'score':
      return <ScoreSheet key={request.key} {...sheetProps} row={row} editor={editor} />;
    case 'note':
      return (
        <NoteSheet
          key={request.key}
          {...sheetProps}
          note={row.note}
          onChange={(note) => editor.setNote(row.trackId, note)}
        />
      );
    case 'openIn':
      return <OpenInSheet {...sheetProps} artist={album.artistCredit} />;
  }
}
