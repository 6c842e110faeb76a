import { canReadCase, isEligibleAssignee, type CaseParties, type Person } from '../access';
import type { Case, CaseEvent, NotificationSwitches } from '../schemas/records';
import type { PushKind, Status } from '../vocabulary';

export type Notifiable = Person & { notifications: NotificationSwitches };

export interface CaseChange {
  type: CaseEvent['type'];
  actorId: string;
  /** Null for a new case. */
  statusBefore: Status | null;
  after: CaseParties & Pick<Case, 'status' | 'priority'>;
}

export interface Notice {
  memberId: string;
  kind: PushKind;
}

type Reason = [kind: PushKind, setting: keyof NotificationSwitches];

function reasonForAssignee({ type }: CaseChange): Reason | null {
  if (type === 'commented') return [type, 'comments'];
  const concernsWork = type === 'assigned' || type === 'cancelled' || type === 'reopened';
  return concernsWork ? [type, 'assignments'] : null;
}

function reasonForAuthor({ type, statusBefore, after: { status } }: CaseChange): Reason | null {
  switch (type) {
    case 'commented':
      return [type, 'comments'];
    case 'accepted':
    case 'planned':
    case 'completed':
    case 'cancelled':
      return [type, 'status'];
    case 'assigned':
      return status !== statusBefore && (status === 'accepted' || status === 'planned')
        ? [status, 'status']
        : null;
    default:
      return null;
  }
}

/** Whether a change can concern anyone besides the case's author and assignee. */
export function alertsAllStaff({ type, after }: CaseChange): boolean {
  return type === 'created' && after.priority === 'urgent';
}

/** Which of `people` are told of a change: each at most once. */
export function noticesFor(change: CaseChange, people: readonly Notifiable[]): Notice[] {
  const { after } = change;
  return people.flatMap((person) => {
    if (person.id === change.actorId || !canReadCase(person, after)) return [];
    const isAlerted = alertsAllStaff(change) && isEligibleAssignee(person, after.siteId);
    const reasons: (Reason | null)[] = [
      isAlerted ? ['urgent_case', 'urgent'] : null,
      person.id === after.assigneeId ? reasonForAssignee(change) : null,
      person.id === after.reporterId ? reasonForAuthor(change) : null,
    ];
    const wanted = reasons.find((reason) => reason && person.notifications[reason[1]]);
    return wanted ? [{ memberId: person.id, kind: wanted[0] }] : [];
  });
}
