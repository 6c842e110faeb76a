import type { Member, Push } from '@janitorial/domain';
import type { Output } from '../context';
import type { Live } from '../live/live';

export interface PushService {
  /** Resolves to whether an app acknowledged the push. */
  send(recipient: Member, push: Push): Promise<boolean>;
}

/** Logs each push, and sends it over the sockets of the recipient's open apps. */
export function createLocalPushService(live: Live, output: Output): PushService {
  return {
    send(recipient, push) {
      output.line(`Push to ${recipient.id}: ${push.kind} ${push.caseId}`);
      return live.push(recipient.authUserId, push);
    },
  };
}
