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

const TABLES_NAMING_PEOPLE = ['users', 'members', 'invites'];

/**
 * `secure_delete` zeroes a row where it is, but not a copy left on a page that it once moved from.
 * Writing these tables afresh does, at a fraction of the cost of a `vacuum` with all the photos.
 */
function scrub(sqlite: Sqlite.Database): void {
  const rewrite = sqlite.transaction(() => {
    for (const table of TABLES_NAMING_PEOPLE) {
      sqlite.exec(`
        create temp table kept as select * from ${table};
        delete from ${table};
        insert into ${table} select * from kept;
        drop table kept;
      `);
    }
  });
  // The same rows come back, so nothing may cascade.
  sqlite.pragma('foreign_keys = off');
  try {
    rewrite.immediate();
  } finally {
    sqlite.pragma('foreign_keys = on');
  }
  const isBusy = sqlite.pragma('wal_checkpoint(truncate)', { simple: true });
  if (isBusy) throw new Error('Another program is reading the database');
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
    scrub: () => writer.db.connection().execute(async () => scrub(writer.sqlite)),
    async close() {
      await idle();
      reader.sqlite.close();
      writer.sqlite.close();
    },
  };
}
