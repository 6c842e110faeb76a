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
import { recordEvent } from './changes';

/** Reopens the unfinished cases that `holder` may no longer hold. Needs the organization's lock. */
export async function releaseCases(
  context: Context,
  tx: Transaction,
  holder: Person,
  actorId: string,
): Promise<void> {
  const held = await tx.db
    .selectFrom('cases')
    .selectAll()
    .where('assigneeId', '=', holder.id)
    .where('status', 'in', UNFINISHED_STATUSES)
    .execute();
  for (const subject of held) {
    if (isEligibleAssignee(holder, subject.siteId)) continue;
    await recordEvent(context, tx, subject, {
      id: randomUUID(),
      actorId,
      content: RELEASED_EVENT,
      changes: releaseChanges(subject),
    });
  }
}
