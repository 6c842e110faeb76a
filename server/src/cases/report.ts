import {
  NEW_CASE_PROGRESS,
  canReadCase,
  joinPath,
  type Case,
  type CaseDetail,
  type Member,
  type NewCase,
} from '@janitorial/domain';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { CaseRow } from '../db/tables';
import { ApiError } from '../http/errors';
import type { Saved } from '../http/routes';
import { selectLineage } from '../locations/queries';
import { requireVisibleSite } from '../sites/queries';
import { announce, lockCase } from './changes';
import { createdEventOf, findCase, insertCase, withDetail } from './queries';

function isSameReport(existing: Case, author: Member, report: NewCase): boolean {
  return (
    existing.reporterId === author.id &&
    existing.siteId === report.siteId &&
    existing.locationId === report.locationId &&
    existing.title === report.title &&
    existing.description === (report.description || null) &&
    existing.priority === report.priority
  );
}

export async function reportCase(
  context: Context,
  tx: Transaction,
  author: Member,
  report: NewCase,
): Promise<Saved<CaseDetail>> {
  const { db } = tx;
  const { id, siteId, locationId } = report;
  await lockCase(tx, id);
  const existing = await findCase(db, id);
  if (existing && isSameReport(existing, author, report) && canReadCase(author, existing)) {
    return { record: await withDetail(db, existing), isNew: false };
  }

  const site = await requireVisibleSite(db, author, siteId);
  const lineage = await selectLineage(db, { siteId, id: locationId });
  if (lineage.length === 0) throw new ApiError('not_found');
  if (existing) throw new ApiError('id_taken');
  if (site.archived || lineage.some(({ archived }) => archived)) {
    throw new ApiError('location_archived');
  }

  const createdAt = context.now().toISOString();
  const row: CaseRow = {
    id,
    orgId: author.orgId,
    siteId,
    locationId,
    locationPath: joinPath(lineage.map(({ name }) => name)),
    title: report.title,
    description: report.description || null,
    priority: report.priority,
    reporterId: author.id,
    createdAt,
    updatedAt: createdAt,
    ...NEW_CASE_PROGRESS,
  };
  await insertCase(db, row);
  await announce(context, tx, row, { type: 'created', actorId: author.id, statusBefore: null });

  const names = { siteName: site.name, reporterName: author.displayName, assigneeName: null };
  const created: Case = { ...row, ...names };
  return { record: { ...created, events: [createdEventOf(created)], photos: [] }, isNew: true };
}
