/** What a feature is given to set itself up with. */
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import type { Db } from './db/connect';
import type { Handle } from './http/router';
import type { Jobs } from './jobs/createJobs';
import type { Services } from './services';
import type { Settings } from './settings';

export interface FeatureHost extends Pick<Jobs, 'job' | 'whenDue'> {
  app: FastifyInstance;
  db: Db;
  pool: Pool;
  settings: Settings;
  services: Services;
  /** The start of season 1. */
  firstMonday: Date;
  handle: Handle;
}

export type Feature = (host: FeatureHost) => void | Promise<void>;
