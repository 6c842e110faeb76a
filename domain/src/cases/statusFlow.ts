import { canReadCase, isEligibleAssignee, type CaseParties, type Person } from '../access';
import type { ErrorCode } from '../errors';
import { LIMITS } from '../limits';
import type { Case, CaseEvent } from '../schemas/records';
import {
  ACTION_TYPES,
  STATUSES,
  UNFINISHED_STATUSES,
  type ActionType,
  type Status,
} from '../vocabulary';
import type { CaseAction } from '../schemas/requests';

/** The fields of a case that the status flow writes. */
export type CaseProgress = Pick<
  Case,
  | 'status'
  | 'assigneeId'
  | 'plannedDate'
  | 'estimatedMinutes'
  | 'holdReason'
  | 'completionNote'
  | 'doneAt'
  | 'version'
>;
export type CaseState = CaseParties & CaseProgress;

/** What an action leaves in the timeline. */
export type EventContent = Pick<
  CaseEvent,
  'type' | 'text' | 'assigneeId' | 'plannedDate' | 'estimatedMinutes'
>;

export interface ActionContext {
  actor: Person;
  now: Date;
  /** Whether this member may hold the case. Asked on Assign and on Reopen. */
  isEligible(memberId: string): boolean;
}

export type ActionOutcome =
  | { ok: true; changes: Partial<CaseProgress>; event: EventContent }
  | { ok: false; code: ErrorCode };

type Permission = (actor: Person, subject: CaseState) => boolean;

const isAdmin: Permission = (actor) => actor.role === 'admin';
const isAssignee: Permission = (actor, subject) => actor.id === subject.assigneeId;
const isAuthor: Permission = (actor, subject) => actor.id === subject.reporterId;

const MOVES: Record<ActionType, { from: readonly Status[]; by: Permission }> = {
  accepted: {
    from: ['open'],
    by: (actor, subject) =>
      isEligibleAssignee(actor, subject.siteId) &&
      (subject.assigneeId === null || isAssignee(actor, subject)),
  },
  assigned: { from: UNFINISHED_STATUSES, by: isAdmin },
  planned: {
    from: ['accepted', 'planned', 'in_progress', 'on_hold'],
    by: (actor, subject) => isAssignee(actor, subject) || isAdmin(actor, subject),
  },
  started: { from: ['accepted', 'planned', 'on_hold'], by: isAssignee },
  held: { from: ['planned', 'in_progress'], by: isAssignee },
  completed: { from: ['in_progress'], by: isAssignee },
  cancelled: {
    from: UNFINISHED_STATUSES,
    by: (actor, subject) =>
      isAdmin(actor, subject) || (isAuthor(actor, subject) && subject.status === 'open'),
  },
  reopened: { from: ['done'], by: isAuthor },
  commented: { from: STATUSES, by: () => true },
};

export const NEW_CASE_PROGRESS: CaseProgress = {
  status: 'open',
  assigneeId: null,
  plannedDate: null,
  estimatedMinutes: null,
  holdReason: null,
  completionNote: null,
  doneAt: null,
  version: 1,
};

const NO_DETAILS = { text: null, assigneeId: null, plannedDate: null, estimatedMinutes: null };
export const CREATED_EVENT: EventContent = { ...NO_DETAILS, type: 'created' };
export const RELEASED_EVENT: EventContent = { ...NO_DETAILS, type: 'assigned' };

export function isUnfinished(status: Status): boolean {
  return (UNFINISHED_STATUSES as readonly Status[]).includes(status);
}

/** Milliseconds left to reopen a done case; below zero once it is too late. */
export function reopenTimeLeft(doneAt: string, now: Date): number {
  return Date.parse(doneAt) + LIMITS.reopenHours * 3_600_000 - now.getTime();
}

function refusalOf(
  subject: CaseState,
  type: ActionType,
  actor: Person,
  now: Date,
): ErrorCode | null {
  if (!canReadCase(actor, subject)) return 'not_found';
  if (!MOVES[type].by(actor, subject)) return 'forbidden';
  if (!MOVES[type].from.includes(subject.status)) return 'invalid_move';
  if (type === 'reopened' && subject.doneAt && reopenTimeLeft(subject.doneAt, now) < 0) {
    return 'reopen_expired';
  }
  return null;
}

export function availableActions(subject: CaseState, actor: Person, now: Date): ActionType[] {
  return ACTION_TYPES.filter((type) => refusalOf(subject, type, actor, now) === null);
}

/** The timeline entry of an action. A resent action is a repeat when this is equal. */
export function eventContentOf(action: CaseAction, actorId: string): EventContent {
  const content: EventContent = { ...NO_DETAILS, type: action.type };
  if ('text' in action) content.text = action.text || null;
  if (action.type === 'accepted') content.assigneeId = actorId;
  if (action.type === 'assigned') content.assigneeId = action.assigneeId;
  if (action.type === 'assigned' || action.type === 'planned') {
    content.plannedDate = action.plannedDate ?? null;
    content.estimatedMinutes = action.estimatedMinutes ?? null;
  }
  return content;
}

function scheduled(subject: CaseState, event: EventContent): Partial<CaseProgress> {
  const isEarly = subject.status === 'open' || subject.status === 'accepted';
  const earlyStatus = event.plannedDate ? 'planned' : 'accepted';
  return {
    status: isEarly ? earlyStatus : subject.status,
    assigneeId: event.assigneeId ?? subject.assigneeId,
    plannedDate: event.plannedDate ?? subject.plannedDate,
    estimatedMinutes: event.estimatedMinutes ?? subject.estimatedMinutes,
  };
}

function changesOf(
  subject: CaseState,
  type: Exclude<ActionType, 'commented'>,
  event: EventContent,
  { now, isEligible }: ActionContext,
): Partial<CaseProgress> {
  switch (type) {
    case 'accepted':
    case 'assigned':
    case 'planned':
      return scheduled(subject, event);
    case 'started':
      return { status: 'in_progress', holdReason: null };
    case 'held':
      return { status: 'on_hold', holdReason: event.text };
    case 'completed':
      return { status: 'done', completionNote: event.text, doneAt: now.toISOString() };
    case 'cancelled':
      return { status: 'cancelled' };
    case 'reopened': {
      const { assigneeId } = subject;
      return {
        ...NEW_CASE_PROGRESS,
        assigneeId: assigneeId && isEligible(assigneeId) ? assigneeId : null,
      };
    }
  }
}

/** The status flow: the server enforces it, and the outbox replays it. */
export function applyAction(
  subject: CaseState,
  action: CaseAction,
  context: ActionContext,
): ActionOutcome {
  const { actor, now, isEligible } = context;
  const refusal = refusalOf(subject, action.type, actor, now);
  const isStale = action.type !== 'commented' && action.version !== subject.version;
  // A stale version comes before role and move, so the loser of a race is told just that.
  if (isStale && refusal !== 'not_found') return { ok: false, code: 'version_conflict' };
  if (refusal) return { ok: false, code: refusal };
  if (action.type === 'assigned' && !isEligible(action.assigneeId)) {
    return { ok: false, code: 'ineligible_assignee' };
  }

  const event = eventContentOf(action, actor.id);
  if (action.type === 'commented') return { ok: true, changes: {}, event };
  const changes = changesOf(subject, action.type, event, context);
  return { ok: true, changes: { ...changes, version: subject.version + 1 }, event };
}

/** What an unfinished case becomes when its assignee may no longer hold it. */
export function releaseChanges(subject: Pick<CaseState, 'version'>): CaseProgress {
  return { ...NEW_CASE_PROGRESS, version: subject.version + 1 };
}
