import type { Recall } from '@consumer-safety/core/content/item';
import type { NoticeKind, RecallCategory, Severity } from '@consumer-safety/core/content/vocabulary';
import { contentKey, recordId } from '../../kit/record.ts';
import type { Row } from '../../kit/row.ts';
import { RefusedRow } from '../../kit/source.ts';

export const ID = 'uk-opss';
export const SITE = 'https://www.gov.uk';
export const FORMAT = 'product_safety_alert_report_recall';

const CATEGORIES: Record<string, RecallCategory> = { cosmetics: 'cosmetics', 'motor-vehicles': 'vehicles' };
const SEVERITIES: Record<string, Severity> = { serious: 'high', high: 'high', medium: 'medium', low: 'low' };

/** Most entries are safety reports, which name other measures than a recall. */
function noticeKindOf(facets: Row): NoticeKind {
  const measures = facets.texts('product_measure_type').join();
  if (facets.text('product_alert_type') === 'product-recall' || measures.includes('recall')) return 'recall';
  return /withdraw|\bban\b|remov|reject|destr|seiz|suspen/.test(measures) ? 'sales-ban' : 'warning';
}

/** What the list and a notice's own page both tell. `facets` holds the fields that start with `product_`. */
export function summaryOf(path: string, heading: Row, facets: Row): Recall {
  if (!/^(?:\/[\w-][\w.-]*)+$/.test(path)) throw new RefusedRow('its link is not a path on GOV.UK');
  const title = heading.required('title');
  const [category] = facets.texts('product_category');
  return {
    id: recordId(ID, contentKey(path)),
    sourceId: ID,
    type: 'recall',
    title,
    category: CATEGORIES[category ?? ''] ?? 'goods',
    sourceBody: 'UK OPSS',
    sourceUrl: SITE + path,
    publishedAt: facets.day('product_recall_alert_date'),
    language: 'en',
    body: '',
    tags: category ? [category.replaceAll('-', ' ')] : [],
    scope: 'overseas',
    country: 'GB',
    productName: title.replace(/^Product (?:Recall|Safety Report|Safety Alert):\s*|\s*\([\d\s,&/-]+\)$/gi, '') || title,
    hazard: heading.text('description'),
    severity: SEVERITIES[facets.text('product_risk_level') ?? ''],
    noticeKind: noticeKindOf(facets),
  };
}
