/** A draft is a set of edits laid over the saved rating, if there is one. */
import type { Edit } from './api/drafts';
import type { SavedTrack } from './api/shapes';
import type { TrackValue } from './score';

export interface DraftTrack {
  trackId: string;
  value: TrackValue;
  note: string;
  /** The score that turning N/A off brings back. */
  earlier: number | undefined;
  savedValue: TrackValue;
  savedNote: string;
}

/** A track's score and its note merge apart, so writing a note never undoes another phone's score. */
export function fieldOf(edit: Edit): 'score' | 'note' {
  return edit.kind === 'note' ? 'note' : 'score';
}

/** What each track shows once `edits` are applied in order. Edits to other tracks are passed over. */
export function overlay(
  trackIds: readonly string[],
  saved: readonly SavedTrack[],
  edits: readonly Edit[],
): DraftTrack[] {
  const savedById = new Map(saved.map((track) => [track.trackId, track]));
  const tracks = new Map<string, DraftTrack>();
  for (const trackId of trackIds) {
    const { value, note = '' } = savedById.get(trackId) ?? {};
    tracks.set(trackId, {
      trackId,
      value,
      note,
      earlier: value ?? undefined,
      savedValue: value,
      savedNote: note,
    });
  }
  for (const edit of edits) {
    const track = tracks.get(edit.trackId);
    if (!track) continue;
    if (edit.kind === 'note') track.note = edit.note;
    if (edit.kind === 'reset') track.value = track.savedValue;
    if (edit.kind === 'score') {
      track.value = edit.value;
      track.earlier = edit.earlier;
    }
  }
  return [...tracks.values()];
}

export function hasChanged(track: DraftTrack): boolean {
  return track.value !== track.savedValue || track.note !== track.savedNote;
}

/** The decided tracks, as Save takes them. */
export function decidedTracks(tracks: readonly DraftTrack[]): SavedTrack[] {
  return tracks.flatMap(({ trackId, value, note }) =>
    value === undefined ? [] : [{ trackId, value, note }],
  );
}
