import { getLocales } from 'expo-localization';

import { FALLBACK_LANGUAGE, isLanguage, type Language } from './languages';

/** Returns the first of the device's preferred languages that the app supports. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isLanguage) ?? FALLBACK_LANGUAGE;
}
