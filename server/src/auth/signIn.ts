import { LANGUAGES, type Language, type SignedIn } from '@janitorial/domain';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { ApiError, unavailable } from '../http/errors';
import { joinByOnlyInvite } from '../invites/join';
import { pendingInvitesTo } from '../invites/queries';
import { TEXTS } from '../locales';
import { findOrganization } from '../organizations/queries';
import { membershipOf } from '../people/membership';
import { findMemberByEmail } from '../people/queries';
import { CODE_MINUTES, issueCode, redeemCode } from './codes';
import { spendQuota } from './quotas';
import { startSession } from './sessions';
import { findOrCreateUser, lockAddress } from './users';

interface CodeRequest {
  email: string;
  networkAddress: string;
  acceptLanguage?: string;
}

async function languageFor(db: Db, { email, acceptLanguage }: CodeRequest): Promise<Language> {
  const member = await findMemberByEmail(db, email);
  if (member) return member.language;
  const [invite] = await pendingInvitesTo(db, email);
  const inviter = invite && (await findOrganization(db, invite.orgId));
  const asked = LANGUAGES.find((language) => acceptLanguage?.startsWith(language));
  return inviter?.defaultLanguage ?? asked ?? 'en';
}

export async function sendCode(context: Context, request: CodeRequest): Promise<void> {
  const { database, mailer, now, output } = context;
  const { email } = request;
  const code = await database.write(async (tx) => {
    await lockAddress(tx, email);
    await spendQuota(tx, 'dailyCodesPerAddress', email, now());
    await spendQuota(tx, 'codesPerAddress', email, now());
    await spendQuota(tx, 'codesPerNetworkAddress', request.networkAddress, now());
    return issueCode(tx.db, email, now());
  });
  if (!mailer) return output.line(`Sign-in code for ${email}: ${code}`);

  const { codeMail } = TEXTS[await languageFor(database.read, request)];
  const mail = {
    to: email,
    subject: codeMail.subject(code),
    text: codeMail.text(code, CODE_MINUTES),
  };
  await mailer.send(mail).catch((error: unknown) => {
    throw unavailable('The code could not be mailed.', error);
  });
}

export async function signIn(context: Context, email: string, code: string): Promise<SignedIn> {
  const now = context.now();
  // A wrong try has to be committed, so the refusal comes after the transaction.
  const signedIn = await context.database.write(async (tx) => {
    await lockAddress(tx, email);
    if (!(await redeemCode(tx.db, email, code, now))) return null;
    const user = await findOrCreateUser(tx.db, email);
    const known = await findMemberByEmail(tx.db, email);
    const member = known ?? (await joinByOnlyInvite(tx, user, now));
    const token = await startSession(tx.db, user.id, now);
    const { organization, invites } = await membershipOf(tx.db, email, member, now);
    return { token, member, organization, invites };
  });
  if (!signedIn) throw new ApiError('invalid_code');
  return signedIn;
}
