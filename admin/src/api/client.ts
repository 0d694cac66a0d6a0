/** The transport for the routes declared in core. The console and the API share an origin. */
import { type AnyInput, type Call, pathOf } from '@runback/core/api/route';
import { errorReply } from '@runback/core/api/shapes';
import { fetchUtils, HttpError } from 'react-admin';
import { readSessionToken } from './sessionToken';

const NETWORK_ERROR_MESSAGE = "We couldn't reach the server. Try again.";

function toHttpError(error: unknown): HttpError {
  if (!(error instanceof HttpError)) return new HttpError(NETWORK_ERROR_MESSAGE, 0);
  const message = errorReply.safeParse(error.body).data?.error.message;
  return new HttpError(message ?? NETWORK_ERROR_MESSAGE, error.status);
}

/** Rejects with an `HttpError` whose message can be shown to the editor. */
export async function sendRequest<Result>(
  method: string,
  url: string,
  body?: string | FormData,
): Promise<Result> {
  const token = readSessionToken();
  try {
    const response = await fetchUtils.fetchJson(url, {
      method,
      body,
      user: { authenticated: token !== null, token: `Bearer ${token}` },
    });
    return response.json as Result;
  } catch (error) {
    throw toHttpError(error);
  }
}

export const callApi: Call = (route, input) => {
  const { params, query = {}, body } = input as AnyInput;
  const search = fetchUtils.queryParameters(query);
  return sendRequest(route.method, pathOf(route, params) + (search && `?${search}`), JSON.stringify(body));
};
