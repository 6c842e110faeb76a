import type { Case, Member } from './schemas/records';

export type Person = Pick<Member, 'id' | 'orgId' | 'role' | 'siteIds' | 'active'>;
export type CaseParties = Pick<Case, 'orgId' | 'siteId' | 'reporterId' | 'assigneeId'>;

/** Whether someone may see and report at a site of their own organization. */
export function belongsToSite(person: Person, siteId: string): boolean {
  return person.role === 'admin' || person.siteIds.includes(siteId);
}

/** Whether someone may be the assignee of a case at a site of their own organization. */
export function isEligibleAssignee(person: Person, siteId: string): boolean {
  return person.active && person.role !== 'reporter' && belongsToSite(person, siteId);
}

export function canReadCase(person: Person, subject: CaseParties): boolean {
  if (!person.active || person.orgId !== subject.orgId) return false;
  return person.role === 'reporter'
    ? subject.reporterId === person.id
    : belongsToSite(person, subject.siteId);
}

/** A janitor can open a colleague's case, but their list leaves it out. */
export function isListedFor(person: Person, subject: CaseParties): boolean {
  return (
    canReadCase(person, subject) &&
    (person.role !== 'janitor' ||
      subject.assigneeId === null ||
      subject.assigneeId === person.id ||
      subject.reporterId === person.id)
  );
}
