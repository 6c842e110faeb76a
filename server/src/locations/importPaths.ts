// An import can be megabytes of JSON. Each step works in slices, so that other calls keep answering.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  LIMITS,
  createImportPlanner,
  nameKey,
  type Location,
  type Member,
  type PlannedLocation,
} from '@janitorial/domain';
import { locationImportSchema } from '@janitorial/domain/schemas';
import type { Db, Transaction } from '../db/database';
import { prepared } from '../db/prepared';
import type { LocationRow, SiteRow } from '../db/tables';
import { parseJson } from '../http/bodies';
import { ApiError, inputErrorOf, invalidInput } from '../http/errors';
import { lockSite } from '../sites/places';
import { noteTreeChange, requireVisibleSite } from '../sites/queries';
import { SLICE, treeInSlices } from './queries';
import { requireRoomFor } from './saveLocation';

// Each bracket becomes an object in memory, and megabytes of bare brackets would fill the heap.
const MAX_BRACKETS = 10 * LIMITS.locationsPerSite;

function countOf(character: string, bytes: Buffer): number {
  const byte = character.charCodeAt(0);
  let count = 0;
  for (let at = bytes.indexOf(byte); at >= 0; at = bytes.indexOf(byte, at + 1)) count++;
  return count;
}

export async function readPaths(body: unknown): Promise<string[][]> {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  if (countOf('[', bytes) + countOf('{', bytes) > MAX_BRACKETS) throw new ApiError('too_large');
  const { paths } = (parseJson(bytes) ?? {}) as { paths?: unknown };
  if (!Array.isArray(paths)) throw invalidInput('paths', 'Expected a list of paths.');

  const pathSchema = locationImportSchema.shape.paths.element;
  const checked: string[][] = [];
  for (const path of paths as unknown[]) {
    if (checked.length % SLICE === 0) await nextTurn();
    if (Array.isArray(path) && path.length > LIMITS.locationLevels) throw new ApiError('too_deep');
    const { data, error } = pathSchema.safeParse(path);
    if (error) throw inputErrorOf(error, 'paths');
    checked.push(data);
  }
  return checked;
}

async function planNodes(db: Db, site: SiteRow, paths: string[][]): Promise<PlannedLocation[]> {
  const existing: Location[] = [];
  for await (const slice of treeInSlices(db, site)) existing.push(...slice);
  const plan = createImportPlanner(existing, randomUUID);

  const planned: PlannedLocation[] = [];
  for (const [index, path] of paths.entries()) {
    if (index % SLICE === SLICE - 1) await nextTurn();
    planned.push(...plan(path));
    requireRoomFor(site, planned.length);
  }
  return planned;
}

const insertLocation = prepared((db, row: LocationRow) => db.insertInto('locations').values(row));

/** Resolves to the number of new nodes. */
export async function importPaths(
  tx: Transaction,
  actor: Member,
  siteId: string,
  paths: string[][],
): Promise<number> {
  const { db } = tx;
  await lockSite(tx, siteId);
  const site = await requireVisibleSite(db, actor, siteId);
  const planned = await planNodes(db, site, paths);

  for (const [index, node] of planned.entries()) {
    if (index % SLICE === SLICE - 1) await nextTurn();
    await insertLocation(db, {
      ...node,
      siteId,
      nameKey: nameKey(node.name),
      position: site.locationCount + index,
      archived: 0,
      version: 1,
      origin: null,
    });
  }
  if (planned.length > 0) await noteTreeChange(db, site, planned.length);
  return planned.length;
}
