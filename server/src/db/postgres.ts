import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Db, LockMode, Work } from './database';
import { migrate } from './migrate';

const LOCK_FUNCTIONS: Record<LockMode, string> = {
  shared: 'pg_advisory_xact_lock_shared',
  exclusive: 'pg_advisory_xact_lock',
};

export function createPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, keepAlive: true, ...config });
  // A lost connection fails its query, which reports it. Unheard, the event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

export async function openPostgres(config: pg.ClientConfig): Promise<Database> {
  const read: Db = new Kysely({ dialect: new PostgresDialect({ pool: createPool(config) }) });

  async function write<Result>(work: Work<Result>): Promise<Result> {
    const effects: (() => void)[] = [];
    const result = await read.transaction().execute((db) =>
      work({
        db,
        async lock(name, mode = 'exclusive') {
          const take = sql.raw(LOCK_FUNCTIONS[mode]);
          await sql`select ${take}(hashtextextended(${name}, 0))`.execute(db);
        },
        afterCommit: (effect) => effects.push(effect),
      }),
    );
    for (const effect of effects) effect();
    return result;
  }

  try {
    await write((tx) => migrate(tx, 'postgres'));
  } catch (error) {
    await read.destroy();
    throw error;
  }

  return {
    read,
    write,
    async scrub() {
      await sql`vacuum users, members, invites, files`.execute(read);
    },
    close: () => read.destroy(),
  };
}
