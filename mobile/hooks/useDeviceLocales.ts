import { useLocales, type Locale } from 'expo-localization';

export type DeviceLocale = Pick<Locale, 'languageCode' | 'regionCode'>;

/** The device's languages, the most wanted first. */
export const useDeviceLocales: () => DeviceLocale[] = useLocales;
