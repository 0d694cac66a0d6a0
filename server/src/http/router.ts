/** Serves a route of the contract: checks the session, then the input, then calls the handler. */
import type { ParsedInput, Reply, Route } from '@runback/core/api/route';
import { errorReply } from '@runback/core/api/shapes';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { pickBy } from 'lodash-es';
import { z } from 'zod';
import { requireEditor, requireSession, type Session } from '../auth/sessions';
import type { Db } from '../db/connect';
import type { Clock } from '../services';

/** Who asks, and when by the server's clock. */
export interface Viewer {
  id: string;
  now: Date;
}

type Asker<R extends Route> = R extends { access: 'public' } ? unknown : { viewer: Viewer; session: Session };

type Handler<R extends Route> = (
  input: ParsedInput<R> & Asker<R> & { now: Date; request: FastifyRequest; reply: FastifyReply },
) => Promise<Reply<R>>;

export type Handle = <R extends Route>(
  route: R,
  handler: Handler<R>,
  options?: { bodyLimit: number },
) => void;

function schemaOf({ summary, access, params, query, body, reply }: Route): FastifySchema {
  return {
    summary,
    security: access === 'public' ? [] : [{ session: access ? [access] : [] }],
    ...pickBy({ params, querystring: query, body }),
    response: { ...(reply ? { 200: reply } : { 204: z.null() }), '4xx': errorReply },
  };
}

export function createRouter(app: FastifyInstance, db: Db, clock: Clock): Handle {
  app.decorateRequest('session', null);

  return (route, handler, options) => {
    app.route({
      ...options,
      method: route.method,
      url: route.path,
      schema: schemaOf(route),
      async onRequest(request) {
        if (route.access === 'public') return;
        const token = /^bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
        const session = await requireSession(db, token, clock.now());
        if (route.access === 'editor') await requireEditor(db, session.userId);
        request.setDecorator('session', session);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        const session = request.getDecorator<Session | null>('session');
        const now = clock.now();
        const viewer = session && { id: session.userId, now };
        void reply.status(route.reply ? 200 : 204).header('x-server-time', now.getTime());
        // Fastify has parsed the input by the schemas that the handler's type comes from.
        return handler({ params, query, body, viewer, session, now, request, reply } as never);
      },
    });
  };
}
