import { registerDevice } from '@runback/core/api/activity';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/RuntimeContext';
import type { PushPermission } from '../services/interfaces/push';

const MAX_RETRY_COUNT = 3;

interface PushPermissionState {
  /** `undefined` until the system has been queried. */
  permission: PushPermission | undefined;
  /** Requests the permission if needed, then registers this device with the server. */
  enablePush: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const { callApi } = useAccount();
  const permissionQuery = useQuery({
    queryKey: ['pushPermission'],
    queryFn: push.getPermission,
    refetchOnWindowFocus: 'always',
  });

  // A failure shows no error: the action that prompted it succeeded, and the next launch registers again.
  const { mutate } = useMutation({
    async mutationFn() {
      const device = await push.register();
      if (device) await callApi(registerDevice, { body: device });
    },
    networkMode: 'online',
    retry: MAX_RETRY_COUNT,
    onSettled: () => permissionQuery.refetch(),
  });
  return { permission: permissionQuery.data, enablePush: mutate };
}
