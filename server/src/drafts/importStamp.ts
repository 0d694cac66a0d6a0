/** Edits from a CSV import are recognized by the prefix of their writer ID. */
import { randomUUID } from 'node:crypto';
import type { Stamp } from '@runback/core/api/drafts';

const IMPORT_WRITER_PREFIX = 'ffffffff-ffff-ffff';

export function createImportStamp(): Stamp {
  return { writer: IMPORT_WRITER_PREFIX + randomUUID().slice(IMPORT_WRITER_PREFIX.length), seq: 1 };
}

export function isImportStamp({ writer }: Stamp): boolean {
  return writer.startsWith(IMPORT_WRITER_PREFIX);
}
