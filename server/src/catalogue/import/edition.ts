/** Reads one MusicBrainz release as an edition of an album, or says why it is not one. */
import { hasDatePassed, isReleaseDate, toIsoDate } from '@runback/core/releaseDate';
import { MAX_TRACKS } from '@runback/core/score';
import { sortBy, uniqBy } from 'lodash-es';
import { type Credit, type Release, release as releaseSchema, type ReleaseTrack } from './release';

const VIDEO_FORMAT = /video|^(dvd|hd-dvd|blu-ray(-r)?|vhs|betamax|s?vcd|umd|ced|vhd)$|laserdisc/i;
const NOT_A_SONG = /^\[(data( track)?|silence)\]$/i;
const SPECIAL_EDITION =
  /\b(deluxe|expanded|anniversary|special|limited|collector|bonus|clean|edited|censored|instrumental|remaster|reissue|box|discbox)(s|ed)?\b/gi;
export const RAP_TAG_PATTERN = /hip.?hop|\b(rap|trap|drill|grime|boom bap|g-funk|crunk|horrorcore)\b/i;

export interface EditionTrack {
  recordingMbid: string | null;
  disc: number;
  position: number;
  title: string;
  featuring: string | null;
  durationMs: number | null;
}

export interface Edition {
  albumMbid: string;
  editionMbid: string;
  /** Of an album's editions, the one that sorts first gives the track list. */
  order: string;
  title: string;
  artistCredit: string;
  artists: { mbid: string; name: string }[];
  type: 'album' | 'EP';
  status: 'released' | 'announced';
  releaseDate: string | null;
  tracks: EditionTrack[];
}

/** `isFault` tells a record that is broken from one that is simply not for this catalogue. */
export type Reading = { edition: Edition } | { reason: string; isFault: boolean };

function partialDate(date: string | null | undefined): string | null {
  const prefixes = ['YYYY-MM-DD', 'YYYY-MM', 'YYYY'].map(({ length }) => (date ?? '').slice(0, length));
  return prefixes.find(isReleaseDate) ?? null;
}

/** An album dated with the current day, month or year counts as announced until it has tracks. */
function isUpcoming(releaseDate: string | null, trackCount: number, now: Date): boolean {
  if (releaseDate === null) return false;
  return trackCount === 0 ? !hasDatePassed(releaseDate, now) : releaseDate > toIsoDate(now);
}

function guestsOf(track: ReleaseTrack, hosts: Credit[]): string | null {
  const credits = track['artist-credit'] ?? track.recording?.['artist-credit'] ?? [];
  const guests = credits.filter(({ artist }) => !hosts.some((host) => host.artist.id === artist.id));
  return guests.map(({ name, artist }) => name || artist.name).join(', ') || null;
}

function audioMedia({ media }: Release): NonNullable<Release['media']> {
  return (media ?? []).filter(({ format }) => !VIDEO_FORMAT.test(format ?? ''));
}

function songsOf(release: Release, hosts: Credit[]): EditionTrack[] {
  const songs = audioMedia(release).flatMap((medium, discIndex) =>
    (medium.tracks ?? []).flatMap((track, index): EditionTrack[] => {
      const title = track.title ?? track.recording?.title ?? '[untitled]';
      if (track.recording?.video || NOT_A_SONG.test(title)) return [];
      return [
        {
          recordingMbid: track.recording?.id ?? null,
          disc: medium.position ?? discIndex + 1,
          position: track.position ?? index + 1,
          title,
          featuring: guestsOf(track, hosts),
          durationMs: track.length || track.recording?.length || null,
        },
      ];
    }),
  );
  return sortBy(songs, 'disc', 'position');
}

/** Standard before special, official before unofficial, then the earliest, then the one without extras. */
function orderOf(release: Release, albumTitle: string, trackCount: number): string {
  const marks = (text: string): number => text.match(SPECIAL_EDITION)?.length ?? 0;
  const isSpecial =
    release.status === 'Pseudo-Release' ||
    marks(`${release.title} ${release.disambiguation ?? ''}`) > marks(albumTitle);
  const flags = [trackCount === 0, isSpecial, release.status !== 'Official'].map(Number).join('');
  const date = `${partialDate(release.date) ?? '9999'}-99-99`.slice(0, 10);
  return `${flags} ${date} ${String(trackCount).padStart(3, '0')} ${release.id}`;
}

function isRap(release: Release, credits: Credit[]): boolean {
  return [release, release['release-group'], ...credits.map(({ artist }) => artist)]
    .flatMap(({ genres, tags }) => [...(genres ?? []), ...(tags ?? [])])
    .some(({ name }) => RAP_TAG_PATTERN.test(name));
}

export function readEdition(record: unknown, { rapOnly, now }: { rapOnly: boolean; now: Date }): Reading {
  const parsed = releaseSchema.safeParse(record, {
    error: ({ input }) => (input === undefined ? 'missing' : undefined),
  });
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return {
      reason: `not a usable release (${issue?.path.join('.') || 'record'}: ${issue?.message})`,
      isFault: true,
    };
  }
  const release = parsed.data;
  if (release.status === 'Cancelled') return { reason: 'cancelled', isFault: false };
  const group = release['release-group'];
  const type = group['primary-type'];
  const isMixtape = type !== 'Single' && group['secondary-types']?.includes('Mixtape/Street');
  if (type !== 'Album' && type !== 'EP' && !isMixtape)
    return { reason: `not an album or EP (${type ?? 'no type'})`, isFault: false };

  const credits = group['artist-credit']?.length ? group['artist-credit'] : (release['artist-credit'] ?? []);
  if (rapOnly && !isRap(release, [...credits, ...(release['artist-credit'] ?? [])]))
    return { reason: 'not tagged as rap', isFault: false };
  if (credits.length === 0) return { reason: 'no artist is credited', isFault: true };

  const title = group.title ?? release.title;
  const releaseDate = partialDate(group['first-release-date']) ?? partialDate(release.date);
  const tracks = songsOf(release, credits);
  const isAnnounced = isUpcoming(releaseDate, tracks.length, now);
  if (tracks.length > MAX_TRACKS) return { reason: `more than ${MAX_TRACKS} tracks`, isFault: true };
  if (!isAnnounced && tracks.length === 0) return { reason: 'no audio tracks are listed', isFault: true };
  if (
    tracks.length > 0 &&
    audioMedia(release).some((medium) => (medium.tracks?.length ?? 0) < (medium['track-count'] ?? 0))
  ) {
    return { reason: 'the track list is incomplete', isFault: true };
  }

  return {
    edition: {
      albumMbid: group.id,
      editionMbid: release.id,
      order: orderOf(release, title, tracks.length),
      title,
      artistCredit: credits
        .map(
          ({ name, artist, joinphrase }, index) =>
            (name || artist.name) + (joinphrase ?? (index < credits.length - 1 ? ', ' : '')),
        )
        .join('')
        .trim(),
      artists: uniqBy(
        credits.map(({ artist }) => ({ mbid: artist.id, name: artist.name })),
        'mbid',
      ),
      type: type === 'EP' ? 'EP' : 'album',
      status: isAnnounced ? 'announced' : 'released',
      releaseDate,
      tracks,
    },
  };
}
