import type { ProfileUpdate } from '@janitorial/domain';
import pLimit from 'p-limit';
import type { Account } from '../account/account';
import { Failure, failureCodeOf } from '../api/failure';
import { saveAndReload } from './failures';

export type ProfileChange = Omit<ProfileUpdate, 'version'>;

/** Saves one change at a time, so that each carries the version that the one before it made. */
export function createProfileSaver(account: Account): (change: ProfileChange) => Promise<void> {
  const inTurn = pLimit(1);

  async function send(token: string | undefined, change: ProfileChange): Promise<void> {
    const { session } = account.get();
    if (!session?.me.member || session.token !== token) throw new Failure('unauthenticated');
    const { version } = session.me.member;
    await saveAndReload(session.api.updateProfile({ ...change, version }), account.refreshMe);
  }

  return (change) => {
    const token = account.get().session?.token;
    return inTurn(() =>
      send(token, change).catch((error: unknown) => {
        if (failureCodeOf(error) !== 'record_changed') throw error;
        // A change names one setting of the member's own, so it can overwrite nobody's work.
        return send(token, change);
      }),
    );
  };
}
