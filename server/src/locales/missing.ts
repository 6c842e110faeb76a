import { LANGUAGES } from '@janitorial/domain';

function pathsOfTexts(node: unknown, path: string): string[] {
  if (!node) return [];
  if (typeof node !== 'object') return [path];
  return Object.entries(node).flatMap(([key, child]) => pathsOfTexts(child, `${path}.${key}`));
}

/** The texts that English has and another language lacks or leaves empty. */
export function missingTranslations(texts: Record<string, unknown>): string[] {
  return LANGUAGES.flatMap((language) => {
    const present = new Set(pathsOfTexts(texts[language], language));
    return pathsOfTexts(texts.en, language).filter((path) => !present.has(path));
  });
}
