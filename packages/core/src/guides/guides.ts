import type { Article } from '../content/item.ts';
export const GUIDES: Article[] = [];
