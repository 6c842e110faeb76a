import { randomUUID } from 'node:crypto';
import { LIMITS, type Invite, type NewInvite } from '@janitorial/domain';
import { spendQuota } from '../auth/quotas';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { refuseIfBeingErased } from '../deletion/queries';
import { ApiError, found } from '../http/errors';
import { requireSiteForRole } from '../people/changeMember';
import { findMemberByEmail } from '../people/queries';
import { listSites, requireOwnSites } from '../sites/queries';
import { DAY, timeAfter } from '../time';
import { requestInviteMails } from './mails';
import { closePendingInvites, listInvites } from './queries';

/** Replaces a pending invite to the same address. */
export async function invite(
  context: Context,
  tx: Transaction,
  orgId: string,
  { email, role, siteIds: chosen }: NewInvite,
): Promise<Invite> {
  const { db } = tx;
  const now = context.now();
  const siteIds = chosen
    ? await requireOwnSites(db, orgId, chosen)
    : (await listSites(db, orgId)).filter((site) => !site.archived).map((site) => site.id);
  requireSiteForRole({ role, siteIds });
  await refuseIfBeingErased(db, orgId);
  if ((await findMemberByEmail(db, email))?.orgId === orgId) throw new ApiError('already_member');
  await spendQuota(tx, 'invitesPerOrganization', orgId, now);

  const id = randomUUID();
  await closePendingInvites(db, { orgId, email }, 'revoked');
  await db
    .insertInto('invites')
    .values({
      id,
      orgId,
      email,
      role,
      siteIds: JSON.stringify(siteIds),
      status: 'pending',
      expiresAt: timeAfter(now, LIMITS.inviteDays * DAY),
      mailDueAt: context.mailer && now.toISOString(),
    })
    .execute();
  tx.afterCommit(() => requestInviteMails(context));
  return found((await listInvites(db, { id }))[0]);
}
