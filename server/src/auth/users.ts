import { randomUUID } from 'node:crypto';
import type { Db, Transaction } from '../db/database';
import type { UserRow } from '../db/tables';
import { sha256 } from './hash';

/** Orders everything that decides who an address is and where it belongs. */
export function lockAddress(tx: Transaction, email: string): Promise<void> {
  return tx.lock(`address ${sha256(email)}`);
}

export function findOrCreateUser(db: Db, email: string): Promise<UserRow> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), email })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Keeps no address of someone who never joined, or whose organization is gone. */
export async function forgetUnattachedUsers(db: Db, userIds: readonly string[]): Promise<void> {
  for (const userId of new Set(userIds)) {
    const usesIn = (table: 'members' | 'sessions') =>
      db.selectFrom(table).select('userId').where('userId', '=', userId);
    await db
      .deleteFrom('users')
      .where('id', '=', userId)
      .where(({ not, exists }) => not(exists(usesIn('members').unionAll(usesIn('sessions')))))
      .execute();
  }
}
