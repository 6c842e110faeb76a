import { LIMITS, type CaseFilter } from '@janitorial/domain';
import { failureCodeOf } from '../api/failure';
import type { MemberContext } from '../context';
import { listChanged, listForgotten, type ListProgress } from '../store/casesSlice';
import { inBackground } from '../tasks';
import type { CaseCache } from './caseCache';

export interface CaseLists {
  /** Loads a list and keeps it fresh, until the answer is called. */
  watch(filter: CaseFilter): () => void;
  loadMore(filter: CaseFilter): Promise<void>;
  /** Fetches again as much of each watched list as was paged in. */
  reloadWatched(): Promise<unknown>;
  /** Fetches into the cache without showing a list. A watched one is left to `reloadWatched`. */
  prefetch(filter: CaseFilter, count: number): Promise<unknown>;
}

export function listKeyOf(filter: CaseFilter): string {
  return JSON.stringify(filter, Object.keys(filter).sort());
}

type Loaded = NonNullable<ListProgress['loaded']>;

const NOTHING: Loaded = { count: 0, last: null, nextCursor: null };

export function createCaseLists(
  { api, device, store }: MemberContext,
  cache: CaseCache,
): CaseLists {
  const watchers = new Set<{ filter: CaseFilter }>();
  const latestLoads = new Map<string, symbol>();
  // How many rows each list was asked for. A load that is under way goes on to a greater depth.
  const depths = new Map<string, number>();
  const isWatched = (key: string): boolean =>
    [...watchers].some(({ filter }) => listKeyOf(filter) === key);
  const progressOf = (filter: CaseFilter): ListProgress | undefined =>
    store.getState().cases.lists[listKeyOf(filter)];

  async function fetchPages(
    filter: CaseFilter,
    from: Loaded,
    depth: () => number,
  ): Promise<Loaded> {
    let loaded = from;
    do {
      const askedAt = cache.mark();
      const limit = Math.min(depth() - loaded.count, LIMITS.pageSize.max);
      const { items, nextCursor } = await api.cases({
        ...filter,
        limit,
        cursor: loaded.nextCursor ?? undefined,
      });
      cache.receive(items, askedAt);
      loaded = {
        count: loaded.count + items.length,
        last: items.at(-1) ?? loaded.last,
        nextCursor,
      };
    } while (loaded.nextCursor && loaded.count < depth());
    return loaded;
  }

  async function show(filter: CaseFilter, from = NOTHING): Promise<void> {
    const key = listKeyOf(filter);
    const thisLoad = Symbol(key);
    latestLoads.set(key, thisLoad);
    const report = (change: Partial<ListProgress>): void => {
      if (latestLoads.get(key) === thisLoad) store.dispatch(listChanged({ key, ...change }));
    };
    const depth = (): number => depths.get(key) ?? LIMITS.pageSize.default;
    report({ isLoading: true });
    try {
      report({ loaded: await fetchPages(filter, from, depth), isLoading: false, failure: null });
    } catch (error) {
      report({ isLoading: false, failure: failureCodeOf(error) });
      throw error;
    }
  }

  return {
    watch(filter) {
      const watcher = { filter };
      const key = listKeyOf(filter);
      watchers.add(watcher);
      inBackground(
        device.firstScreen.then(() => (watchers.has(watcher) ? show(filter) : undefined)),
      );
      return () => {
        watchers.delete(watcher);
        if (isWatched(key)) return;
        latestLoads.delete(key);
        depths.delete(key);
        store.dispatch(listForgotten(key));
      };
    },
    async loadMore(filter) {
      const { loaded, isLoading } = progressOf(filter) ?? {};
      if (!loaded?.nextCursor) return;
      depths.set(listKeyOf(filter), loaded.count + LIMITS.pageSize.default);
      if (!isLoading) await show(filter, loaded);
    },
    reloadWatched: () => Promise.all([...watchers].map(({ filter }) => show(filter))),
    prefetch: async (filter, count) =>
      isWatched(listKeyOf(filter)) || fetchPages(filter, NOTHING, () => count),
  };
}
