import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  type Member,
  type Notifiable,
  type NotificationSwitches,
  type Organization,
} from '@janitorial/domain';
import type { SelectQueryBuilder, Updateable } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { MemberRow, Tables, UserRow } from '../db/tables';

const ALL_NOTIFICATIONS: NotificationSwitches = {
  urgent: true,
  assignments: true,
  status: true,
  comments: true,
};

type MemberWithEmail = MemberRow & Pick<UserRow, 'email'>;

export function toMember(row: MemberWithEmail): Member {
  return {
    id: row.id,
    orgId: row.orgId,
    authUserId: row.userId as string,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    siteIds: JSON.parse(row.siteIds) as string[],
    active: row.active === 1,
    pushToken: row.pushToken,
    language: row.language,
    notifications: JSON.parse(row.notifications) as NotificationSwitches,
    createdAt: row.createdAt,
    version: row.version,
  };
}

/** A deleted member has no user, so this leaves them out. */
function selectMembers(db: Db): SelectQueryBuilder<Tables, 'members' | 'users', MemberWithEmail> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('members')
    .select('users.email');
}

const selectMember = prepared((db, args: { id: string }) =>
  selectMembers(db).where('members.id', '=', args.id),
);

export async function findMember(db: Db, orgId: string, id: string): Promise<Member | null> {
  const [row] = await selectMember(db, { id });
  return row?.orgId === orgId ? toMember(row) : null;
}

export async function findMemberByEmail(db: Db, email: string): Promise<Member | null> {
  const row = await selectMembers(db).where('users.email', '=', email).executeTakeFirst();
  return row ? toMember(row) : null;
}

export async function listMembers(db: Db, orgId: string): Promise<Member[]> {
  const rows = await selectMembers(db).where('orgId', '=', orgId).orderBy('email').execute();
  return rows.map(toMember);
}

/** Deleted members don't count. */
export async function hasOtherMember(
  db: Db,
  { id, orgId }: Member,
  among: 'all' | 'active',
): Promise<boolean> {
  const other = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('id', '!=', id)
    .where((where) =>
      among === 'active' ? where('active', '=', 1) : where('userId', 'is not', null),
    )
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

/** An administrator who has asked to be deleted is not one who remains. */
export async function hasOtherRemainingAdmin(db: Db, { id, orgId }: Member): Promise<boolean> {
  const other = await db
    .selectFrom('members')
    .leftJoin('deletionRequests', 'deletionRequests.memberId', 'members.id')
    .select('members.id')
    .where('members.orgId', '=', orgId)
    .where('active', '=', 1)
    .where('role', '=', 'admin')
    .where('members.id', '!=', id)
    .where('deletionRequests.id', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return other !== undefined;
}

export type Reader = Notifiable & { userId: string };

const selectNearby = prepared((db, args: { orgId: string; site: string; authorId: string }) => {
  const people = db
    .selectFrom('members')
    .select(['id', 'userId', 'role', 'siteIds', 'notifications'])
    .where('active', '=', 1);
  const staff = people.where('orgId', '=', args.orgId);
  return staff
    .where('role', '=', 'admin')
    .unionAll(staff.where('role', '=', 'janitor').where('siteIds', 'like', args.site))
    .unionAll(people.where('id', '=', args.authorId).where('role', '=', 'reporter'));
});

/** The active administrators, the site's janitors and the author: all who could read a case. */
export async function peopleNear(
  db: Db,
  { orgId, siteId, reporterId }: { orgId: string; siteId: string; reporterId: string },
): Promise<Reader[]> {
  const rows = await selectNearby(db, { orgId, site: `%${siteId}%`, authorId: reporterId });
  return rows.map((row) => ({
    id: row.id,
    orgId,
    userId: row.userId as string,
    role: row.role,
    active: true,
    siteIds: JSON.parse(row.siteIds) as string[],
    notifications: JSON.parse(row.notifications) as NotificationSwitches,
  }));
}

export async function insertMember(
  db: Db,
  user: UserRow,
  organization: Organization,
  { role, siteIds }: Pick<Member, 'role' | 'siteIds'>,
  now: Date,
): Promise<Member> {
  const row: MemberRow = {
    id: randomUUID(),
    orgId: organization.id,
    userId: user.id,
    displayName: user.email.slice(0, Math.min(user.email.indexOf('@'), LIMITS.name.max)),
    role,
    siteIds: JSON.stringify(siteIds),
    active: 1,
    pushToken: null,
    language: organization.defaultLanguage,
    notifications: JSON.stringify(ALL_NOTIFICATIONS),
    createdAt: now.toISOString(),
    version: 1,
  };
  await db.insertInto('members').values(row).execute();
  return toMember({ ...row, email: user.email });
}

export async function updateMember(
  db: Db,
  id: string,
  changes: Updateable<MemberRow>,
): Promise<void> {
  await db.updateTable('members').set(changes).where('id', '=', id).execute();
}

/** A device belongs to the last member who registered its token. */
export async function movePushToken(db: Db, memberId: string, pushToken: string): Promise<void> {
  await db
    .updateTable('members')
    .set({ pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
  await updateMember(db, memberId, { pushToken });
}
