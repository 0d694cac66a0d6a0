import type { PuzzleRound } from '@runback/core/api/puzzle';
import { MAX_GUESS_COUNT } from '@runback/core/puzzle';
import { t } from 'i18next';

export function formatRoundStatus({ state, guesses }: PuzzleRound): string {
  const guessNumber = state === 'playing' ? guesses.length + 1 : guesses.length;
  return t(`puzzle.status.${state}`, { guessNumber, total: MAX_GUESS_COUNT });
}
