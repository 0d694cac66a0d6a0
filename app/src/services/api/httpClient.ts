/** The axios transport for the routes declared in core. Every failure rejects with an `ApiError`. */
import { type AnyInput, type Call, pathOf } from '@runback/core/api/route';
import { errorReply } from '@runback/core/api/shapes';
import { type AxiosError, type AxiosInstance, type AxiosResponse, create as createAxios } from 'axios';
import { ApiError } from './apiError';
import { recordServerTime } from './serverTime';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface HttpClientOptions {
  apiUrl: string;
  token?: string;
  onUnauthorized?: () => void;
  /** Called when the API did not respond, or a proxy responded in its place. */
  onNetworkError?: () => void;
}

export function createHttpClient({
  apiUrl,
  token,
  onUnauthorized,
  onNetworkError,
}: HttpClientOptions): AxiosInstance {
  function handleResponse(response: AxiosResponse): AxiosResponse {
    const serverTime = Number(response.headers['x-server-time']);
    if (serverTime) recordServerTime(serverTime);
    return response;
  }

  function handleError({ response, message }: AxiosError): never {
    const error = errorReply.safeParse(response?.data).data?.error;
    if (!response || !error) {
      onNetworkError?.();
      throw new ApiError(0, 'network_error', message);
    }
    if (response.status === 401) onUnauthorized?.();
    throw new ApiError(response.status, error.code, error.message);
  }

  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(handleResponse, handleError);
  return client;
}

export function createApiCaller(client: AxiosInstance): Call {
  return async (route, input) => {
    const { params, query, body } = input as AnyInput;
    const isCsvUpload = body instanceof ArrayBuffer;
    const response = await client.request<never>({
      method: route.method,
      url: pathOf(route, params),
      params: query,
      // Without a body axios labels a POST or PUT as a form, which the server rejects with 415.
      data: route.method === 'GET' ? undefined : (body ?? {}),
      ...(isCsvUpload && { headers: { 'Content-Type': 'text/csv' }, timeout: UPLOAD_TIMEOUT_MS }),
    });
    return response.data;
  };
}
