/** A route is declared once. The server validates by it, and clients take their types from it. */
import type { z } from 'zod';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** Left out, the route needs a session. */
  access?: 'public' | 'editor';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Left out, the route answers 204. */
  reply?: z.ZodType;
}

type Part = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteInput<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };

/** What the server's handler receives. */
export type ParsedInput<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };

export type Reply<R extends Route> = R extends { reply: z.ZodType } ? z.output<R['reply']> : void;

/** Calls a route. The app, the console and the tests each bring their own transport. */
export type Call = <R extends Route>(route: R, input: RouteInput<R>) => Promise<Reply<R>>;

/** A route's input as a transport sees it. */
export interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export function pathOf({ path }: Route, params: AnyInput['params'] = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
