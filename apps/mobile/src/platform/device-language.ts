import { LANGUAGES, type Language } from '@consumer-safety/core/values/language';
import { deviceLocales } from './device-locales';

/** The first of the device's languages that the app speaks. Someone who lists neither is likelier to read English. */
export function deviceLanguage(): Language {
  const spoken = deviceLocales().flatMap((code) => LANGUAGES.filter((language) => language === code));
  return spoken[0] ?? 'en';
}
