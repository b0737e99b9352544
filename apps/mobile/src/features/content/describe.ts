import { isTitledByNumber } from '@consumer-safety/core/content/case-text';
import type { ListRow } from '@consumer-safety/core/content/list-row';
import { GUIDES_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import type { Language } from '@consumer-safety/core/values/language';
import { formatDay } from '../../i18n/format.ts';
import { strings } from './strings.ts';

export function dateOf(
  { publishedAt, firstSeenAt, checkedAt }: Pick<ListRow, 'publishedAt' | 'firstSeenAt' | 'checkedAt'>,
  language: Language,
): string {
  if (publishedAt) return formatDay(publishedAt, language);
  if (firstSeenAt) return strings.t('firstSeenOn', { day: formatDay(firstSeenAt, language) });
  return checkedAt ? strings.t('checkedOn', { day: formatDay(checkedAt, language) }) : strings.t('noDate');
}

export function bodyOf({ sourceId, sourceBody }: Pick<ListRow, 'sourceId' | 'sourceBody'>): string {
  return sourceId === GUIDES_SOURCE_ID ? strings.t('ownGuide') : sourceBody;
}

/** What to call an item. A case that is titled only by its number goes by the start of its story. */
export function headlineOf(row: ListRow, language: Language): string {
  if (row.type === 'case' && row.summary && isTitledByNumber(row.title)) return row.summary;
  return row.translations?.[language]?.title ?? row.title;
}

export function dotted(...parts: (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
