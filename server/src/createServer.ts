/** Builds the server on a migrated database. The caller starts its jobs and makes it listen. */
import { getHealth } from '@runback/core/api/system';
import type { FastifyInstance } from 'fastify';
import { connect, type Db } from './db/connect';
import { migrate } from './db/migrate';
import { features } from './features';
import { createHttp } from './http/createHttp';
import { createRouter } from './http/router';
import { createJobs, type Jobs } from './jobs/createJobs';
import { openCalendar } from './seasons/calendar';
import type { Services } from './services';
import type { Settings } from './settings';

export interface Server {
  app: FastifyInstance;
  db: Db;
  jobs: Jobs;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  close(): Promise<void>;
}

export async function createServer(settings: Settings, services: Services): Promise<Server> {
  const app = await createHttp(settings);
  const { db, pool } = connect(settings.DATABASE_URL, (error) =>
    app.log.warn(`Lost a database connection: ${error.message}`),
  );
  await migrate(db, pool);
  const firstMonday = await openCalendar(db, services.clock.now());

  const jobs = createJobs(pool, services.clock, app.log);
  const handle = createRouter(app, db, services.clock);
  handle(getHealth, async () => {
    await pool.query('select');
    return { status: 'ok' as const };
  });
  for (const feature of features) {
    await feature({
      app,
      db,
      pool,
      settings,
      services,
      firstMonday,
      handle,
      job: jobs.job,
      whenDue: jobs.whenDue,
    });
  }

  return {
    app,
    db,
    jobs,
    async close() {
      await app.close();
      await jobs.stop();
      await pool.end();
    },
  };
}
