import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { locationsOf, readPaste } from '../../test/locations';
import { findHeadingRows, readRows } from './paste';

const PATHS = [
  ['Building A', 'Floor 1', 'X-Ray/Lab'],
  ['Building A', 'Floor 2'],
  ['Annex', 'Cellar', 'Boiler room', 'Pump 2'],
];
const joined = (mark: string, newline = '\n') => PATHS.map((path) => path.join(mark)).join(newline);

describe('the same rows', () => {
  it.each([
    ['with commas', joined(',')],
    ['with semicolons', joined(';')],
    ['with tabs', joined('\t')],
    ['as › paths', joined(' › ')],
    ['as > paths', joined('>')],
    ['as -> paths', joined(' -> ')],
    ['with CRLF', joined(',', '\r\n')],
    ['with CR', joined('\t', '\r')],
    ['with a byte-order mark', `\uFEFF${joined(',')}`],
    ['with stray spaces', joined(' \u00A0; ', ' \n ').replace('Floor 1', 'Floor  1\u200B')],
    ['with empty rows', `\n${joined(',', '\n\n,,,\n')}\n`],
    ['with empty cells at the end', joined('\t', '\t\t\t\n')],
    ['with a tab after each row', joined(',', '\t\n')],
    ['quoted after a space', `"${joined('", "', '"\n"')}"`],
    ['under a header', `Building;Floor;Room\n${joined(';')}`],
    ['under a Swedish header', `Byggnad\tVåning\tRum\n${joined('\t')}`],
    ['under a title and a header', `Rooms, spring 2026\n\nlevel1;level2\n${joined(';')}`],
    ['between code fences', `\`\`\`csv\n${joined(',')}\n\`\`\``],
  ])('%s', (_, text) => {
    expect(readPaste(text)).toEqual({ paths: PATHS, problems: [] });
  });
});

describe('a name', () => {
  it.each([
    ['A,"Physics, LMU"', 'Physics, LMU'],
    ['A;Physics, LMU, West', 'Physics, LMU, West'],
    ['A\tPhysics, LMU; West', 'Physics, LMU; West'],
    ['A › Physics, LMU; West', 'Physics, LMU; West'],
    ['A\tAges > 5', 'Ages > 5'],
    ['A,"Hall, ""Blue"""', 'Hall, "Blue"'],
    ['A\t"Blue" room', '"Blue" room'],
    ['A,12" pipe', '12" pipe'],
    ['A\t"Two\nlines"', 'Two lines'],
  ])('stays whole in %j', (text, name) => {
    expect(readPaste(text)).toEqual({ paths: [['A', name]], problems: [] });
  });

  it.each(['\t', ' › '])('that holds a stray %j does not change how the rest is read', (mark) => {
    const { paths } = readPaste(`${joined(',')}\nAnnex,Old${mark}wing`);
    expect(paths).toEqual([...PATHS, ['Annex', mark === '\t' ? 'Old wing' : 'Old › wing']]);
  });

  it('is never split on a slash', () => {
    expect(readPaste('Lab/Store\nA/B/C').paths).toEqual([['Lab/Store'], ['A/B/C']]);
  });

  it('keeps its comma when the user says that rows are whole', () => {
    expect(readRows('Physics, LMU', 'none')[0]?.cells).toEqual(['Physics, LMU']);
  });

  it('survives any spreadsheet export', () => {
    const name = fc.stringMatching(/^[a-zé"][a-z0-9,;/"'>-]{0,4}( [a-z0-9,;"]{1,4})?$/);
    const paths = fc.array(fc.array(name, { minLength: 1, maxLength: 4 }), { minLength: 1 });
    const form = fc.constantFrom(['comma', ','], ['semicolon', ';'], ['tab', '\t']);
    const roundTrip = fc.property(paths, form, (rows, [separator, delimiter]) => {
      const text = Papa.unparse(rows, { delimiter });
      expect(readRows(text, separator).map(({ cells }) => cells)).toEqual(rows);
    });
    fc.assert(roundTrip, { seed: 1, numRuns: 500 });
  });
});

describe('a faulty row', () => {
  it.each([
    ['A,B,C,D,E', 'too_deep'],
    ['A,,C', 'gap'],
    [',B', 'gap'],
    [`A,${'x'.repeat(121)}`, 'bad_name'],
    ['A,B\0', 'bad_name'],
    ['A,"B', 'open_quote'],
  ])('is named by its number, empty rows counted (%#)', (row, cause) => {
    expect(readPaste(`Building,Room\nA,B\n\n${row}\nA,C`).problems).toEqual([{ row: 4, cause }]);
  });
});

it('takes no real row for a header', () => {
  expect(findHeadingRows(readRows('Building A,Level 1\nCampus\nHall,Room', 'comma'))).toEqual([]);
});

it('finds nothing in an empty paste', () => {
  expect(readPaste(' \n\t\n')).toEqual({ paths: [], problems: [] });
});

it('reads 50,000 rows', () => {
  const rows = Array.from({ length: 50_000 }, (_, n) => `House ${n % 10},"Room ${n}, east"`);
  const { paths, problems } = readPaste(rows.join('\n'));
  expect(problems).toEqual([]);
  expect(locationsOf(paths)).toHaveLength(50_010);
});
