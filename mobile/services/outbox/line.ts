// What may be sent next, oldest first.
import type { Delivery, OutboxItem, QueuedPhoto } from './items';

/** The next thing to send: an item's text, or one of its photos. */
export interface Parcel<Part extends Delivery> {
  item: OutboxItem;
  part: Part;
}

/** The first unsent item of each case, unless it is stuck. It holds back only its own case. */
export function textsInLine(items: OutboxItem[]): Parcel<OutboxItem>[] {
  const firstByCase = new Map<string, OutboxItem>();
  for (const item of items) {
    if (item.state !== 'sent' && !firstByCase.has(item.caseId)) firstByCase.set(item.caseId, item);
  }
  return [...firstByCase.values()]
    .filter(({ state }) => state === 'waiting')
    .map((item) => ({ item, part: item }));
}

export function photosInLine(items: OutboxItem[]): Parcel<QueuedPhoto>[] {
  return items
    .filter(({ state }) => state === 'sent')
    .flatMap((item) =>
      item.photos.filter(({ state }) => state === 'waiting').map((part) => ({ item, part })),
    );
}

export function hasMoreToSend(items: OutboxItem[]): boolean {
  return textsInLine(items).length > 0 || photosInLine(items).length > 0;
}
