import type { CaseCache } from '../cases/caseCache';
import type { MemberContext } from '../context';
import type { Place } from '../store/placesSlice';
import { breakChainAfter, goneWith, withItem, withPhotos, withoutPhotos } from './chain';
import { createIntake, type Intake } from './intake';
import { isLink, isStuck, type OutboxItem, type PlaceNames, type QueuedPhoto } from './items';
import type { Ledger } from './ledger';
import { afterRetry } from './retryPolicy';

export type { ActionOrder } from './intake';

/** The one write path for cases. Each call resolves once its change is on disk. */
export interface Outbox extends Intake {
  /** Works on a full disk too. */
  retry(item: OutboxItem): Promise<void>;
  /** Sends a refused link again on the version that the user now sees. */
  resend(item: OutboxItem, version: number): Promise<void>;
  relocate(item: OutboxItem, place: Place & PlaceNames): Promise<void>;
  /** For an item whose text is sent: its stuck photos, or all of them if none is stuck. */
  discard(item: OutboxItem): Promise<void>;
}

export function photosDiscardedWith(item: OutboxItem): QueuedPhoto[] {
  const stuck = item.photos.filter(isStuck);
  return item.state === 'sent' && stuck.length > 0 ? stuck : item.photos;
}

export function createOutbox(context: MemberContext, ledger: Ledger, cache: CaseCache): Outbox {
  const edit = (
    { id, caseId }: OutboxItem,
    change: (item: OutboxItem) => OutboxItem,
  ): Promise<void> => ledger.change(caseId, (items) => withItem(items, id, change));

  return {
    ...createIntake(context, ledger, cache),
    // A link behind a broken one is released only by `resend`, which names its version.
    retry: (target) =>
      ledger.note(target.caseId, (items) =>
        withItem(items, target.id, (item) =>
          item.lastError === 'chain_broken' ? item : withPhotos(afterRetry(item), afterRetry),
        ),
      ),
    resend: (target, version) =>
      edit(target, (item) =>
        isLink(item) && item.state === 'refused'
          ? afterRetry({ ...item, payload: { ...item.payload, version } })
          : item,
      ),
    relocate: (target, { siteId, locationId, ...names }) =>
      edit(target, (item) =>
        item.kind === 'report' && item.state === 'refused'
          ? afterRetry({ ...item, ...names, payload: { ...item.payload, siteId, locationId } })
          : item,
      ),
    async discard({ id, caseId }) {
      // Another tab may have just queued something that depends on the item.
      await ledger.reload();
      await ledger.change(caseId, (items) => {
        const target = items.find((item) => item.id === id);
        if (!target) return items;
        if (target.state === 'sent') {
          const unwanted = photosDiscardedWith(target);
          return withItem(items, id, (item) =>
            withoutPhotos(item, (photo) => unwanted.includes(photo)),
          );
        }
        const goneIds = goneWith(items, target).map((item) => item.id);
        return breakChainAfter(items, id).filter((item) => !goneIds.includes(item.id));
      });
    },
  };
}
