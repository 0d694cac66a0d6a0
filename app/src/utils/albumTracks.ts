import type { Album, Track } from '@runback/core/api/catalogue';
import type { TrackValue } from '@runback/core/score';
import keyBy from 'lodash/keyBy';

export interface RatedTrack extends Track {
  myValue: TrackValue;
  myNote: string;
}

/** Joins the album's tracks with the signed-in user's saved scores. */
export function getRatedTracks({ tracks, myRating }: Album): RatedTrack[] {
  const savedByTrackId = keyBy(myRating?.tracks, 'trackId');
  return tracks.map((track) => ({
    ...track,
    myValue: savedByTrackId[track.id]?.value,
    myNote: savedByTrackId[track.id]?.note ?? '',
  }));
}

/** Whether the track at `index` is the first of its disc, on an album with several discs. */
export function isFirstOfDisc(tracks: readonly Track[], index: number): boolean {
  return tracks[0]?.disc !== tracks.at(-1)?.disc && tracks[index]?.disc !== tracks[index - 1]?.disc;
}
