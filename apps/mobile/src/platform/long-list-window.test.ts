import fc from 'fast-check';
import { windowOver } from './long-list-window.ts';

const sum = (values) => values.reduce((total, value) => total + value, 0);

test('the window covers what is asked for, keeps the list its height, and grows only at its end', () => {
  const heights = fc.array(fc.integer({ min: 1, max: 900 }), { maxLength: 40 });
  fc.assert(
    fc.property(
      heights,
      fc.nat(50),
      fc.integer({ min: -3000, max: 20_000 }),
      fc.nat(5000),
      (all, groups, top, span) => {
        const known = all.slice(0, groups);
        const { first, end, above, below } = windowOver(all, groups, top, top + span);
        const drawn = sum(known.slice(first, end));
        expect(above + drawn + below).toBe(sum(known));
        expect(above).toBeLessThanOrEqual(Math.max(top, 0));
        expect(above + drawn).toBeGreaterThanOrEqual(Math.min(top + span, sum(known)));
        expect(end > first).toBe(groups > 0);
        expect(end > known.length).toBe(groups > known.length && (sum(known) <= top + span || known.length === 0));
      },
    ),
    { seed: 7 },
  );
});
