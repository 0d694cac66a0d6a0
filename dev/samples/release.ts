/** Describes an invented album as a MusicBrainz release, so that it can go through the real import. */
import { hash } from 'node:crypto';

export interface InventedTrack {
  title: string;
  seconds?: number;
  guest?: string;
}

export interface InventedAlbum {
  title: string;
  artists: string[];
  type?: 'Album' | 'EP';
  date?: string;
  discs: InventedTrack[][];
}

/** The same name always gives the same id. */
export function idFor(name: string): string {
  return hash('md5', name).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

function credits(names: string[], joinphrase: string): object[] {
  return names.map((name, index) => ({
    name,
    joinphrase: index < names.length - 1 ? joinphrase : '',
    artist: { id: idFor(name), name },
  }));
}

export function albumMbid({ artists, title, date }: InventedAlbum): string {
  return idFor([...artists, title, date].join('/'));
}

export function toRelease(album: InventedAlbum): object {
  const { title, artists, type = 'Album', date = '2020-06-05', discs } = album;
  const id = albumMbid(album);
  return {
    id: idFor(`${id} release`),
    title,
    status: 'Official',
    date,
    'artist-credit': credits(artists, ' & '),
    'release-group': {
      id,
      title,
      'primary-type': type,
      'first-release-date': date,
      genres: [{ name: 'hip hop' }],
    },
    media: discs.map((tracks, disc) => ({
      position: disc + 1,
      format: 'Digital Media',
      tracks: tracks.map((track, index) => ({
        position: index + 1,
        title: track.title,
        length: (track.seconds ?? 200) * 1000,
        'artist-credit': track.guest && credits([...artists, track.guest], ' feat. '),
        recording: { id: idFor(`${id} ${track.title} ${track.seconds}`), video: false },
      })),
    })),
  };
}
