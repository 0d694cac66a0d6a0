/** Set-up and steps that the puzzle's server and browser tests share. */
import {
  getDailyPuzzle,
  getUnlimitedPuzzle,
  type GuessResult,
  type PuzzleRound,
  submitPuzzleGuess,
} from '@runback/core/api/puzzle';
import type { Listener } from '@runback/dev/server/apiClient';
import { storeMedia } from '@runback/server/media/store';
import sharp, { type Sharp } from 'sharp';
import type { TestAlbum, World } from './world';

export function createSolidImage(background: string): Sharp {
  return sharp({ create: { width: 64, height: 64, channels: 4, background } }).png();
}

export async function createCoveredAlbum(
  world: World,
  { image = createSolidImage('red'), status = 'released' } = {},
): Promise<TestAlbum & { coverUrl: string }> {
  const album = await world.album({ status, tracks: 1 });
  const { path } = await storeMedia(world.settings.MEDIA_DIR, await image.toBuffer());
  await world.query('update albums set cover_url = $2 where id = $1', album.id, path);
  return { ...album, coverUrl: path };
}

export async function getDailyRound(user: Listener): Promise<PuzzleRound> {
  const { round } = await user.call(getDailyPuzzle, {});
  if (!round) throw new Error('GET /puzzle/daily returned no round');
  return round;
}

export async function getUnlimitedRound(user: Listener): Promise<PuzzleRound> {
  const { round } = await user.call(getUnlimitedPuzzle, {});
  if (!round) throw new Error('GET /puzzle/unlimited returned no round');
  return round;
}

/** Reads the answer from the database, because the API withholds it. */
export async function getAnswer(
  world: Pick<World, 'query'>,
  round: PuzzleRound,
): Promise<{ id: string; title: string; coverUrl: string }> {
  const [album] = await world.query<{ id: string; title: string; coverUrl: string }>(
    `select id, title, cover_url as "coverUrl" from albums where id in (
      select album_id from puzzle_days where round_id = $1 union select album_id from puzzle_rounds where id = $1)`,
    round.id,
  );
  if (!album) throw new Error(`No round has the id ${round.id}`);
  return album;
}

/** Submits the guess that follows those in `round`. An `albumId` of `null` skips. */
export function submitGuess(
  user: Listener,
  round: PuzzleRound,
  albumId: string | null,
): Promise<GuessResult> {
  return user.call(submitPuzzleGuess, {
    params: { id: round.id },
    body: { guessNumber: round.guesses.length + 1, albumId },
  });
}

/** Submits `albumIds` in order, and returns the round after the last. */
export async function playRound(
  user: Listener,
  round: PuzzleRound,
  albumIds: (string | null)[],
): Promise<PuzzleRound> {
  let currentRound = round;
  for (const albumId of albumIds) currentRound = (await submitGuess(user, currentRound, albumId)).round;
  return currentRound;
}

export async function solveRound(world: World, user: Listener, round: PuzzleRound): Promise<PuzzleRound> {
  return playRound(user, round, [(await getAnswer(world, round)).id]);
}
