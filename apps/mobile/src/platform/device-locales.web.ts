/** expo-localization would also load each locale's number formats, which takes a tenth of a slow phone's launch. */
export function deviceLocales(): (string | null | undefined)[] {
  return navigator.languages.map((tag) => tag.split('-')[0]);
}
