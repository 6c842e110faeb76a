import { randomUUID } from 'node:crypto';
import {
  RELEASED_EVENT,
  UNFINISHED_STATUSES,
  isEligibleAssignee,
  releaseChanges,
  type Person,
} from '@janitorial/domain';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { listSites } from '../sites/queries';
import { recordEvent } from './changes';

/** Reopens the unfinished cases that `holder` may no longer hold. Needs the organization's lock. */
export async function releaseCases(
  context: Context,
  tx: Transaction,
  holder: Person,
  actorId: string,
): Promise<void> {
  const sites = await listSites(tx.db, holder.orgId);
  const barred = sites.map(({ id }) => id).filter((id) => !isEligibleAssignee(holder, id));
  if (barred.length === 0) return;
  const held = await tx.db
    .selectFrom('cases')
    .selectAll()
    .where('assigneeId', '=', holder.id)
    .where('status', 'in', UNFINISHED_STATUSES)
    .where('siteId', 'in', barred)
    .execute();
  for (const subject of held) {
    await recordEvent(context, tx, subject, {
      id: randomUUID(),
      actorId,
      content: RELEASED_EVENT,
      changes: releaseChanges(subject),
    });
  }
}
