const PATH_SEPARATOR = ' › ';

export function joinPath(names: readonly string[]): string {
  return names.join(PATH_SEPARATOR);
}

export function splitPath(path: string): string[] {
  return path.split(PATH_SEPARATOR);
}

// Letters that Unicode does not split into a base and an accent.
const PLAIN_SPELLING: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNSPLIT_LETTERS = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');

/** Text without letter case or accents, for searching and ordering. */
export function foldText(text: string): string {
  if (!/[^ -~]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_SPELLING[letter] ?? letter);
}

/** Sorts by name as people count: Room 2 before Room 10. */
export function sortNaturally<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
): Item[] {
  // Keys, because Hermes's collator crosses into native code for every comparison.
  const keyOf = (item: Item): string =>
    foldText(nameOf(item)).replace(/\d+/g, (digits) => digits.padStart(20, '0'));
  return items
    .map((item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
