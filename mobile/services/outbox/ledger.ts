import type { MemberContext } from '../context';
import type { LocalPhotos } from '../photos/localPhotos';
import { itemsMirrored } from '../store/outboxSlice';
import { inBackground } from '../tasks';
import { oldestFirst, type OutboxItem } from './items';

/** The outbox on disk, one key per item, and its mirror in the store. The disk is the truth. */
export interface Ledger {
  items(): OutboxItem[];
  /** Reads all items again, or those named. */
  reload(ids?: string[]): Promise<void>;
  /**
   * Edits the items of one case, or of all, as the disk has them now.
   * An item that is sent and has no photos left is removed.
   */
  change(caseId: string | null, edit: (items: OutboxItem[]) => OutboxItem[]): Promise<void>;
}

const isSame = (a: OutboxItem | undefined, b: OutboxItem): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

export function createLedger(context: MemberContext, photos: LocalPhotos): Ledger {
  const { device, storage, store, member, onClose } = context;
  const items = (): OutboxItem[] => store.getState().outbox.items;
  const alone = (task: () => Promise<void>): Promise<void> =>
    device.withLock(`outbox-write-${member().id}`, task);

  function mirror(replaced: string[], present: OutboxItem[]): void {
    const next = new Map(items().map((item) => [item.id, item]));
    const presentIds = new Set(present.map(({ id }) => id));
    const removed = replaced.filter((id) => !presentIds.has(id) && next.delete(id));
    const changed = present.filter((item) => !isSame(next.get(item.id), item));
    changed.forEach((item) => next.set(item.id, item));
    if (removed.length + changed.length > 0) store.dispatch(itemsMirrored([...next.values()]));
  }

  const reload = (ids?: string[]): Promise<void> =>
    alone(async () => {
      const stored = await storage.outbox.read(ids);
      mirror(ids ?? items().map(({ id }) => id), [...stored.values()]);
    });

  const change: Ledger['change'] = (caseId, edit) =>
    alone(async () => {
      const ids = items()
        .filter((item) => caseId === null || item.caseId === caseId)
        .map(({ id }) => id);
      const stored = await storage.outbox.read(ids);
      const before = [...stored.values()].sort(oldestFirst);
      const after = edit(before).filter((item) => item.state !== 'sent' || item.photos.length > 0);

      // Later items first and removals last: a kill in between must not set a broken chain loose.
      const changed = after.filter((item) => !isSame(stored.get(item.id), item)).reverse();
      if (changed.length > 0)
        await storage.keep(() => storage.outbox.write(changed.map((item) => [item.id, item])));
      const keptIds = new Set(after.map(({ id }) => id));
      await storage.outbox.remove(
        before
          .map(({ id }) => id)
          .filter((id) => !keptIds.has(id))
          .reverse(),
      );
      mirror(ids, after);

      const keptPaths = new Set(after.flatMap((item) => item.photos.map(({ path }) => path)));
      inBackground(
        photos.release(
          before.flatMap((item) => item.photos).filter(({ path }) => !keptPaths.has(path)),
        ),
      );
    });

  onClose(storage.outbox.onOutsideChange((ids) => inBackground(reload(ids))));
  return { items, reload, change };
}
