import type { BulkOutcome } from '@runback/core/api/sheets';
import { decidedTracks, overlay } from '@runback/core/draft';
import { isReadyToSave, tally } from '@runback/core/score';
import { sql } from 'kysely';
import type { Db } from '../db/connect';
import { lockUsers } from '../db/locks';
import { one, transact } from '../db/query';
import { jsonRow } from '../db/shapes';
import { isSealed } from '../duels/sealing';
import type { Viewer } from '../http/router';
import { RatingBarred } from '../ratings/allowance';
import { save } from '../ratings/save';
import { isImportStamp } from './stamps';
import { selectDrafts, type StoredDraft } from './read';

/** Saves one draft of a bulk Save. A duel's album is left alone, since nobody was told it would lock. */
export async function saveIfReady(db: Db, viewer: Viewer, albumId: string): Promise<BulkOutcome> {
  try {
    return await transact(db, async (tx) => {
      await lockUsers(tx, viewer.id);
      const { draft, inDuel } = await one<{ draft: StoredDraft | null; inDuel: boolean }>(
        tx,
        sql`select ${jsonRow(sql`${selectDrafts(viewer.id)} and album_id = ${albumId}`)} as draft,
          ${isSealed(viewer, sql`${albumId}::uuid`)} as "inDuel"`,
      );
      if (inDuel) return 'in_duel';
      if (!draft) return 'not_ready';
      const tracks = overlay(
        draft.trackIds,
        draft.saved,
        draft.edits.map(({ edit }) => edit),
      );
      if (!isReadyToSave(tally(tracks.map(({ value }) => value)))) return 'not_ready';
      await save(tx, viewer, {
        albumId,
        tracks: decidedTracks(tracks),
        seen: draft.edits,
        paysXp: !draft.edits.some(isImportStamp),
      });
      return 'saved';
    });
  } catch (error) {
    if (error instanceof RatingBarred) return error.bar;
    throw error;
  }
}
