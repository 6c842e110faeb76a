import { createAdapter } from '@socket.io/postgres-adapter';
import type { ClientConfig, PoolClient } from 'pg';
import type { Output } from '../context';
import { createPool } from '../db/postgres';

export interface Cluster {
  adapter: ReturnType<typeof createAdapter>;
  close(): Promise<void>;
}

/** Carries socket messages between instances by PostgreSQL's LISTEN and NOTIFY. */
export function shareBetweenInstances(connection: ClientConfig, output: Output): Cluster {
  // One connection listens and one sends, which keeps the messages in order.
  const pool = createPool({ ...connection, max: 2 });
  const listeners = new Set<PoolClient>();
  const release = (client: PoolClient): void => {
    if (listeners.delete(client)) client.release(true);
  };
  // The adapter never gives back a listener that the database dropped, and the pool would run dry.
  pool.on('acquire', (client) => listeners.add(client));
  pool.on('release', (_error, client) => listeners.delete(client));
  pool.on('connect', (client) => client.once('end', () => setImmediate(release, client)));

  const errorHandler = (error: Error): void => {
    if (!pool.ending) output.error(`Reaching the other instances failed: ${String(error)}`);
  };
  return { adapter: createAdapter(pool, { errorHandler }), close: () => pool.end() };
}
