import type { Category } from '../content/vocabulary.ts';

/** Markdown. Bold must not end in a bracket before a particle: write `**리콜**(회수)은`. */
type Version = [title: string, body: string];

export interface Guide {
  slug: string;
  category: Category;
  ko: Version;
  en: Version;
}
