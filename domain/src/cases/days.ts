// A day is a plain `YYYY-MM-DD` in the device's calendar. It never passes through UTC.
import { addDays } from 'date-fns/addDays';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const PLAN_GROUPS = [
  'overdue',
  'today',
  'tomorrow',
  'thisWeek',
  'later',
  'unscheduled',
] as const;
export type PlanGroup = (typeof PLAN_GROUPS)[number];

export function dayOf(moment: Date): string {
  return formatISO(moment, { representation: 'date' });
}

/** The day's local midnight. */
export function startOfDay(day: string): Date {
  return parseISO(day);
}

export function shiftDay(day: string, days: number): string {
  return dayOf(addDays(startOfDay(day), days));
}

export function planGroupOf(plannedDate: string | null, today: string): PlanGroup {
  if (plannedDate === null) return 'unscheduled';
  if (plannedDate < today) return 'overdue';
  if (plannedDate === today) return 'today';
  if (plannedDate === shiftDay(today, 1)) return 'tomorrow';
  return plannedDate <= dayOf(endOfISOWeek(startOfDay(today))) ? 'thisWeek' : 'later';
}
