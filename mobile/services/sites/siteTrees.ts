import {
  buildTree,
  createLocationSearch,
  type Location,
  type LocationSearch,
  type LocationTree,
} from '@janitorial/domain';
import type { TaggedLocations } from '../api/endpoints';
import { failureCodeOf, type FailureCode } from '../api/failure';
import type { MemberContext } from '../context';
import { observable, type Observable, type WritableObservable } from '../observable';
import { coalesced, inBackground } from '../tasks';

export interface SiteTree {
  /** Every node, archived ones too. */
  locations: Location[];
  /** The nodes that a report can name. */
  choosable: LocationTree;
  search: LocationSearch;
}

export interface SiteTreeState {
  tree: SiteTree | null;
  /** Why the last fetch failed. */
  failure: FailureCode | null;
}

export interface SiteTrees {
  /** Reads a site's tree into memory: from the device, or else from the server. */
  open(siteId: string): Observable<SiteTreeState>;
  /** Fetches the tree if it has changed, and stores it. */
  refresh(siteId: string): Promise<void>;
  keepOnly(siteIds: string[]): Promise<void>;
}

function siteTreeOf(locations: Location[]): SiteTree {
  const choosable = buildTree(locations);
  return { locations, choosable, search: createLocationSearch(choosable) };
}

export function createSiteTrees({
  api,
  device: { files },
  storage,
  writeCache,
}: MemberContext): SiteTrees {
  const opened = new Map<string, WritableObservable<SiteTreeState>>();
  const refreshers = new Map<string, () => Promise<void>>();
  // The tag has a file of its own, so that checking for changes need not read a large tree.
  const pathsOf = (siteId: string): [tree: string, tag: string] => [
    `${storage.folders.trees}/${siteId}.json`,
    `${storage.folders.trees}/${siteId}.etag`,
  ];

  async function readStored(siteId: string): Promise<TaggedLocations | null> {
    const text = await files.readText(pathsOf(siteId)[0]);
    return text === null ? null : (JSON.parse(text) as TaggedLocations);
  }

  const shownTags = new Map<string, string | null>();
  function show(siteId: string, { etag, locations }: TaggedLocations): void {
    shownTags.set(siteId, etag);
    opened.get(siteId)?.set({ tree: siteTreeOf(locations), failure: null });
  }

  async function fetchTree(siteId: string): Promise<void> {
    const [treePath, tagPath] = pathsOf(siteId);
    const hasTree = (await files.list(storage.folders.trees)).includes(treePath);
    const storedTag = hasTree ? await files.readText(tagPath) : null;
    // Another tab may have stored a newer tree than this one shows.
    const isStoredShown = !opened.has(siteId) || shownTags.get(siteId) === storedTag;
    const fetched = await api.locations(siteId, isStoredShown ? storedTag : null);
    if (!fetched) return;
    await writeCache(async () => {
      await files.remove([tagPath]);
      await files.write(treePath, JSON.stringify(fetched));
      if (fetched.etag) await files.write(tagPath, fetched.etag);
    });
    if (opened.has(siteId)) show(siteId, fetched);
  }

  async function refresh(siteId: string): Promise<void> {
    const refresher = refreshers.get(siteId) ?? coalesced(() => fetchTree(siteId));
    refreshers.set(siteId, refresher);
    const report = (failure: FailureCode | null): void => {
      const state = opened.get(siteId);
      if (state && state.get().failure !== failure) state.set({ ...state.get(), failure });
    };
    try {
      await refresher();
      report(null);
    } catch (error) {
      report(failureCodeOf(error));
      throw error;
    }
  }

  async function load(siteId: string): Promise<void> {
    const stored = await readStored(siteId).catch(() => null);
    if (shownTags.has(siteId)) return;
    if (stored) show(siteId, stored);
    else await refresh(siteId);
  }

  return {
    open(siteId) {
      let state = opened.get(siteId);
      if (!state) {
        state = observable<SiteTreeState>({ tree: null, failure: null });
        opened.set(siteId, state);
        inBackground(load(siteId));
      }
      return state;
    },
    refresh,
    async keepOnly(siteIds) {
      const wanted = new Set(siteIds.flatMap(pathsOf));
      await files.remove(
        (await files.list(storage.folders.trees)).filter((path) => !wanted.has(path)),
      );
    },
  };
}
