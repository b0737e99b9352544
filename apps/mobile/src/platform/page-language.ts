import type { Language } from '@consumer-safety/core/values/language';

export function announceLanguage(_language: Language): void {
  // A phone's screen reader takes its language from the system.
}
