import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Person } from '../access';
import { ACTION_TYPES, STATUSES, type ActionType, type Status } from '../vocabulary';
import type { CaseAction } from '../schemas/requests';
import {
  NEW_CASE_PROGRESS,
  applyAction,
  availableActions,
  releaseChanges,
  type CaseState,
} from './statusFlow';

const HOUR = 3_600_000;
const NOW = new Date('2026-03-02T08:00:00Z');

const person = (id: string, role: Person['role'], more: Partial<Person> = {}): Person => ({
  id,
  role,
  orgId: 'org',
  siteIds: ['site'],
  active: true,
  ...more,
});
const author = person('author', 'reporter');
const maria = person('maria', 'janitor');
const omar = person('omar', 'janitor');
const admin = person('admin', 'admin', { siteIds: [] });
const STRANGERS = [
  person('neighbour', 'reporter'),
  person('elsewhere', 'janitor', { siteIds: ['other site'] }),
  person('inactive', 'admin', { active: false }),
  person('foreign', 'admin', { orgId: 'other org' }),
];
const PEOPLE = [author, maria, omar, admin, ...STRANGERS];
const isEligible = (id: string) => ['maria', 'omar', 'admin'].includes(id);

function caseIn(status: Status, more: Partial<CaseState> = {}): CaseState {
  return {
    ...NEW_CASE_PROGRESS,
    orgId: 'org',
    siteId: 'site',
    reporterId: 'author',
    status,
    assigneeId: status === 'open' ? null : 'maria',
    doneAt: status === 'done' ? NOW.toISOString() : null,
    ...more,
  };
}

function actionOf(type: ActionType, version: number, more = {}) {
  const needs = {
    assigned: { assigneeId: 'omar' },
    planned: { plannedDate: '2026-03-03', estimatedMinutes: 30 },
    held: { text: 'Waiting for a part' },
    completed: { text: 'Fixed tap' },
    commented: { text: 'Any news?' },
  }[type as string];
  return { id: 'event', type, version, ...needs, ...more } as CaseAction;
}

function act(subject: CaseState, actor: Person, type: ActionType, more = {}, now = NOW) {
  const action = actionOf(type, subject.version, more);
  const outcome = applyAction(subject, action, { actor, now, isEligible });
  return outcome.ok ? { ...subject, ...outcome.changes } : outcome.code;
}

// Every allowed move as "from to who", written apart from the code that it checks.
const TABLE: Record<Exclude<ActionType, 'commented'>, string[]> = {
  accepted: ['open accepted taker'],
  assigned: [
    'open accepted admin',
    'accepted accepted admin',
    'planned planned admin',
    'in_progress in_progress admin',
    'on_hold on_hold admin',
  ],
  planned: [
    'accepted planned assignee,admin',
    'planned planned assignee,admin',
    'in_progress in_progress assignee,admin',
    'on_hold on_hold assignee,admin',
  ],
  started: [
    'accepted in_progress assignee',
    'planned in_progress assignee',
    'on_hold in_progress assignee',
  ],
  held: ['planned on_hold assignee', 'in_progress on_hold assignee'],
  completed: ['in_progress done assignee'],
  cancelled: [
    'open cancelled admin,author',
    'accepted cancelled admin',
    'planned cancelled admin',
    'in_progress cancelled admin',
    'on_hold cancelled admin',
  ],
  reopened: ['done open author'],
};

function statusByTable(subject: CaseState, actor: Person, type: ActionType, now = NOW) {
  if (STRANGERS.includes(actor) || (actor === author && subject.reporterId !== 'author')) return;
  if (type === 'commented') return subject.status;
  if (type === 'reopened' && now.getTime() - Date.parse(subject.doneAt!) > 168 * HOUR) return;
  const is: Record<string, boolean> = {
    admin: actor === admin,
    author: actor.id === subject.reporterId,
    assignee: actor.id === subject.assigneeId,
    taker: actor !== author && (subject.assigneeId ?? actor.id) === actor.id,
  };
  return TABLE[type]
    .map((row) => row.split(' '))
    .find(([from, , who]) => from === subject.status && who!.split(',').some((w) => is[w]))?.[1];
}

