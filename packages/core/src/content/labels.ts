import * as v from 'valibot';

export const BilingualSchema = v.object({ ko: v.string(), en: v.string() });

/** Derived from the lexicon and never stored. Each carries both names, so that a list needs no lexicon. */
export const LabelsSchema = v.object({
  productLabel: v.optional(BilingualSchema),
  hazardLabel: v.optional(BilingualSchema),
});

export type Labels = v.InferOutput<typeof LabelsSchema>;
