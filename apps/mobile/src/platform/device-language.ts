import { LANGUAGES, type Language } from '@consumer-safety/core/values/language';
import { getLocales } from 'expo-localization';

/** The first of the device's languages that the app speaks. Someone who lists neither is likelier to read English. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap((locale) => LANGUAGES.filter((language) => language === locale.languageCode));
  return spoken[0] ?? 'en';
}
