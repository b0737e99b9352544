import type { ContentItem } from '@consumer-safety/core/content/item';
import { toListRow } from '@consumer-safety/core/content/list-row';
import { shorten } from '@consumer-safety/core/content/shorten';
import { SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import type { Language } from '@consumer-safety/core/values/language';
import { apiUrl } from '../../data/api/client.ts';
import { vocabulary } from '../../i18n/vocabulary.ts';
import { bodyOf, dateOf, dotted, headlineOf } from './describe.ts';
import { strings } from './strings.ts';

const PART_LENGTH = 300;

/** Enough for someone without the app to act on. */
export function sharedText(item: ContentItem, language: Language): string {
  const row = toListRow(item);
  const details = item.type === 'recall' ? [item.maker, item.modelOrLot, item.hazard, item.remedy] : [];
  return [
    item.sourceId === SAMPLE_SOURCE_ID && strings.t('practice'),
    `[${vocabulary.t(row.withdrawn ? 'withdrawn' : (row.noticeKind ?? row.type))}] ${headlineOf(row, language)}`,
    ...details.map((text) => text && shorten(text, PART_LENGTH)),
    dotted(bodyOf(row), dateOf(row, language)),
    item.sourceUrl ?? apiUrl(`/app/items/${encodeURIComponent(item.id)}`),
  ]
    .filter(Boolean)
    .join('\n');
}
