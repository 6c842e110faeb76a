// Nothing of ours can wake a closed app, so a push that no app acknowledged goes by mail.
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import type { NotificationRow } from '../db/tables';
import { ACKNOWLEDGE_WAIT } from '../live/live';
import { TEXTS } from '../locales';
import { isRefusedForGood, type Mail } from '../mail/mailer';
import { DAY, MINUTE, timeAfter, timeBefore } from '../time';
import { composePush, type AddressedPush } from './compose';
import { forgetNotifications } from './dispatch';

const MAIL_AFTER = 2 * MINUTE;
const RETRY_WAIT = 5 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

/** Takes one member's missed pushes, once the oldest of them is due. */
async function leaseNext({ db, lock }: Transaction, now: Date): Promise<NotificationRow[]> {
  await lock('missed pushes');
  const pushedBefore = (age: number) =>
    db
      .selectFrom('notifications')
      .where('pushedAt', '<=', timeBefore(now, age))
      .where((where) =>
        where('mailLeaseEnd', 'is', null).or('mailLeaseEnd', '<=', now.toISOString()),
      );
  const longestWaiting = pushedBefore(MAIL_AFTER).select('memberId').orderBy('pushedAt').limit(1);
  const rows = await db
    .updateTable('notifications')
    .set({ mailLeaseEnd: timeAfter(now, RETRY_WAIT) })
    .where('memberId', 'in', longestWaiting)
    .where('id', 'in', pushedBefore(2 * ACKNOWLEDGE_WAIT).select('id'))
    .returningAll()
    .execute();
  return rows.sort((a, b) => String(a.pushedAt).localeCompare(String(b.pushedAt)));
}

async function composeMail(context: Context, rows: NotificationRow[]): Promise<Mail | null> {
  const missed: AddressedPush[] = [];
  for (const row of rows) {
    const addressed = await composePush(context.database.read, row);
    if (addressed) missed.push(addressed);
  }
  const [first] = missed;
  if (!first) return null;

  const { missedMail } = TEXTS[first.recipient.language];
  const entries = missed.map(({ push }) =>
    [push.title, push.body, `${context.publicUrl()}/cases/${push.caseId}`].join('\n'),
  );
  const { title, body } = first.push;
  return {
    to: first.recipient.email,
    subject: missed.length > 1 ? missedMail.subject(missed.length) : `${title}: ${body}`,
    text: [...entries, missedMail.footer].join('\n\n'),
  };
}

export async function mailMissedPushes(context: Context): Promise<void> {
  const { database, mailer, now, output } = context;
  await database.write(({ db }) =>
    db
      .deleteFrom('notifications')
      .where('pushedAt', '<', timeBefore(now(), GIVE_UP_AFTER))
      .where('mailLeaseEnd', mailer ? 'is not' : 'is', null)
      .execute(),
  );

  while (mailer) {
    const rows = await database.write((tx) => leaseNext(tx, now()));
    if (rows.length === 0) return;
    const mail = await composeMail(context, rows);
    try {
      if (mail) await mailer.send(mail);
    } catch (error) {
      if (!isRefusedForGood(error)) throw error;
      output.error(`The mail server refused the address of member ${rows[0]?.memberId}`);
    }
    const ids = rows.map(({ id }) => id);
    await database.write(({ db }) => forgetNotifications(db, ids));
  }
}
