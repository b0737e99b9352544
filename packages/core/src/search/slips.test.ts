import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Spellings, slipsBetween } from './slips.ts';

test('the nearest spellings are those that comparing with every word gives', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abcdeㄱㅏ'), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(fc.uniqueArray(word, { minLength: 20, maxLength: 60 }), word, fc.nat(2), (known, typed, allowed) => {
      const spellings = new Spellings();
      for (const each of known) spellings.add(each, each);
      const fewest = Math.min(allowed, ...known.map((each) => slipsBetween(typed, each)));
      expect(spellings.nearest(typed, allowed).sort()).toEqual(
        known.filter((each) => slipsBetween(typed, each) === fewest).sort(),
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});
