import { INTERESTS } from '@consumer-safety/core/content/vocabulary';
import { LANGUAGES } from '@consumer-safety/core/values/language';
import * as v from 'valibot';
import { defineStored, useStored } from './storage/stored.ts';

const PreferencesSchema = v.object({
  interests: v.array(v.picklist(INTERESTS)),
  /** Absent while the app follows the device. */
  language: v.optional(v.picklist(LANGUAGES)),
  /** Multiplies the system's own text size. */
  textScale: v.pipe(v.number(), v.minValue(1), v.maxValue(2)),
  onboarded: v.boolean(),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;

const DEFAULTS: Preferences = { interests: [], textScale: 1, onboarded: false };

export const preferences = defineStored({
  name: 'preferences.json',
  version: 1,
  schema: PreferencesSchema,
  empty: DEFAULTS,
});

export function usePreferences(): Preferences {
  return useStored(preferences) ?? DEFAULTS;
}

export async function savePreferences(changes: Partial<Preferences>): Promise<void> {
  await preferences.update((current) => ({ ...current, ...changes }));
}
