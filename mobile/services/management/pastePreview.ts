import {
  LIMITS,
  buildTree,
  createImportPlanner,
  type Location,
  type PlannedLocation,
} from '@janitorial/domain';
import {
  detectSeparator,
  findHeadingRows,
  findProblems,
  readRows,
  type PastedRow,
  type RowProblem,
  type Separator,
} from '@janitorial/domain/paste';

const NODES_PREVIEWED = 40;
// Room for a full site with empty rows and repeats between.
const MOST_LINES = 3 * LIMITS.locationsPerSite;

export interface Paste {
  separator: Separator;
  rows: PastedRow[];
  /** How many rows at the top look like a title or a header. */
  headingCount: number;
}

export interface PreviewLine extends PlannedLocation {
  isNew: boolean;
}

export type Preview =
  | { verdict: 'too_many' }
  | { verdict: 'bad_rows'; problems: RowProblem[] }
  | { verdict: 'ready'; paths: string[][]; count: number; lines: PreviewLine[] };

/** Null for text that is too large to be worth reading. */
export function readPaste(text: string, chosen: Separator | null): Paste | null {
  if (text.length > LIMITS.importBytes) return null;
  if (text.split(/\r\n?|\n/, MOST_LINES + 1).length > MOST_LINES) return null;
  const separator = chosen ?? detectSeparator(text);
  const rows = readRows(text, separator);
  return { separator, rows, headingCount: findHeadingRows(rows).length };
}

/** The first new nodes, under the existing ones that they go into. */
function outlineOf(added: PlannedLocation[], existing: Location[]): PreviewLine[] {
  const known = new Map(existing.map((location) => [location.id, location]));
  const shown = new Map<string, PlannedLocation>();
  for (const first of added.slice(0, NODES_PREVIEWED)) {
    let node: PlannedLocation | undefined = first;
    for (; node; node = known.get(node.parentId ?? '')) shown.set(node.id, node);
  }
  const { nodes } = buildTree(
    [...shown.values()].map((node) => ({ ...node, siteId: '', archived: false, version: 0 })),
  );
  return nodes.map(({ location }) => ({ ...location, isNew: !known.has(location.id) }));
}

export function previewOf(rows: PastedRow[], existing: Location[]): Preview {
  let lastId = 0;
  const plan = createImportPlanner(existing, () => String(++lastId));
  const added: PlannedLocation[] = [];
  const paths: string[][] = [];
  for (const { cells } of rows) {
    const nodes = plan(cells.slice(0, LIMITS.locationLevels));
    if (nodes.length > 0) paths.push(cells);
    added.push(...nodes);
    if (existing.length + added.length > LIMITS.locationsPerSite) return { verdict: 'too_many' };
  }
  const problems = findProblems(rows);
  if (problems.length > 0) return { verdict: 'bad_rows', problems };
  return { verdict: 'ready', paths, count: added.length, lines: outlineOf(added, existing) };
}
