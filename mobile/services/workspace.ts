import type { Member } from '@janitorial/domain';
import type { Connection } from './api/connection';
import type { Api } from './api/endpoints';
import { createCaseCache, type CaseCache } from './cases/caseCache';
import { createCaseLists, type CaseLists } from './cases/caseLists';
import { createCaseSync, type CaseSync } from './cases/caseSync';
import type { MemberContext } from './context';
import type { Device } from './device/types';
import { openDrafts, type Drafts } from './drafts/drafts';
import { startCourier } from './outbox/courier';
import { oldestFirst } from './outbox/items';
import { createLedger } from './outbox/ledger';
import { createOutbox, type Outbox } from './outbox/outbox';
import { createLocalPhotos, type LocalPhotos } from './photos/localPhotos';
import { createServerImages, type ServerImages } from './photos/serverImages';
import { createDirectorySync, type DirectorySync } from './sites/directorySync';
import { createSiteTrees, type SiteTrees } from './sites/siteTrees';
import { ONLY_ENTRY, startCacheWriter } from './storage/cacheWriter';
import { openMemberStorage, type MemberStorage } from './storage/memberStorage';
import { createMemberStore, type MemberState, type MemberStore } from './store/store';
import { inBackground } from './tasks';

/** The services of one signed-in member. */
export interface Workspace {
  memberId: string;
  api: Api;
  store: MemberStore;
  cache: CaseCache;
  lists: CaseLists;
  cases: CaseSync;
  directory: DirectorySync;
  trees: SiteTrees;
  outbox: Outbox;
  drafts: Drafts;
  photos: LocalPhotos;
  images: ServerImages;
  newId(): string;
  refresh(): Promise<void>;
}

export interface WorkspaceOptions {
  device: Device;
  connection: Connection;
  /** Bound to the member's token and to `closed`. */
  api: Api;
  member(): Member;
  closed: AbortSignal;
}

const cacheLockOf = (memberId: string): string => `cache-${memberId}`;

/** Erases a member's cache, after any write to it that is under way. Their unsent work stays. */
export function clearCacheOf(device: Device, memberId: string): Promise<void> {
  return device.withLock(cacheLockOf(memberId), openMemberStorage(device, memberId).clearCache);
}

async function readState(storage: MemberStorage): Promise<Partial<MemberState>> {
  const [items, entries, directory, places] = await Promise.all([
    storage.outbox.read(),
    storage.cachedCases.read(),
    storage.cachedDirectory.read([ONLY_ENTRY]),
    storage.places.read([ONLY_ENTRY]),
  ]);
  return {
    outbox: { items: [...items.values()].sort(oldestFirst), upload: null },
    cases: { entries: Object.fromEntries(entries), lists: {} },
    directory: directory.get(ONLY_ENTRY),
    places: places.get(ONLY_ENTRY),
  };
}

export async function openWorkspace(options: WorkspaceOptions): Promise<Workspace> {
  const { device, api, member, closed } = options;
  const memberId = member().id;
  const storage = openMemberStorage(device, memberId);
  const store = createMemberStore(api, await readState(storage));
  const context: MemberContext = {
    ...options,
    storage,
    store,
    onClose: (cleanUp) => (closed.aborted ? cleanUp() : closed.addEventListener('abort', cleanUp)),
    writeCache: (write) =>
      device.withLock(cacheLockOf(memberId), async () => {
        if (!closed.aborted) await write().catch(() => undefined);
      }),
  };

  const photos = createLocalPhotos(context);
  const images = createServerImages(context);
  const cache = createCaseCache(context);
  const lists = createCaseLists(context, cache);
  const cases = createCaseSync(context, cache, lists, images);
  const trees = createSiteTrees(context);
  const directory = createDirectorySync(context, trees);
  const ledger = createLedger(context, photos);
  // Before anything is sent, while a submitted draft can still be matched with its item.
  const drafts = await openDrafts(context, photos);
  startCourier(context, ledger, cache, startCacheWriter(context));
  inBackground(photos.sweep());

  return {
    memberId,
    api,
    store,
    cache,
    lists,
    cases,
    directory,
    trees,
    outbox: createOutbox(context, ledger, cache),
    drafts,
    photos,
    images,
    newId: device.newId,
    async refresh() {
      await Promise.all([cases.refresh(), directory.refreshSites(), directory.refreshStaff()]);
    },
  };
}
