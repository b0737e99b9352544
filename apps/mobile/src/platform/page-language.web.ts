import type { Language } from '@consumer-safety/core/values/language';

/** Screen readers choose their voice by the page's language. */
export function announceLanguage(language: Language): void {
  document.documentElement.lang = language;
}
