/** A listener who uses the API over HTTP. */
import { updateMe } from '@runback/core/api/account';
import { type AnyInput, type Call, pathOf, type Route } from '@runback/core/api/route';
import { findOrCreateUser } from '@runback/server/account/users';
import { openSession } from '@runback/server/auth/sessions';
import { Refusal } from '@runback/server/http/refusal';
import { pickBy } from 'lodash-es';
import { addressOf } from '../samples/listeners';
import type { LocalServer } from './localServer';

export interface Listener {
  id: string;
  handle: string;
  token: string;
  /** Rejects with the server's `Refusal`. */
  call: Call;
}

export function addressFor(route: Route, { params, query }: AnyInput): string {
  const search = String(
    new URLSearchParams(pickBy(query, (value) => value !== undefined) as Record<string, string>),
  );
  return pathOf(route, params) + (search && `?${search}`);
}

export function apiCaller(url: string, token?: string): Call {
  return async (route, input) => {
    const { body } = input as AnyInput;
    const isFile = body instanceof Uint8Array;
    const response = await fetch(url + addressFor(route, input as AnyInput), {
      method: route.method,
      headers: {
        'content-type': isFile ? 'text/csv' : 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: isFile ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    const reply: unknown = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(text)
      : text || undefined;
    if (response.ok) return reply as never;
    const { error } = reply as { error: Refusal };
    throw new Refusal(response.status, error.code, error.message);
  };
}

/** Makes the account if need be, and opens a session without the round through the mailbox. */
export async function listenerOn(
  server: Pick<LocalServer, 'db' | 'url' | 'clock'>,
  handle: string,
  country?: string,
): Promise<Listener> {
  const now = server.clock.now();
  const id = await findOrCreateUser(server.db, addressOf(handle), now);
  const token = await openSession(server.db, id, now);
  const call = apiCaller(server.url, token);
  await call(updateMe, { body: { handle, country } });
  return { id, handle, token, call };
}
