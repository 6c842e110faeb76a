import { LANGUAGES, type Language } from '@janitorial/domain';
import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { useDeviceLocales } from '@/hooks/useDeviceLocales';
import { createTranslator } from '@/locales';
import { createWording, type Wording } from '@/locales/wording';
import { useAccountState } from './AccountContext';

const WordingContext = createContext<Wording | null>(null);

const isSupported = (code: string | null): code is Language =>
  LANGUAGES.some((language) => language === code);

/** The member's language, or before sign-in the device's. */
export function WordingProvider({ children }: { children: ReactNode }): ReactNode {
  const locales = useDeviceLocales();
  const chosen = useAccountState().session?.me.member?.language;
  const language =
    chosen ?? locales.map(({ languageCode }) => languageCode).find(isSupported) ?? 'en';
  // The device's region decides the order of day and month.
  const region = locales.find(({ languageCode }) => languageCode === language)?.regionCode;

  const translator = useMemo(() => createTranslator(language), [language]);
  const wording = useMemo(
    () => createWording(translator.t, language, region),
    [translator, language, region],
  );
  useEffect(() => globalThis.document?.documentElement.setAttribute('lang', language), [language]);

  return <WordingContext value={wording}>{children}</WordingContext>;
}

export function useWording(): Wording {
  const wording = use(WordingContext);
  if (!wording) throw new Error('useWording needs a WordingProvider');
  return wording;
}
