/** The samples' covers and previews. They come out the same each time, and so do their names. */
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { storeMedia } from '@runback/server/media/store';
import { range } from 'lodash-es';
import { drawCover } from './covers';
import { makeBeat } from './previews';

export interface SampleMedia {
  covers: string[];
  previews: string[];
}

export async function storeSampleMedia(mediaDir: string): Promise<SampleMedia> {
  await mkdir(mediaDir, { recursive: true });
  const store = async (file: Buffer | Promise<Buffer>): Promise<string> =>
    (await storeMedia(mediaDir, await file)).path;
  return {
    covers: await Promise.all(range(96).map((number) => store(drawCover(number)))),
    previews: await Promise.all(range(8).map((number) => store(makeBeat(number)))),
  };
}

/** For a new checkout that finds the dev database already filled. */
export async function restoreSampleMedia(mediaDir: string): Promise<void> {
  if (!existsSync(mediaDir)) await storeSampleMedia(mediaDir);
}
