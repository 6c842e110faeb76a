// What sites and locations have in common: one PUT creates or changes them.
import type { Person, SiteUpdate } from '@janitorial/domain';
import { sha256 } from '../auth/hash';
import type { Transaction } from '../db/database';
import { flag, type SiteRow } from '../db/tables';
import { ApiError, requireVersion } from '../http/errors';

type Place = Pick<SiteRow, 'name' | 'archived' | 'version' | 'origin'>;

/** Covers the site and its whole tree. */
export function lockSite(tx: Transaction, siteId: string): Promise<void> {
  return tx.lock(`site ${siteId}`);
}

export function newPlace(creator: Person, { name, archived = false }: SiteUpdate): Place {
  const origin = sha256(JSON.stringify([creator.id, name, archived]));
  return { name, archived: flag(archived), version: 1, origin };
}

/** The new values of a place that exists, or null for a resent create. */
export function placeChanges(
  place: Place,
  actor: Person,
  update: SiteUpdate,
): Omit<Place, 'origin'> | null {
  if (update.version === undefined) {
    if (place.origin !== newPlace(actor, update).origin) throw new ApiError('id_taken');
    return null;
  }
  requireVersion(place, update.version);
  const archived = update.archived === undefined ? place.archived : flag(update.archived);
  return { name: update.name, archived, version: place.version + 1 };
}
