import fc from 'fast-check';
import { expect, it } from 'vitest';
import { locationsOf } from '../../test/locations';
import { joinPath, splitPath } from './names';
import { createLocationSearch } from './search';
import { buildTree, pathOf } from './tree';

const tree = buildTree(
  locationsOf(
    [
      'Building A › Floor 1 › Room 101',
      'Building A › Floor 1 › Room 1010',
      'Building A › Floor 2 › Room 204',
      'Building B › Floor 1 › Room 101',
      'Building B › Floor 2 › Room 204',
      'Soda Hall › R1790',
      'Soda Hall › R179',
      'Clinic › 1A01 Reception',
      'Clinic › X-Ray/Lab',
      'Südgelände › Hörsaal Straße',
      'Skolan › Kök',
      '本館 › 職員室',
    ].map(splitPath),
  ),
);
const search = createLocationSearch(tree);
const find = (query: string, limit = 50) =>
  search(query, limit).map((node) => joinPath(pathOf(node)));

it.each([
  ['b 204', 'Building B › Floor 2 › Room 204'],
  ['204 B', 'Building B › Floor 2 › Room 204'],
  ['Building B › Floor 2 › Room 204', 'Building B › Floor 2 › Room 204'],
  ['room204', 'Building A › Floor 2 › Room 204'],
  ['179', 'Soda Hall › R179'],
  ['1a01', 'Clinic › 1A01 Reception'],
  ['x ray', 'Clinic › X-Ray/Lab'],
  ['xray', 'Clinic › X-Ray/Lab'],
  ['horsaal strasse', 'Südgelände › Hörsaal Straße'],
  ['KO\u0308K', 'Skolan › Kök'],
  ['職員', '本館 › 職員室'],
  ['２０４ Ｂ', 'Building B › Floor 2 › Room 204'],
  ['soda', 'Soda Hall'],
])('puts the best match for "%s" first', (query, expected) => {
  expect(find(query)[0]).toBe(expected);
});

it('tells two rooms named 101 apart, ahead of a longer number', () => {
  expect(find('101')).toEqual([
    'Building A › Floor 1 › Room 101',
    'Building B › Floor 1 › Room 101',
    'Building A › Floor 1 › Room 1010',
  ]);
});

it.each(['', '  ', '›', 'soda 204', '.*', 'attic'])('finds nothing for "%s"', (query) => {
  expect(find(query)).toEqual([]);
});

it('keeps the best matches when it stops at the limit', () => {
  expect(find('b 204', 1)).toEqual(['Building B › Floor 2 › Room 204']);
});

it('finds every node by the words of its path in any order, whatever was typed before', () => {
  const shuffledPath = fc.constantFrom(...tree.nodes).chain((node) => {
    const words = pathOf(node).join(' ').split(' ');
    return fc.tuple(fc.constant(node), fc.shuffledSubarray(words, { minLength: words.length }));
  });
  const found = fc.property(shuffledPath, fc.string(), ([node, words], before) => {
    search(before, 5);
    expect(search(words.join(' '), 50)).toContain(node);
  });
  fc.assert(found, { seed: 1 });
});
