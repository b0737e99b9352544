import fc from 'fast-check';
import { expect, test } from 'vitest';
import { endOfRun } from './end-of-run.ts';

test('finds the first run inside the bounds, wherever it lies', () => {
  const units = (minLength, maxLength) =>
    fc.array(fc.integer({ min: 0, max: 2 }), { minLength, maxLength, size: 'max' });
  fc.assert(
    fc.property(units(0, 40), units(1, 5), fc.nat(8), fc.nat(8), (text, run, from, cut) => {
      const to = Math.max(text.length - cut, 0);
      const at = text.join('').slice(0, to).indexOf(run.join(''), from);
      expect(endOfRun(Uint16Array.from(text), from, to, run)).toBe(at < 0 ? -1 : at + run.length);
    }),
    { seed: 9, numRuns: 2000 },
  );
});
