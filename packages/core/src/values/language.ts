export const LANGUAGES = ['ko', 'en'] as const;

/** A language that the app speaks. */
export type Language = (typeof LANGUAGES)[number];

export type Bilingual<T = string> = Record<Language, T>;

export function both(ko: string, en: string): Bilingual {
  return { ko, en };
}
