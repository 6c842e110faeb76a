import { TRANSLATIONS } from './index';

type Texts = Record<string, Record<string, string>>;

const PLURAL_ENDING = /_(zero|one|two|few|many|other)$/;
// Spanish has a form for whole millions, which no count in the app reaches.
const SAMPLE_COUNTS = Array.from({ length: 201 }, (_, count) => count);

function flatten(texts: Texts): Map<string, string> {
  return new Map(
    Object.entries(texts).flatMap(([section, entries]) =>
      Object.entries(entries).map(([key, text]) => [`${section}.${key}`, text] as const),
    ),
  );
}

function placeholdersOf(text: string): string {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');
}

/** What one language lacks, compared with English. */
export function gapsOf(language: string, texts: Texts, english: Texts): string[] {
  const rules = new Intl.PluralRules(language);
  const forms = new Set(['other', ...SAMPLE_COUNTS.map((count) => rules.select(count))]);
  const translated = flatten(texts);
  const gaps = new Set<string>();

  for (const [englishKey, original] of flatten(english)) {
    const keys = PLURAL_ENDING.test(englishKey)
      ? [...forms].map((form) => englishKey.replace(PLURAL_ENDING, `_${form}`))
      : [englishKey];
    for (const key of keys) {
      const text = translated.get(key);
      if (!text?.trim()) gaps.add(`${language}: ${key} is missing`);
      else if (placeholdersOf(text) !== placeholdersOf(original))
        gaps.add(`${language}: ${key} needs the placeholders "${placeholdersOf(original)}"`);
    }
  }
  return [...gaps];
}

/** One line for each text that is absent or empty, or whose placeholders differ from English. */
export function missingTranslations(): string[] {
  return Object.entries(TRANSLATIONS).flatMap(([language, texts]) =>
    gapsOf(language, texts, TRANSLATIONS.en),
  );
}
