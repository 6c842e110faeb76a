import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { locationsOf } from '../../test/locations';
import { createImportPlanner } from './importPlan';
import { joinPath, sortNaturally, splitPath } from './names';
import { buildTree, pathOf, type LocationTree } from './tree';

const pathsIn = ({ nodes }: LocationTree) => nodes.map((node) => joinPath(pathOf(node)));
const sorted = (names: string[]) => sortNaturally(names, (name) => name);

describe('a tree', () => {
  const locations = locationsOf(['B › Floor 10', 'B › Floor 2 › Room 1', 'A'].map(splitPath));

  it('lists parents before children and siblings in natural order, however they arrive', () => {
    const expected = ['A', 'B', 'B › Floor 2', 'B › Floor 2 › Room 1', 'B › Floor 10'];
    expect(pathsIn(buildTree(locations))).toEqual(expected);
    expect(pathsIn(buildTree(locations.toReversed()))).toEqual(expected);
  });

  it('hides an archived node with all that is below it, unless asked', () => {
    const some = locations.map((node) => ({ ...node, archived: node.name === 'Floor 2' }));
    expect(pathsIn(buildTree(some))).toEqual(['A', 'B', 'B › Floor 10']);
    expect(buildTree(some, { withArchived: true }).byId.size).toBe(5);
  });
});

describe('natural order', () => {
  it('ignores letter case and accents, and counts inside codes', () => {
    const names = ['1A2', '1A10', '2A1', 'aula', 'École', 'Floor 2', 'floor 10', 'Zone'];
    expect(sorted(names.toReversed())).toEqual(names);
  });

  it('sorts any numbers by value', () => {
    const byValue = fc.property(fc.array(fc.nat()), (numbers) => {
      const rooms = (list: number[]) => list.map((number) => `Room ${number}`);
      expect(sorted(rooms(numbers))).toEqual(rooms(numbers.toSorted((a, b) => a - b)));
    });
    fc.assert(byValue, { seed: 1 });
  });
});

describe('an import', () => {
  it('reuses a node whatever its letter case or typography, but not under another parent', () => {
    const paths = ["St Mary's-Hall › 101", 'ST MARY’S–HALL › １０１', 'Annex › 101'];
    expect(pathsIn(buildTree(locationsOf(paths.map(splitPath))))).toEqual([
      'Annex',
      'Annex › 101',
      "St Mary's-Hall",
      "St Mary's-Hall › 101",
    ]);
  });

  it('makes a new node beside an archived one', () => {
    const archived = { id: 'old', parentId: null, name: 'Annex', archived: true };
    expect(createImportPlanner([archived], () => 'new')(['Annex'])).toEqual([
      { id: 'new', parentId: null, name: 'Annex', level: 1 },
    ]);
  });

  it('adds each prefix of each path once, and nothing the second time', () => {
    const path = fc.array(fc.constantFrom('a', 'b', 'c/d'), { minLength: 1, maxLength: 4 });
    const once = fc.property(fc.array(path), (paths) => {
      const locations = locationsOf(paths);
      const prefixes = paths.flatMap((names) =>
        names.map((_, depth) => joinPath(names.slice(0, depth + 1))),
      );
      expect(pathsIn(buildTree(locations)).sort()).toEqual([...new Set(prefixes)].sort());
      expect(paths.flatMap(createImportPlanner(locations, () => 'new'))).toEqual([]);
    });
    fc.assert(once, { seed: 1 });
  });
});
