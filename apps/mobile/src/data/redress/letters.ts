import { type Letter, LetterSchema } from '@consumer-safety/core/letters/letter';
import * as v from 'valibot';
import { defineStored } from '../storage/stored.ts';

/** Newest change first. */
export const letters = defineStored<Letter[]>({
  name: 'letters.json',
  version: 1,
  schema: v.array(LetterSchema),
  empty: [],
});

export async function deleteLetters(which: (letter: Letter) => boolean): Promise<void> {
  await letters.update((all) => all.filter((letter) => !which(letter)));
}
