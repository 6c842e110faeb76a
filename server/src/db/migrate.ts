import { sql } from 'kysely';
import type { Db, Engine, Transaction } from './database';
import { createFirstTables } from './migrations/001-firstTables';

/** Append only: a migration's number is its place here. */
const MIGRATIONS: ((db: Db, engine: Engine) => Promise<void>)[] = [createFirstTables];

// Kysely's own migrator runs outside a transaction on SQLite, where a crash would leave half a schema.
export async function migrate({ db, lock }: Transaction, engine: Engine): Promise<void> {
  await lock('migrations');
  await sql`create table if not exists migrations (number integer primary key)`.execute(db);
  const applied = await db.selectFrom('migrations').select('number').execute();
  if (applied.some(({ number }) => number > MIGRATIONS.length)) {
    throw new Error(
      'This database was made by a newer release, and was left untouched. ' +
        'Upgrade, or restore a backup from this release.',
    );
  }
  for (const [index, apply] of MIGRATIONS.entries()) {
    if (index < applied.length) continue;
    await apply(db, engine);
    await db
      .insertInto('migrations')
      .values({ number: index + 1 })
      .execute();
  }
}
