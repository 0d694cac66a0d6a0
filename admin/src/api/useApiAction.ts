import type { Reply, Route, RouteInput } from '@runback/core/api/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLogoutIfAccessDenied, useNotify, useRefresh } from 'react-admin';
import { callApi } from './client';

/** Calls `route` from a button. It shows `successMessage` or the server's error, then reloads the page's data. */
export function useApiAction<R extends Route>(
  route: R,
  successMessage: string,
): UseMutationResult<Reply<R>, Error, RouteInput<R>> {
  const notify = useNotify();
  const refresh = useRefresh();
  const logoutIfAccessDenied = useLogoutIfAccessDenied();

  return useMutation({
    mutationFn: (input: RouteInput<R>) => callApi(route, input),
    onSuccess: () => notify(successMessage),
    async onError(error) {
      if (!(await logoutIfAccessDenied(error))) notify(error.message, { type: 'error' });
    },
    onSettled: () => refresh(),
  });
}
