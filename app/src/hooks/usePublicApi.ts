import type { Call } from '@runback/core/api/route';
import { useMemo } from 'react';
import { useServices } from '../contexts/RuntimeContext';
import { createApiCaller, createHttpClient } from '../services/api/httpClient';
import { recheckConnectivity } from '../services/connectivity';

/** Returns a caller without a session token, for the sign-in routes. */
export function usePublicApi(): Call {
  const { apiUrl } = useServices();
  return useMemo(
    () => createApiCaller(createHttpClient({ apiUrl, onNetworkError: recheckConnectivity })),
    [apiUrl],
  );
}
