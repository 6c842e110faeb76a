import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database, Db, Work } from './database';

interface QueuedWrite {
  /** Does the work, and answers with what to do once it is committed. */
  run(db: Db): Promise<() => void>;
  reject(error: unknown): void;
}

export interface GroupCommit {
  write: Database['write'];
  idle(): Promise<void>;
}

const MAX_GROUP = 256;

// SQLite has one writer, so every write already holds every lock.
const alreadyLocked = (): Promise<void> => Promise.resolve();

/**
 * Writes that arrive together share one transaction, and so one sync to disk. Each has its own
 * savepoint, and none is answered before the commit.
 */
export function createGroupCommit(writer: Db, execute: (sql: string) => void): GroupCommit {
  const queue: QueuedWrite[] = [];
  let draining: Promise<void> | null = null;

  async function runInSavepoint(db: Db, queued: QueuedWrite): Promise<() => void> {
    execute('savepoint write');
    let settle: () => void;
    try {
      settle = await queued.run(db);
    } catch (error) {
      try {
        execute('rollback to write');
      } catch {
        // A full or failing disk ends the whole transaction, and the group with it.
        throw error;
      }
      settle = () => queued.reject(error);
    }
    execute('release write');
    return settle;
  }

  async function commitGroup(db: Db, group: QueuedWrite[]): Promise<(() => void)[]> {
    const outcomes: (() => void)[] = [];
    try {
      execute('begin immediate');
      for (const queued of group) outcomes.push(await runInSavepoint(db, queued));
      execute('commit');
      return outcomes;
    } catch (error) {
      try {
        execute('rollback');
      } catch {
        // SQLite has rolled back by itself.
      }
      return group.map((queued) => () => queued.reject(error));
    }
  }

  async function drain(): Promise<void> {
    do {
      await nextTurn();
      const group = queue.splice(0, MAX_GROUP);
      const outcomes = await writer.connection().execute((db) => commitGroup(db, group));
      for (const settle of outcomes) settle();
    } while (queue.length > 0);
    draining = null;
  }

  function write<Result>(work: Work<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      async function run(db: Db): Promise<() => void> {
        const effects: (() => void)[] = [];
        const result = await work({
          db,
          lock: alreadyLocked,
          afterCommit: (effect) => effects.push(effect),
        });
        return () => {
          for (const effect of effects) effect();
          resolve(result);
        };
      }
      queue.push({ run, reject });
      draining ??= drain();
    });
  }

  return { write, idle: () => draining ?? Promise.resolve() };
}
