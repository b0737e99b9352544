import * as v from 'valibot';
import { ListRowSchema } from '../content/list-row.ts';
import { CATEGORIES, CONTENT_TYPES, SCOPES } from '../content/vocabulary.ts';
import { DaySchema } from '../values/day.ts';

export const MAX_QUERY_LENGTH = 1000;
export const MAX_PAGE_SIZE = 100;
export const PAGE_SIZE = 20;

export const SearchRequestSchema = v.object({
  q: v.optional(v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH))),
  /** Repeats: any of these. */
  type: v.optional(v.array(v.picklist(CONTENT_TYPES))),
  /** Repeats: any of these. */
  category: v.optional(v.array(v.picklist(CATEGORIES))),
  scope: v.optional(v.picklist(SCOPES)),
  from: v.optional(DaySchema),
  to: v.optional(DaySchema),
  sort: v.optional(v.picklist(['newest', 'relevance'])),
  limit: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_PAGE_SIZE))),
  cursor: v.optional(v.string()),
});

/** How the typed text was read. */
export const QueryReadingSchema = v.object({
  searched: v.string(),
  /** Whether the text as typed found nothing, so that `searched` is a correction of it. */
  corrected: v.boolean(),
  /** Lower-case words to mark in the rows, translations included. */
  highlights: v.array(v.string()),
});

export const SearchReplySchema = v.object({
  items: v.array(ListRowSchema),
  nextCursor: v.nullable(v.string()),
  reading: v.optional(QueryReadingSchema),
});

export type SearchRequest = v.InferOutput<typeof SearchRequestSchema>;
export type QueryReading = v.InferOutput<typeof QueryReadingSchema>;
export type SearchReply = v.InferOutput<typeof SearchReplySchema>;

/** Answers searches: the backend, or the records saved on the phone. */
export interface SearchProvider {
  search(request: SearchRequest): Promise<SearchReply>;
}
