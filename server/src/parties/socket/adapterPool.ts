/**
 * Wraps the server's pool for @socket.io/postgres-adapter. Version 0.5 releases its LISTEN connection neither when
 * the connection is lost nor when the adapter closes while connecting, and either would make `pool.end()` hang.
 */
import { noop, once } from 'lodash-es';
import type { Pool, PoolClient } from 'pg';

interface AdapterPool {
  /** Has only `query` and `connect`, the two methods that the adapter calls. */
  pool: Pool;
  close: () => Promise<void>;
}

export function createAdapterPool(sharedPool: Pool): AdapterPool {
  let connection: Promise<PoolClient> | undefined;
  let isClosed = false;

  async function acquireConnection(): Promise<PoolClient> {
    const client = await sharedPool.connect();
    // `true` destroys the connection, which would otherwise return to the pool still subscribed.
    client.release = once(client.release.bind(client, true));
    return client;
  }

  async function releaseConnection(): Promise<void> {
    await connection?.then((client) => client.release(), noop);
  }

  async function replaceConnection(): Promise<PoolClient> {
    await releaseConnection();
    // The adapter retries forever after a rejection. A promise that never settles stops it.
    if (isClosed) return new Promise(noop);
    connection = acquireConnection();
    return connection;
  }

  return {
    pool: { query: sharedPool.query.bind(sharedPool), connect: replaceConnection } as Pool,
    close() {
      isClosed = true;
      return releaseConnection();
    },
  };
}
