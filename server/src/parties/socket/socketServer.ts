/** The socket.io server with its PostgreSQL adapter, and their shutdown. */
import type { Duplex } from 'node:stream';
import { PARTY_SOCKET_PATH } from '@runback/core/api/partySocket';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import { createAdapterPool } from './adapterPool';
import type { PartyServer } from './types';

/** A larger message closes its connection. */
const MAX_MESSAGE_BYTES = 2048;
const PING_INTERVAL_MS = 10_000;
const PING_TIMEOUT_MS = 10_000;
const HANDSHAKE_TIMEOUT_MS = 20_000;

interface SocketServer {
  io: PartyServer;
  /** Delays shutdown until `task` settles, so that the pool outlives its queries. */
  trackTask: <Result>(task: Promise<Result>) => Promise<Result>;
}

export function createSocketServer(app: FastifyInstance, pool: Pool): SocketServer {
  const adapterPool = createAdapterPool(pool);
  const io: PartyServer = new Server(app.server, {
    path: PARTY_SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    adapter: createAdapter(adapterPool.pool, {
      errorHandler: (error) => app.log.warn(`The party adapter's query failed: ${error.message}`),
    }),
  });

  const pendingTasks = new Set<Promise<unknown>>();
  const connections = new Set<Duplex>();
  app.server.on('upgrade', (_request, connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });

  // `io.close()` would also close the HTTP server, which Fastify does after its other `preClose` hooks.
  app.addHook('preClose', async () => {
    io.engine.close();
    // An unreachable client would otherwise delay shutdown by the 30 s timeout of the closing handshake.
    for (const connection of connections) connection.destroy();
    await Promise.allSettled(pendingTasks);
    await io.sockets.adapter.close();
    await adapterPool.close();
  });

  return {
    io,
    trackTask(task) {
      pendingTasks.add(task);
      return task.finally(() => pendingTasks.delete(task));
    },
  };
}
