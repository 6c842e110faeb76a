import type { Location } from '../records';
import { nameKey } from '../text';

export type PlannedLocation = Pick<Location, 'id' | 'parentId' | 'name' | 'level'>;
type KnownLocation = Pick<Location, 'id' | 'parentId' | 'name' | 'archived'>;

/** Takes one path at a time and answers with the nodes that it adds, parents first. */
export type ImportPlanner = (path: readonly string[]) => PlannedLocation[];

/** Unarchived nodes of the same name are reused, whatever their letter case. */
export function createImportPlanner(
  existing: Iterable<KnownLocation>,
  newId: () => string,
): ImportPlanner {
  const placeOf = (parentId: string | null, name: string): string => `${parentId}/${nameKey(name)}`;
  const idsByPlace = new Map<string, string>();
  for (const { id, parentId, name, archived } of existing) {
    if (!archived) idsByPlace.set(placeOf(parentId, name), id);
  }

  return (path) => {
    const added: PlannedLocation[] = [];
    let parentId: string | null = null;
    path.forEach((name, depth) => {
      const place = placeOf(parentId, name);
      let id = idsByPlace.get(place);
      if (!id) {
        id = newId();
        idsByPlace.set(place, id);
        added.push({ id, parentId, name, level: depth + 1 });
      }
      parentId = id;
    });
    return added;
  };
}
