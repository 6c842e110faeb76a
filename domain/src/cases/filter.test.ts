import { expect, it } from 'vitest';
import type { Case } from '../schemas/records';
import type { CaseFilter } from '../schemas/requests';
import { matchesFilter, newestFirst } from './filter';

const CASES = [
  ['a', 'open', 'north', 'urgent', null, null],
  ['b', 'planned', 'north', 'normal', 'maria', '2026-03-03'],
  ['c', 'done', 'south', 'normal', 'omar', '2026-03-05'],
].map(
  ([id, status, siteId, priority, assigneeId, plannedDate]) =>
    ({ id, status, siteId, priority, assigneeId, plannedDate }) as Case,
);

it.each<[CaseFilter, string]>([
  [{}, 'abc'],
  [{ status: ['open', 'done'] }, 'ac'],
  [{ site: 'north', priority: 'normal' }, 'b'],
  [{ assignee: 'none' }, 'a'],
  [{ assignee: 'omar' }, 'c'],
  [{ plannedFrom: '2026-03-05' }, 'c'],
  [{ plannedTo: '2026-03-03' }, 'b'],
  [{ unscheduled: true }, 'a'],
  [{ unscheduled: false }, 'abc'],
])('filters by %j', (filter, expected) => {
  const matching = CASES.filter((subject) => matchesFilter(subject, filter));
  expect(matching.map(({ id }) => id).join('')).toBe(expected);
});

it('orders by time, then by id, both descending', () => {
  const listed = [
    { id: 'c', createdAt: '2026-03-01T08:00:00.000Z' },
    { id: 'a', createdAt: '2026-03-02T08:00:00.000Z' },
    { id: 'b', createdAt: '2026-03-02T08:00:00.000Z' },
  ];
  expect(listed.sort(newestFirst).map(({ id }) => id)).toEqual(['b', 'a', 'c']);
});
