import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Location } from '@janitorial/domain';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { LocationRow, SiteRow } from '../db/tables';

/** Rows to handle before other calls get a turn. */
export const SLICE = 1000;

const SHOWN = ['id', 'siteId', 'parentId', 'name', 'level', 'archived', 'version'] as const;

export function toLocation(row: Pick<LocationRow, (typeof SHOWN)[number]>): Location {
  const { id, siteId, parentId, name, level, archived, version } = row;
  return { id, siteId, parentId, name, level, archived: archived === 1, version };
}

export function findLocation(db: Db, id: string): Promise<LocationRow | undefined> {
  return db.selectFrom('locations').selectAll().where('id', '=', id).executeTakeFirst();
}

const selectSlice = prepared((db, args: { siteId: string; from: number; to: number }) =>
  db
    .selectFrom('locations')
    .select(SHOWN)
    .where('siteId', '=', args.siteId)
    .where('position', '>=', args.from)
    .where('position', '<', args.to)
    .orderBy('position'),
);

/** The nodes that the site had when it was read, parents first. */
export async function* treeInSlices(db: Db, site: SiteRow): AsyncGenerator<Location[]> {
  for (let from = 0; from < site.locationCount; from += SLICE) {
    if (from > 0) await nextTurn();
    const to = Math.min(from + SLICE, site.locationCount);
    yield (await selectSlice(db, { siteId: site.id, from, to })).map(toLocation);
  }
}

/** The node and those above it, from the top down. Empty if the site has no such node. */
export const selectLineage = prepared((db, args: { siteId: string; id: string }) =>
  db
    .withRecursive('lineage', (query) =>
      query
        .selectFrom('locations')
        .select(['parentId', 'name', 'level', 'archived'])
        .where('id', '=', args.id)
        .where('siteId', '=', args.siteId)
        .unionAll(
          query
            .selectFrom('lineage')
            .innerJoin('locations as above', 'above.id', 'lineage.parentId')
            .select(['above.parentId', 'above.name', 'above.level', 'above.archived']),
        ),
    )
    .selectFrom('lineage')
    .select(['name', 'archived'])
    .orderBy('level'),
);

export async function hasSiblingOfSameName(db: Db, node: LocationRow): Promise<boolean> {
  const sibling = await db
    .selectFrom('locations')
    .select('id')
    .where('parentId', node.parentId === null ? 'is' : '=', node.parentId)
    .where('nameKey', '=', node.nameKey)
    .where('siteId', '=', node.siteId)
    .where('archived', '=', 0)
    .where('id', '!=', node.id)
    .executeTakeFirst();
  return sibling !== undefined;
}
