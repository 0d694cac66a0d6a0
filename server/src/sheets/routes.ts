/** Export and import, as CSV. */
import { exportSheet, importSheet, MAX_SHEET_BYTES, previewSheet } from '@runback/core/api/sheets';
import { chunk } from 'lodash-es';
import { transact } from '../db/query';
import { writeEditsNow } from '../drafts/edits';
import { createImportStamp } from '../drafts/stamps';
import type { Feature } from '../feature';
import { hourlyLimit } from '../http/hourlyLimit';
import { matchSheet } from './matchSheet';
import { writeSheet } from './writeSheet';

const EDITS_PER_STATEMENT = 2000;

export const sheetsFeature: Feature = ({ app, db, pool, handle }) => {
  const limit = hourlyLimit(pool, 'imports and exports', 300);
  const upload = { bodyLimit: MAX_SHEET_BYTES };
  app.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  handle(exportSheet, async ({ viewer, reply }) => {
    await limit(viewer.id);
    const sheet = await writeSheet(db, viewer.id);
    void reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="runback-ratings.csv"');
    return sheet;
  });

  handle(
    previewSheet,
    async ({ viewer, body }) => {
      await limit(viewer.id);
      const { matches, problems } = await matchSheet(db, viewer.id, body);
      return { matches, problems };
    },
    upload,
  );

  handle(
    importSheet,
    async ({ viewer, body }) => {
      await limit(viewer.id);
      const { edits, ...report } = await matchSheet(db, viewer.id, body);
      await transact(db, async (tx) => {
        for (const batch of chunk(edits, EDITS_PER_STATEMENT))
          await writeEditsNow(tx, viewer, batch, createImportStamp());
      });
      return report;
    },
    upload,
  );
};
