/** The parts of a MusicBrainz release that the import reads. Most of them can be absent or null. */
import { id, text } from '@runback/core/api/shapes';
import { z } from 'zod';

const name = text(1000).trim().min(1);
const position = z.int().min(0).max(9999).nullish();
const length = z.int32().nonnegative().nullish().catch(null);
// MusicBrainz prints an unknown part as question marks.
const date = z
  .string()
  .trim()
  .regex(/^$|^[\d?]{4}(-[\d?]{2}){0,2}($|[T ])/, 'expected YYYY, YYYY-MM or YYYY-MM-DD')
  .nullish();
const labels = z.array(z.object({ name: z.string() })).nullish();
const labelled = { genres: labels, tags: labels };

const credits = z.array(
  z.object({
    name: text(1000).nullish(),
    joinphrase: text(200).nullish(),
    artist: z.object({ id, name, ...labelled }),
  }),
);
export type Credit = z.infer<typeof credits>[number];

const track = z.object({
  title: name.nullish(),
  position,
  length,
  'artist-credit': credits.nullish(),
  recording: z
    .object({
      id: id.nullish(),
      title: name.nullish(),
      length,
      video: z.boolean().nullish(),
      'artist-credit': credits.nullish(),
    })
    .nullish(),
});
export type ReleaseTrack = z.infer<typeof track>;

export const release = z.object({
  id,
  title: name,
  status: z.string().nullish(),
  date,
  disambiguation: z.string().nullish(),
  'artist-credit': credits.nullish(),
  ...labelled,
  'release-group': z.object({
    id,
    title: name.nullish(),
    'primary-type': z.string().nullish(),
    'secondary-types': z.array(z.string()).nullish(),
    'first-release-date': date,
    'artist-credit': credits.nullish(),
    ...labelled,
  }),
  media: z
    .array(
      z.object({
        position,
        format: z.string().nullish(),
        'track-count': z.int().nullish(),
        tracks: z.array(track).nullish(),
      }),
    )
    .nullish(),
});
export type Release = z.infer<typeof release>;
