import type { Location } from '../schemas/records';
import { nameKey } from '../text';

export type PlannedLocation = Pick<Location, 'id' | 'parentId' | 'name' | 'level'>;
type KnownLocation = Pick<Location, 'id' | 'parentId' | 'name' | 'archived'>;

/** Takes one path at a time and answers with the nodes that it adds, parents first. */
export type ImportPlanner = (path: readonly string[]) => PlannedLocation[];

// Autocorrect changes dashes and quotes in some rows only, which would split one place in two.
function spellingKey(name: string): string {
  return nameKey(name)
    .normalize('NFKC')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[‘’]/g, "'")
    .replace(/[“”„]/g, '"');
}

/** Unarchived nodes of the same name are reused, whatever their letter case or typography. */
export function createImportPlanner(
  existing: Iterable<KnownLocation>,
  newId: () => string,
): ImportPlanner {
  const placeOf = (parentId: string | null, name: string): string =>
    `${parentId}/${spellingKey(name)}`;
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