describe('the status table', () => {
  it.each(STATUSES)('holds for every action and person while a case is %s', (status) => {
    const subject = caseIn(status);
    for (const actor of PEOPLE) {
      for (const type of ACTION_TYPES) {
        const after = act(subject, actor, type);
        expect(typeof after === 'string' ? undefined : after.status, `${actor.id} ${type}`).toBe(
          statusByTable(subject, actor, type),
        );
      }
      expect(availableActions(subject, actor, NOW)).toEqual(
        ACTION_TYPES.filter((type) => statusByTable(subject, actor, type)),
      );
    }
  });

  it('is never left by any sequence of actions', () => {
    const step = fc.record({
      actor: fc.constantFrom(author, maria, maria, maria, omar, admin, STRANGERS[1]!),
      type: fc.constantFrom(...ACTION_TYPES.filter((type) => type !== 'cancelled')),
      cancels: fc.nat(30).map((roll) => roll === 7),
      assigneeId: fc.constantFrom('maria', 'omar', 'admin'),
      isDated: fc.boolean(),
      hours: fc.constantFrom(0, 0, 1, 40),
    });
    const reached = new Set<string>();
    const walk = fc.property(
      fc.constantFrom('author', 'maria', 'admin'),
      fc.array(step, { minLength: 80, maxLength: 120 }),
      (reporterId, steps) => {
        let subject = caseIn('open', { reporterId });
        let now = NOW;
        for (const { actor, cancels, assigneeId, isDated, hours, ...chosen } of steps) {
          const type = cancels ? 'cancelled' : chosen.type;
          now = new Date(now.getTime() + hours * HOUR);
          const date = type === 'assigned' && isDated ? { plannedDate: '2026-03-09' } : null;
          const byTable = statusByTable(subject, actor, type, now);
          const after = act(subject, actor, type, { assigneeId, ...date }, now);
          if (typeof after === 'string') {
            expect(byTable).toBeUndefined();
            continue;
          }
          expect(after.status).toBe(date && byTable === 'accepted' ? 'planned' : byTable);
          expect(after.version).toBe(subject.version + (type === 'commented' ? 0 : 1));
          expect(after.doneAt !== null).toBe(after.status === 'done');
          expect(after.completionNote !== null).toBe(after.status === 'done');
          if (after.status !== 'cancelled') {
            expect(after.holdReason !== null).toBe(after.status === 'on_hold');
            if (after.status !== 'open') expect(after.assigneeId).not.toBeNull();
          }
          if (after.status === 'planned') expect(after.plannedDate).not.toBeNull();
          if (['open', 'accepted'].includes(after.status)) expect(after.plannedDate).toBeNull();
          reached.add(after.status).add(type);
          subject = after;
        }
      },
    );
    fc.assert(walk, { seed: 1, numRuns: 200 });
    expect(reached).toEqual(new Set([...STATUSES, ...ACTION_TYPES]));
  });
});

describe('a refusal', () => {
  it('hides the case from a stranger, whatever the version', () => {
    for (const stranger of STRANGERS) {
      expect(act(caseIn('open'), stranger, 'accepted', { version: 9 })).toBe('not_found');
    }
  });

  it('names a stale version before the role, and the role before the move', () => {
    const taken = caseIn('accepted', { version: 2 });
    expect(act(taken, omar, 'accepted', { version: 1 })).toBe('version_conflict');
    expect(act(taken, omar, 'completed')).toBe('forbidden');
    expect(act(taken, maria, 'completed')).toBe('invalid_move');
  });

  it('never meets a comment with a stale version', () => {
    const subject = caseIn('cancelled', { version: 5 });
    expect(act(subject, author, 'commented', { version: 1 })).toEqual(subject);
  });

  it('meets an assignee who may not hold the case', () => {
    expect(act(caseIn('open'), admin, 'assigned', { assigneeId: 'author' })).toBe(
      'ineligible_assignee',
    );
  });
});

describe('reopening', () => {
  const done = caseIn('done', {
    plannedDate: '2026-03-02',
    estimatedMinutes: 30,
    completionNote: 'Fixed tap',
    version: 5,
  });
  const reopenAfter = (hours: number, subject = done) =>
    act(subject, author, 'reopened', {}, new Date(NOW.getTime() + hours * HOUR));

  it('works at 167 hours, clears the work and keeps the assignee', () => {
    expect(reopenAfter(167)).toEqual(caseIn('open', { assigneeId: 'maria', version: 6 }));
  });

  it('is refused at 169 hours', () => {
    expect(reopenAfter(169)).toBe('reopen_expired');
  });

  it('drops an assignee who is no longer eligible', () => {
    expect(reopenAfter(1, { ...done, assigneeId: 'inactive' })).toMatchObject({ assigneeId: null });
  });

  it('leaves Accept to the assignee alone', () => {
    const reopened = caseIn('open', { assigneeId: 'maria' });
    expect(act(reopened, omar, 'accepted')).toBe('forbidden');
    expect(act(reopened, maria, 'accepted')).toMatchObject({ status: 'accepted' });
  });
});

it('keeps the plan when a case is reassigned without a date', () => {
  const plan = { plannedDate: '2026-03-03', estimatedMinutes: 30 };
  expect(act(caseIn('planned', plan), admin, 'assigned')).toMatchObject({
    ...plan,
    assigneeId: 'omar',
  });
});

it('returns a released case to open with no assignee, date or hold reason', () => {
  const held = caseIn('on_hold', { plannedDate: '2026-03-03', holdReason: 'No part', version: 4 });
  expect({ ...held, ...releaseChanges(held) }).toEqual(caseIn('open', { version: 5 }));
});
