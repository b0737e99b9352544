import { SOURCES } from '@consumer-safety/connectors/sources/catalogue';
import type { SourceStatus } from '@consumer-safety/core/api/sources';
import { GUIDES_SOURCE_ID, SAMPLE_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import type { SourceTotals } from '../store/content-store.ts';

type Description = Pick<SourceStatus, 'id' | 'publisher' | 'homepage' | 'licence'>;

/** A source that only its records tell of: the sample, or one that a content file names. */
function undeclared(id: string): Description {
  if (id !== SAMPLE_SOURCE_ID)
    return { id, publisher: { ko: id, en: id }, licence: { ko: '알 수 없음', en: 'Not stated' } };
  return {
    id,
    publisher: { ko: '연습용 예시', en: 'Practice sample' },
    licence: { ko: '지어낸 내용이에요', en: 'Invented content' },
  };
}

/** Every known source, loaded or not. The app's own guides are no outside source. */
export function sourceStatuses(totals: SourceTotals[]): SourceStatus[] {
  const others = totals
    .map(({ sourceId }) => sourceId)
    .filter((id) => id !== GUIDES_SOURCE_ID && !SOURCES.some((source) => source.id === id));
  return [...SOURCES, ...others.map(undeclared)].map(({ id, publisher, homepage, licence }) => {
    const { records = 0, newestAt = null, updatedAt = null } = totals.find(({ sourceId }) => sourceId === id) ?? {};
    return { id, records, newestAt, updatedAt, publisher, homepage, licence };
  });
}

/** The sources that a product check searches. */
export function recallSources(totals: SourceTotals[]): SourceStatus[] {
  return sourceStatuses(totals.filter(({ recalls }) => recalls > 0)).filter(({ records }) => records > 0);
}
