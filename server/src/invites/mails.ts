import { LIMITS } from '@janitorial/domain';
import type { Context } from '../context';
import { TEXTS } from '../locales';
import { isRefusedForGood, type Mailer } from '../mail/mailer';
import { findOrganization } from '../organizations/queries';
import { MINUTE, timeAfter } from '../time';

const RETRY_WAIT = 5 * MINUTE;

/** Sends the mail that has waited longest. Resolves to false when none is due. */
async function mailNextInvite(context: Context, mailer: Mailer): Promise<boolean> {
  const { database, output } = context;
  const now = context.now();
  // Putting it off first keeps other instances away, and is the retry if sending fails.
  const invite = await database.write(async ({ db, lock }) => {
    await lock('invite mails');
    const next = db
      .selectFrom('invites')
      .select('id')
      .where('mailDueAt', '<=', now.toISOString())
      .where('expiresAt', '>', now.toISOString())
      .orderBy('mailDueAt')
      .limit(1);
    return db
      .updateTable('invites')
      .set({ mailDueAt: timeAfter(now, RETRY_WAIT) })
      .where('id', 'in', next)
      .returningAll()
      .executeTakeFirst();
  });
  const organization = invite && (await findOrganization(database.read, invite.orgId));
  if (!organization) return false;

  const { inviteMail, roles } = TEXTS[organization.defaultLanguage];
  const { name } = organization;
  const text = inviteMail.text(name, roles[invite.role], context.publicUrl(), LIMITS.inviteDays);
  try {
    await mailer.send({ to: invite.email, subject: inviteMail.subject(name), text });
  } catch (error) {
    if (!isRefusedForGood(error)) throw error;
    output.error(`The mail server refused the address of invite ${invite.id}`);
  }
  await database.write(({ db }) =>
    db.updateTable('invites').set({ mailDueAt: null }).where('id', '=', invite.id).execute(),
  );
  return true;
}

export function requestInviteMails(context: Context): void {
  const { mailer, tasks } = context;
  if (!mailer) return;
  tasks.request('Mailing an invite', async () => {
    if (await mailNextInvite(context, mailer)) requestInviteMails(context);
  });
}
