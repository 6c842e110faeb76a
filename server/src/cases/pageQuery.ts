// Finds the cases of one page, at a cost that follows the page and not the history.
//
// A list is made of parts that don't overlap, and each part is read from one index of the form
// (owner, status, priority, createdAt, id). The query names every status and priority that it
// wants, so the database reads the newest few entries of each run and stops.
import {
  PRIORITIES,
  STATUSES,
  belongsToSite,
  type CaseQuery,
  type Person,
  type Status,
} from '@janitorial/domain';
import { sql, type CompiledQuery, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db } from '../db/database';
import type { CaseRow, Tables } from '../db/tables';
import { decodeCursor } from './cursor';
import { FIRST_DAY, LAST_DAY, hasDayRange } from './dayRange';

export type PageEntry = Pick<CaseRow, 'id' | 'createdAt' | 'updatedAt'>;

/** With `isByDay`, the planned days pick the cases, which are then sorted. */
export type PageQuery = CaseQuery & { isByDay: boolean };

type Owner = 'orgId' | 'siteId' | 'reporterId' | 'assigneeId';

interface Part {
  /** The first column of the index to read. */
  owner: Owner;
  /** Null means "has no assignee". */
  assigneeId?: string | null;
  reporterId?: string;
  /** Held by someone, but not by this member. */
  notHeldBy?: string;
}

// Every other status needs an assignee.
const UNASSIGNED_STATUSES: readonly Status[] = ['open', 'cancelled'];
// A date moves these on to `planned`.
const UNDATED_STATUSES: readonly Status[] = ['open', 'accepted'];

/** The SQL twin of `isListedFor`, narrowed by the `assignee` filter. */
function partsOf(person: Person, { assignee, site }: CaseQuery): Part[] {
  const assigneeId = assignee === 'none' ? null : assignee;
  const reported: Part = { owner: 'reporterId', reporterId: person.id, assigneeId };
  if (person.role === 'reporter') return [reported];
  if (person.role === 'admin') {
    return [{ owner: assigneeId ? 'assigneeId' : site ? 'siteId' : 'orgId', assigneeId }];
  }
  const unassigned: Part = { owner: 'siteId', assigneeId: null };
  const own: Part = { owner: 'assigneeId', assigneeId: person.id };
  if (assigneeId === undefined) return [unassigned, own, { ...reported, notHeldBy: person.id }];
  if (assigneeId === null) return [unassigned];
  return [assigneeId === person.id ? own : reported];
}

function sitesOf(person: Person, { site }: CaseQuery): string[] | undefined {
  if (person.role !== 'janitor') return site ? [site] : undefined;
  return site ? [site].filter((id) => belongsToSite(person, id)) : person.siteIds;
}

function statusesOf(part: Part, query: PageQuery): Status[] {
  return STATUSES.filter(
    (status) =>
      (!query.status || query.status.includes(status)) &&
      (part.assigneeId !== null || UNASSIGNED_STATUSES.includes(status)) &&
      !(hasDayRange(query) && UNDATED_STATUSES.includes(status)) &&
      !(query.unscheduled && status === 'planned'),
  );
}

function selectPart(
  db: Db,
  person: Person,
  query: PageQuery,
  part: Part,
): SelectQueryBuilder<Tables, 'cases', PageEntry> {
  const { plannedFrom = FIRST_DAY, plannedTo = LAST_DAY, priority, cursor, isByDay } = query;
  const indexed: (keyof CaseRow)[] = isByDay
    ? ['orgId', 'plannedDate']
    : [part.owner, 'status', 'priority', 'createdAt'];
  // No index serves an expression, which is the portable way to keep the planner on ours.
  const column = (name: keyof CaseRow): RawBuilder<string> =>
    indexed.includes(name) ? sql.ref(name) : sql`coalesce(${sql.ref(name)}, '')`;

  const sites = sitesOf(person, query);
  const statuses = statusesOf(part, query);
  const isWholeHistory = part.owner === 'orgId' && !priority && statuses.length === STATUSES.length;

  let select = db.selectFrom('cases').select(['id', 'createdAt', 'updatedAt']);
  // Anyone else's parts are bound to their own id or their own sites.
  if (person.role === 'admin' || isByDay) select = select.where(column('orgId'), '=', person.orgId);
  if (isWholeHistory) {
    // Asks for the index `cases_by_age`.
    select = select.where('version', '>', sql.lit(0));
  } else {
    select = select
      .where(column('status'), 'in', statuses)
      .where(column('priority'), 'in', priority ? [priority] : PRIORITIES);
  }
  if (sites) select = select.where(column('siteId'), 'in', sites);
  if (part.reporterId) select = select.where(column('reporterId'), '=', part.reporterId);
  if (part.assigneeId) select = select.where(column('assigneeId'), '=', part.assigneeId);
  if (part.assigneeId === null) select = select.where('assigneeId', 'is', null);
  if (part.notHeldBy) select = select.where(column('assigneeId'), 'not in', ['', part.notHeldBy]);
  if (hasDayRange(query)) {
    select = select
      .where(column('plannedDate'), '>=', plannedFrom)
      .where(column('plannedDate'), '<=', plannedTo);
  }
  if (query.unscheduled) select = select.where('plannedDate', 'is', null);
  if (cursor) {
    const { createdAt, id } = decodeCursor(cursor);
    select = select.where(sql<boolean>`(${column('createdAt')}, id) < (${createdAt}, ${id})`);
  }
  return select
    .orderBy(column('createdAt'), 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(query.limit + 1));
}

/** Asks for one case more than the limit, to know if a page follows. Null if nothing can match. */
export function compilePageQuery(
  db: Db,
  person: Person,
  query: PageQuery,
): CompiledQuery<PageEntry> | null {
  if (sitesOf(person, query)?.length === 0) return null;
  const [first, ...others] = partsOf(person, query)
    .filter((part) => statusesOf(part, query).length > 0)
    .map((part) => db.selectFrom(selectPart(db, person, query, part).as('part')).selectAll());
  if (!first) return null;
  return others
    .reduce((all, part) => all.unionAll(part), first)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(sql.lit(query.limit + 1))
    .compile();
}
