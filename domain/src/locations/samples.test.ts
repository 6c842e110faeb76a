// Real buildings. The files are not in the repository: SAMPLE_DATA names their folder.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { locationsOf, readPaste } from '../../test/locations';
import { createLocationSearch } from './search';
import { buildTree, pathOf } from './tree';

const folder = process.env.SAMPLE_DATA;

const FORMS: Record<string, (rows: string[][]) => string> = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';', newline: '\n' }),
  tabs: (rows) => rows.map((cells) => cells.join('\t')).join('\n'),
  '› paths': (rows) => rows.map((cells) => cells.filter(Boolean).join(' › ')).join('\n'),
  CRLF: (rows) => Papa.unparse(rows, { newline: '\r\n' }),
  'a title row': (rows) => Papa.unparse([['All rooms, by floor'], ...rows]),
  'empty rows': (rows) => Papa.unparse(rows.flatMap((cells) => [cells, ['', '', '', ''], ['']])),
  'no header': (rows) => Papa.unparse(rows.slice(1)),
};

describe.skipIf(!folder).each([
  ['medical-dental-clinic', 298],
  ['soda-hall', 253],
  ['tum-buildings', 585],
])('%s', (name, nodeCount) => {
  const text = () => readFileSync(`${folder}/trees/${name}.csv`, 'utf8');

  it(`has ${nodeCount} nodes`, () => {
    const { paths, problems } = readPaste(text());
    expect(problems).toEqual([]);
    expect(locationsOf(paths)).toHaveLength(nodeCount);
  });

  it.each(Object.keys(FORMS))('is the same with %s', (form) => {
    const rows = Papa.parse<string[]>(text().trim(), { delimiter: ',' }).data;
    expect(readPaste(FORMS[form]!(rows))).toEqual(readPaste(text()));
  });

  it('has every node on the first screen of a search for its last two names', () => {
    const tree = buildTree(locationsOf(readPaste(text()).paths));
    const search = createLocationSearch(tree);
    const missed = tree.nodes
      .filter((node) => !search(pathOf(node).slice(-2).reverse().join(' '), 8).includes(node))
      .map(pathOf);
    expect(missed).toEqual([]);
  });
});
