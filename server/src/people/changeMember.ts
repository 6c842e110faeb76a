import type { Member, MemberUpdate } from '@janitorial/domain';
import { endSessions } from '../auth/sessions';
import { releaseCases } from '../cases/release';
import type { Context } from '../context';
import type { Db, Transaction } from '../db/database';
import { flag } from '../db/tables';
import { refuseIfBeingErased } from '../deletion/queries';
import { ApiError, found, invalidInput, requireVersion } from '../http/errors';
import { requireOwnSites } from '../sites/queries';
import { findMember, hasOtherRemainingAdmin, updateMember } from './queries';

export function isActiveAdmin({ active, role }: Member): boolean {
  return active && role === 'admin';
}

export async function requireAnotherAdmin(db: Db, leaving: Member): Promise<void> {
  if (!(await hasOtherRemainingAdmin(db, leaving))) throw new ApiError('last_admin');
}

export function requireSiteForRole({ role, siteIds }: Pick<Member, 'role' | 'siteIds'>): void {
  if (role !== 'admin' && siteIds.length === 0) {
    throw invalidInput('siteIds', 'A reporter or janitor needs at least one site.');
  }
}

export async function changeMember(
  context: Context,
  tx: Transaction,
  actor: Member,
  id: string,
  update: MemberUpdate,
): Promise<Member> {
  const { db } = tx;
  const before = found(await findMember(db, actor.orgId, id));
  const after: Member = {
    ...before,
    role: update.role ?? before.role,
    siteIds: await requireOwnSites(db, actor.orgId, update.siteIds ?? before.siteIds),
    active: update.active ?? before.active,
    version: before.version + 1,
  };
  requireVersion(before, update.version);
  if (isActiveAdmin(before) && !isActiveAdmin(after)) await requireAnotherAdmin(db, before);
  requireSiteForRole(after);
  if (after.active && !before.active) await refuseIfBeingErased(db, actor.orgId);

  const isDeactivated = before.active && !after.active;
  await updateMember(db, id, {
    role: after.role,
    siteIds: JSON.stringify(after.siteIds),
    active: flag(after.active),
    version: after.version,
    ...(isDeactivated && { pushToken: null }),
  });
  await releaseCases(context, tx, after, actor.id);
  if (isDeactivated) {
    await endSessions(context, tx, (where) => where('userId', '=', after.authUserId));
  } else {
    tx.afterCommit(() => context.live.memberChanged(after.authUserId));
  }
  return after;
}
