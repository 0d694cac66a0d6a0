/** The rules for an editor's change to an album. */
import type { AlbumField, AlbumValues, TrackValues } from '@runback/core/api/console';
import { hasDatePassed, isReleaseDue, toIsoDate } from '@runback/core/releaseDate';
import { isEmpty, isEqual, omit } from 'lodash-es';
import { badInput, wrongState } from '../http/refusal';
import { isStoredMedia } from '../media/store';

const IMPORTED_FIELDS: AlbumField[] = ['title', 'artistIds', 'type', 'releaseDate', 'coverUrl', 'tracks'];

/** An album that is released ahead of its date takes the current day as its date. */
export function applyChanges(stored: AlbumValues, changes: Partial<AlbumValues>, now: Date): AlbumValues {
  const album = { ...stored, ...changes };
  const isBeingReleased = stored.status !== 'released' && album.status === 'released';
  const hasPastDate = album.releaseDate !== null && hasDatePassed(album.releaseDate, now);
  return isBeingReleased && !hasPastDate ? { ...album, releaseDate: toIsoDate(now) } : album;
}

export function validateStatus({ status, tracks, releaseDate }: AlbumValues, now: Date): void {
  if (status !== 'announced' && tracks.length === 0) {
    throw wrongState('no_tracks', 'Add the tracks first. Only an album that is coming soon can have none.');
  }
  if (status === 'announced' && tracks.length > 0 && isReleaseDue(releaseDate, now)) {
    throw wrongState(
      'already_due',
      'That date has come. Change or clear it to keep the album as coming soon.',
    );
  }
}

export async function validateMedia(
  mediaDirectory: string,
  { coverUrl, tracks = [] }: Partial<AlbumValues>,
): Promise<void> {
  if (typeof coverUrl === 'string' && !(await isStoredMedia(mediaDirectory, coverUrl, 'image'))) {
    throw badInput('The cover must be an uploaded image.', 'bad_media');
  }
  for (const { title, previewUrl } of tracks) {
    if (previewUrl !== null && !(await isStoredMedia(mediaDirectory, previewUrl, 'audio'))) {
      throw badInput(`The preview of "${title}" must be an uploaded audio file.`, 'bad_media');
    }
  }
}

/** The fields of a new album that the import must keep. It may fill in the empty ones. */
export function listFilledFields(album: AlbumValues): AlbumField[] {
  return IMPORTED_FIELDS.filter((field) => !isEmpty(album[field]));
}

function omitPreviews(tracks: TrackValues[]): object[] {
  return tracks.map((track) => omit(track, 'previewUrl'));
}

function isFieldEdited(field: AlbumField, before: AlbumValues, after: AlbumValues): boolean {
  // The import never writes previews, so adding one leaves the track list open to updates.
  if (field === 'tracks') return !isEqual(omitPreviews(before.tracks), omitPreviews(after.tracks));
  // An imported date could otherwise release an album that the editor has moved back to coming soon.
  if (field === 'releaseDate' && before.status !== 'announced' && after.status === 'announced') return true;
  return !isEqual(before[field], after[field]);
}

/** The fields that the import must keep after this change. */
export function listEditedFields(before: AlbumValues, after: AlbumValues): AlbumField[] {
  return IMPORTED_FIELDS.filter((field) => isFieldEdited(field, before, after));
}
