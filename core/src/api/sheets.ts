/** Ratings in and out as CSV. */
import { z } from 'zod';
import { RATING_BARS } from '../quota';
import { route } from './route';
import { albumCard, count, id, score } from './shapes';

export const MAX_SHEET_BYTES = 10 * 1024 * 1024;
export const MAX_BULK_SAVE = 100;

const csvFile = z.custom<ArrayBuffer | Uint8Array>(
  (body) => body instanceof Uint8Array,
  'Send the file as text/csv',
);

const sheetProblem = z.object({
  rows: z.array(count).describe('Row numbers, as a spreadsheet shows them'),
  subject: z.string().describe('The album or track, as the file names it'),
  reason: z.enum([
    'noAlbumName',
    'extraCells',
    'unknownAlbum',
    'ambiguousAlbum',
    'albumTwice',
    'notRateable',
    'trackCount',
    'unknownTrack',
    'ambiguousTrack',
    'trackTwice',
    'badScore',
    'noScores',
    'longNote',
  ]),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type SheetProblem = z.infer<typeof sheetProblem>;

const sheetMatch = z.object({
  album: albumCard,
  score: score.nullable(),
  decided: count,
  trackCount: count,
  isReady: z.boolean(),
  savedScore: score.nullable().describe('My final rating, which saving this draft would replace'),
});
export type SheetMatch = z.infer<typeof sheetMatch>;

const sheetReport = z.object({ matches: z.array(sheetMatch), problems: z.array(sheetProblem) });
export type SheetReport = z.infer<typeof sheetReport>;

export const exportSheet = route({
  method: 'GET',
  path: '/me/export',
  summary: 'My ratings as text/csv, a row per track',
  reply: z.string(),
});

export const previewSheet = route({
  method: 'POST',
  path: '/me/import/preview',
  summary: 'Match a text/csv file against the catalogue, changing nothing',
  body: csvFile,
  reply: sheetReport,
});

export const importSheet = route({
  method: 'POST',
  path: '/me/import',
  summary: 'Turn what matches in a text/csv file into drafts',
  body: csvFile,
  reply: sheetReport,
});

const bulkOutcome = z.enum(['saved', 'not_ready', 'in_duel', ...RATING_BARS]);
export type BulkOutcome = z.infer<typeof bulkOutcome>;

export const saveReadyDrafts = route({
  method: 'POST',
  path: '/drafts/save',
  summary: 'Save complete drafts within the quota. Imported ones pay no XP, and no duel is locked',
  body: z.object({ albumIds: z.array(id).max(MAX_BULK_SAVE) }),
  reply: z.array(z.object({ albumId: id, outcome: bulkOutcome })),
});
