// Edits to the items of one case, oldest first.
import { isLink, refusedAs, type OutboxItem, type QueuedPhoto } from './items';

export function withItem(
  items: OutboxItem[],
  id: string,
  edit: (item: OutboxItem) => OutboxItem,
): OutboxItem[] {
  return items.map((item) => (item.id === id ? edit(item) : item));
}

export function withPhotos(
  item: OutboxItem,
  edit: (photo: QueuedPhoto) => QueuedPhoto,
): OutboxItem {
  return { ...item, photos: item.photos.map(edit) };
}

export function withoutPhotos(
  item: OutboxItem,
  isGone: (photo: QueuedPhoto) => boolean,
): OutboxItem {
  return { ...item, photos: item.photos.filter((photo) => !isGone(photo)) };
}

/**
 * The links after a refused or discarded one wait for the user:
 * their versions could match someone else's change by chance.
 */
export function breakChainAfter(items: OutboxItem[], id: string): OutboxItem[] {
  const position = items.findIndex((item) => item.id === id && isLink(item));
  if (position < 0) return items;
  return items.map((item, index) =>
    index > position && isLink(item) && item.state !== 'refused'
      ? { ...item, ...refusedAs('chain_broken') }
      : item,
  );
}

/** The item itself, and whatever makes no sense without it. */
export function goneWith(items: OutboxItem[], target: OutboxItem): OutboxItem[] {
  if (target.state === 'sent') return [target];
  const later = items.filter(
    (item) => item.caseId === target.caseId && item.queuedAt > target.queuedAt,
  );
  if (target.kind === 'report') return [target, ...later];
  const undoesCompletion = (item: OutboxItem): boolean =>
    target.payload.type === 'completed' &&
    item.kind === 'action' &&
    item.payload.type === 'reopened';
  return [target, ...later.filter(undoesCompletion).slice(0, 1)];
}

/** Gives an item an id that is free. All that is queued behind a report moves to its new id. */
export function withFreeId(items: OutboxItem[], id: string, newId: () => string): OutboxItem[] {
  const target = items.find((item) => item.id === id);
  if (!target) return items;
  if (target.kind === 'action') {
    return withItem(items, id, () => ({ ...target, payload: { ...target.payload, id: newId() } }));
  }
  const caseId = newId();
  const moving = goneWith(items, target);
  return items.map((item) => {
    if (!moving.includes(item)) return item;
    const moved = { ...withPhotos(item, (photo) => ({ ...photo, id: newId() })), caseId };
    return moved.kind === 'report'
      ? { ...moved, payload: { ...moved.payload, id: caseId } }
      : moved;
  });
}
