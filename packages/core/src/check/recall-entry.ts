import * as v from 'valibot';
import { type Recall, RecallSchema } from '../content/item.ts';
import { shorten } from '../content/shorten.ts';

/** What the product check knows of a recall, on the phone and on the server alike. */
export const RecallEntrySchema = v.object({
  ...v.pick(RecallSchema, [
    'id',
    'sourceId',
    'title',
    'category',
    'scope',
    'sourceBody',
    'publishedAt',
    'maker',
    'modelOrLot',
    'vehicleYears',
    'hazard',
    'noticeKind',
    'withdrawn',
    'barcodes',
    'possibleBarcodes',
    'certNumbers',
  ]).entries,
  /** The ids of other bodies' notices that tell the same news. A first load of the index leaves it out. */
  sameNews: v.optional(v.array(v.string())),
});

export type RecallEntry = v.InferOutput<typeof RecallEntrySchema>;

// News is matched against what people own, so it keeps more of a name than the index, which has a size to keep to.
const TITLE_LENGTH = { index: 50, news: 200 };
const MAKER_LENGTH = { index: 32, news: 80 };
const HAZARD_LENGTH = 40;
const UNINDEXED_MODELS_LENGTH = 400;

/** The phone keeps every recall that has a code, and every domestic one. */
export function belongsInIndex(recall: RecallEntry): boolean {
  return recall.scope === 'domestic' || Boolean(recall.barcodes ?? recall.possibleBarcodes ?? recall.certNumbers);
}

/** A recall that the phone keeps has its lots whole, since a person compares theirs with them. */
export function toEntry(recall: Recall, use: keyof typeof TITLE_LENGTH): RecallEntry {
  const { id, sourceId, category, scope, sourceBody, publishedAt, withdrawn, barcodes, possibleBarcodes, certNumbers } =
    recall;
  const kept = belongsInIndex(recall);
  return {
    id,
    sourceId,
    category,
    scope,
    sourceBody,
    publishedAt,
    noticeKind: recall.noticeKind,
    withdrawn,
    hazard: recall.hazard && shorten(recall.hazard, HAZARD_LENGTH),
    maker: recall.maker && shorten(recall.maker, MAKER_LENGTH[use]),
    title: shorten(recall.title, TITLE_LENGTH[use]),
    modelOrLot: recall.modelOrLot && (kept ? recall.modelOrLot : shorten(recall.modelOrLot, UNINDEXED_MODELS_LENGTH)),
    vehicleYears: recall.vehicleYears,
    barcodes,
    possibleBarcodes,
    certNumbers,
  };
}

/** An undated notice comes last. */
export function newestFirst(a: RecallEntry, b: RecallEntry): number {
  const [first, second] = [a.publishedAt ?? '', b.publishedAt ?? ''];
  return Number(first < second) - Number(first > second);
}
