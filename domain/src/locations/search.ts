import { foldText } from './names';
import type { LocationTree, TreeNode } from './tree';

export type LocationSearch = (query: string, limit: number) => TreeNode[];

// How well a word matches a name. Each step outweighs the bonus for matching the node itself.
const INSIDE = 2;
const AT_START = 4;
const WHOLE = 6;
const OWN_NAME_BONUS = 1;
const MAX_WORDS = 12;

const WORD_BREAKS = /[\s›>/\\,;:.()[\]"'’_–—-]+/g;
const INNER_MARK = /[.'’-]./;

const [SPACE, ZERO, NINE] = [32, 48, 57];

function kindOf(code: number): 'gap' | 'digit' | 'letter' {
  if (code === SPACE) return 'gap';
  return code >= ZERO && code <= NINE ? 'digit' : 'letter';
}

// A change from letters to digits is an edge too, so "179" is a whole word of "R179".
function isEdge(text: string, index: number): boolean {
  return kindOf(text.charCodeAt(index - 1)) !== kindOf(text.charCodeAt(index));
}

function matchQuality(text: string, start: number, end: number): number {
  if (!isEdge(text, start)) return INSIDE;
  return isEdge(text, end) ? WHOLE : AT_START;
}

function wordsOf(text: string): string[] {
  return foldText(text).split(WORD_BREAKS).filter(Boolean);
}

// "X-Ray" and "Mary's" are also typed without their marks.
function searchableForm(name: string): string {
  const marked = INNER_MARK.test(name)
    ? name.split(' ').filter((word) => INNER_MARK.test(word))
    : [];
  const unmarked = marked.map((word) => ` ${word.replace(/[.'’-]/g, '')}`).join('');
  return foldText(name + unmarked).replace(WORD_BREAKS, ' ');
}

/** Finds nodes whose whole path holds every word of a query, best matches first. */
export function createLocationSearch({ nodes }: LocationTree): LocationSearch {
  const names = nodes.map(({ location }) => searchableForm(location.name));
  // One string is scanned about twice as fast as a string for each node.
  const text = ['', ...names, ''].join(' ');
  let length = 0;
  const ends = Int32Array.from(names, (name) => (length += name.length + 1));
  const parents = Int32Array.from(nodes, ({ parent }) => parent?.position ?? -1);
  // Typing changes one word at a time, so the last query's other words are scored already.
  let lastScores = new Map<string, Uint8Array>();

  function scoreWord(word: string): Uint8Array {
    const scores = new Uint8Array(nodes.length);
    let at = text.indexOf(word);
    for (let position = 0; position < scores.length; position++) {
      const parent = parents[position]!;
      let best = parent < 0 ? 0 : scores[parent]! & ~OWN_NAME_BONUS;
      for (; at >= 0 && at < ends[position]!; at = text.indexOf(word, at + 1)) {
        best = Math.max(best, matchQuality(text, at, at + word.length) + OWN_NAME_BONUS);
      }
      scores[position] = best;
    }
    return scores;
  }

  function find(words: string[], limit: number): TreeNode[] {
    lastScores = new Map(
      words.slice(0, MAX_WORDS).map((word) => [word, lastScores.get(word) ?? scoreWord(word)]),
    );
    const columns = [...lastScores.values()];
    const byScore: TreeNode[][] = [];
    for (let position = 0; position < nodes.length; position++) {
      let total = 0;
      for (let column = 0; column < columns.length; column++) {
        total += columns[column]![position] || -Infinity;
      }
      if (total <= 0) continue;
      const equals = (byScore[total] ??= []);
      if (equals.length < limit) equals.push(nodes[position]!);
    }
    return byScore.reverse().flat().slice(0, limit);
  }

  return (query, limit) => {
    const words = wordsOf(query);
    const found = find(words, limit);
    // "room204" is tried as typed first, because codes such as "1A01" must stay whole.
    const pieces = words.flatMap((word) => word.match(/\d+|\D+/g) ?? []);
    return found.length === 0 && pieces.length > words.length ? find(pieces, limit) : found;
  };
}
