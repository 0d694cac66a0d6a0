/** The state that a run's stages share, and the loop that reports their progress. */
import type { ImportProgress } from '@runback/core/api/imports';
import type { Db } from '../../db/connect';

const MAX_LISTED_ERRORS = 100;
const MAX_MESSAGE_LENGTH = 300;
const MAX_CONSECUTIVE_FAILURES = 5;

export interface RunContext {
  db: Db;
  now: Date;
  /** Aborted when the server shuts down. */
  signal: AbortSignal;
  progress: ImportProgress;
  /** Rejects if the run must stop. */
  saveProgress: () => Promise<void>;
}

export interface Step {
  /** Names the step in the run's list of errors. */
  subject: string;
  execute: () => Promise<void>;
}

/** A parser's message can quote the response, so characters that jsonb rejects are removed. */
export function formatError(error: unknown): string {
  const message = error instanceof Error ? error.message : String(error);
  return message.slice(0, MAX_MESSAGE_LENGTH).replace(/[\p{Control}\p{Surrogate}]/gu, ' ');
}

export function recordError({ progress }: RunContext, subject: string, error: unknown): void {
  progress.errorCount += 1;
  if (progress.errors.length < MAX_LISTED_ERRORS)
    progress.errors.push({ subject, message: formatError(error) });
}

/** Continues after a failed step, but rejects after `MAX_CONSECUTIVE_FAILURES`. Returns how many steps failed. */
export async function runStage(
  context: RunContext,
  stage: ImportProgress['stage'],
  steps: Step[],
): Promise<number> {
  Object.assign(context.progress, { stage, completedSteps: 0, totalSteps: steps.length });
  let failureCount = 0;
  let consecutiveFailureCount = 0;

  for (const { subject, execute } of steps) {
    await context.saveProgress();
    try {
      await execute();
      consecutiveFailureCount = 0;
    } catch (error) {
      context.signal.throwIfAborted();
      recordError(context, subject, error);
      failureCount += 1;
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURES) {
        throw new Error(`Stopped after ${MAX_CONSECUTIVE_FAILURES} errors in a row. The source may be down.`);
      }
    }
    context.progress.completedSteps += 1;
  }
  return failureCount;
}
