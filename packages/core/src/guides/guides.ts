import type { Article } from '../content/item.ts';
import { GUIDES_SOURCE_ID } from '../content/vocabulary.ts';
import { BUYING_GUIDES } from './buying.ts';
import { CHILD_SAFETY_GUIDES } from './child-safety.ts';
import { CONTRACT_GUIDES } from './contracts.ts';
import type { Guide } from './guide.ts';
import { HOME_SAFETY_GUIDES } from './home-safety.ts';

const CHECKED_AT = '2027-01-06';

function toArticle(type: Article['type'], { slug, category, ko, en }: Guide): Article {
  return {
    id: `guide-${slug}`,
    sourceId: GUIDES_SOURCE_ID,
    type,
    title: ko[0],
    category,
    sourceBody: '소비자 안전 앱',
    // Undated, so that standing advice never pushes a new recall down the feed.
    publishedAt: null,
    checkedAt: CHECKED_AT,
    language: 'ko',
    body: ko[1],
    tags: [],
    translations: { en: { title: en[0], body: en[1] } },
  };
}

/** In order of arrival. Lists show the last first, so the most urgent guides come at the end. */
export const GUIDES: readonly Article[] = [
  ...[...BUYING_GUIDES, ...CONTRACT_GUIDES].map((guide) => toArticle('prevention', guide)).reverse(),
  ...[...CHILD_SAFETY_GUIDES, ...HOME_SAFETY_GUIDES].map((guide) => toArticle('safety', guide)).reverse(),
];
