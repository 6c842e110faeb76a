import { randomBytes } from 'node:crypto';
import type { Member } from '@janitorial/domain';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Db, Transaction } from '../db/database';
import { prepared } from '../db/prepared';
import type { MemberRow, Tables, UserRow } from '../db/tables';
import { ApiError } from '../http/errors';
import { toMember } from '../people/queries';
import { DAY, HOUR, timeBefore } from '../time';
import { sha256 } from './hash';
import { forgetUnattachedUsers } from './users';

const UNUSED_LIFETIME = 90 * DAY;

export interface Session {
  tokenHash: string;
  lastUsedAt: string;
  user: UserRow;
  member: Member | null;
  /** Of the member's organization. */
  namesVersion: number | null;
}

const selectSession = prepared((db, args: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', 'members.userId', 'users.id')
    .leftJoin('organizations', 'organizations.id', 'members.orgId')
    .selectAll('members')
    .select(['users.id as signedInId', 'email', 'lastUsedAt', 'namesVersion'])
    .where('tokenHash', '=', args.tokenHash),
);

export async function authenticate(db: Db, token: unknown, now: Date): Promise<Session> {
  if (typeof token !== 'string') throw new ApiError('unauthenticated');
  const tokenHash = sha256(token);
  const [row] = await selectSession(db, { tokenHash });
  if (!row || now.getTime() - Date.parse(row.lastUsedAt) >= UNUSED_LIFETIME) {
    throw new ApiError('unauthenticated');
  }
  const { signedInId, email, lastUsedAt, namesVersion } = row;
  const member = row.id === null ? null : toMember(row as MemberRow & UserRow);
  return { tokenHash, lastUsedAt, namesVersion, member, user: { id: signedInId, email } };
}

/** Keeps a token alive, with at most one write an hour that no call waits for. */
export function noteUse({ database, now, tasks }: Context, session: Session): void {
  const time = now();
  if (time.getTime() - Date.parse(session.lastUsedAt) < HOUR) return;
  tasks.start('Renewing a session', () =>
    database.write(({ db }) =>
      db
        .updateTable('sessions')
        .set({ lastUsedAt: time.toISOString() })
        .where('tokenHash', '=', session.tokenHash)
        .execute(),
    ),
  );
}

/** Resolves to the new token, of which only a hash is kept. */
export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, lastUsedAt: now.toISOString() })
    .execute();
  return token;
}

/** Ends the tokens that match, and closes their sockets. */
export async function endSessions(
  { live }: Context,
  { db, afterCommit }: Transaction,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
): Promise<void> {
  const ended = await db.deleteFrom('sessions').where(which).returningAll().execute();
  await forgetUnattachedUsers(
    db,
    ended.map(({ userId }) => userId),
  );
  afterCommit(() => live.closeSessions(ended.map(({ tokenHash }) => tokenHash)));
}

export function endUnusedSessions(context: Context, tx: Transaction): Promise<void> {
  const cutoff = timeBefore(context.now(), UNUSED_LIFETIME);
  return endSessions(context, tx, (where) => where('lastUsedAt', '<=', cutoff));
}
