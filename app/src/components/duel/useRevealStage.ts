import { useIsFocused } from '@react-navigation/native';
import { type Duel, markDuelRevealed } from '@runback/core/api/duels';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useApiMutation } from '../../hooks/useApiMutation';
import { playToggleHaptic } from '../../services/haptics';

/** Each stage also shows the content of the earlier ones. */
export const REVEAL_STAGES = { players: 0, scores: 1, community: 2, winner: 3 } as const;
const STAGE_DURATION_MS = 1100;

/** Advances through the stages the first time a result is opened. Later visits start at the last stage. */
export function useRevealStage({ id, isRevealed }: Duel): { stage: number; skipReveal: () => void } {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [stage, setStage] = useState<number>(
    isRevealed || isMotionReduced ? REVEAL_STAGES.winner : REVEAL_STAGES.players,
  );
  // If this request fails, the only effect is that the reveal plays again.
  const { mutate: markRevealed } = useApiMutation(markDuelRevealed, { onError: noop });
  const isComplete = stage === REVEAL_STAGES.winner;

  useEffect(() => {
    if (isComplete || !isFocused) return;
    const timeout = setTimeout(() => {
      playToggleHaptic();
      setStage(stage + 1);
    }, STAGE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [stage, isComplete, isFocused]);

  useEffect(() => {
    if (isComplete && isFocused && !isRevealed) markRevealed({ params: { id } });
  }, [id, isComplete, isFocused, isRevealed, markRevealed]);

  return { stage, skipReveal: () => setStage(REVEAL_STAGES.winner) };
}
