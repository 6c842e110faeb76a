import { LIMITS, UNFINISHED_STATUSES, newestFirst } from '@janitorial/domain';
import pLimit from 'p-limit';
import { failureCodeOf } from '../api/failure';
import type { MemberContext } from '../context';
import type { ServerImages } from '../photos/serverImages';
import { directoryChanged } from '../store/directorySlice';
import { coalesced, inBackground } from '../tasks';
import type { CaseCache } from './caseCache';
import type { CaseLists } from './caseLists';
import { isMyUnfinished } from './ownership';

const WHOLE_CASES_KEPT = 100;
const ASSIGNED_CASES_KEPT = 1000;
// Past this many changes at once, a refresh takes fewer calls than fetching each.
const LARGEST_BURST = 20;

export interface CaseSync {
  /** Brings the cache up to date, and drops all that the server no longer names. */
  refresh(): Promise<void>;
  /** Keeps an open case through refreshes, until the answer is called. */
  watchCase(id: string): () => void;
  noteChange(id: string): void;
}

export function createCaseSync(
  { device, store, member }: MemberContext,
  cache: CaseCache,
  lists: CaseLists,
  images: ServerImages,
): CaseSync {
  const watchers = new Set<{ id: string }>();
  const watchedIds = (): string[] => [...watchers].map(({ id }) => id);
  const fewAtOnce = pLimit(3);

  const loadIfVisible = (id: string): Promise<void> =>
    cache.load(id).catch((error: unknown) => {
      if (!['not_found', 'invalid_input'].includes(failureCodeOf(error))) throw error;
    });

  async function keepWhole(id: string): Promise<void> {
    const before = cache.entry(id);
    if (before?.timeline?.updatedAt !== before?.summary.updatedAt) await loadIfVisible(id);
    const entry = cache.entry(id);
    if (!entry || !isMyUnfinished(entry.summary, member().id)) return;
    for (const photo of entry.timeline?.photos ?? []) await images.uriOf(photo.id, 'thumb');
  }

  const fillIn = coalesced(async () => {
    const entries = Object.values(store.getState().cases.entries);
    const outdated = entries.filter(
      ({ summary, timeline }) => timeline && timeline.updatedAt !== summary.updatedAt,
    );
    const mine = entries
      .filter(({ summary }) => isMyUnfinished(summary, member().id))
      .sort((a, b) => newestFirst(a.summary, b.summary))
      .slice(0, WHOLE_CASES_KEPT);
    const ids = new Set([...outdated, ...mine].map(({ summary }) => summary.id));
    await Promise.allSettled([...ids].map((id) => fewAtOnce(keepWhole, id)));
    await images.prune(watchedIds());
  });

  // A case with unsent work stays at hand when it leaves the lists, as after a lost Accept.
  async function loadQueuedFor(since: number): Promise<void> {
    const { items } = store.getState().outbox;
    const ids = new Set(items.map(({ caseId }) => caseId));
    for (const { kind, state, caseId } of items) {
      if ((kind === 'report' && state !== 'sent') || cache.isConfirmedSince(caseId, since)) {
        ids.delete(caseId);
      }
    }
    await pLimit(3).map(ids, loadIfVisible);
  }

  const refresh = coalesced(async () => {
    const startedAt = cache.mark();
    const status = [...UNFINISHED_STATUSES];
    await Promise.all([
      lists.reloadWatched(),
      lists.prefetch({}, LIMITS.pageSize.default),
      lists.prefetch({ status }, LIMITS.pageSize.max),
      member().role !== 'reporter' &&
        lists.prefetch({ status, assignee: member().id }, ASSIGNED_CASES_KEPT),
      ...watchedIds().map(loadIfVisible),
    ]);
    await loadQueuedFor(startedAt);
    cache.dropUnconfirmed(startedAt);
    store.dispatch(directoryChanged({ refreshedAt: device.clock.now() }));
    inBackground(fillIn());
  });

  const changedIds = new Set<string>();
  const fetchChanged = coalesced(async () => {
    const ids = [...changedIds];
    changedIds.clear();
    if (ids.length > LARGEST_BURST) return refresh();
    await Promise.all(ids.map(loadIfVisible));
    ids.forEach((id) => inBackground(fewAtOnce(keepWhole, id)));
  });

  return {
    refresh,
    watchCase(id) {
      const watcher = { id };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    noteChange(id) {
      changedIds.add(id);
      inBackground(fetchChanged());
    },
  };
}
