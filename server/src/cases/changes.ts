// Every write to a case goes through here, so that none forgets its time, its event or its readers.
import {
  canReadCase,
  noticesFor,
  type CaseChange,
  type CaseProgress,
  type EventContent,
} from '@janitorial/domain';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { CaseRow } from '../db/tables';
import { ApiError } from '../http/errors';
import { peopleNear } from '../people/queries';
import { queueNotices } from '../push/dispatch';
import { insertEvent, updateProgress, updateTime } from './queries';

export function lockCase(tx: Transaction, id: string): Promise<void> {
  return tx.lock(`case ${id}`);
}

/** Later than the last change, even if the clock stood still or went back. */
function nextTime(subject: CaseRow, now: Date): string {
  return new Date(Math.max(now.getTime(), Date.parse(subject.updatedAt) + 1)).toISOString();
}

/** Tells the case's readers once the transaction commits, and notifies those whom `cause` concerns. */
export async function announce(
  context: Context,
  tx: Transaction,
  after: CaseRow,
  cause?: Omit<CaseChange, 'after'>,
): Promise<void> {
  const readers = (await peopleNear(tx.db, after)).filter((person) => canReadCase(person, after));
  if (cause) await queueNotices(context, tx, after.id, noticesFor({ ...cause, after }, readers));
  const userIds = readers.map(({ userId }) => userId);
  const change = { caseId: after.id, version: after.version };
  tx.afterCommit(() => context.live.caseChanged(userIds, change));
}

interface NewEvent {
  id: string;
  actorId: string;
  content: EventContent;
  changes: Partial<CaseProgress>;
}

export async function recordEvent(
  context: Context,
  tx: Transaction,
  before: CaseRow,
  { id, actorId, content, changes }: NewEvent,
): Promise<void> {
  const { db } = tx;
  const at = nextTime(before, context.now());
  const after = { ...before, ...changes, updatedAt: at };
  const [inserted] = await insertEvent(db, { id, caseId: before.id, actorId, at, ...content });
  if (!inserted) throw new ApiError('id_taken');

  if (after.version === before.version) {
    await updateTime(db, after);
  } else {
    const [moved] = await updateProgress(db, { ...after, fromVersion: before.version });
    if (!moved) throw new ApiError('version_conflict');
  }
  await announce(context, tx, after, { type: content.type, actorId, statusBefore: before.status });
}

/** For a change that leaves no event. Resolves to the case's new `updatedAt`. */
export async function touchCase(
  context: Context,
  tx: Transaction,
  subject: CaseRow,
): Promise<string> {
  const updatedAt = nextTime(subject, context.now());
  await updateTime(tx.db, { id: subject.id, updatedAt });
  await announce(context, tx, subject);
  return updatedAt;
}
