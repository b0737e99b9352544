import * as v from 'valibot';
import { DaySchema } from '../values/day.ts';
import { LANGUAGES } from '../values/language.ts';
import { CATEGORIES, NOTICE_KINDS, OUTCOME_TYPES, RECALL_CATEGORIES, SCOPES, SEVERITIES } from './vocabulary.ts';

const MAX_ID_LENGTH = 200;

const Text = v.pipe(v.string(), v.nonEmpty('must not be empty'));
const OptionalText = v.optional(Text);
const OptionalTexts = v.optional(v.array(Text));
const WebAddress = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/, 'must be an http or https address'));

const common = {
  id: v.pipe(Text, v.maxLength(MAX_ID_LENGTH)),
  sourceId: Text,
  title: Text,
  category: v.picklist(CATEGORIES),
  sourceBody: Text,
  sourceUrl: v.optional(WebAddress),
  /** Null where the publisher gives no date. It is never guessed. */
  publishedAt: v.nullable(DaySchema),
  /** The day on which a sync first met an undated record, if that was after the source's first load. */
  firstSeenAt: v.optional(DaySchema),
  /** The ISO 639-1 code of the publisher's text. */
  language: Text,
  /** Markdown in articles; the publisher's plain text in every other type. */
  body: v.string(),
  imageUrl: v.optional(WebAddress),
  tags: v.array(Text),
};

export const RecallSchema = v.object({
  ...common,
  type: v.literal('recall'),
  category: v.picklist(RECALL_CATEGORIES),
  scope: v.picklist(SCOPES),
  productName: Text,
  maker: OptionalText,
  modelOrLot: OptionalText,
  hazard: OptionalText,
  remedy: OptionalText,
  /** The ISO 3166-1 alpha-2 code of the country that issued the notice, or `EU`. */
  country: OptionalText,
  /** When the firm began the recall, where the publisher dates that apart from its notice. */
  startedAt: v.optional(DaySchema),
  /** The first and last year in which the recalled vehicles were built, or their model years, where all are stated. */
  vehicleYears: v.optional(v.tuple([v.number(), v.number()])),
  /** Whole codes, as GTIN-14. */
  barcodes: OptionalTexts,
  /** GTIN-14 readings of incomplete or doubtful codes, which can only ever give a possible match. */
  possibleBarcodes: OptionalTexts,
  /** What the publisher gave as a barcode that is no GTIN, such as a marketplace's own number. */
  otherCodes: OptionalTexts,
  certNumbers: OptionalTexts,
  severity: v.optional(v.picklist(SEVERITIES)),
  /** Absent means a recall. */
  noticeKind: v.optional(v.picklist(NOTICE_KINDS)),
  withdrawn: v.optional(v.boolean()),
  /** The address of another body's notice, where the publisher says that the two made this recall together. */
  jointUrl: v.optional(WebAddress),
  /** The other sources' notices of the same recall. The server adds them to a reply, and never stores them. */
  alsoIn: v.optional(
    v.array(
      v.object({
        id: common.id,
        sourceBody: Text,
        sourceUrl: common.sourceUrl,
        publishedAt: common.publishedAt,
        withdrawn: v.optional(v.boolean()),
      }),
    ),
  ),
});

export const ComparisonSchema = v.object({
  ...common,
  type: v.literal('comparison'),
  productType: Text,
  surveyDate: v.optional(DaySchema),
  criteria: v.array(Text),
  rows: v.array(v.object({ product: Text, scores: v.record(v.string(), v.string()), price: v.optional(v.number()) })),
});

export const ArticleSchema = v.object({
  ...common,
  type: v.picklist(['safety', 'prevention']),
  /** When a standing guide, which has no day of publication, was last compared with its sources. */
  checkedAt: v.optional(DaySchema),
  translations: v.optional(v.record(v.picklist(LANGUAGES), v.object({ title: Text, body: v.string() }))),
});

export const HarmCaseSchema = v.object({
  ...common,
  type: v.literal('case'),
  summary: OptionalText,
  counselling: OptionalText,
  outcomeType: v.picklist(OUTCOME_TYPES),
  outcome: OptionalText,
});

/** A record as it is stored, and as one line of the content format. */
export const ContentItemSchema = v.variant('type', [RecallSchema, ComparisonSchema, ArticleSchema, HarmCaseSchema]);

export type Recall = v.InferOutput<typeof RecallSchema>;
export type Comparison = v.InferOutput<typeof ComparisonSchema>;
export type Article = v.InferOutput<typeof ArticleSchema>;
export type HarmCase = v.InferOutput<typeof HarmCaseSchema>;
export type ContentItem = v.InferOutput<typeof ContentItemSchema>;
