/** Reduces covers to the colour grids that rounds display. */
import { basename, join } from 'node:path';
import { GRID_SIZES } from '@runback/core/puzzle';
import sharp from 'sharp';
import type { Db } from '../db/connect';

/** Ensures that `puzzle_covers` has a row for `coverUrl`. Returns false if the file cannot be decoded. */
export type PixelateCover = (db: Db, coverUrl: string) => Promise<boolean>;

function createGrid(filePath: string, size: number): Promise<Buffer> {
  return sharp(filePath).resize(size, size, { fit: 'cover' }).flatten().ensureAlpha().raw().toBuffer();
}

export function createCoverPixelator(mediaDirectory: string, log: Pick<Console, 'warn'>): PixelateCover {
  async function createGrids(coverUrl: string): Promise<Buffer[] | null> {
    const filePath = join(mediaDirectory, basename(coverUrl));
    try {
      return await Promise.all(GRID_SIZES.map((size) => createGrid(filePath, size)));
    } catch (error) {
      log.warn(`Cannot pixelate the cover ${coverUrl}: ${String(error)}`);
      return null;
    }
  }

  return async (db, coverUrl) => {
    const storedCover = await db
      .selectFrom('puzzle_covers')
      .select('cover_url')
      .where('cover_url', '=', coverUrl)
      .executeTakeFirst();
    if (storedCover) return true;

    const grids = await createGrids(coverUrl);
    if (!grids) return false;
    await db
      .insertInto('puzzle_covers')
      .values({ cover_url: coverUrl, grids })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return true;
  };
}
