import * as v from 'valibot';
import { LANGUAGES } from '../values/language.ts';
import { caseExcerpt } from './case-text.ts';
import { ArticleSchema, ComparisonSchema, type ContentItem, HarmCaseSchema, RecallSchema } from './item.ts';
import { type Labels, LabelsSchema } from './labels.ts';
import { pictureVersion } from './picture.ts';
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
  ...v.pick(ArticleSchema, ['checkedAt']).entries,
  ...LabelsSchema.entries,
  /** Present where the record has a picture: the `v` of its address. */
  picture: v.optional(v.string()),
  /** The other bodies that published the same recall. */
  alsoBy: v.optional(v.array(v.string())),
  translations: v.optional(v.record(v.picklist(LANGUAGES), v.object({ title: v.string() }))),
});

export type ListRow = v.InferOutput<typeof ListRowSchema>;

const NAME_LENGTH = 200;
const PROSE_LENGTH = 140;

export function modelsForRow(modelOrLot: string): string {
  return shorten(modelOrLot, PROSE_LENGTH);
}

/** A row's `alsoBy`, given the notices that it stands for besides its own. */
export function otherBodies(item: ContentItem, others: ContentItem[]): string[] | undefined {
  const bodies = others.map(({ sourceBody }) => sourceBody).filter((body) => body !== item.sourceBody);
  return bodies.length > 0 ? [...new Set(bodies)] : undefined;
}

export function toListRow(item: ContentItem, labels: Labels = {}): ListRow {
  const { id, sourceId, type, category, sourceBody, publishedAt, firstSeenAt, language } = item;
  const title = shorten(item.title, NAME_LENGTH);
  const row: ListRow = { id, sourceId, type, title, category, sourceBody, publishedAt, firstSeenAt, language };
  switch (item.type) {
    case 'recall':
      // Assigned, because spreading here is a twentieth of an import's time.
      return Object.assign(row, {
        scope: item.scope,
        country: item.country,
        productName: shorten(item.productName, NAME_LENGTH),
        maker: item.maker && shorten(item.maker, NAME_LENGTH),
        modelOrLot: item.modelOrLot && modelsForRow(item.modelOrLot),
        hazard: item.hazard && shorten(item.hazard, PROSE_LENGTH),
        severity: item.severity,
        noticeKind: item.noticeKind,
        withdrawn: item.withdrawn,
        picture: pictureVersion(item),
        productLabel: labels.productLabel,
        hazardLabel: labels.hazardLabel,
      });
    case 'comparison':
      return { ...row, productType: item.productType };
    case 'case':
      return {
        ...row,
        summary: item.summary && shorten(caseExcerpt(item.summary), PROSE_LENGTH),
        outcomeType: item.outcomeType,
      };
    default:
      return {
        ...row,
        checkedAt: item.checkedAt,
        translations:
          item.translations &&
          Object.fromEntries(Object.entries(item.translations).map(([code, text]) => [code, { title: text.title }])),
      };
  }
}
