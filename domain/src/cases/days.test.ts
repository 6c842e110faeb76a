import { afterEach, expect, it, vi } from 'vitest';
import { dayOf, planGroupOf, shiftDay, startOfDay } from './days';

afterEach(() => void vi.unstubAllEnvs());

it.each([
  ['America/Los_Angeles', '2026-01-14T23:30:00-08:00'],
  ['Pacific/Auckland', '2026-01-14T23:30:00+13:00'],
  ['Pacific/Auckland', '2026-01-14T00:30:00+13:00'],
])('takes today from the clock on the wall in %s at %s', (zone, moment) => {
  vi.stubEnv('TZ', zone);
  const today = dayOf(new Date(moment));
  expect([today, shiftDay(today, 1)]).toEqual(['2026-01-14', '2026-01-15']);
});

// Santiago's clocks change at midnight, so one of its days has no 00:00.
it.each(['America/Los_Angeles', 'Pacific/Auckland', 'Europe/Stockholm', 'America/Santiago'])(
  'keeps every day of a year through the clock changes of %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(startOfDay('2028-01-01').getTimezoneOffset()).not.toBe(
      startOfDay('2028-07-01').getTimezoneOffset(),
    );
    const nth = (days: number) => new Date(Date.UTC(2028, 0, days)).toISOString().slice(0, 10);
    for (let days = 1; days <= 366; days++) {
      expect(dayOf(startOfDay(nth(days)))).toBe(nth(days));
      expect(shiftDay(nth(days), 1)).toBe(nth(days + 1));
      expect(shiftDay(nth(days), -1)).toBe(nth(days - 1));
    }
  },
);

it.each([
  [null, 'unscheduled'],
  ['2026-03-03', 'overdue'],
  ['2026-03-04', 'today'],
  ['2026-03-05', 'tomorrow'],
  ['2026-03-08', 'thisWeek'],
  ['2026-03-09', 'later'],
])('groups %s as %s on a Wednesday', (day, group) => {
  expect(planGroupOf(day, '2026-03-04')).toBe(group);
});

it('shows Monday as tomorrow on a Sunday', () => {
  expect(planGroupOf('2026-03-09', '2026-03-08')).toBe('tomorrow');
  expect(planGroupOf('2026-03-10', '2026-03-08')).toBe('later');
});
