import type { CaseFilter } from '@janitorial/domain';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';

export const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';

const MOST_WORTH_SORTING = 1000;

export function hasDayRange({ plannedFrom, plannedTo }: CaseFilter): boolean {
  return Boolean(plannedFrom ?? plannedTo);
}

const selectOneTooMany = prepared((db, args: { orgId: string; from: string; to: string }) =>
  db
    .selectFrom('cases')
    .select('plannedDate')
    .where('orgId', '=', args.orgId)
    .where('plannedDate', '>=', args.from)
    .where('plannedDate', '<=', args.to)
    .limit(sql.lit(1))
    .offset(sql.lit(MOST_WORTH_SORTING)),
);

/** A few days are best read whole and sorted. Years are best met on the way through the list. */
export async function hasNarrowDayRange(
  db: Db,
  orgId: string,
  filter: CaseFilter,
): Promise<boolean> {
  if (!hasDayRange(filter)) return false;
  const { plannedFrom: from = FIRST_DAY, plannedTo: to = LAST_DAY } = filter;
  return (await selectOneTooMany(db, { orgId, from, to })).length === 0;
}
