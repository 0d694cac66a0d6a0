/** The nightly import's schedule, job and console routes. */
import { getImportRun, listImportRuns, startImport } from '@runback/core/api/imports';
import type { FeatureHost } from '../../feature';
import { wrongState } from '../../http/refusal';
import { executeQueuedRun } from './executeRun';
import { IMPORT_JOB, listRuns, queueRun, readRun, recoverStalledRun } from './runs';

/** 06:00 UTC, which is after the midnight releases on the US east coast. */
const NIGHTLY_CRON = '0 6 * * *';

export function registerNightlyImport({
  app,
  db,
  settings,
  services,
  handle,
  job,
  whenDue,
}: FeatureHost): void {
  const { clock, catalogueSource, coverSource } = services;
  if (!catalogueSource) app.log.info('The nightly import is off: MUSICBRAINZ_URL is not set');
  else if (!coverSource) app.log.info('The import of covers is off: COVER_ART_URL is not set');

  handle(listImportRuns, ({ query }) => listRuns(db, query.cursor));
  handle(getImportRun, ({ params }) => readRun(db, params.id));

  handle(startImport, async ({ now }) => {
    if (!catalogueSource)
      throw wrongState('import_off', 'The import is off, because MUSICBRAINZ_URL is not set.');
    const runId = await queueRun(db, { isScheduled: false, now });
    if (runId === undefined) throw wrongState('import_running', 'An import is already under way.');
    return readRun(db, runId);
  });

  async function queueNightlyRun(): Promise<void> {
    if (catalogueSource) await queueRun(db, { isScheduled: true, now: clock.now() });
  }

  job('nightly_import', queueNightlyRun, NIGHTLY_CRON);
  job(IMPORT_JOB, (_payload, { abortSignal }) =>
    executeQueuedRun(db, services, { mediaDirectory: settings.MEDIA_DIR, signal: abortSignal }),
  );
  whenDue((now) => recoverStalledRun(db, now));
}
