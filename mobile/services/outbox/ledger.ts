import type { MemberContext } from '../context';
import type { LocalPhoto, LocalPhotos } from '../photos/localPhotos';
import { itemsMirrored } from '../store/outboxSlice';
import { inBackground } from '../tasks';
import { oldestFirst, type OutboxItem } from './items';
import { hasMoreToSend } from './line';

export type Edit = (items: OutboxItem[]) => OutboxItem[];

/** The outbox on disk, one key per item, and its mirror in the store. The disk is the truth. */
export interface Ledger {
  items(): OutboxItem[];
  /** Reads all items again, or those named. */
  reload(ids?: string[]): Promise<void>;
  /**
   * Edits the items of one case as the disk has them now, or rejects with `storage_full`.
   * An item that is sent and has no photos left is removed. `newIds` name items about to be
   * added, which are looked for on the disk too: another tab may have queued the same draft.
   */
  change(caseId: string, edit: Edit, newIds?: string[]): Promise<void>;
  /**
   * Records how sending went, for one case or for all. On a full disk the note is kept in memory:
   * losing it costs only a repeat, and sending is what makes room.
   */
  note(caseId: string | null, edit: Edit): Promise<void>;
}

const isSame = (a: OutboxItem | undefined, b: OutboxItem): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export function createLedger(context: MemberContext, photos: LocalPhotos): Ledger {
  const { device, storage, store, member, onClose } = context;
  const items = (): OutboxItem[] => store.getState().outbox.items;
  const alone = (task: () => Promise<void>): Promise<void> =>
    device.withLock(`outbox-write-${member().id}`, task);
  const unsaved = new Map<string, { stored: OutboxItem | undefined; noted: OutboxItem }>();
  const unlisted: LocalPhoto[] = [];

  // A note lapses when another tab changes its item.
  function withNote(stored: OutboxItem): OutboxItem {
    const note = unsaved.get(stored.id);
    return note && isSame(note.stored, stored) ? note.noted : stored;
  }

  function mirror(replaced: string[], present: OutboxItem[]): void {
    const next = new Map(items().map((item) => [item.id, item]));
    const presentIds = new Set(present.map(({ id }) => id));
    const removed = replaced.filter((id) => !presentIds.has(id) && next.delete(id));
    const changed = present.filter((item) => !isSame(next.get(item.id), item));
    changed.forEach((item) => next.set(item.id, item));
    if (removed.length + changed.length > 0) store.dispatch(itemsMirrored([...next.values()]));
  }

  // Deleting files reads the whole outbox, so a run of uploads deletes its files together at the end.
  function releasePhotos(before: OutboxItem[], after: OutboxItem[], isUrgent: boolean): void {
    const keptPaths = new Set(after.flatMap((item) => item.photos.map(({ path }) => path)));
    unlisted.push(
      ...before.flatMap((item) => item.photos).filter(({ path }) => !keptPaths.has(path)),
    );
    if (unlisted.length > 0 && (isUrgent || !hasMoreToSend(items()))) {
      inBackground(photos.release(unlisted.splice(0)));
    }
  }

  const reload = (ids?: string[]): Promise<void> =>
    alone(async () => {
      const stored = await storage.outbox.read(ids);
      mirror(ids ?? items().map(({ id }) => id), [...stored.values()].map(withNote));
    });

  const idsOf = (caseId: string | null): string[] =>
    items()
      .filter((item) => caseId === null || item.caseId === caseId)
      .map(({ id }) => id);

  const apply = (
    caseId: string | null,
    edit: Edit,
    { mustBeSaved = false, newIds = [] }: { mustBeSaved?: boolean; newIds?: string[] } = {},
  ): Promise<void> =>
    alone(async () => {
      const stored = await storage.outbox.read([...idsOf(caseId), ...newIds]);
      const storedOf = (ids: string[]): OutboxItem[] => ids.flatMap((id) => stored.get(id) ?? []);
      mirror(newIds, storedOf(newIds).map(withNote));
      const ids = idsOf(caseId);
      const before = storedOf(ids).sort(oldestFirst);
      const after = edit(before.map(withNote)).filter(
        (item) => item.state !== 'sent' || item.photos.length > 0,
      );

      // Later items first and removals last: a kill in between must not set a broken chain loose.
      const changed = after.filter((item) => !isSame(stored.get(item.id), item)).reverse();
      const write = (): Promise<void> =>
        storage.outbox.write(changed.map((item) => [item.id, item]));
      let isSaved = true;
      if (mustBeSaved) await storage.keep(write);
      else await write().catch(() => (isSaved = false));
      ids.forEach((id) => unsaved.delete(id));
      for (const noted of isSaved ? [] : changed) {
        unsaved.set(noted.id, { stored: stored.get(noted.id), noted });
      }

      const keptIds = new Set(after.map(({ id }) => id));
      const goneIds = before.map(({ id }) => id).filter((id) => !keptIds.has(id));
      await storage.outbox.remove(goneIds.reverse());
      mirror(ids, after);
      releasePhotos(before, after, mustBeSaved);
    });

  onClose(storage.outbox.onOutsideChange((ids) => inBackground(reload(ids))));
  onClose(() => inBackground(photos.release(unlisted.splice(0))));
  return {
    items,
    reload,
    change: (caseId, edit, newIds) => apply(caseId, edit, { mustBeSaved: true, newIds }),
    note: apply,
  };
}
