/** Guesses which tracks are skits. The guess only ever suggests N/A. */

const SKIT = /(?<![\p{L}\p{N}])skit(?![\p{L}\p{N}])/iu;
const LINK = /(?<![\p{L}\p{N}])(interlude|intro|outro)(?![\p{L}\p{N}])/iu;

// Spoken skits run long, while an "Intro" of over two minutes is nearly always a song.
const LONGEST_SKIT_MS = 180_000;
const LONGEST_LINK_MS = 120_000;

export function looksLikeInterlude(title: string, durationMs: number | null): boolean {
  const length = durationMs ?? 0;
  return (SKIT.test(title) && length <= LONGEST_SKIT_MS) || (LINK.test(title) && length <= LONGEST_LINK_MS);
}
