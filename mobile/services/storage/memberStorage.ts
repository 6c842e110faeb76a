import { Failure } from '../api/failure';
import type { Device } from '../device/types';
import type { Draft } from '../drafts/drafts';
import type { OutboxItem } from '../outbox/items';
import type { CaseEntry } from '../store/casesSlice';
import type { Directory } from '../store/directorySlice';
import type { Place } from '../store/placesSlice';
import { openShelf, type Shelf } from './shelf';

/** All that one member has on this device. Nothing here is reachable under another member's id. */
export interface MemberStorage {
  outbox: Shelf<OutboxItem>;
  drafts: Shelf<Draft>;
  places: Shelf<Place[]>;
  cachedCases: Shelf<CaseEntry>;
  cachedDirectory: Shelf<Directory>;
  folders: { photos: string; trees: string; images: string };
  clearCache(): Promise<void>;
  /** Writes what the user made. If the disk is full, the cache gives way first. */
  keep(write: () => Promise<void>): Promise<void>;
}

export function openMemberStorage({ keyValues, files }: Device, memberId: string): MemberStorage {
  const cache = openShelf(keyValues, memberId, 'cache');
  const cachedCases = openShelf<CaseEntry>(keyValues, memberId, 'cache', 'cases');
  const folders = {
    photos: `${memberId}/photos`,
    trees: `${memberId}/trees`,
    images: `${memberId}/images`,
  };
  const emptyFolder = async (folder: string): Promise<void> =>
    files.remove(await files.list(folder));

  async function clearCasesAndImages(): Promise<void> {
    await cachedCases.clear();
    await emptyFolder(folders.images);
  }

  async function clearCache(): Promise<void> {
    await cache.clear();
    await emptyFolder(folders.images);
    await emptyFolder(folders.trees);
  }

  return {
    outbox: openShelf(keyValues, memberId, 'outbox'),
    drafts: openShelf(keyValues, memberId, 'drafts'),
    places: openShelf(keyValues, memberId, 'places'),
    cachedCases,
    cachedDirectory: openShelf(keyValues, memberId, 'cache', 'directory'),
    folders,
    clearCache,
    // Sites and trees go last, since the next report needs them.
    keep: (write) =>
      write()
        .catch(() => clearCasesAndImages().then(write))
        .catch(() => clearCache().then(write))
        .catch(() => Promise.reject(new Failure('storage_full'))),
  };
}
