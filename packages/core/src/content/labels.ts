import * as v from 'valibot';
import { BilingualSchema } from '../values/language.ts';

/** Derived from the lexicon and never stored. Each carries both names, so that a list needs no lexicon. */
export const LabelsSchema = v.object({
  productLabel: v.optional(BilingualSchema),
  hazardLabel: v.optional(BilingualSchema),
});

export type Labels = v.InferOutput<typeof LabelsSchema>;
