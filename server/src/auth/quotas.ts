// Limits that all instances share. Each counts the uses in a window that slides with the clock.
import type { Db, Transaction } from '../db/database';
import { ApiError } from '../http/errors';
import { DAY, MINUTE, timeAfter } from '../time';
import { sha256 } from './hash';

const QUOTAS = {
  codesPerAddress: { max: 5, window: 15 * MINUTE },
  dailyCodesPerAddress: { max: 20, window: DAY },
  // A whole school shares one network address.
  codesPerNetworkAddress: { max: 600, window: 15 * MINUTE },
  invitesPerOrganization: { max: 1000, window: DAY },
};

/** Counts one use by `subject`, or refuses with the time until one is free. */
export async function spendQuota(
  { db, lock }: Transaction,
  quota: keyof typeof QUOTAS,
  subject: string,
  now: Date,
): Promise<void> {
  const { max, window } = QUOTAS[quota];
  const key = sha256(`${quota} ${subject}`);
  await lock(`quota ${key}`);
  const blocking = await db
    .selectFrom('quotaUses')
    .select('expiresAt')
    .where('key', '=', key)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('expiresAt', 'desc')
    .limit(1)
    .offset(max - 1)
    .executeTakeFirst();
  if (blocking) {
    const retryAfter = Date.parse(blocking.expiresAt) - now.getTime();
    throw new ApiError('rate_limited', { retryAfter });
  }
  await db
    .insertInto('quotaUses')
    .values({ key, expiresAt: timeAfter(now, window) })
    .execute();
}

export async function forgetExpiredQuotaUses(db: Db, now: Date): Promise<void> {
  await db.deleteFrom('quotaUses').where('expiresAt', '<=', now.toISOString()).execute();
}
