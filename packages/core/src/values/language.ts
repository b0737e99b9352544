import * as v from 'valibot';

export const LANGUAGES = ['ko', 'en'] as const;

/** A language that the app speaks. */
export type Language = (typeof LANGUAGES)[number];

export type Bilingual<T = string> = Record<Language, T>;

export const BilingualSchema = v.object({ ko: v.string(), en: v.string() });

export function both(ko: string, en: string): Bilingual {
  return { ko, en };
}
