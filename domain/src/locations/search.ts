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

function kindOf(character: string | undefined): 'gap' | 'digit' | 'letter' {
  if (character === undefined || character === ' ') return 'gap';
  return character >= '0' && character <= '9' ? 'digit' : 'letter';
}

// A change from letters to digits is an edge too, so "179" is a whole word of "R179".
function isEdge(name: string, index: number): boolean {
  return kindOf(name[index - 1]) !== kindOf(name[index]);
}

function matchQuality(name: string, word: string): number {
  let best = 0;
  for (let at = name.indexOf(word); at >= 0; at = name.indexOf(word, at + 1)) {
    if (!isEdge(name, at)) best = Math.max(best, INSIDE);
    else if (isEdge(name, at + word.length)) return WHOLE;
    else best = AT_START;
  }
  return best;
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
  const parents = Int32Array.from(nodes, ({ parent }) => parent?.position ?? -1);
  // Typing changes one word at a time, so the last query's other words are scored already.
  let lastScores = new Map<string, Uint8Array>();

  function scoreWord(word: string): Uint8Array {
    const scores = new Uint8Array(nodes.length);
    for (let position = 0; position < scores.length; position++) {
      const own = matchQuality(names[position]!, word);
      const parent = parents[position]!;
      const inherited = parent < 0 ? 0 : scores[parent]! & ~OWN_NAME_BONUS;
      scores[position] = Math.max(own && own + OWN_NAME_BONUS, inherited);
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
