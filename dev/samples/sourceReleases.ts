/** Invented releases that the sample catalogue lacks, for the import to find in development. */
import { DAY_MS, later } from '@runback/core/calendar';
import { toIsoDate } from '@runback/core/releaseDate';
import { release as releaseSchema } from '@runback/server/catalogue/import/release';
import type { Db } from '@runback/server/db/connect';
import type { MusicBrainzServer } from '../server/musicBrainzServer';
import { TRACK_TITLES } from './artists';
import { drawCover } from './covers';
import { toRelease } from './release';

/** Above the cover numbers of the sample catalogue. */
const FIRST_COVER_NUMBER = 200;

const SOURCE_ALBUMS = [
  { title: 'Security Deposit', artist: 'Ansel Grey', dayOffset: -1, trackCount: 11 },
  { title: 'Glaze', artist: 'Umber', dayOffset: -4, trackCount: 9 },
  { title: 'Opening Statement', artist: 'Cleo Verdict', dayOffset: -9, trackCount: 12 },
  { title: 'Time Signature', artist: 'Nia Tempo', dayOffset: 6, trackCount: 10 },
  { title: 'Return Flight', artist: 'Dune Okafor', dayOffset: 55, trackCount: 0 },
];

export async function addSourceReleases(source: MusicBrainzServer, db: Db): Promise<void> {
  // An invented album's MBID depends on its date, so dates count from a time that is the same on every start.
  const { added_at: filledAt } = await db
    .selectFrom('albums')
    .select('added_at')
    .orderBy('added_at')
    .limit(1)
    .executeTakeFirstOrThrow();

  for (const [index, { title, artist, dayOffset, trackCount }] of SOURCE_ALBUMS.entries()) {
    const tracks = TRACK_TITLES.slice(index * 12, index * 12 + trackCount).map((trackTitle) => ({
      title: trackTitle,
    }));
    const date = toIsoDate(later(filledAt, dayOffset * DAY_MS));
    const release = releaseSchema.parse(toRelease({ title, artists: [artist], date, discs: [tracks] }));
    source.releases.push(release);
    source.covers.set(release['release-group'].id, await drawCover(FIRST_COVER_NUMBER + index));
  }
}
