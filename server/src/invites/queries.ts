import type { Invite } from '@janitorial/domain';
import type { Db } from '../db/database';
import type { InviteRow } from '../db/tables';

type InviteFilter = Partial<Pick<InviteRow, 'id' | 'orgId' | 'email' | 'status'>>;

export async function listInvites(db: Db, filter: InviteFilter): Promise<Invite[]> {
  const matching = db
    .selectFrom('invites')
    .selectAll()
    .where((where) => where.and(filter));
  const rows = await db
    .selectFrom(matching.as('invite'))
    .innerJoin('organizations', 'organizations.id', 'invite.orgId')
    .select(['invite.id', 'orgId', 'name as organizationName', 'email', 'role', 'siteIds'])
    .select(['status', 'expiresAt'])
    .orderBy('expiresAt', 'desc')
    .orderBy('invite.id')
    .execute();
  return rows.map((row) => ({ ...row, siteIds: JSON.parse(row.siteIds) as string[] }));
}

/** Expired ones too. */
export function pendingInvitesTo(db: Db, email: string): Promise<Invite[]> {
  return listInvites(db, { email, status: 'pending' });
}

export function isExpired(invite: Invite, now: Date): boolean {
  return invite.expiresAt <= now.toISOString();
}

export async function closePendingInvites(
  db: Db,
  filter: InviteFilter,
  status: 'accepted' | 'revoked',
): Promise<void> {
  await db
    .updateTable('invites')
    .set({ status, mailDueAt: null })
    .where((where) => where.and({ ...filter, status: 'pending' }))
    .execute();
}
