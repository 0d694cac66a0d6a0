import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/**
 * Saves a form that has an `UnsavedChangesGuard`. `exit` runs after the render in which `isSuccess`
 * becomes true, so a guard that depends on `isSuccess` no longer blocks the navigation.
 */
export function useSaveAndExit<Input, Result>(
  save: (input: Input) => Promise<Result>,
  exit: (result: Result) => void,
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const mutation = useMutation({ mutationFn: save, onSuccess: () => void queryClient.invalidateQueries() });
  const { isSuccess, data } = mutation;

  const handleSaved = useEffectEvent(exit);
  useEffect(() => {
    if (isSuccess) handleSaved(data);
  }, [isSuccess, data]);

  return mutation;
}
