import type { Album } from '@runback/core/api/catalogue';
import type { AlbumCard } from '@runback/core/api/shapes';
import orderBy from 'lodash/orderBy';
import { getRatedTracks } from '../../utils/albumTracks';

export interface SharedTrack {
  id: string;
  /** Counts from 1 across all discs. */
  number: number;
  title: string;
  /** `null` is N/A. */
  value: number | null;
}

export interface ScoredTrack extends SharedTrack {
  value: number;
}

/** The public part of a saved rating. Track notes and drafts are never shared. */
export interface SharedRating {
  album: Pick<AlbumCard, 'title' | 'artistCredit' | 'coverUrl'>;
  handle: string;
  score: number;
  tracks: SharedTrack[];
}

/** Returns `null` without a saved rating. Tracks added to the album since the Save are omitted. */
export function getSharedRating(album: Album, handle: string): SharedRating | null {
  if (!album.myRating) return null;
  const tracks = getRatedTracks(album).flatMap(({ id, title, myValue }, index) =>
    myValue === undefined ? [] : [{ id, number: index + 1, title, value: myValue }],
  );
  return { album, handle, score: album.myRating.score, tracks };
}

/** Returns the scored tracks in the order of `orderedIds`, or else highest first with ties in album order. */
export function rankTracks(tracks: SharedTrack[], orderedIds: string[] = []): ScoredTrack[] {
  const scoredTracks = tracks.filter((track): track is ScoredTrack => track.value !== null);
  return orderBy(scoredTracks, [({ id }) => orderedIds.indexOf(id), 'value'], ['asc', 'desc']);
}
