// Reads rows pasted from a spreadsheet into location paths.
import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { nameSchema } from '../schemas/requests';
import { cleanText } from '../text';
import { foldText } from './names';

/** In order of preference. `path` is › or >, and `none` keeps each row whole. */
export const SEPARATORS = ['tab', 'path', 'semicolon', 'comma', 'none'] as const;
export type Separator = (typeof SEPARATORS)[number];

export interface PastedRow {
  /** Counted from 1, empty rows included, as a spreadsheet shows it. */
  number: number;
  cells: string[];
  hasOpenQuote: boolean;
}

export interface RowProblem {
  row: number;
  cause: 'too_deep' | 'gap' | 'bad_name' | 'open_quote';
}

const DELIMITERS = { tab: '\t', semicolon: ';', comma: ',' } as const;
const DETECTION_SAMPLE = 20_000;

/** How many rows at the top may be a title or a header. */
export const HEADING_ROWS = 5;

const HEADER_CELL = new RegExp(
  '^(?:(?:level|nivel|niva)[ _-]?\\d|' +
    'site|campus|building|floor|level|wing|zone|area|room|space|location|' +
    'edificio|planta|piso|zona|sala|ubicacion|byggnad|hus|vaning|plan|zon|rum|plats)$',
);

function tidyCells(cells: string[]): string[] {
  const tidy = cells.map((cell) => cleanText(cell.replace(/[\s\u200B]+/g, ' ')));
  while (tidy.at(-1) === '') tidy.pop();
  return tidy;
}

function splitRows(
  text: string,
  separator: Separator,
): { rows: string[][]; openQuotes: Set<unknown> } {
  const splitLines = (pattern: RegExp): ReturnType<typeof splitRows> => ({
    rows: text.split('\n').map((line) => line.split(pattern)),
    openQuotes: new Set(),
  });
  if (separator === 'none') return splitLines(/\n/);
  if (separator === 'path') return splitLines(/›|-?>/);

  const delimiter = DELIMITERS[separator];
  // A doubled quote is inside a quoted name, where the space before it must stay.
  const spacedQuote = new RegExp(`(^|${delimiter}) +"(?!")`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(spacedQuote, '$1"'), {
    delimiter,
    newline: '\n',
  });
  // Spreadsheets copy a name such as `"Blue" room` between tabs without escaping it.
  if (errors.length > 0 && separator === 'tab') return splitLines(/\t/);
  return { rows: data, openQuotes: new Set(errors.map(({ row }) => row)) };
}

/** Rows copied from a chat come between code fences. Those count as empty rows. */
function plainLines(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/^```\w*$/gm, '');
}

export function detectSeparator(text: string): Separator {
  const sample = plainLines(text.slice(0, DETECTION_SAMPLE));
  const lines = sample.split('\n').filter((line) => line.trim());
  const isCommon = (mark: RegExp): boolean =>
    lines.filter((line) => mark.test(line)).length * 2 >= Math.max(lines.length, 1);
  // Names hold commas and semicolons, but hardly ever a tab or a ›. One stray mark decides nothing.
  if (isCommon(/›/) && !isCommon(/\S *\t\s*\S/)) return 'path';

  let best: Separator = 'none';
  let bestScore = 0;
  for (const separator of SEPARATORS) {
    const { rows } = splitRows(sample, separator);
    const padded = rows.filter((cells) => cells.length > 1 && cells.some((cell) => cell.trim()));
    const divided = padded.filter((cells) => tidyCells(cells).length > 1);
    if (separator === 'tab' && isCommon(/\t/) && divided.length * 2 > padded.length) {
      return separator;
    }
    const score = divided.length * 2 + padded.length;
    if (score > bestScore) [best, bestScore] = [separator, score];
  }
  return best;
}

/** The rows that are not empty. */
export function readRows(text: string, separator: Separator): PastedRow[] {
  const { rows, openQuotes } = splitRows(plainLines(text), separator);
  return rows
    .map((cells, index) => ({
      number: index + 1,
      cells: tidyCells(cells),
      hasOpenQuote: openQuotes.has(index),
    }))
    .filter(({ cells }) => cells.length > 0);
}

/** The numbers of a header such as "Building, Floor, Room" and of any title rows above it. */
export function findHeadingRows(rows: readonly PastedRow[]): number[] {
  const top = rows.slice(0, HEADING_ROWS);
  const header = top.findIndex(
    ({ cells }) => cells.length > 1 && cells.every((cell) => HEADER_CELL.test(foldText(cell))),
  );
  return top.slice(0, header + 1).map(({ number }) => number);
}

function causeOf({ cells, hasOpenQuote }: PastedRow): RowProblem['cause'] | null {
  if (hasOpenQuote) return 'open_quote';
  if (cells.includes('')) return 'gap';
  if (cells.length > LIMITS.locationLevels) return 'too_deep';
  return cells.every((cell) => nameSchema.safeParse(cell).success) ? null : 'bad_name';
}

export function findProblems(rows: readonly PastedRow[]): RowProblem[] {
  return rows.flatMap((row) => {
    const cause = causeOf(row);
    return cause ? [{ row: row.number, cause }] : [];
  });
}
