/** Writes through the API. Every write invalidates the whole cache, and only visible queries refetch. */
import type { Reply, Route, RouteInput } from '@runback/core/api/route';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { isClientError } from '../services/api/apiError';
import { useErrorHandler } from './useErrorHandler';

export interface MutationCallbacks<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default handling of `useErrorHandler`. */
  onError?: (error: Error) => void;
}

/** For a write that takes more than one call. `isPending` lasts until the visible queries have refetched. */
export function useInvalidatingMutation<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  { onSuccess, onError }: MutationCallbacks<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const queryClient = useQueryClient();
  const handleError = useErrorHandler();

  return useMutation({
    mutationFn,
    async onSuccess(result, input) {
      onSuccess?.(result, input);
      await queryClient.invalidateQueries();
    },
    onError(error) {
      (onError ?? handleError)(error);
      // A 4xx response often means that the screen shows an outdated state.
      if (isClientError(error)) void queryClient.invalidateQueries();
    },
  });
}

export function useApiMutation<R extends Route>(
  route: R,
  callbacks?: MutationCallbacks<RouteInput<R>, Reply<R>>,
): UseMutationResult<Reply<R>, Error, RouteInput<R>> {
  const { callApi } = useAccount();
  return useInvalidatingMutation((input: RouteInput<R>) => callApi(route, input), callbacks);
}
