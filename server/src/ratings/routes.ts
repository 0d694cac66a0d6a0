/** Final ratings. */
import {
  deleteRating,
  getRatingBesideMine,
  listComparison,
  listRatings,
  saveRating,
} from '@runback/core/api/ratings';
import { transact } from '../db/query';
import { editsFor, writeEditsNow } from '../drafts/edits';
import { SERVER_STAMP } from '../drafts/stamps';
import type { Feature } from '../feature';
import { RatingBarred } from './allowance';
import { readComparison, readRatingBesideMine, readRatings } from './lists';
import { removeRating } from './remove';
import { save } from './save';

export const ratingsFeature: Feature = ({ db, handle }) => {
  handle(saveRating, async ({ viewer, params: { id: albumId }, body: { tracks, seen, expectedDuelIds } }) => {
    try {
      return await transact(db, (tx) =>
        save(tx, viewer, { albumId, tracks, seen: seen ?? [SERVER_STAMP], expectedDuelIds, paysXp: true }),
      );
    } catch (error) {
      if (!seen && error instanceof RatingBarred && error.bar === 'quota_exceeded') {
        await transact(db, (tx) => writeEditsNow(tx, viewer, editsFor(albumId, tracks), SERVER_STAMP));
      }
      throw error;
    }
  });

  handle(deleteRating, ({ viewer, params }) => transact(db, (tx) => removeRating(tx, viewer, params.id)));
  handle(listRatings, ({ viewer, params, query }) => readRatings(db, viewer, { params, query }));
  handle(getRatingBesideMine, ({ viewer, params }) =>
    readRatingBesideMine(db, viewer, params.id, params.albumId),
  );
  handle(listComparison, ({ viewer, query }) => readComparison(db, viewer, query));
};
