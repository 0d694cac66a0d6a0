/** Reads releases from files: one in a .json file, or one to a line in any other, as in the dumps. */
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import split from 'split2';
import { z } from 'zod';
import type { SourceRecord } from './importReleases';

const browsePage = z.object({ 'release-count': z.number(), releases: z.array(z.unknown()) });

function recordsIn(text: string, place: string): SourceRecord[] {
  try {
    // trim() also takes off a byte-order mark.
    const json: unknown = JSON.parse(text.trim());
    const page = browsePage.safeParse(json).data;
    return (
      page?.releases.map((release, index) => ({ place: `${place} #${index + 1}`, release })) ?? [
        { place, release: json },
      ]
    );
  } catch {
    return [{ place, fault: 'not valid JSON' }];
  }
}

export async function* readReleaseFiles(files: string[]): AsyncGenerator<SourceRecord> {
  for (const file of files) {
    if (file.toLowerCase().endsWith('.json')) {
      yield* recordsIn(await readFile(file, 'utf8'), file);
      continue;
    }
    const input = file === '-' ? process.stdin : createReadStream(file);
    const lines = input.pipe(split(/\r\n?|\n/));
    input.on('error', (error: Error) => lines.destroy(error));
    let number = 0;
    for await (const line of lines as AsyncIterable<string>) {
      number += 1;
      if (line.trim() !== '') yield* recordsIn(line, `${file}:${number}`);
    }
  }
}
