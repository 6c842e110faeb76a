import type { Language } from '@janitorial/domain';

/** Each in its own language, so that its speakers find it whatever the app is set to. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  sv: 'Svenska',
};
