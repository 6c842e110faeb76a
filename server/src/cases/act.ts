import {
  applyAction,
  eventContentOf,
  isEligibleAssignee,
  type CaseAction,
  type CaseDetail,
  type Member,
} from '@janitorial/domain';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { EventRow } from '../db/tables';
import { ApiError, found } from '../http/errors';
import type { Saved } from '../http/routes';
import { findMember } from '../people/queries';
import { lockCase, recordEvent } from './changes';
import { findCase, findEvent, requireReadableCase, withDetail } from './queries';

function isSameAction(event: EventRow, caseId: string, actor: Member, action: CaseAction): boolean {
  const sent = { caseId, actorId: actor.id, ...eventContentOf(action, actor.id) };
  return Object.entries(sent).every(([field, value]) => event[field as keyof EventRow] === value);
}

export async function actOnCase(
  context: Context,
  tx: Transaction,
  actor: Member,
  caseId: string,
  action: CaseAction,
): Promise<Saved<CaseDetail>> {
  const { db } = tx;
  await lockCase(tx, caseId);
  const subject = await requireReadableCase(db, actor, caseId);

  const earlier = await findEvent(db, action.id);
  if (earlier && isSameAction(earlier, caseId, actor, action)) {
    return { record: await withDetail(db, subject), isNew: false };
  }
  // The `created` event has the case's own id.
  if (earlier || action.id === caseId) throw new ApiError('id_taken');

  const candidateId = action.type === 'assigned' ? action.assigneeId : subject.assigneeId;
  const candidate = candidateId ? await findMember(db, actor.orgId, candidateId) : null;
  const outcome = applyAction(subject, action, {
    actor,
    now: context.now(),
    isEligible: (id) => candidate?.id === id && isEligibleAssignee(candidate, subject.siteId),
  });
  if (!outcome.ok) {
    const isStranger = outcome.code === 'ineligible_assignee' && !candidate;
    throw new ApiError(isStranger ? 'not_found' : outcome.code);
  }

  const { event: content, changes } = outcome;
  await recordEvent(context, tx, subject, { id: action.id, actorId: actor.id, content, changes });
  return { record: await withDetail(db, found(await findCase(db, caseId))), isNew: true };
}
