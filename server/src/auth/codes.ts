import { randomInt } from 'node:crypto';
import { LIMITS } from '@janitorial/domain';
import type { Db } from '../db/database';
import { MINUTE, timeAfter } from '../time';
import { sha256 } from './hash';

export const CODE_MINUTES = 10;
const MAX_WRONG_TRIES = 5;

const hashOfCode = (email: string, code: string): string => sha256(`${email} ${code}`);

/** The new code ends the address's older one. */
export async function issueCode(db: Db, email: string, now: Date): Promise<string> {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  const fresh = {
    codeHash: hashOfCode(email, code),
    wrongTries: 0,
    expiresAt: timeAfter(now, CODE_MINUTES * MINUTE),
  };
  await db
    .insertInto('signInCodes')
    .values({ emailHash: sha256(email), ...fresh })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();
  return code;
}

/** Uses the code up if it is right, and counts a wrong try if not. The address must be locked. */
export async function redeemCode(db: Db, email: string, code: string, now: Date): Promise<boolean> {
  const emailHash = sha256(email);
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', hashOfCode(email, code))
    .where('wrongTries', '<', MAX_WRONG_TRIES)
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) return true;
  await db
    .updateTable('signInCodes')
    .set((column) => ({ wrongTries: column('wrongTries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('wrongTries', '<', MAX_WRONG_TRIES)
    .execute();
  return false;
}

export async function forgetExpiredCodes(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now.toISOString()).execute();
}
