import fc from 'fast-check';
import { expect, it } from 'vitest';
import { caseActionSchema, emailSchema, nameSchema, newCaseSchema } from './schemas/requests';
import { cleanText, textLength } from './text';

const id = '7b1f0c52-3f0e-4a55-9d53-0d3c7a1e9b10';
const { title, description } = newCaseSchema.shape;
const accepts = (schema: { safeParse(value: unknown): { success: boolean } }, value: unknown) =>
  schema.safeParse(value).success;

it.each([
  ['title', title, 3, 80],
  ['name', nameSchema, 1, 120],
] as const)('counts a %s in code points, after trimming and composing', (_, schema, min, max) => {
  for (const letter of ['a', '🚽', 'e\u0301']) {
    const verdicts = [min - 1, min, max, max + 1].map((length) =>
      accepts(schema, ` ${letter.repeat(length)}\n`),
    );
    expect(verdicts).toEqual([false, true, true, false]);
  }
});

it('takes a description of up to 1,000 code points, or none', () => {
  const values = [undefined, null, '', '🚽'.repeat(1000), 'a'.repeat(1001)];
  expect(values.map((value) => accepts(description, value))).toEqual([
    true,
    true,
    true,
    true,
    false,
  ]);
});

it.each([
  ['completed', 3],
  ['held', 1],
  ['commented', 1],
])('needs %s text of %i to 2,000 code points', (type, min) => {
  const verdicts = [min - 1, min, 2000, 2001].map((length) =>
    accepts(caseActionSchema, { id, type, version: 1, text: ` ${'🔧'.repeat(length)} ` }),
  );
  expect(verdicts).toEqual([false, true, true, false]);
});

it.each([
  ['2026-03-03', 1, true],
  ['2020-01-01', 1440, true],
  ['2026-02-30', 30, false],
  ['2026-03-03T00:00:00Z', 30, false],
  ['2026-03-03', 0, false],
  ['2026-03-03', 1441, false],
])('judges a plan for %s of %i minutes', (plannedDate, estimatedMinutes, expected) => {
  const plan = { id, type: 'planned', version: 1, plannedDate, estimatedMinutes };
  expect(accepts(caseActionSchema, plan)).toBe(expected);
});

it('refuses a NUL, and mends half a surrogate pair', () => {
  expect(accepts(title, 'Tap\0 leaks')).toBe(false);
  expect(title.parse('Tap \uD83D')).toBe('Tap \uFFFD');
});

it('reads an e-mail address without its letter case or spaces', () => {
  expect(emailSchema.parse(' Anna@Example.org ')).toBe('anna@example.org');
});

it('cleans once and for all, so the form and the server count alike', () => {
  const anyText = fc.string({ unit: 'binary', maxLength: 100 });
  const agreement = fc.property(anyText, (text) => {
    expect(cleanText(cleanText(text))).toBe(cleanText(text));
    const length = textLength(text);
    expect(accepts(title, text)).toBe(length >= 3 && length <= 80 && !text.includes('\0'));
  });
  fc.assert(agreement, { seed: 1, numRuns: 500 });
});
