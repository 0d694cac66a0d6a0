import type { SubmittedTrack } from '@runback/core/api/ratings';
import { albumScore, isScore } from '@runback/core/score';
import { badInput } from '../http/refusal';

/** Checks a Save's list against the album's, and gives the album score. A refusal names the track. */
export function checkTracks(
  submitted: readonly SubmittedTrack[],
  albumTracks: readonly { id: string; title: string }[],
): number {
  const titles = new Map(albumTracks.map(({ id, title }) => [id, title]));
  const undecided = new Set(titles.keys());
  const named = (id: string): string => `"${titles.get(id)}" (${id})`;

  for (const { trackId, value } of submitted) {
    if (!titles.has(trackId)) throw badInput(`Track ${trackId} is not on this album.`, 'unknown_track');
    if (!undecided.delete(trackId)) throw badInput(`${named(trackId)} is listed twice.`, 'repeated_track');
    if (value !== null && !isScore(value)) {
      throw badInput(`${named(trackId)} has ${value}. A score is 0 to 10 in steps of 0.1.`, 'bad_score');
    }
  }
  const [missing] = undecided;
  if (missing) throw badInput(`${named(missing)} needs a score or N/A.`, 'missing_track');

  const score = albumScore(submitted.map(({ value }) => value));
  if (score === null) throw badInput('Every track is N/A. Score at least one to save.', 'nothing_scored');
  return score;
}
