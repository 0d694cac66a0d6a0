/** The cover puzzle. Until a round ends, its grid is all that a reply discloses about the answer. */
import { z } from 'zod';
import { MAX_GUESS_COUNT, PUZZLE_MODES, PUZZLE_STATES } from '../puzzle';
import { saveRating } from './ratings';
import { route } from './route';
import { albumCard, count, id, idParams, instant, page, pageQuery } from './shapes';

const puzzleGrid = z.object({
  size: count.describe('Cells per side'),
  pixels: z.base64().describe('Four bytes (RGBA) per cell, row by row'),
});
export type PuzzleGrid = z.infer<typeof puzzleGrid>;

const puzzleRound = z.object({
  id,
  mode: z.enum(PUZZLE_MODES),
  state: z.enum(PUZZLE_STATES),
  grid: puzzleGrid,
  guesses: z.array(albumCard.nullable()).describe('In order. null is a skipped guess'),
  answer: albumCard.nullable().describe('null until the round ends'),
  xp: count.describe('The XP that the round has paid'),
});
export type PuzzleRound = z.infer<typeof puzzleRound>;

const dailyPuzzle = z.object({
  endsAt: instant,
  round: puzzleRound.nullable().describe('null while no released album has a cover'),
});
export type DailyPuzzle = z.infer<typeof dailyPuzzle>;

const unlimitedPuzzle = z.object({
  canStartRound: z.boolean().describe("Whether I have finished today's daily puzzle"),
  round: puzzleRound.nullable().describe('My latest round'),
});
export type UnlimitedPuzzle = z.infer<typeof unlimitedPuzzle>;

const puzzleGuess = z.object({
  guessNumber: z
    .int()
    .min(1)
    .max(MAX_GUESS_COUNT)
    .describe('One more than the guesses made, so that a repeated request does not use two guesses'),
  albumId: id.nullable().describe('null skips the guess'),
});
export type PuzzleGuess = z.infer<typeof puzzleGuess>;

const guessResult = z.object({ round: puzzleRound, ranks: saveRating.reply.shape.ranks });
export type GuessResult = z.infer<typeof guessResult>;

export const getDailyPuzzle = route({
  method: 'GET',
  path: '/puzzle/daily',
  summary: "My round of today's puzzle",
  reply: dailyPuzzle,
});

export const getUnlimitedPuzzle = route({
  method: 'GET',
  path: '/puzzle/unlimited',
  summary: 'My latest unlimited round',
  reply: unlimitedPuzzle,
});

export const startUnlimitedRound = route({
  method: 'POST',
  path: '/puzzle/unlimited',
  summary: 'Start an unlimited round, or resume the one in progress',
  reply: puzzleRound,
});

export const submitPuzzleGuess = route({
  method: 'POST',
  path: '/puzzle/rounds/:id/guesses',
  summary: 'Guess an album, or skip a guess',
  params: idParams,
  body: puzzleGuess,
  reply: guessResult,
});

/** PostgreSQL has no year 0, which ISO 8601 allows. */
export const puzzleDay = z.iso
  .date('Use a date such as 2027-03-01')
  .refine((day) => !day.startsWith('0000'), 'Use a date such as 2027-03-01')
  .describe('A UTC date');

const scheduledPuzzle = z.object({
  day: puzzleDay,
  album: albumCard,
  isEditorPick: z.boolean(),
  isLocked: z.boolean().describe('Whether the day is over or someone has guessed'),
});
export type ScheduledPuzzle = z.infer<typeof scheduledPuzzle>;

export const listScheduledPuzzles = route({
  method: 'GET',
  path: '/console/puzzles',
  summary: 'Chosen and drawn daily puzzles, latest day first',
  access: 'editor',
  query: pageQuery,
  reply: page(scheduledPuzzle),
});

export const schedulePuzzle = route({
  method: 'PUT',
  path: '/console/puzzles/:day',
  summary: "Choose or replace a day's album",
  access: 'editor',
  params: z.object({ day: puzzleDay }),
  body: z.object({ albumId: id }),
  reply: scheduledPuzzle,
});

export const unschedulePuzzle = route({
  method: 'DELETE',
  path: '/console/puzzles/:day',
  summary: "Remove a day's album, so that one is drawn",
  access: 'editor',
  params: z.object({ day: puzzleDay }),
});
