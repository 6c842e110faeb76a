import { UNFINISHED_STATUSES, type DayLoad, type SiteLoad } from '@janitorial/domain';
import type { Db } from '../db/database';

// PostgreSQL answers counts and sums as strings, hence each `Number`.
export async function dayLoadsOf(db: Db, orgId: string, day: string): Promise<DayLoad[]> {
  const rows = await db
    .selectFrom('cases')
    .select(({ fn }) => [
      'assigneeId',
      fn.countAll().as('cases'),
      fn.sum('estimatedMinutes').as('minutes'),
    ])
    .where('orgId', '=', orgId)
    .where('status', '!=', 'cancelled')
    .where('plannedDate', '=', day)
    .groupBy('assigneeId')
    .execute();
  return rows.flatMap(({ assigneeId, cases, minutes }) =>
    assigneeId ? [{ assigneeId, cases: Number(cases), minutes: Number(minutes) }] : [],
  );
}

export async function siteLoadsOf(db: Db, memberId: string): Promise<SiteLoad[]> {
  const rows = await db
    .selectFrom('cases')
    .select(({ fn }) => ['siteId', fn.countAll().as('cases')])
    .where('assigneeId', '=', memberId)
    .where('status', 'in', UNFINISHED_STATUSES)
    .groupBy('siteId')
    .execute();
  return rows.map(({ siteId, cases }) => ({ siteId, cases: Number(cases) }));
}
