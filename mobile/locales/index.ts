import type { Language } from '@janitorial/domain';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';
import { sv } from './sv';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const TRANSLATIONS: Record<Language, typeof en> = { en, es, sv };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React draws text as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
