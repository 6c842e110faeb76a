import type { Me, Member } from '@janitorial/domain';
import type { Connection } from '../api/connection';
import { createApi, type Api } from '../api/endpoints';
import { createHttp } from '../api/http';
import type { Device } from '../device/types';
import { openWorkspace, type Workspace } from '../workspace';

export interface StoredSession {
  token: string;
  me: Me;
}

export interface Session extends StoredSession {
  api: Api;
  /** Null for someone with no membership, or a deactivated one. */
  workspace: Workspace | null;
  /** Ends every call, timer and send of this session. */
  close(): void;
}

export function activeMemberOf({ member }: Me): Member | null {
  return member?.active ? member : null;
}

export interface SessionHooks {
  currentMember(): Member | null;
  onTokenEnded(): void;
}

export async function openSession(
  device: Device,
  connection: Connection,
  stored: StoredSession,
  { currentMember, onTokenEnded }: SessionHooks,
): Promise<Session> {
  const lifetime = new AbortController();
  const api = createApi(
    createHttp(device, {
      token: stored.token,
      signal: lifetime.signal,
      onOutcome(failure) {
        if (failure?.code === 'unauthenticated') {
          lifetime.abort();
          onTokenEnded();
        }
        connection.noteOutcome(failure);
      },
    }),
  );
  const owner = activeMemberOf(stored.me);
  const workspace =
    owner &&
    (await openWorkspace({
      device,
      connection,
      api,
      closed: lifetime.signal,
      member() {
        const current = currentMember();
        return current?.id === owner.id ? current : owner;
      },
    }));
  return { ...stored, api, workspace, close: () => lifetime.abort() };
}
