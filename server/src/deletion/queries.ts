import type { DeletionRequest } from '@janitorial/domain';
import type { Db } from '../db/database';
import { ApiError } from '../http/errors';

export async function findDeletionRequest(
  db: Db,
  memberId: string,
): Promise<DeletionRequest | null> {
  const request = await db
    .selectFrom('deletionRequests')
    .select(['id', 'memberId', 'requestedAt', 'status'])
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return request ?? null;
}

/** Nobody joins an organization that is about to be erased. */
export async function refuseIfBeingErased(db: Db, orgId: string): Promise<void> {
  const erasure = await db
    .selectFrom('deletionRequests')
    .select('id')
    .where('orgId', '=', orgId)
    .where('erasesOrganization', '=', 1)
    .executeTakeFirst();
  if (erasure) {
    throw new ApiError('forbidden', { message: 'This organization is about to be erased.' });
  }
}
