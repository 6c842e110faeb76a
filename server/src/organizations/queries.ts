import type { Organization } from '@janitorial/domain';
import type { Db } from '../db/database';

export async function findOrganization(db: Db, id: string): Promise<Organization | null> {
  const organization = await db
    .selectFrom('organizations')
    .select(['id', 'name', 'defaultLanguage', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirst();
  return organization ?? null;
}

export async function insertOrganization(db: Db, organization: Organization): Promise<void> {
  await db
    .insertInto('organizations')
    .values({ ...organization, namesVersion: 1 })
    .execute();
}

/** Call with every new name of a site or member: cases show those names, and lists keep them. */
export async function noteRename(db: Db, orgId: string): Promise<void> {
  await db
    .updateTable('organizations')
    .set((column) => ({ namesVersion: column('namesVersion', '+', 1) }))
    .where('id', '=', orgId)
    .execute();
}

/** All else that belongs to it goes by cascade. Its members' users and tokens stay. */
export async function deleteOrganization(db: Db, id: string): Promise<void> {
  await db.deleteFrom('cases').where('orgId', '=', id).execute();
  await db.deleteFrom('organizations').where('id', '=', id).execute();
}
