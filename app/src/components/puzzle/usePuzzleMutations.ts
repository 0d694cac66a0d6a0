/** The puzzle's writes. Each caches the round that it returns, so the screen does not wait for a refetch. */
import {
  getDailyPuzzle,
  getUnlimitedPuzzle,
  type PuzzleRound,
  startUnlimitedRound,
  submitPuzzleGuess,
} from '@runback/core/api/puzzle';
import type { RankMoves } from '@runback/core/api/ratings';
import { t } from 'i18next';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '../../contexts/AccountContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import type { ApiCache } from '../../services/api/apiCache';
import { playSuccessHaptic } from '../../services/haptics';
import { formatRoundStatus } from './formatRoundStatus';

interface GuessMutation {
  /** An `albumId` of `null` skips the guess. */
  submitGuess: (albumId: string | null) => void;
  isPending: boolean;
  ranks: RankMoves | null;
}

async function cacheRound(cache: ApiCache, round: PuzzleRound): Promise<void> {
  const route = round.mode === 'daily' ? getDailyPuzzle : getUnlimitedPuzzle;
  const puzzle = await cache.getReply(route, {});
  if (puzzle) cache.setReply(route, {}, { ...puzzle, round });
}

function announceOutcome(round: PuzzleRound): void {
  const status = formatRoundStatus(round);
  AccessibilityInfo.announceForAccessibility(
    round.state === 'playing' ? t('puzzle.notSolved', { status }) : status,
  );
  if (round.state === 'solved') playSuccessHaptic();
}

export function useSubmitGuess(round: PuzzleRound): GuessMutation {
  const { cache } = useAccount();
  // The mutation's own `data` is set only after the refetch, which is later than the result appears.
  const [ranks, setRanks] = useState<RankMoves | null>(null);
  const { mutate, isPending } = useApiMutation(submitPuzzleGuess, {
    onSuccess(result) {
      setRanks(result.ranks);
      void cacheRound(cache, result.round);
      announceOutcome(result.round);
    },
  });

  function submitGuess(albumId: string | null): void {
    mutate({ params: { id: round.id }, body: { guessNumber: round.guesses.length + 1, albumId } });
  }
  return { submitGuess, isPending, ranks };
}

export function useStartUnlimitedRound(onStarted?: () => void): {
  startRound: () => void;
  isPending: boolean;
} {
  const { cache } = useAccount();
  const { mutate, isPending } = useApiMutation(startUnlimitedRound, {
    onSuccess: (round) => void cacheRound(cache, round).then(onStarted),
  });
  return { startRound: () => mutate({}), isPending };
}
