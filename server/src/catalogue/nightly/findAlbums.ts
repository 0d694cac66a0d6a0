/** The first stage: finds recent and announced release groups, by genre and by known artists. */
import { id } from '@runback/core/api/shapes';
import { DAY_MS, dayStart, later } from '@runback/core/calendar';
import { toIsoDate } from '@runback/core/releaseDate';
import { sql } from 'kysely';
import { chunk } from 'lodash-es';
import { z } from 'zod';
import type { Db } from '../../db/connect';
import { all } from '../../db/query';
import { RAP_TAG_PATTERN } from '../import/edition';
import { recordError, type RunContext, runStage } from './progress';
import { getLastSuccessTime } from './runs';
import { type DateWindow, searchWindow } from './searchWindow';
import type { CatalogueSource, SourcePage } from './sources';

const LOOKBACK_MS = 60 * DAY_MS;
const LOOKAHEAD_MS = 365 * DAY_MS;
const ARTISTS_PER_QUERY = 40;

const GENRES = ['hip hop', 'rap', 'trap', 'drill', 'grime', 'boom bap'];
const TYPE_FILTER = 'primarytype:album OR primarytype:ep OR secondarytype:"mixtape/street"';
const VARIOUS_ARTISTS_MBID = '89ad4ac3-39f7-470e-963a-56509c546377';

const searchHit = z.object({ id, tags: z.array(z.object({ name: z.string() })).catch([]) });

interface Search {
  subject: string;
  filter: string;
}

/** Co-credited artists are left out unless followed, or each collaboration would widen the catalogue beyond rap. */
async function listSearches(db: Db): Promise<Search[]> {
  const artists = await all<{ mbid: string }>(
    db,
    sql`select mbid from artists where mbid <> ${VARIOUS_ARTISTS_MBID} and name not like '[%]' and id in (
        select artist_id from album_artists where position = 0 union select artist_id from artist_follows
      ) order by mbid`,
  );
  return [
    { subject: 'Search by genre', filter: GENRES.map((genre) => `tag:"${genre}"`).join(' OR ') },
    ...chunk(artists, ARTISTS_PER_QUERY).map((batch, index) => ({
      subject: `Search by artists, part ${index + 1}`,
      filter: batch.map(({ mbid }) => `arid:${mbid}`).join(' OR '),
    })),
  ];
}

async function runSearch(
  context: RunContext,
  source: CatalogueSource,
  { subject, filter }: Search,
  window: DateWindow,
): Promise<string[]> {
  async function fetchPage({ from, to }: DateWindow, offset: number): Promise<SourcePage> {
    await context.saveProgress();
    const dateFilter = `firstreleasedate:[${toIsoDate(from)} TO ${toIsoDate(to)}]`;
    return source.searchReleaseGroups(
      `(${filter}) AND (${TYPE_FILTER}) AND ${dateFilter}`,
      offset,
      context.signal,
    );
  }

  const { records, isComplete } = await searchWindow(fetchPage, window);
  if (!isComplete) recordError(context, subject, 'The source returned only part of the results.');

  const hits = records.flatMap((record) => searchHit.safeParse(record).data ?? []);
  if (hits.length < records.length) recordError(context, subject, 'Some results have no valid id.');

  // New albums often have no tags yet, so only those tagged with other genres alone are dropped.
  return hits
    .filter(({ tags }) => tags.length === 0 || tags.some(({ name }) => RAP_TAG_PATTERN.test(name)))
    .map((hit) => hit.id);
}

/** Returns release group MBIDs. Announced albums are always included, because their dates can move. */
export async function findAlbums(context: RunContext, source: CatalogueSource): Promise<string[]> {
  const { db, now } = context;
  const window = {
    from: dayStart(later((await getLastSuccessTime(db)) ?? now, -LOOKBACK_MS)),
    to: dayStart(later(now, LOOKAHEAD_MS)),
  };
  const announced = await all<{ mbid: string }>(
    db,
    sql`select mbid from albums where status = 'announced' and mbid is not null`,
  );
  const mbids = new Set(announced.map(({ mbid }) => mbid));

  const steps = (await listSearches(db)).map((search) => ({
    subject: search.subject,
    async execute() {
      for (const mbid of await runSearch(context, source, search, window)) mbids.add(mbid);
    },
  }));
  const failureCount = await runStage(context, 'search', steps);
  if (failureCount === steps.length) throw new Error('Every search failed. The source may be down.');
  return [...mbids];
}
