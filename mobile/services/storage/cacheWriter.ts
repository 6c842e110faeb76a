import { newestFirst } from '@janitorial/domain';
import { isMyUnfinished } from '../cases/ownership';
import type { MemberContext } from '../context';
import type { CaseEntry } from '../store/casesSlice';
import { watchState, type MemberState } from '../store/store';
import { coalesced, inBackground } from '../tasks';

// In characters. Android's AsyncStorage holds 6 MB in all and about 2 MB a row.
export const CACHE_BUDGET = 1_000_000;
const LARGEST_ENTRY = 200_000;

export const ONLY_ENTRY = 'all';

interface Sized {
  stored: CaseEntry;
  size: number;
}

const sizes = new WeakMap<CaseEntry, Sized>();

function sized(entry: CaseEntry): Sized {
  let known = sizes.get(entry);
  if (!known) {
    const size = JSON.stringify(entry).length;
    known = size > LARGEST_ENTRY ? sized({ ...entry, timeline: null }) : { stored: entry, size };
    sizes.set(entry, known);
  }
  return known;
}

/** The member's own unfinished cases first, then the newest, as far as the budget goes. */
function withinBudget(entries: CaseEntry[], memberId: string): Map<string, CaseEntry> {
  const rank = ({ summary }: CaseEntry): number => Number(!isMyUnfinished(summary, memberId));
  const chosen = new Map<string, CaseEntry>();
  let room = CACHE_BUDGET;
  for (const entry of entries.sort(
    (a, b) => rank(a) - rank(b) || newestFirst(a.summary, b.summary),
  )) {
    const { stored, size } = sized(entry);
    room -= size;
    if (room < 0) break;
    chosen.set(entry.summary.id, stored);
  }
  return chosen;
}

/** Keeps the disk in step with the store. Answers with a function that waits until it is. */
export function startCacheWriter({
  store,
  storage,
  member,
  onClose,
  writeCache,
}: MemberContext): () => Promise<void> {
  let onDisk = new Map<string, CaseEntry | undefined>(
    Object.entries(store.getState().cases.entries),
  );
  let checkedAt = store.getState().directory.refreshedAt;

  // A full disk or another tab can take entries away. Each refresh makes up for that.
  async function checkDisk(): Promise<void> {
    const { refreshedAt } = store.getState().directory;
    if (refreshedAt === checkedAt) return;
    checkedAt = refreshedAt;
    onDisk = new Map((await storage.cachedCases.names()).map((id) => [id, onDisk.get(id)]));
  }

  const saveCases = coalesced(() =>
    writeCache(async () => {
      await checkDisk();
      const wanted = withinBudget(Object.values(store.getState().cases.entries), member().id);
      await storage.cachedCases.remove([...onDisk.keys()].filter((id) => !wanted.has(id)));
      await storage.cachedCases.write(
        [...wanted].filter(([id, entry]) => onDisk.get(id) !== entry),
      );
      onDisk = wanted;
    }),
  );
  const saveDirectory = coalesced(() =>
    writeCache(() => storage.cachedDirectory.write([[ONLY_ENTRY, store.getState().directory]])),
  );
  const savePlaces = coalesced(() => storage.places.write([[ONLY_ENTRY, store.getState().places]]));

  const saveOnChange = (select: (state: MemberState) => unknown, save: () => Promise<void>): void =>
    onClose(watchState(store, select, () => inBackground(save())));
  saveOnChange((state) => state.cases.entries, saveCases);
  saveOnChange((state) => state.directory.refreshedAt, saveCases);
  saveOnChange((state) => state.directory, saveDirectory);
  saveOnChange((state) => state.places, savePlaces);
  return saveCases;
}
