import { toRelease } from '@runback/dev/samples/release';

/** The MBIDs depend on the title and the artist only, so a test can change the date. */
export function createRelease(
  title,
  { artist = 'One', date = '2027-03-01', tracks = ['A', 'B'], genres = ['hip hop'] } = {},
) {
  const release = toRelease({
    title,
    artists: [artist],
    discs: [tracks.map((trackTitle) => ({ title: trackTitle }))],
  });
  const group = {
    ...release['release-group'],
    'first-release-date': date,
    genres: genres.map((name) => ({ name })),
  };
  return { ...release, date, 'release-group': group };
}
