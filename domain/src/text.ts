export interface LengthLimit {
  min: number;
  max: number;
}

// With the `u` flag this matches only half of a broken pair, which no database stores as sent.
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;

export function cleanText(text: string): string {
  return text.replace(LONE_SURROGATE, '\uFFFD').normalize('NFC').trim();
}

/** The length that the limits count: code points of the cleaned text. */
export function textLength(text: string): number {
  return Array.from(cleanText(text)).length;
}

/** Two names with one key may not be siblings. */
export function nameKey(name: string): string {
  return name.toLowerCase();
}
