/** The stamps of edits that the server writes for a user. */
import { randomUUID } from 'node:crypto';
import type { Stamp } from '@runback/core/api/drafts';

/** For a client that keeps no drafts of its own. A Save without `seen` clears these edits. */
export const SERVER_STAMP: Stamp = { writer: '00000000-0000-0000-0000-000000000000', seq: 1 };

/** Edits from a CSV import are recognized by this prefix of their writer ID. */
const IMPORT_WRITER_PREFIX = 'ffffffff-ffff-ffff';

export function createImportStamp(): Stamp {
  return { writer: IMPORT_WRITER_PREFIX + randomUUID().slice(IMPORT_WRITER_PREFIX.length), seq: 1 };
}

export function isImportStamp({ writer }: Stamp): boolean {
  return writer.startsWith(IMPORT_WRITER_PREFIX);
}
