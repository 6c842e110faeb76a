import { FORMER_MEMBER, LIMITS, type Member } from '@janitorial/domain';
import { lockOrganization } from '../auth/access';
import { endSessions } from '../auth/sessions';
import { forgetUnattachedUsers, lockAddress } from '../auth/users';
import { touchCase } from '../cases/changes';
import { releaseCases } from '../cases/release';
import type { Context } from '../context';
import type { Db, Transaction } from '../db/database';
import type { CaseRow, DeletionRequestRow } from '../db/tables';
import { deleteOrganization, noteRename } from '../organizations/queries';
import { findMember, listMembers, updateMember } from '../people/queries';
import { DAY, timeBefore } from '../time';

/** The cases whose detail shows the member's name or photos. */
function casesNaming(db: Db, { id, orgId }: Member): Promise<CaseRow[]> {
  return db
    .selectFrom('cases')
    .selectAll()
    .where('orgId', '=', orgId)
    .where((where) =>
      where.or([
        where('reporterId', '=', id),
        where.exists(
          where
            .selectFrom('events')
            .select('events.id')
            .whereRef('events.caseId', '=', 'cases.id')
            .where((event) => event('actorId', '=', id).or('events.assigneeId', '=', id)),
        ),
      ]),
    )
    .execute();
}

/** Ends the tokens of someone whose membership is gone, and forgets their address. */
async function eraseUser(context: Context, tx: Transaction, userId: string): Promise<void> {
  await endSessions(context, tx, (where) => where('userId', '=', userId));
  await forgetUnattachedUsers(tx.db, [userId]);
}

async function eraseMember(context: Context, tx: Transaction, member: Member): Promise<void> {
  const { db } = tx;
  const { id } = member;
  await updateMember(db, id, {
    userId: null,
    displayName: FORMER_MEMBER,
    active: 0,
    pushToken: null,
    version: member.version + 1,
  });
  await noteRename(db, member.orgId);
  await db.deleteFrom('photos').where('uploadedBy', '=', id).execute();
  await db.deleteFrom('notifications').where('memberId', '=', id).execute();
  await releaseCases(context, tx, { ...member, active: false }, id);
  for (const subject of await casesNaming(db, member)) await touchCase(context, tx, subject);
  await eraseUser(context, tx, member.authUserId);
  await db
    .updateTable('deletionRequests')
    .set({ status: 'completed' })
    .where('memberId', '=', id)
    .execute();
}

async function eraseOrganization(context: Context, tx: Transaction, orgId: string): Promise<void> {
  const members = await listMembers(tx.db, orgId);
  await deleteOrganization(tx.db, orgId);
  for (const { authUserId } of members) await eraseUser(context, tx, authUserId);
}

async function complete(
  context: Context,
  tx: Transaction,
  { orgId, memberId, erasesOrganization }: DeletionRequestRow,
): Promise<void> {
  const unlocked = await findMember(tx.db, orgId, memberId);
  if (!unlocked) return;
  await lockAddress(tx, unlocked.email);
  await lockOrganization(tx, orgId, 'exclusive');
  // Another instance may have got there first.
  const member = await findMember(tx.db, orgId, memberId);
  if (!member) return;

  await tx.db.deleteFrom('invites').where('email', '=', member.email).execute();
  if (erasesOrganization) await eraseOrganization(context, tx, orgId);
  else await eraseMember(context, tx, member);
  await tx.db.insertInto('owedScrubs').values({ id: memberId }).execute();
}

/** The debt is stored, so neither a crash nor a running backup makes a scrub get skipped. */
async function scrubIfOwed({ database }: Context): Promise<void> {
  const owed = await database.read.selectFrom('owedScrubs').select('id').execute();
  if (owed.length === 0) return;
  await database.scrub();
  const ids = owed.map(({ id }) => id);
  await database.write(({ db }) => db.deleteFrom('owedScrubs').where('id', 'in', ids).execute());
}

export async function completeDueDeletions(context: Context): Promise<void> {
  const { database, now } = context;
  const due = await database.read
    .selectFrom('deletionRequests')
    .selectAll()
    .where('status', '=', 'pending')
    .where('requestedAt', '<=', timeBefore(now(), LIMITS.deletionDays * DAY))
    .orderBy('requestedAt')
    .execute();
  for (const request of due) await database.write((tx) => complete(context, tx, request));
  await scrubIfOwed(context);
}
