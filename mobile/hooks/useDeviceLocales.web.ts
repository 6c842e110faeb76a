import type { DeviceLocale } from './useDeviceLocales';

// expo-localization also works out each language's number formats, which slows the start.
export function useDeviceLocales(): DeviceLocale[] {
  return navigator.languages.map((tag) => ({
    languageCode: tag.split('-')[0]!.toLowerCase(),
    regionCode: /-([A-Z]{2}|\d{3})\b/i.exec(tag)?.[1] ?? null,
  }));
}
