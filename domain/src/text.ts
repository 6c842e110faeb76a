import * as z from 'zod';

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

export function textSchema({ min, max }: LengthLimit): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .superRefine((text, context) => {
      const length = Array.from(text).length;
      if (text.includes('\0')) {
        context.addIssue({ code: 'custom', message: 'Text may not hold a NUL character' });
      } else if (length < min) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: min, inclusive: true });
      } else if (length > max) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: max, inclusive: true });
      }
    })
    .meta({ minLength: min, maxLength: max });
}
