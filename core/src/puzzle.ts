/** Rules of the cover puzzle. */
import { XP } from './xp';

export const PUZZLE_MODES = ['daily', 'unlimited'] as const;
export type PuzzleMode = (typeof PUZZLE_MODES)[number];

export const PUZZLE_STATES = ['playing', 'solved', 'failed'] as const;
export type PuzzleState = (typeof PUZZLE_STATES)[number];

/** Cells per side of the grid that is displayed for each guess. */
export const GRID_SIZES = [4, 6, 9, 13, 20, 32] as const;

export const MAX_GUESS_COUNT = GRID_SIZES.length;

/** A grid's cells are RGBA. */
export const BYTES_PER_CELL = 4;

/** Returns the UTC date of `time` as YYYY-MM-DD. */
export function getPuzzleDay(time: Date): string {
  return time.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** `guesses` holds album ids in order, with `null` for a skipped guess. */
export function getPuzzleState(guesses: (string | null)[], answerId: string): PuzzleState {
  if (guesses.includes(answerId)) return 'solved';
  return guesses.length < MAX_GUESS_COUNT ? 'playing' : 'failed';
}

/** Returns the XP for a correct guess. `guessNumber` starts at 1. */
export function getSolveXp(mode: PuzzleMode, guessNumber: number): number {
  return mode === 'daily' ? XP.dailyPuzzle - XP.extraGuess * (guessNumber - 1) : XP.unlimitedPuzzle;
}
