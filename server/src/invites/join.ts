import type { Member, Organization } from '@janitorial/domain';
import { lockOrganization } from '../auth/access';
import { lockAddress } from '../auth/users';
import { hasCases } from '../cases/queries';
import type { Db, Transaction } from '../db/database';
import type { UserRow } from '../db/tables';
import { ApiError, found } from '../http/errors';
import { deleteOrganization, findOrganization } from '../organizations/queries';
import { findMemberByEmail, hasOtherMember, insertMember } from '../people/queries';
import { closePendingInvites, isExpired, listInvites, pendingInvitesTo } from './queries';

interface Joined {
  member: Member;
  organization: Organization;
}

/** Someone who founded an organization before their invite came may leave it while it is unused. */
export async function mayJoinAnother(db: Db, member: Member): Promise<boolean> {
  return (
    member.active &&
    !(await hasOtherMember(db, member, 'all')) &&
    !(await hasCases(db, member.orgId))
  );
}

/** Null if the invite is not this person's to accept. Their address must be locked. */
async function join(tx: Transaction, user: UserRow, id: string, now: Date): Promise<Joined | null> {
  const { db } = tx;
  const [unlocked] = await listInvites(db, { id, email: user.email });
  if (!unlocked) return null;
  const current = await findMemberByEmail(db, user.email);
  // In a fixed order, so that two people who swap organizations don't wait for each other.
  for (const orgId of [unlocked.orgId, ...(current ? [current.orgId] : [])].sort()) {
    await lockOrganization(tx, orgId, 'exclusive');
  }

  const [invite] = await listInvites(db, { id });
  const organization = await findOrganization(db, unlocked.orgId);
  if (!invite || !organization) return null;
  const isRepeat = invite.status === 'accepted' && current?.orgId === organization.id;
  if (isRepeat) return { member: current, organization };
  if (invite.status !== 'pending' || isExpired(invite, now)) return null;

  if (current) {
    if (!(await mayJoinAnother(db, current))) throw new ApiError('already_member');
    await deleteOrganization(db, current.orgId);
  }
  await closePendingInvites(db, { id }, 'accepted');
  return { member: await insertMember(db, user, organization, invite, now), organization };
}

export async function acceptInvite(
  tx: Transaction,
  user: UserRow,
  id: string,
  now: Date,
): Promise<Joined> {
  await lockAddress(tx, user.email);
  return found(await join(tx, user, id, now));
}

/** With several invites, the choice is the person's. */
export async function joinByOnlyInvite(
  tx: Transaction,
  user: UserRow,
  now: Date,
): Promise<Member | null> {
  const pending = await pendingInvitesTo(tx.db, user.email);
  const [only, another] = pending.filter((invite) => !isExpired(invite, now));
  const joined = only && !another ? await join(tx, user, only.id, now) : null;
  return joined?.member ?? null;
}
