import { expect, it } from 'vitest';
import type { Status } from '../vocabulary';
import { noticesFor, type CaseChange, type Notifiable } from './notifications';

const ALL_ON = { urgent: true, assignments: true, status: true, comments: true };
const person = (id: string, role: Notifiable['role'], more = {}): Notifiable => ({
  id,
  role,
  orgId: 'org',
  siteIds: ['north'],
  active: true,
  notifications: ALL_ON,
  ...more,
});
const PEOPLE = [
  person('anna', 'reporter'),
  person('ben', 'reporter'),
  person('maria', 'janitor'),
  person('omar', 'janitor'),
  person('south', 'janitor', { siteIds: ['south'] }),
  person('gone', 'janitor', { active: false }),
  person('head', 'admin', { siteIds: [] }),
];

function change(
  actorId: string,
  type: CaseChange['type'],
  statusBefore: Status | null,
  status: Status,
  more: Partial<CaseChange['after']> = {},
): CaseChange {
  const parties = { orgId: 'org', siteId: 'north', reporterId: 'anna', assigneeId: 'maria' };
  return {
    actorId,
    type,
    statusBefore,
    after: { ...parties, priority: 'normal', status, ...more },
  };
}
const told = (what: CaseChange, people = PEOPLE) =>
  noticesFor(what, people)
    .map(({ memberId, kind }) => `${memberId} ${kind}`)
    .join(', ');
const urgent = change('anna', 'created', null, 'open', { priority: 'urgent', assigneeId: null });

it.each([
  [change('anna', 'created', null, 'open', { assigneeId: null }), ''],
  [urgent, 'maria urgent_case, omar urgent_case, head urgent_case'],
  [change('maria', 'accepted', 'open', 'accepted', { priority: 'urgent' }), 'anna accepted'],
  [change('head', 'assigned', 'open', 'accepted'), 'anna accepted, maria assigned'],
  [change('head', 'assigned', 'accepted', 'planned'), 'anna planned, maria assigned'],
  [change('head', 'assigned', 'planned', 'planned'), 'maria assigned'],
  [change('head', 'assigned', 'planned', 'open', { assigneeId: null }), ''],
  [change('head', 'planned', 'accepted', 'planned'), 'anna planned'],
  [change('maria', 'started', 'planned', 'in_progress'), ''],
  [change('maria', 'held', 'in_progress', 'on_hold'), ''],
  [change('maria', 'completed', 'in_progress', 'done'), 'anna completed'],
  [change('head', 'cancelled', 'planned', 'cancelled'), 'anna cancelled, maria cancelled'],
  [change('anna', 'reopened', 'done', 'open'), 'maria reopened'],
  [change('omar', 'commented', 'done', 'done'), 'anna commented, maria commented'],
  [change('anna', 'commented', 'done', 'done'), 'maria commented'],
])('tells the right people, and never the actor (%#)', (what, expected) => {
  expect(told(what)).toBe(expected);
});

it('tells an author who is also the assignee once', () => {
  expect(told(change('head', 'assigned', 'open', 'accepted', { reporterId: 'maria' }))).toBe(
    'maria assigned',
  );
});

it('tells nobody who can no longer read the case', () => {
  const parties = { reporterId: 'south', assigneeId: 'gone' };
  expect(told(change('head', 'commented', 'done', 'done', parties))).toBe('');
});

it.each([
  ['urgent', urgent, ''],
  ['status', change('head', 'cancelled', 'planned', 'cancelled'), 'maria cancelled'],
  ['assignments', change('head', 'cancelled', 'planned', 'cancelled'), 'anna cancelled'],
  ['assignments', change('anna', 'commented', 'done', 'done'), 'maria commented'],
  ['comments', change('omar', 'commented', 'done', 'done'), ''],
])('respects the %s switch (%#)', (setting, what, expected) => {
  const notifications = { ...ALL_ON, [setting]: false };
  const muted = PEOPLE.map((someone) => ({ ...someone, notifications }));
  expect(told(what, muted)).toBe(expected);
});
