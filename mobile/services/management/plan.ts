import {
  PLAN_GROUPS,
  PRIORITIES,
  newestFirst,
  planGroupOf,
  type Case,
  type DayLoad,
  type PlanGroup,
} from '@janitorial/domain';
import type { CaseView } from '../outbox/replay';
import type { StaffMember } from '../store/directorySlice';

export type Load = Omit<DayLoad, 'assigneeId'>;

export interface PlanSection extends Load {
  group: PlanGroup;
  views: CaseView[];
}

export interface PersonLoad extends Load {
  person: StaffMember;
}

/** By day, then the most urgent, then the one that has waited longest. */
function workOrder({ summary: a }: CaseView, { summary: b }: CaseView): number {
  if (a.plannedDate !== b.plannedDate)
    return (a.plannedDate ?? '') < (b.plannedDate ?? '') ? -1 : 1;
  return PRIORITIES.indexOf(b.priority) - PRIORITIES.indexOf(a.priority) || newestFirst(b, a);
}

export function inWorkOrder(views: CaseView[]): CaseView[] {
  return [...views].sort(workOrder);
}

/** The groups that hold a case. */
export function sectionsOf(views: CaseView[], today: string): PlanSection[] {
  const sections = PLAN_GROUPS.map((group): PlanSection => ({
    group,
    views: [],
    cases: 0,
    minutes: 0,
  }));
  for (const view of inWorkOrder(views)) {
    const section = sections[PLAN_GROUPS.indexOf(planGroupOf(view.summary.plannedDate, today))]!;
    section.views.push(view);
    section.cases++;
    section.minutes += view.summary.estimatedMinutes ?? 0;
  }
  return sections.filter(({ cases }) => cases > 0);
}

/** What the server's totals would be, if these were all the cases. */
export function estimateLoads(cases: Case[], day: string): DayLoad[] {
  const loads = new Map<string, DayLoad>();
  for (const { assigneeId, plannedDate, status, estimatedMinutes } of cases) {
    if (!assigneeId || plannedDate !== day || status === 'cancelled') continue;
    const load = loads.get(assigneeId) ?? { assigneeId, cases: 0, minutes: 0 };
    load.cases++;
    load.minutes += estimatedMinutes ?? 0;
    loads.set(assigneeId, load);
  }
  return [...loads.values()];
}

/** Everyone who can hold a case, the busiest first. */
export function loadsByPerson(staff: StaffMember[], loads: DayLoad[]): PersonLoad[] {
  const byId = new Map(loads.map((load) => [load.assigneeId, load]));
  return staff
    .map((person) => ({ person, cases: 0, minutes: 0, ...byId.get(person.id) }))
    .sort((a, b) => b.minutes - a.minutes || b.cases - a.cases);
}
