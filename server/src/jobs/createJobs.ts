/** Background work on graphile-worker: queued jobs, cron jobs and the step that does all that is due. */
import type { FastifyBaseLogger } from 'fastify';
import {
  Logger,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
  type Task,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Clock } from '../services';

type DueStep = (now: Date) => Promise<unknown>;

export interface Jobs {
  /** Defines a job. `cron` is five crontab fields, in real UTC time. */
  job: (name: string, task: Task, cron?: string) => void;
  /** Adds to what runs each minute. A step must be safe to repeat, to overlap and to run late. */
  whenDue: (step: DueStep) => void;
  /** Does everything that is due by the clock. */
  runDue: () => Promise<void>;
  /** Works off the queue once, on a server whose jobs are not started. */
  drain: () => Promise<void>;
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function createJobs(pool: Pool, clock: Clock, log: FastifyBaseLogger): Jobs {
  const steps: DueStep[] = [];
  const taskList: TaskList = { due: runDue };
  const crontab = ['* * * * * due ?max=1&priority=-1'];
  const logger = new Logger(() => (level, message) => log[LOG_LEVELS[level]](message));
  const options: RunnerOptions = { pgPool: pool, taskList, logger, concurrency: 3, noHandleSignals: true };
  let runner: Runner | undefined;

  async function runDue(): Promise<void> {
    const now = clock.now();
    const failures: unknown[] = [];
    // A step that keeps failing must not hold up the ones after it.
    for (const step of steps) await step(now).catch((error: unknown) => failures.push(error));
    if (failures.length > 0) throw new AggregateError(failures, failures.join('; '));
  }

  return {
    job(name, task, cron) {
      taskList[name] = task;
      if (cron) crontab.push(`${cron} ${name} ?fill=1d&jobKey=${name}`);
    },
    whenDue: (step) => void steps.push(step),
    runDue,
    drain: () => runOnce(options),
    async start() {
      runner = await run({ ...options, crontab: crontab.join('\n') });
    },
    stop: async () => runner?.stop(),
  };
}
