/** The `import_runs` table: queuing, claiming, recovering and reading runs. */
import type { ImportProgress, ImportRun } from '@runback/core/api/imports';
import type { Page } from '@runback/core/api/shapes';
import { later, MINUTE_MS } from '@runback/core/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../../db/connect';
import { all, first } from '../../db/query';
import { descending, type Paged, toPage } from '../../http/paging';
import { orNotFound } from '../../http/refusal';

export const IMPORT_JOB = 'catalogue_import';

/** Longer than one request with all its retries, since each request renews the heartbeat. */
const HEARTBEAT_TIMEOUT_MS = 10 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 3;

const INITIAL_PROGRESS: ImportProgress = {
  stage: 'search',
  completedSteps: 0,
  totalSteps: 0,
  addedCount: 0,
  updatedCount: 0,
  unchangedCount: 0,
  skippedCount: 0,
  coverCount: 0,
  errorCount: 0,
  errors: [],
};

const addImportJob = sql`graphile_worker.add_job(${IMPORT_JOB}, max_attempts => 1)`;
const runColumns = sql`id, is_scheduled as "isScheduled", state, progress, failure,
  started_at as "startedAt", finished_at as "finishedAt"`;

export interface ClaimedRun {
  id: number;
  attempt: number;
  progress: ImportProgress;
}

/** Returns the new run's id, or `undefined` if another run is unfinished. */
export async function queueRun(
  db: Db,
  { isScheduled, now }: { isScheduled: boolean; now: Date },
): Promise<number | undefined> {
  const run = await first<{ id: number }>(
    db,
    sql`insert into import_runs (is_scheduled, progress, started_at, heartbeat_at)
      values (${isScheduled}, ${JSON.stringify(INITIAL_PROGRESS)}, ${now}, ${now})
      on conflict do nothing returning id, ${addImportJob}`,
  );
  return run?.id;
}

/** A repeated attempt starts from the beginning, and keeps only the counts of what was already written. */
export async function claimQueuedRun(db: Db, now: Date): Promise<ClaimedRun | undefined> {
  const run = await first<ClaimedRun>(
    db,
    sql`update import_runs set state = 'running', attempt = attempt + 1, heartbeat_at = ${now}
      where state = 'queued' returning id, attempt, progress`,
  );
  if (!run) return undefined;
  const { addedCount, updatedCount, coverCount } = run.progress;
  return { ...run, progress: { ...INITIAL_PROGRESS, errors: [], addedCount, updatedCount, coverCount } };
}

/** Saves the progress and renews the heartbeat. Returns false if this attempt no longer owns the run. */
export async function updateRun(
  db: Db,
  { id, attempt, progress }: ClaimedRun,
  { state, failure = null, now }: { state: ImportRun['state']; failure?: string | null; now: Date },
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('import_runs')
    .set({
      state,
      failure,
      progress: JSON.stringify(progress),
      heartbeat_at: now,
      finished_at: state === 'running' ? null : now,
    })
    .where((where) => where.and({ id, attempt, state: 'running' }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Queues a run again if its worker has stopped, or fails it after `MAX_ATTEMPT_COUNT` attempts. */
export async function recoverStalledRun(db: Db, now: Date): Promise<void> {
  const isStalled = sql`finished_at is null and heartbeat_at < ${later(now, -HEARTBEAT_TIMEOUT_MS)}`;
  await sql`with abandoned as (
      update import_runs set state = 'failed', finished_at = ${now}, failure = 'The run was interrupted too often.'
      where ${isStalled} and attempt >= ${MAX_ATTEMPT_COUNT}
    )
    update import_runs set state = 'queued', heartbeat_at = ${now}
    where ${isStalled} and attempt < ${MAX_ATTEMPT_COUNT} returning ${addImportJob}
  `.execute(db);
}

export async function getLastSuccessTime(db: Db): Promise<Date | undefined> {
  const run = await db
    .selectFrom('import_runs')
    .select('started_at')
    .where('state', '=', 'done')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return run?.started_at;
}

export async function readRun(db: Db, runId: number): Promise<ImportRun> {
  return orNotFound(
    await first<ImportRun>(db, sql`select ${runColumns} from import_runs where id = ${runId}`),
    'import',
  );
}

export async function listRuns(db: Db, cursor?: string): Promise<Page<ImportRun>> {
  const paging = descending([sql`id`], z.tuple([z.int32()]), cursor);
  const rows = await all<Paged<ImportRun>>(
    db,
    sql`select ${runColumns}, ${paging.cursor} from import_runs where ${paging.isPast} ${paging.orderAndLimit}`,
  );
  return toPage(rows);
}
