/** The pieces that many routes are made of. */
import { z } from 'zod';
import { ALBUM_STATUSES } from '../quota';
import { isScore, MAX_NOTE_LENGTH } from '../score';

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const instant = z.iso.datetime({ offset: true });
export const count = z.int().nonnegative();
export const score = z.number().refine(isScore, 'A score is 0 to 10 in steps of 0.1');
export const mediaPath = z.string().describe("Relative to the API's address");

/** Text that PostgreSQL can store, with its length counted in code points as the database does. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (value) => value.length <= 2 * maxLength && [...value].length <= maxLength,
      `Use at most ${maxLength} characters`,
    )
    .refine(
      (value) => !value.includes('\0') && !/\p{Surrogate}/u.test(value),
      'This has a character that cannot be stored',
    );
}

export const note = text(MAX_NOTE_LENGTH);

export const errorReply = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export const pageQuery = z.object({ cursor: z.string().max(400).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** Where a reply has `null` for a person, the account was deleted. */
export const person = z.object({
  id,
  handle: z.string().nullable(),
  avatarUrl: mediaPath.nullable(),
  isPro: z.boolean(),
  crown: z.enum(['gold', 'silver']).nullable(),
  streak: count,
});
export type Person = z.infer<typeof person>;

export const artist = z.object({ id, name: z.string() });

export const artistCard = artist.extend({ coverUrl: mediaPath.nullable(), isFollowed: z.boolean() });
export type ArtistCard = z.infer<typeof artistCard>;

export const albumCard = z.object({
  id,
  title: z.string(),
  artistCredit: z.string(),
  type: z.enum(['album', 'EP']),
  status: z.enum(ALBUM_STATUSES),
  releaseDate: z.string().nullable().describe('YYYY, YYYY-MM or YYYY-MM-DD'),
  coverUrl: mediaPath.nullable(),
});
export type AlbumCard = z.infer<typeof albumCard>;

export const community = z.object({ score: score.nullable(), count });
export type Community = z.infer<typeof community>;

export const trackScore = z.object({ trackId: id, value: score.nullable() });
export type TrackScore = z.infer<typeof trackScore>;

export const savedTrack = trackScore.extend({ note: z.string() });
export type SavedTrack = z.infer<typeof savedTrack>;

/** One track as two people scored it. A value is absent where that person's rating lacks the track. */
export const trackPair = z.object({
  trackId: id,
  title: z.string(),
  mine: score.nullish(),
  theirs: score.nullish(),
});
export type TrackPair = z.infer<typeof trackPair>;
