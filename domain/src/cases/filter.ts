import type { Case } from '../schemas/records';
import type { CaseFilter } from '../schemas/requests';

/** The filters of `GET /cases`, for cases that are already on the device. */
export function matchesFilter(subject: Case, filter: CaseFilter): boolean {
  const { plannedDate } = subject;
  return (
    (!filter.status || filter.status.includes(subject.status)) &&
    (!filter.site || filter.site === subject.siteId) &&
    (!filter.priority || filter.priority === subject.priority) &&
    (!filter.assignee || filter.assignee === (subject.assigneeId ?? 'none')) &&
    (!filter.plannedFrom || (plannedDate !== null && plannedDate >= filter.plannedFrom)) &&
    (!filter.plannedTo || (plannedDate !== null && plannedDate <= filter.plannedTo)) &&
    (!filter.unscheduled || plannedDate === null)
  );
}

type Listed = Pick<Case, 'id' | 'createdAt'>;

/** The order of `GET /cases`: by `createdAt`, then `id`, both descending. */
export function newestFirst(a: Listed, b: Listed): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  if (a.id === b.id) return 0;
  return a.id < b.id ? 1 : -1;
}
