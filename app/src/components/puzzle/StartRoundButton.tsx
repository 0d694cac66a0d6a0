import type { ReactNode } from 'react';
import { Button } from '../ui';
import { useStartUnlimitedRound } from './usePuzzleMutations';

export function StartRoundButton({ label, onStarted }: { label: string; onStarted?: () => void }): ReactNode {
  const { startRound, isPending } = useStartUnlimitedRound(onStarted);
  return (
    <Button
      size="large"
      icon="infinite"
      label={label}
      requiresNetwork
      isLoading={isPending}
      onPress={startRound}
    />
  );
}
