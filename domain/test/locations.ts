import { createImportPlanner, type Location } from '../src';
import { detectSeparator, findHeadingRows, findProblems, readRows } from '../src/locations/paste';

/** The nodes that importing these paths into an empty site makes. */
export function locationsOf(paths: string[][]): Location[] {
  let count = 0;
  const plan = createImportPlanner([], () => String(++count));
  return paths
    .flatMap(plan)
    .map((node) => ({ ...node, siteId: 'site', archived: false, version: 1 }));
}

/** Reads a paste as "Add many" does when the user overrides nothing. */
export function readPaste(text: string) {
  const all = readRows(text, detectSeparator(text));
  const headings = findHeadingRows(all);
  const rows = all.filter(({ number }) => !headings.includes(number));
  return { paths: rows.map(({ cells }) => cells), problems: findProblems(rows) };
}
