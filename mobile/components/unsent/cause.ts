import type { FailureCode } from '@/services/api/failure';
import { isStuck, type OutboxItem } from '@/services/outbox/items';

/** Why an item's text, or else one of its photos, has not gone through. */
export function causeOf(item: OutboxItem): FailureCode | null {
  if (item.state !== 'sent') return item.lastError;
  return (
    (item.photos.find(isStuck) ?? item.photos.find(({ lastError }) => lastError))?.lastError ?? null
  );
}
