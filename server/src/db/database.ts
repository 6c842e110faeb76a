import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
export type LockMode = 'shared' | 'exclusive';

export interface Transaction {
  db: Db;
  /**
   * Holds a named lock until the transaction ends. Take them in this order: an e-mail address,
   * an organization, then anything within it.
   */
  lock(name: string, mode?: LockMode): Promise<void>;
  /** Runs once the transaction is on disk, and never if it fails. It must not throw. */
  afterCommit(effect: () => void): void;
}

export type Work<Result> = (tx: Transaction) => Promise<Result>;

export interface Database {
  /** Sees committed data only. Inside `write`, use the transaction's own `db`. */
  read: Db;
  /** All or nothing, and durable by the time that it resolves. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** Clears what deleted rows left behind in the database's files. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}
