import * as z from 'zod';
import { cleanText, type LengthLimit } from '../text';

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
