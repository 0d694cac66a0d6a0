/** Executes the queued run. Every write is idempotent, so an interrupted run can start again. */
import type { Db } from '../../db/connect';
import type { Services } from '../../services';
import { releaseDueAlbums } from '../announced';
import { copyCovers } from './copyCovers';
import { findAlbums } from './findAlbums';
import { formatError, type RunContext } from './progress';
import { claimQueuedRun, updateRun } from './runs';
import { syncAlbums } from './syncAlbums';

export async function executeQueuedRun(
  db: Db,
  { clock, catalogueSource, coverSource }: Services,
  { mediaDirectory, signal }: { mediaDirectory: string; signal: AbortSignal },
): Promise<void> {
  const run = await claimQueuedRun(db, clock.now());
  if (!run) return;

  const context: RunContext = {
    db,
    signal,
    now: clock.now(),
    progress: run.progress,
    async saveProgress() {
      signal.throwIfAborted();
      const isOwner = await updateRun(db, run, { state: 'running', now: clock.now() });
      if (!isOwner) throw new Error(`Attempt ${run.attempt} no longer owns import run ${run.id}`);
    },
  };

  try {
    if (!catalogueSource) throw new Error('MUSICBRAINZ_URL is not set on the server that took this run.');
    await syncAlbums(context, catalogueSource, await findAlbums(context, catalogueSource));
    await releaseDueAlbums(db, clock.now());
    if (coverSource) await copyCovers(context, coverSource, mediaDirectory);
    await updateRun(db, run, { state: 'done', now: clock.now() });
  } catch (error) {
    // After a shutdown the run stays unfinished, and `recoverStalledRun` queues it again.
    if (signal.aborted) return;
    await updateRun(db, run, { state: 'failed', failure: formatError(error), now: clock.now() });
  }
}
