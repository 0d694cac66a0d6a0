/** The second stage: reads each release group's editions, and stores the best one. */
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { readEdition } from '../import/edition';
import { storeEditions } from '../import/storeEditions';
import { recordError, type RunContext, runStage } from './progress';
import type { CatalogueSource, SourcePage } from './sources';

function formatSubject(groupMbid: string): string {
  return `Release group ${groupMbid}`;
}

/** A page holds at most 500 tracks, so it can be short without being the last. */
async function fetchReleases(
  context: RunContext,
  source: CatalogueSource,
  groupMbid: string,
): Promise<SourcePage> {
  const releases: unknown[] = [];
  let page: SourcePage;
  do {
    if (releases.length > 0) await context.saveProgress();
    page = await source.browseReleases(groupMbid, releases.length, context.signal);
    releases.push(...page.records);
  } while (page.records.length > 0 && releases.length < page.totalCount);
  return { records: releases, totalCount: page.totalCount };
}

/** MusicBrainz resolves a merged MBID to the survivor. The album takes it unless another album has it. */
async function followMerge(db: Db, mergedMbid: string, survivorMbid: string): Promise<void> {
  await sql`update albums set mbid = ${survivorMbid}
    where mbid = ${mergedMbid} and not exists (select from albums where mbid = ${survivorMbid})
  `.execute(db);
}

async function syncAlbum(context: RunContext, source: CatalogueSource, groupMbid: string): Promise<void> {
  const { db, now, progress } = context;
  const { records, totalCount } = await fetchReleases(context, source, groupMbid);
  const readings = records.map((release) => readEdition(release, { rapOnly: false, now }));
  const editions = readings.flatMap((reading) => ('edition' in reading ? [reading.edition] : []));
  const fault = readings.filter((reading) => 'reason' in reading).find(({ isFault }) => isFault);

  if (!editions[0]) {
    progress.skippedCount += 1;
    if (fault) recordError(context, formatSubject(groupMbid), `Skipped: ${fault.reason}`);
    return;
  }

  if (editions[0].albumMbid !== groupMbid) await followMerge(db, groupMbid, editions[0].albumMbid);
  const hasAllEditions = !fault && records.length >= totalCount;
  const { added, updated } = await storeEditions(db, editions, now, { hasAllEditions });
  progress.addedCount += added;
  progress.updatedCount += updated;
  if (added + updated === 0) progress.unchangedCount += 1;
}

export async function syncAlbums(
  context: RunContext,
  source: CatalogueSource,
  groupMbids: string[],
): Promise<void> {
  const steps = groupMbids.map((mbid) => ({
    subject: formatSubject(mbid),
    execute: () => syncAlbum(context, source, mbid),
  }));
  await runStage(context, 'albums', steps);
}
