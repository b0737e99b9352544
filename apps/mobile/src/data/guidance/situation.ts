import { type Situation, SituationSchema } from '@consumer-safety/core/guidance/situation';
import { defineStored } from '../storage/stored.ts';

/**
 * The answers that the person last gave, to the guide's questions or on the deadline screen. They stay on the phone. A
 * draft keeps its own copy: read that with `situationOfDraft`, since these may be about another purchase.
 */
export const currentSituation = defineStored<Situation>({
  name: 'situation.json',
  version: 1,
  schema: SituationSchema,
  empty: {},
});
