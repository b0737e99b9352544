import { SituationSchema } from '@consumer-safety/core/guidance/situation';
import { DaySchema } from '@consumer-safety/core/values/day';
import * as v from 'valibot';
import { reminders } from '../../platform/reminders';
import { defineStored } from '../storage/stored.ts';
import { currentSituation } from './situation.ts';
import { unfinished } from './unfinished.ts';

const KeptDeadlineSchema = v.object({ id: v.string(), sendBy: DaySchema, limit: DaySchema, answers: SituationSchema });

export type KeptDeadline = v.InferOutput<typeof KeptDeadlineSchema>;

/** The deadlines that the person asked to be reminded of. */
export const keptDeadlines = defineStored<KeptDeadline[]>({
  name: 'deadlines.json',
  version: 1,
  schema: v.array(KeptDeadlineSchema),
  empty: [],
});

export async function forgetDeadline(id: string): Promise<void> {
  await reminders.cancel(id);
  await keptDeadlines.update((all) => all.filter((kept) => kept.id !== id));
}

export async function forgetGuidance(): Promise<void> {
  for (const { id } of await keptDeadlines.read()) await forgetDeadline(id);
  await currentSituation.clear();
  await unfinished.clear();
}
