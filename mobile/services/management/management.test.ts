import { buildTree, createLocationSearch } from '@janitorial/domain';
import { describe, expect, it } from 'vitest';
import { wholeTreeOf } from './outline';
import { previewOf, readPaste } from './pastePreview';
import { countReleased } from './people';
import { estimateLoads, sectionsOf } from './plan';

const node = (id, parentId = null, more = {}) => ({
  id,
  parentId,
  siteId: 's',
  name: id,
  level: parentId ? 2 : 1,
  archived: false,
  version: 1,
  ...more,
});

function fetched(locations) {
  const choosable = buildTree(locations);
  return { locations, choosable, search: createLocationSearch(choosable) };
}

describe('an edited tree', () => {
  it('shows a saved node, until a later version of it is fetched', () => {
    const saved = [node('a', null, { name: 'Mine', version: 2 }), node('b', 'a')];
    const namesWith = (a) => wholeTreeOf(fetched([a]), saved).nodes.map((n) => n.location.name);
    expect(namesWith(node('a'))).toEqual(['Mine', 'b']);
    expect(namesWith(node('a', null, { name: 'Theirs', version: 3 }))).toEqual(['Theirs', 'b']);
  });

  it('finds what is under an archived node, but does not count it', () => {
    const locations = [node('a', null, { archived: true }), node('boiler', 'a'), node('c')];
    const tree = wholeTreeOf(fetched(locations), []);
    expect(tree.choosableCount).toBe(1);
    expect(tree.search('boiler', 5)).toHaveLength(1);
  });
});

describe('a paste', () => {
  it('sends only the rows that add something', () => {
    const { rows } = readPaste('A,b\nA,c\na,C', null);
    expect(previewOf(rows, [node('a'), node('b', 'a')])).toMatchObject({
      paths: [['A', 'c']],
      count: 1,
      lines: [
        { name: 'a', isNew: false },
        { name: 'c', isNew: true },
      ],
    });
  });

  it('of endless empty lines is refused unread', () => {
    expect(readPaste('\n'.repeat(1_000_000), null)).toBeNull();
  });
});

it.each([
  [{}, 0],
  [{ siteIds: ['north'] }, 3],
  [{ role: 'admin', siteIds: [] }, 0],
  [{ role: 'reporter' }, 5],
  [{ active: false }, 5],
])('the change %j releases %i cases', (change, count) => {
  const janitor = { role: 'janitor', active: true, siteIds: ['north', 'south'] };
  const loads = [
    { siteId: 'north', cases: 2 },
    { siteId: 'south', cases: 3 },
  ];
  expect(countReleased(loads, { ...janitor, ...change })).toBe(count);
});

describe('a plan', () => {
  const day = '2031-03-05';
  const planned = { assigneeId: 'j', plannedDate: day, estimatedMinutes: 10, priority: 'normal' };

  it('puts urgent cases first within a day, then the oldest', () => {
    const views = [
      { id: 'new', createdAt: '3' },
      { id: 'old', createdAt: '1' },
      { id: 'urgent', createdAt: '2', priority: 'urgent' },
    ].map((fields) => ({ summary: { ...planned, ...fields } }));
    const [today] = sectionsOf(views, day);
    expect(today.views.map(({ summary }) => summary.id)).toEqual(['urgent', 'old', 'new']);
  });

  it("counts that day's cases offline, cancelled ones aside", () => {
    const cases = [{ status: 'done' }, {}, { status: 'cancelled' }, { plannedDate: '2031-03-06' }];
    const all = cases.map((fields) => ({ ...planned, ...fields }));
    expect(estimateLoads(all, day)).toEqual([{ assigneeId: 'j', cases: 2, minutes: 20 }]);
  });
});
