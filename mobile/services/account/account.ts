import type { Me } from '@janitorial/domain';
import pLimit from 'p-limit';
import { watchConnection, type Connection } from '../api/connection';
import { createApi } from '../api/endpoints';
import { createHttp } from '../api/http';
import type { Device } from '../device/types';
import { observable, type Observable } from '../observable';
import { openShelf } from '../storage/shelf';
import { coalesced, inBackground } from '../tasks';
import { clearCacheOf } from '../workspace';
import { createFarewells } from './farewells';
import { activeMemberOf, openSession, type Session, type StoredSession } from './session';

const CURRENT = 'current';

export interface AccountState {
  isReady: boolean;
  session: Session | null;
  /** The server ended the last session; the user did not sign out. */
  hasExpired: boolean;
}

/** Who is signed in on this device. */
export interface Account extends Observable<AccountState> {
  device: Device;
  connection: Connection;
  /** Opens the stored session. Needs no network. */
  start(): Promise<void>;
  requestCode(email: string): Promise<unknown>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Fetches who I am. Call it after anything that changes that. */
  refreshMe(): Promise<void>;
  /** Fetches who I am and all that is kept for offline use. */
  refresh(): Promise<void>;
  /** Works offline: the server is told later. */
  signOut(): Promise<void>;
  stop(): void;
}

export function createAccount(device: Device): Account {
  const state = observable<AccountState>({ isReady: false, session: null, hasExpired: false });
  const connection = watchConnection(device);
  const anonymous = createApi(createHttp(device, { onOutcome: connection.noteOutcome }));
  const shelf = openShelf<StoredSession>(device.keyValues, 'session');
  const farewells = createFarewells(device, connection);
  const inTurn = pLimit(1);
  const current = (): Session | null => state.get().session;

  async function switchTo(stored: StoredSession | null, hasExpired = false): Promise<void> {
    const before = current();
    const memberId = stored && activeMemberOf(stored.me)?.id;
    if (before && before.token === stored?.token && before.workspace?.memberId === memberId) {
      if (JSON.stringify(before.me) === JSON.stringify(stored.me)) return;
      return state.set({ ...state.get(), session: { ...before, me: stored.me } });
    }
    before?.close();
    if (before?.workspace && before.workspace.memberId !== memberId) {
      await clearCacheOf(device, before.workspace.memberId);
    }
    const session =
      stored &&
      (await openSession(device, connection, stored, {
        currentMember: () => current()?.me.member ?? null,
        onTokenEnded: () => inBackground(inTurn(end, stored.token, true)),
      }));
    state.set({ isReady: true, session, hasExpired });
    if (session) inBackground(device.firstScreen.then(refresh));
  }

  async function end(token: string, hasExpired: boolean): Promise<void> {
    const session = current();
    if (session?.token !== token) return;
    session.close();
    // In this order a kill leaves no cache without its owner, and a full disk has room again.
    if (session.workspace) await clearCacheOf(device, session.workspace.memberId);
    if (!hasExpired) await farewells.add(token);
    await shelf.remove([CURRENT]);
    await switchTo(null, hasExpired);
  }

  async function adopt(stored: StoredSession): Promise<void> {
    // With a full disk the session still works until the app closes.
    await shelf.write([[CURRENT, stored]]).catch(() => undefined);
    await switchTo(stored);
  }

  const followDisk = (): Promise<void> =>
    inTurn(async () => switchTo((await shelf.read([CURRENT])).get(CURRENT) ?? null));

  const refreshMe = coalesced(async () => {
    const asker = current();
    if (!asker) return;
    const me = await asker.api.me();
    await inTurn(async () => {
      const session = current();
      const isNews =
        session?.token === asker.token && JSON.stringify(session.me) !== JSON.stringify(me);
      if (isNews) await adopt({ token: asker.token, me });
    });
  });

  async function refresh(): Promise<void> {
    const role = current()?.me.member?.role;
    const outcomes = await Promise.allSettled([refreshMe(), current()?.workspace?.refresh()]);
    // What is fetched depends on the role.
    if (role !== current()?.me.member?.role) return current()?.workspace?.refresh();
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
  }

  const stopWaking = connection.onWake(() => {
    inBackground(refresh());
    inBackground(farewells.send());
  });
  const stopFollowing = shelf.onOutsideChange(() => inBackground(followDisk()));

  return {
    get: state.get,
    subscribe: state.subscribe,
    device,
    connection,
    async start() {
      await followDisk();
      inBackground(farewells.send());
    },
    requestCode: anonymous.requestCode,
    async verifyCode(email, code) {
      const { token, ...membership } = await anonymous.verifyCode(email, code);
      // The code is spent, so the rest of `me` is left to the refresh that follows.
      const me: Me = {
        ...membership,
        expiredInvites: [],
        deletionRequest: null,
        soleMember: false,
      };
      await inTurn(adopt, { token, me });
    },
    refreshMe,
    refresh,
    async signOut() {
      const token = current()?.token;
      if (token) await inTurn(end, token, false);
      inBackground(farewells.send());
    },
    stop() {
      stopWaking();
      stopFollowing();
      connection.stop();
      current()?.close();
    },
  };
}
