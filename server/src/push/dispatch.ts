// A notification row is written with its change, claimed by one instance for its push, and deleted
// when an app acknowledges it or its mail is out.
import { randomUUID } from 'node:crypto';
import type { Notice } from '@janitorial/domain';
import type { Context } from '../context';
import type { Db, Transaction } from '../db/database';
import { prepared } from '../db/prepared';
import type { NotificationRow } from '../db/tables';
import { composePush, type AddressedPush } from './compose';

const BATCH = 200;

const insertNotification = prepared((db, row: NotificationRow) =>
  db.insertInto('notifications').values(row),
);

export async function queueNotices(
  context: Context,
  tx: Transaction,
  caseId: string,
  notices: Notice[],
): Promise<void> {
  for (const notice of notices) {
    const unsent = { pushedAt: null, mailLeaseEnd: null };
    await insertNotification(tx.db, { id: randomUUID(), caseId, ...notice, ...unsent });
  }
  if (notices.length > 0) tx.afterCommit(() => requestPushes(context));
}

export async function forgetNotifications(db: Db, ids: string[]): Promise<void> {
  for (let from = 0; from < ids.length; from += BATCH) {
    const batch = ids.slice(from, from + BATCH);
    await db.deleteFrom('notifications').where('id', 'in', batch).execute();
  }
}

async function claimPushes(context: Context, { db, lock }: Transaction): Promise<AddressedPush[]> {
  await lock('pushes');
  const unsent = db.selectFrom('notifications').select('id').where('pushedAt', 'is', null);
  const rows = await db
    .updateTable('notifications')
    .set({ pushedAt: context.now().toISOString() })
    .where('id', 'in', unsent.limit(BATCH))
    .returningAll()
    .execute();
  if (rows.length === BATCH) requestPushes(context);

  const claimed: AddressedPush[] = [];
  for (const row of rows) {
    const addressed = await composePush(db, row);
    if (addressed) claimed.push(addressed);
  }
  // With no mail to fall back on, nothing is left to do for them.
  if (!context.mailer) {
    const ids = rows.map(({ id }) => id);
    await forgetNotifications(db, ids);
  }
  return claimed;
}

async function deliver(context: Context, { recipient, push }: AddressedPush): Promise<void> {
  const { database, mailer, output, tasks } = context;
  try {
    const isAcknowledged = await context.push.send(recipient, push);
    if (!isAcknowledged || !mailer) return;
    tasks.start('Noting an acknowledged push', () =>
      database.write(({ db }) => forgetNotifications(db, [push.id])),
    );
  } catch (error) {
    output.error(`Push ${push.id} failed: ${String(error)}`);
  }
}

export function requestPushes(context: Context): void {
  context.tasks.request('Sending pushes', async () => {
    const claimed = await context.database.write((tx) => claimPushes(context, tx));
    // Not awaited: an acknowledgement may take seconds, or never come.
    for (const addressed of claimed) void deliver(context, addressed);
  });
}
