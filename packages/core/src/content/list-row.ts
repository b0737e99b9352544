import * as v from 'valibot';
import { LANGUAGES } from '../values/language.ts';
import { ComparisonSchema, type ContentItem, HarmCaseSchema, RecallSchema } from './item.ts';
import { type Labels, LabelsSchema } from './labels.ts';
import { shorten } from './shorten.ts';
import { CATEGORIES, CONTENT_TYPES } from './vocabulary.ts';

/** What a list shows of a record of any type. Long texts are cut short. */
export const ListRowSchema = v.object({
  ...v.pick(RecallSchema, ['id', 'sourceId', 'title', 'sourceBody', 'publishedAt', 'firstSeenAt', 'language']).entries,
  type: v.picklist(CONTENT_TYPES),
  category: v.picklist(CATEGORIES),
  ...v.partial(
    v.pick(RecallSchema, [
      'scope',
      'country',
      'productName',
      'maker',
      'modelOrLot',
      'hazard',
      'severity',
      'noticeKind',
      'withdrawn',
    ]),
  ).entries,
  ...v.partial(v.pick(ComparisonSchema, ['productType'])).entries,
  ...v.partial(v.pick(HarmCaseSchema, ['summary', 'outcomeType'])).entries,
  translations: v.optional(v.record(v.picklist(LANGUAGES), v.object({ title: v.string() }))),
  ...LabelsSchema.entries,
});

export type ListRow = v.InferOutput<typeof ListRowSchema>;

const NAME_LENGTH = 200;
const PROSE_LENGTH = 140;

export function toListRow(item: ContentItem & Labels): ListRow {
  const { id, sourceId, type, category, sourceBody, publishedAt, firstSeenAt, language } = item;
  const title = shorten(item.title, NAME_LENGTH);
  const row: ListRow = { id, sourceId, type, title, category, sourceBody, publishedAt, firstSeenAt, language };
  switch (item.type) {
    case 'recall':
      return {
        ...row,
        scope: item.scope,
        country: item.country,
        productName: shorten(item.productName, NAME_LENGTH),
        maker: item.maker && shorten(item.maker, NAME_LENGTH),
        modelOrLot: item.modelOrLot && shorten(item.modelOrLot, PROSE_LENGTH),
        hazard: item.hazard && shorten(item.hazard, PROSE_LENGTH),
        severity: item.severity,
        noticeKind: item.noticeKind,
        withdrawn: item.withdrawn,
        productLabel: item.productLabel,
        hazardLabel: item.hazardLabel,
      };
    case 'comparison':
      return { ...row, productType: item.productType };
    case 'case':
      return { ...row, summary: item.summary && shorten(item.summary, PROSE_LENGTH), outcomeType: item.outcomeType };
    default:
      return {
        ...row,
        translations:
          item.translations &&
          Object.fromEntries(Object.entries(item.translations).map(([code, text]) => [code, { title: text.title }])),
      };
  }
}
