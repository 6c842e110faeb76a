import {
  LIMITS,
  nameKey,
  type Location,
  type LocationUpdate,
  type Member,
} from '@janitorial/domain';
import type { Db, Transaction } from '../db/database';
import type { LocationRow, SiteRow } from '../db/tables';
import { ApiError, invalidInput } from '../http/errors';
import type { Saved } from '../http/routes';
import { lockSite, newPlace, placeChanges } from '../sites/places';
import { noteTreeChange, requireVisibleSite } from '../sites/queries';
import { findLocation, hasSiblingOfSameName, toLocation } from './queries';

export function requireRoomFor(site: SiteRow, added: number): void {
  if (site.locationCount + added > LIMITS.locationsPerSite) {
    throw new ApiError('too_many_locations');
  }
}

async function requireFreeName(db: Db, node: LocationRow): Promise<void> {
  if (!node.archived && (await hasSiblingOfSameName(db, node))) throw new ApiError('name_taken');
}

async function levelBelow(db: Db, siteId: string, parentId: string | null): Promise<number> {
  if (parentId === null) return 1;
  const parent = await findLocation(db, parentId);
  if (parent?.siteId !== siteId) throw new ApiError('not_found');
  return parent.level + 1;
}

export async function saveLocation(
  tx: Transaction,
  actor: Member,
  id: string,
  update: LocationUpdate,
): Promise<Saved<Location>> {
  const { db } = tx;
  const { siteId, parentId = null } = update;
  await lockSite(tx, siteId);
  await tx.lock(`location ${id}`);
  const site = await requireVisibleSite(db, actor, siteId);
  const level = await levelBelow(db, siteId, parentId);
  const existing = await findLocation(db, id);

  if (!existing) {
    if (update.version !== undefined) throw new ApiError('not_found');
    if (level > LIMITS.locationLevels) throw new ApiError('too_deep');
    requireRoomFor(site, 1);
    const place = { ...newPlace(actor, update), nameKey: nameKey(update.name) };
    const node = { ...place, id, siteId, parentId, level, position: site.locationCount };
    await requireFreeName(db, node);
    await db.insertInto('locations').values(node).execute();
    await noteTreeChange(db, site, 1);
    return { record: toLocation(node), isNew: true };
  }

  await requireVisibleSite(db, actor, existing.siteId);
  const isElsewhere =
    existing.siteId !== siteId || (update.parentId !== undefined && existing.parentId !== parentId);
  if (isElsewhere && update.version === undefined) throw new ApiError('id_taken');
  if (isElsewhere) {
    const field = existing.siteId === siteId ? 'parentId' : 'siteId';
    throw invalidInput(field, 'A location never changes its parent or site.');
  }
  const changes = placeChanges(existing, actor, update);
  if (!changes) return { record: toLocation(existing), isNew: false };

  const keyed = { ...changes, nameKey: nameKey(changes.name) };
  await requireFreeName(db, { ...existing, ...keyed });
  await db.updateTable('locations').set(keyed).where('id', '=', id).execute();
  await noteTreeChange(db, site, 0);
  return { record: toLocation({ ...existing, ...keyed }), isNew: false };
}
