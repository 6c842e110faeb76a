import {
  CREATED_EVENT,
  canReadCase,
  type Case,
  type CaseDetail,
  type CaseEvent,
  type CaseProgress,
  type Person,
} from '@janitorial/domain';
import type { Compilable } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { CaseRow, EventRow } from '../db/tables';
import { ApiError } from '../http/errors';

function selectCases(db: Db, ids: readonly string[]): Compilable<Case> {
  return db
    .selectFrom('cases')
    .innerJoin('sites', 'sites.id', 'cases.siteId')
    .innerJoin('members as reporter', 'reporter.id', 'cases.reporterId')
    .leftJoin('members as assignee', 'assignee.id', 'cases.assigneeId')
    .selectAll('cases')
    .select([
      'sites.name as siteName',
      'reporter.displayName as reporterName',
      'assignee.displayName as assigneeName',
    ])
    .where('cases.id', 'in', ids);
}

const selectCase = prepared((db, args: { id: string }) => selectCases(db, [args.id]));

export async function findCase(db: Db, id: string): Promise<Case | undefined> {
  return (await selectCase(db, { id }))[0];
}

export async function findCases(db: Db, ids: readonly string[]): Promise<Case[]> {
  return ids.length > 0 ? (await db.executeQuery(selectCases(db, ids))).rows : [];
}

export async function requireReadableCase(db: Db, person: Person, id: string): Promise<Case> {
  const subject = await findCase(db, id);
  if (!subject || !canReadCase(person, subject)) throw new ApiError('not_found');
  return subject;
}

export async function hasCases(db: Db, orgId: string): Promise<boolean> {
  const any = db.selectFrom('cases').select('id').where('orgId', '=', orgId).limit(1);
  return (await any.executeTakeFirst()) !== undefined;
}

/** A case's own row says all that its first event does, so that event is not stored again. */
export function createdEventOf(subject: Case): CaseEvent {
  return {
    id: subject.id,
    caseId: subject.id,
    actorId: subject.reporterId,
    actorName: subject.reporterName,
    ...CREATED_EVENT,
    assigneeName: null,
    at: subject.createdAt,
  };
}

interface AsOf {
  caseId: string;
  until: string;
}

const selectEvents = prepared((db, args: AsOf) =>
  db
    .selectFrom('events')
    .innerJoin('members as actor', 'actor.id', 'events.actorId')
    .leftJoin('members as assignee', 'assignee.id', 'events.assigneeId')
    .selectAll('events')
    .select(['actor.displayName as actorName', 'assignee.displayName as assigneeName'])
    .where('caseId', '=', args.caseId)
    .where('at', '<=', args.until)
    .orderBy('at'),
);

const selectPhotos = prepared((db, args: AsOf) =>
  db
    .selectFrom('photos')
    .selectAll()
    .where('caseId', '=', args.caseId)
    .where('at', '<=', args.until)
    .orderBy('at'),
);

/** Leaves out what was added after `subject` was read, so the parts always agree. */
export async function withDetail(db: Db, subject: Case): Promise<CaseDetail> {
  const asOf = { caseId: subject.id, until: subject.updatedAt };
  return {
    ...subject,
    events: [createdEventOf(subject), ...(await selectEvents(db, asOf))],
    photos: await selectPhotos(db, asOf),
  };
}

const selectEvent = prepared((db, args: { id: string }) =>
  db.selectFrom('events').selectAll().where('id', '=', args.id),
);

export async function findEvent(db: Db, id: string): Promise<EventRow | undefined> {
  return (await selectEvent(db, { id }))[0];
}

export const insertCase = prepared((db, row: CaseRow) => db.insertInto('cases').values(row));

/** Answers with no row if the id is taken. */
export const insertEvent = prepared((db, row: EventRow) =>
  db
    .insertInto('events')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

type Move = CaseProgress & { id: string; updatedAt: string; fromVersion: number };

/** Answers with no row if the case is no longer at `fromVersion`. */
export const updateProgress = prepared((db, move: Move) =>
  db
    .updateTable('cases')
    .set({
      status: move.status,
      assigneeId: move.assigneeId,
      plannedDate: move.plannedDate,
      estimatedMinutes: move.estimatedMinutes,
      holdReason: move.holdReason,
      completionNote: move.completionNote,
      doneAt: move.doneAt,
      version: move.version,
      updatedAt: move.updatedAt,
    })
    .where('id', '=', move.id)
    .where('version', '=', move.fromVersion)
    .returning('id'),
);

export const updateTime = prepared((db, args: { id: string; updatedAt: string }) =>
  db.updateTable('cases').set({ updatedAt: args.updatedAt }).where('id', '=', args.id),
);
