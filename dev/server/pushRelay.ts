/** Stands in for the push gateway: it holds each message until the app's stand-in asks for it. */
import { EventEmitter, once } from 'node:events';
import type { PushMessage, PushSender } from '@runback/server/services';
import type { FastifyInstance } from 'fastify';
import { remove } from 'lodash-es';

const LONGEST_WAIT_MS = 25_000;

export interface PushRelay extends PushSender {
  /** Messages that no device has fetched yet. */
  waiting: PushMessage[];
  serveOn(app: FastifyInstance): void;
}

export function createPushRelay(): PushRelay {
  const waiting: PushMessage[] = [];
  const events = new EventEmitter().setMaxListeners(0);
  return {
    waiting,
    send(messages) {
      waiting.push(...messages);
      events.emit('wake');
      return Promise.resolve({ deadTokens: [] });
    },
    serveOn(app) {
      app.addHook('preClose', (done) => {
        events.emit('wake');
        done();
      });
      app.get<{ Params: { token: string } }>(
        '/dev/pushes/:token',
        { schema: { hide: true } },
        async ({ params, socket }, reply) => {
          const isMine = ({ token }: PushMessage): boolean => token === params.token;
          if (!waiting.some(isMine))
            await once(events, 'wake', { signal: AbortSignal.timeout(LONGEST_WAIT_MS) }).catch(
              () => undefined,
            );
          void reply.header('connection', 'close');
          return socket.destroyed ? [] : remove(waiting, isMine);
        },
      );
    },
  };
}
