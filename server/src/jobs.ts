import { forgetExpiredCodes } from './auth/codes';
import { forgetExpiredQuotaUses } from './auth/quotas';
import { endUnusedSessions } from './auth/sessions';
import type { Context } from './context';
import { completeDueDeletions } from './deletion/erase';
import { requestInviteMails } from './invites/mails';
import { requestPushes } from './push/dispatch';
import { mailMissedPushes } from './push/missed';

/** Starts whatever is due. Each job is safe to run twice, and on several instances at once. */
export function requestJobs(context: Context): void {
  const { database, now, tasks } = context;
  requestPushes(context);
  requestInviteMails(context);
  tasks.request('Mailing missed pushes', () => mailMissedPushes(context));
  tasks.request('Completing deletions', () => completeDueDeletions(context));
  tasks.request('Tidying sign-in data', () =>
    database.write(async (tx) => {
      await tx.lock('tidying');
      await forgetExpiredCodes(tx.db, now());
      await forgetExpiredQuotaUses(tx.db, now());
      await endUnusedSessions(context, tx);
    }),
  );
}
