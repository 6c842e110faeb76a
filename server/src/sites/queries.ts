import { randomUUID } from 'node:crypto';
import { belongsToSite, sortNaturally, type Person, type Site } from '@janitorial/domain';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { SiteRow } from '../db/tables';
import { ApiError } from '../http/errors';

export function toSite({ id, orgId, name, archived, version }: SiteRow): Site {
  return { id, orgId, name, archived: archived === 1, version };
}

const selectSite = prepared((db, args: { id: string }) =>
  db.selectFrom('sites').selectAll().where('id', '=', args.id),
);

export async function findSite(db: Db, id: string): Promise<SiteRow | undefined> {
  return (await selectSite(db, { id }))[0];
}

export async function requireVisibleSite(db: Db, person: Person, id: string): Promise<SiteRow> {
  const site = await findSite(db, id);
  if (site?.orgId !== person.orgId || !belongsToSite(person, id)) throw new ApiError('not_found');
  return site;
}

export async function listSites(db: Db, orgId: string): Promise<Site[]> {
  const rows = await db.selectFrom('sites').selectAll().where('orgId', '=', orgId).execute();
  return sortNaturally(rows.map(toSite), ({ name }) => name);
}

/** Resolves to the ids without repeats. */
export async function requireOwnSites(db: Db, orgId: string, ids: string[]): Promise<string[]> {
  const own = new Set((await listSites(db, orgId)).map(({ id }) => id));
  if (!ids.every((id) => own.has(id))) throw new ApiError('not_found');
  return [...new Set(ids)];
}

export async function insertSite(
  db: Db,
  fields: Pick<SiteRow, 'id' | 'orgId' | 'name' | 'archived' | 'origin'>,
): Promise<Site> {
  const row: SiteRow = { ...fields, version: 1, locationCount: 0, treeTag: randomUUID() };
  await db.insertInto('sites').values(row).execute();
  return toSite(row);
}

export async function noteTreeChange(db: Db, site: SiteRow, added: number): Promise<void> {
  await db
    .updateTable('sites')
    .set({ locationCount: site.locationCount + added, treeTag: randomUUID() })
    .where('id', '=', site.id)
    .execute();
}
