/** Loads a stream of MusicBrainz releases in batches, so memory stays flat however long it is. */
import { sql } from 'kysely';
import type { Db } from '../../db/connect';
import { type Edition, readEdition, type Reading } from './edition';
import { type StoreCounts, storeEditions } from './storeEditions';

const BATCH_SIZE = 100;

/** A release as parsed JSON, or why it could not be read. `place` says where it came from. */
export type SourceRecord = { place: string } & ({ release: unknown } | { fault: string });

export interface ImportCounts extends StoreCounts {
  skipped: number;
}

export interface ImportOptions {
  rapOnly: boolean;
  now: Date;
  onSkip?: (skip: { place: string; reason: string; isFault: boolean }) => void;
  onProgress?: (counts: ImportCounts) => void | Promise<void>;
}

export async function importReleases(
  db: Db,
  records: AsyncIterable<SourceRecord> | Iterable<SourceRecord>,
  options: ImportOptions,
): Promise<ImportCounts> {
  const counts: ImportCounts = { added: 0, updated: 0, unchanged: 0, skipped: 0 };
  const batch: Edition[] = [];

  async function flush(): Promise<void> {
    const { added, updated, unchanged } = await storeEditions(db, batch.splice(0), options.now);
    counts.added += added;
    counts.updated += updated;
    counts.unchanged += unchanged;
    await options.onProgress?.(counts);
  }

  for await (const record of records) {
    const reading: Reading =
      'fault' in record ? { reason: record.fault, isFault: true } : readEdition(record.release, options);
    if ('edition' in reading) {
      if (batch.push(reading.edition) === BATCH_SIZE) await flush();
    } else {
      counts.skipped += 1;
      options.onSkip?.({ place: record.place, ...reading });
    }
  }
  await flush();
  if (counts.added >= BATCH_SIZE)
    await sql`analyze albums, artists, album_artists, album_stats, tracks, search_words`.execute(db);
  return counts;
}
