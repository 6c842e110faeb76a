import { mkdirSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Db } from './database';
import { createGroupCommit } from './groupCommit';
import { migrate } from './migrate';

export const IN_MEMORY = ':memory:';

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'janitorial.sqlite');
}

interface Connection {
  sqlite: Sqlite.Database;
  db: Db;
  execute(sql: string): void;
}

function connect(file: string, options?: Sqlite.Options): Connection {
  const sqlite = new Sqlite(file, options);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 400,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => sqlite.close(),
  };
  return {
    sqlite,
    db: new Kysely({ dialect: new SqliteDialect({ database }) }),
    execute: (sql) => statements.memo(sql).run(),
  };
}

export async function openSqlite(file: string): Promise<Database> {
  if (file !== IN_MEMORY) mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const writer = connect(file);
  writer.sqlite.exec(`
    pragma synchronous = full;
    pragma foreign_keys = on;
    pragma secure_delete = on;
    pragma temp_store = memory;
  `);
  const { write, idle } = createGroupCommit(writer.db, writer.execute);
  try {
    await write((tx) => migrate(tx, 'sqlite'));
  } catch (error) {
    writer.sqlite.close();
    throw error;
  }
  // Only now, since this writes to the file, and one from a newer release must stay untouched.
  writer.sqlite.pragma('journal_mode = wal');
  writer.sqlite.pragma('wal_autocheckpoint = 4000');

  // With a connection of their own, reads neither wait for a long write nor see it half done.
  const reader = file === IN_MEMORY ? writer : connect(file, { readonly: true });

  return {
    read: reader.db,
    write,
    scrub: () =>
      writer.db.connection().execute(async () => {
        const isBusy = writer.sqlite.pragma('wal_checkpoint(truncate)', { simple: true });
        if (isBusy) throw new Error('Another program is reading the database');
      }),
    async close() {
      await idle();
      reader.sqlite.close();
      writer.sqlite.close();
    },
  };
}
