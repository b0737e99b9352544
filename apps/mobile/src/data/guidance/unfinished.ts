import { QUESTION_IDS } from '@consumer-safety/core/guidance/next-question';
import { SituationSchema } from '@consumer-safety/core/guidance/situation';
import * as v from 'valibot';
import { defineStored, useStored } from '../storage/stored.ts';
import { today } from '../today.ts';

const Question = v.picklist(QUESTION_IDS);

const UnfinishedSchema = v.object({
  on: v.optional(v.string()),
  /** The guide's screens after the first, in the order that they opened. */
  steps: v.optional(v.array(v.object({ question: Question, answers: SituationSchema, asked: v.array(Question) }))),
  /** What was typed on them, which outlasts going back to change an earlier answer. */
  typed: v.optional(SituationSchema),
  deadline: v.optional(SituationSchema),
  gym: v.optional(SituationSchema),
});

export type Unfinished = v.InferOutput<typeof UnfinishedSchema>;

/** What was last typed into the guide and its calculators, so that going back or reloading costs nothing. */
export const unfinished = defineStored<Unfinished>({
  name: 'unfinished.json',
  version: 1,
  schema: UnfinishedSchema,
  empty: {},
});

// Another day's answers are likely about another purchase, and would show its deadline.
const ofToday = (kept: Unfinished): Unfinished => (kept.on === today() ? kept : {});

/** Undefined until it has been read. */
export function useUnfinished(): Unfinished | undefined {
  const kept = useStored(unfinished);
  return kept && ofToday(kept);
}

/** A full disk must not keep anyone from the advice, so this never fails. */
export function keepUnfinished(change: (kept: Unfinished) => Unfinished): void {
  unfinished.update((kept) => ({ ...ofToday(kept), ...change(ofToday(kept)), on: today() })).catch(() => undefined);
}
