import type { Me, Member } from '@janitorial/domain';
import type { Db } from '../db/database';
import { mayJoinAnother } from '../invites/join';
import { isExpired, pendingInvitesTo } from '../invites/queries';
import { findOrganization } from '../organizations/queries';

type Membership = Pick<Me, 'organization' | 'invites' | 'expiredInvites'>;

/** Where someone belongs, and where they could. */
export async function membershipOf(
  db: Db,
  email: string,
  member: Member | null,
  now: Date,
): Promise<Membership> {
  const pending = await pendingInvitesTo(db, email);
  const mayJoin = pending.length > 0 && (!member || (await mayJoinAnother(db, member)));
  return {
    organization: member && (await findOrganization(db, member.orgId)),
    invites: mayJoin ? pending.filter((invite) => !isExpired(invite, now)) : [],
    expiredInvites: member ? [] : pending.filter((invite) => isExpired(invite, now)),
  };
}
