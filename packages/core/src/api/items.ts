import * as v from 'valibot';
import { ArticleSchema, ComparisonSchema, HarmCaseSchema, RecallSchema } from '../content/item.ts';
import { LabelsSchema } from '../content/labels.ts';

const RecallReplySchema = v.object({ ...RecallSchema.entries, ...LabelsSchema.entries });

/** The whole record, with the labels that the server derives from it. */
export const ItemReplySchema = v.variant('type', [RecallReplySchema, ComparisonSchema, ArticleSchema, HarmCaseSchema]);
