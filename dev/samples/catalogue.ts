/** Loads the invented catalogue. */
import type { Faker } from '@faker-js/faker';
import { DAY_MS, later } from '@runback/core/calendar';
import { importReleases } from '@runback/server/catalogue/import/importReleases';
import type { Db } from '@runback/server/db/connect';
import { sql } from 'kysely';
import { chunk } from 'lodash-es';
import { DISCOGRAPHIES, SKIT_TITLES, TRACK_TITLES } from './artists';
import type { SampleMedia } from './media';
import { albumMbid, type InventedAlbum, type InventedTrack, toRelease } from './release';

const VAULT_TITLES = ['The Shoebox Sessions', 'Soft Power: The Lost Era', 'Orbit Decay (Scrapped)'];

function inventAlbums(random: Faker, today: Date): InventedAlbum[] {
  const artists = Object.keys(DISCOGRAPHIES);
  const inDays = (days: number): string =>
    later(today, days * DAY_MS)
      .toISOString()
      .slice(0, 10);

  function songs(count: number): InventedTrack[] {
    return random.helpers.arrayElements(TRACK_TITLES, count).map((title) => ({
      title,
      seconds: random.number.int({ min: 135, max: 290 }),
      guest: random.helpers.maybe(() => random.helpers.arrayElement(artists), { probability: 0.2 }),
    }));
  }

  function withSkits(tracks: InventedTrack[], count: number): InventedTrack[] {
    return random.helpers
      .arrayElements(SKIT_TITLES, count)
      .reduce(
        (list, title, index) =>
          list.toSpliced(1 + index * 5, 0, { title, seconds: random.number.int({ min: 25, max: 70 }) }),
        tracks,
      );
  }

  const regular = Object.entries(DISCOGRAPHIES).flatMap(([artist, titles], artistIndex) =>
    titles.map((title, index): InventedAlbum => {
      const isEp = (artistIndex + index) % 7 === 6;
      const daysOld = 3 + artistIndex * 9 + (titles.length - 1 - index) * (500 + artistIndex * 170);
      const tracks = isEp
        ? songs(6)
        : withSkits(songs(random.number.int({ min: 9, max: 14 })), (index + 1) % 3);
      return {
        title,
        artists: [artist],
        type: isEp ? 'EP' : 'Album',
        date: inDays(-daysOld),
        discs: [tracks],
      };
    }),
  );

  return [
    ...regular,
    {
      title: 'Four Corners',
      artists: ['Nia Tempo'],
      type: 'EP',
      date: inDays(-20),
      discs: [
        ['North Side', 'East River', 'South Bound', 'West End'].map((title, index) => ({
          title,
          seconds: 170 + index * 19,
        })),
      ],
    },
    {
      title: 'Day Shift / Night Shift',
      artists: ['Ansel Grey'],
      date: '2019',
      discs: chunk(withSkits(songs(21), 3), 12),
    },
    {
      title: 'Joint Account',
      artists: ['Bex Monarch', 'Otis Fuse'],
      date: '2023-09',
      discs: [withSkits(songs(10), 1)],
    },
    { title: 'Escape Velocity', artists: ['Juno Sable'], date: inDays(12), discs: [songs(11)] },
    { title: 'Perennial', artists: ['Ivy Okoye'], date: inDays(40), discs: [songs(9)] },
    { title: 'Errata', artists: ['Mister Vellum'], date: inDays(150).slice(0, 7), discs: [] },
    ...VAULT_TITLES.map((title, index) => ({
      title,
      artists: [['Ansel Grey', 'Bex Monarch', 'Juno Sable'][index] ?? ''],
      date: String(2016 + index * 2),
      discs: [songs(5 + index)],
    })),
  ];
}

export async function loadCatalogue(
  db: Db,
  random: Faker,
  { covers, previews }: SampleMedia,
  today: Date,
): Promise<void> {
  const albums = inventAlbums(random, today);
  await importReleases(
    db,
    albums.map((album) => ({ place: album.title, release: toRelease(album) })),
    { rapOnly: false, now: today },
  );

  await sql`update albums set cover_url = art.cover, status = case when title = any(${VAULT_TITLES}) then 'vault' else status end
    from unnest(${albums.map(albumMbid)}::uuid[], ${covers}::text[]) art (mbid, cover) where albums.mbid = art.mbid`.execute(
    db,
  );
  await sql`update tracks set preview_url = (${previews}::text[])[1 + (position + length(title)) % ${previews.length}]
    where not is_interlude_hint and position % 4 <> 0`.execute(db);
}
