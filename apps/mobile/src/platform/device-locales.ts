import { getLocales } from 'expo-localization';

/** The language codes that the person has chosen, the preferred one first. */
export function deviceLocales(): (string | null | undefined)[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
