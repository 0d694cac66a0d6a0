import { getServerConfig, type ServerConfig } from '@runback/core/api/account';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getQueryKey } from '../services/api/apiCache';
import { usePublicApi } from './usePublicApi';

/** Works before and after sign-in. */
export function useServerConfig(): UseQueryResult<ServerConfig> {
  const callApi = usePublicApi();
  return useQuery({
    queryKey: getQueryKey(getServerConfig, {}),
    queryFn: () => callApi(getServerConfig, {}),
  });
}
