import { describe, expect, it } from 'vitest';
import { gapsOf, missingTranslations } from './completeness';
import { createTranslator } from './index';

const english = {
  a: { hello: 'Hello {{name}}', days_one: '{{count}} day', days_other: '{{count}} days' },
};

describe('translations', () => {
  it('are complete', () => {
    expect(missingTranslations()).toEqual([]);
  });

  it('have an absent or blank text named', () => {
    expect(gapsOf('sv', { a: { days_one: ' ', days_other: '{{count}} dagar' } }, english)).toEqual([
      'sv: a.hello is missing',
      'sv: a.days_one is missing',
    ]);
  });

  it('have a changed placeholder named', () => {
    expect(gapsOf('sv', { a: { ...english.a, hello: 'Hej {{namn}}' } }, english)).toEqual([
      'sv: a.hello needs the placeholders "{{name}}"',
    ]);
  });

  it("need their own language's plural forms", () => {
    expect(gapsOf('pl', english, english).sort()).toEqual([
      'pl: a.days_few is missing',
      'pl: a.days_many is missing',
    ]);
  });

  it.each([
    ['en', 1, '1 location'],
    ['en', 20_000, '20,000 locations'],
    ['es', 1, '1 ubicación'],
    ['es', 20_000, '20.000 ubicaciones'],
    ['sv', 0, '0 platser'],
    ['sv', 20_000, '20\u00A0000 platser'],
  ] as const)('count in %s: %i', (language, count, text) => {
    expect(createTranslator(language).t('sites.locations', { count })).toBe(text);
  });
});
