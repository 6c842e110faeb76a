import { isUnfinished, type Case } from '@janitorial/domain';

/** The cases that are kept whole on the device without being asked for. */
export function isMyUnfinished(subject: Case, memberId: string): boolean {
  return (
    isUnfinished(subject.status) &&
    (subject.reporterId === memberId || subject.assigneeId === memberId)
  );
}
