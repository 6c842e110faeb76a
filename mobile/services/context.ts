import type { Member } from '@janitorial/domain';
import type { Connection } from './api/connection';
import type { Api } from './api/endpoints';
import type { Device } from './device/types';
import type { MemberStorage } from './storage/memberStorage';
import type { MemberStore } from './store/store';

/** What each service of one signed-in member is built from. */
export interface MemberContext {
  device: Device;
  connection: Connection;
  api: Api;
  storage: MemberStorage;
  store: MemberStore;
  member(): Member;
  /** Aborts at sign-out. */
  closed: AbortSignal;
  /** Registers what to undo at sign-out. */
  onClose(cleanUp: () => void): void;
  /** Writes to the cache, unless the member has signed out. A full disk is no error here. */
  writeCache(write: () => Promise<unknown>): Promise<void>;
}
