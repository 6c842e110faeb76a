import type { Member } from '@janitorial/domain';
import type { Context } from '../context';
import type { LockMode, Transaction } from '../db/database';
import { ApiError } from '../http/errors';
import { findMember } from '../people/queries';
import type { Session } from './sessions';

/**
 * Who may call a route: any `token`; a token that is `notDeactivated`, with or without a
 * membership; an active `member`; an active `admin`.
 */
export type Access = 'token' | 'notDeactivated' | 'member' | 'admin';

function requireMember(member: Member | null | undefined, access: Access): Member {
  if (!member) throw new ApiError('forbidden');
  if (!member.active && access !== 'token') throw new ApiError('member_inactive');
  if (access === 'admin' && member.role !== 'admin') throw new ApiError('forbidden');
  return member;
}

export function requireAccess(member: Member | null, access: Access): void {
  if (member || access === 'member' || access === 'admin') requireMember(member, access);
}

export interface Caller {
  session: Session;
}

export function memberOf({ session }: Caller): Member {
  return requireMember(session.member, 'token');
}

/**
 * Changes to who belongs where hold this lock alone. Work on cases and places shares it, so the
 * members that it reads stay as they are until it commits.
 */
export function lockOrganization(tx: Transaction, orgId: string, mode: LockMode): Promise<void> {
  return tx.lock(`organization ${orgId}`, mode);
}

/** Writes as the caller is now: their role may have changed since their token was checked. */
export function writeAs<Result>(
  { database }: Context,
  caller: Caller,
  { access, lock }: { access: Access; lock: LockMode },
  work: (tx: Transaction, actor: Member) => Promise<Result>,
): Promise<Result> {
  const { id, orgId } = memberOf(caller);
  return database.write(async (tx) => {
    await lockOrganization(tx, orgId, lock);
    return work(tx, requireMember(await findMember(tx.db, orgId, id), access));
  });
}

export const CASE_WORK = { access: 'member', lock: 'shared' } as const;
export const PLACE_WORK = { access: 'admin', lock: 'shared' } as const;
export const PEOPLE_WORK = { access: 'admin', lock: 'exclusive' } as const;
