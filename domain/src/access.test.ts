import { expect, it } from 'vitest';
import { canReadCase, isEligibleAssignee, isListedFor, type Person } from './access';

const me = (role: Person['role'], more: Partial<Person> = {}): Person => ({
  id: 'me',
  orgId: 'org',
  role,
  siteIds: ['north'],
  active: true,
  ...more,
});

const here = { orgId: 'org', siteId: 'north', reporterId: 'anna', assigneeId: null };
const CASES = {
  unassigned: here,
  assignedToMe: { ...here, assigneeId: 'me' },
  colleagues: { ...here, assigneeId: 'omar' },
  myReport: { ...here, reporterId: 'me', assigneeId: 'omar' },
  elsewhere: { ...here, siteId: 'south' },
  myReportElsewhere: { ...here, siteId: 'south', reporterId: 'me' },
  foreign: { ...here, orgId: 'other', reporterId: 'me' },
};
const passing = (rule: typeof canReadCase, person: Person) =>
  Object.entries(CASES).flatMap(([name, subject]) => (rule(person, subject) ? [name] : []));

it('shows a reporter their own cases, also at a site that they have left', () => {
  for (const rule of [canReadCase, isListedFor]) {
    expect(passing(rule, me('reporter'))).toEqual(['myReport', 'myReportElsewhere']);
  }
});

it("lets a janitor open any case at their sites, and leaves a colleague's out of the list", () => {
  expect(passing(canReadCase, me('janitor'))).toEqual([
    'unassigned',
    'assignedToMe',
    'colleagues',
    'myReport',
  ]);
  expect(passing(isListedFor, me('janitor'))).toEqual(['unassigned', 'assignedToMe', 'myReport']);
});

it("shows an administrator all of their organization's cases and no other's", () => {
  expect(passing(isListedFor, me('admin', { siteIds: [] }))).toEqual(
    Object.keys(CASES).filter((name) => name !== 'foreign'),
  );
});

it.each(['reporter', 'janitor', 'admin'] as const)('shows a deactivated %s nothing', (role) => {
  expect(passing(canReadCase, me(role, { active: false }))).toEqual([]);
});

it.each([
  [me('janitor'), 'north', true],
  [me('janitor'), 'south', false],
  [me('janitor', { active: false }), 'north', false],
  [me('admin'), 'south', true],
  [me('reporter'), 'north', false],
])('lets only active staff of a site hold its cases (%#)', (person, siteId, expected) => {
  expect(isEligibleAssignee(person, siteId)).toBe(expected);
});
