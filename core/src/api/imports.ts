/** Runs of the catalogue import, for the editors' console. */
import { z } from 'zod';
import { route } from './route';
import { count, instant, page, pageQuery } from './shapes';

const importProgress = z.object({
  stage: z.enum(['search', 'albums', 'covers']),
  completedSteps: count.describe('Within the current stage'),
  totalSteps: count.describe('Within the current stage'),
  addedCount: count,
  updatedCount: count,
  unchangedCount: count,
  skippedCount: count,
  coverCount: count,
  errorCount: count,
  errors: z.array(z.object({ subject: z.string(), message: z.string() })).describe('The first 100'),
});
export type ImportProgress = z.infer<typeof importProgress>;

const importRun = z.object({
  id: count,
  isScheduled: z.boolean(),
  state: z.enum(['queued', 'running', 'done', 'failed']),
  progress: importProgress,
  failure: z.string().nullable(),
  startedAt: instant,
  finishedAt: instant.nullable(),
});
export type ImportRun = z.infer<typeof importRun>;

export const listImportRuns = route({
  method: 'GET',
  path: '/console/imports',
  summary: 'Runs of the catalogue import, latest first',
  access: 'editor',
  query: pageQuery,
  reply: page(importRun),
});

export const getImportRun = route({
  method: 'GET',
  path: '/console/imports/:id',
  summary: "A run's progress, counts and errors",
  access: 'editor',
  params: z.object({ id: z.coerce.number().pipe(z.int32()) }),
  reply: importRun,
});

export const startImport = route({
  method: 'POST',
  path: '/console/imports',
  summary: 'Queue a run of the catalogue import',
  access: 'editor',
  reply: importRun,
});
