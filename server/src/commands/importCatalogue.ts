/** `npm run catalogue:import -- [--rap-only] FILE...` */
import { access } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { throttle } from 'lodash-es';
import { type ImportCounts, importReleases } from '../catalogue/import/importReleases';
import { readReleaseFiles } from '../catalogue/import/releaseFiles';
import { runCommand } from './runCommand';
import { withDatabase } from './withDatabase';

function describe({ added, updated, unchanged, skipped }: ImportCounts): string {
  return `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped} skipped`;
}

await runCommand(async () => {
  const { values, positionals: files } = parseArgs({
    options: { 'rap-only': { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  if (files.length === 0)
    throw new Error('Usage: npm run catalogue:import -- [--rap-only] FILE...  (- reads standard input)');
  await Promise.all(files.filter((file) => file !== '-').map((file) => access(file)));

  const rapOnly = values['rap-only'];
  // Filtering a whole dump passes over millions of releases, so those are counted and not listed.
  const passedOver = new Map<string, number>();
  const onProgress = throttle((counts: ImportCounts) => console.log(`… ${describe(counts)}`), 1000, {
    trailing: false,
  });
  const counts = await withDatabase((db) =>
    importReleases(db, readReleaseFiles(files), {
      rapOnly,
      now: new Date(),
      onProgress,
      onSkip({ place, reason, isFault }) {
        if (isFault || !rapOnly) console.log(`Skipped ${place}: ${reason}`);
        else passedOver.set(reason, (passedOver.get(reason) ?? 0) + 1);
      },
    }),
  );
  for (const [reason, times] of passedOver) console.log(`Skipped ${times}: ${reason}`);
  console.log(`Done: ${describe(counts)}`);
});
