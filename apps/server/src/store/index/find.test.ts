import { matches } from '@consumer-safety/core/search/evaluate';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findIn, liveSegments } from './find.ts';
import { Segment } from './segment.ts';
import { SegmentBuilder } from './segment-builder.ts';

// From tokens that nearly every record has to ones further apart than a posting can step.
const PERIODS = { a: 2, b: 3, c: 17, d: 500, e: 4096, f: 9001, 가나: 7, 가다: 4099 };
const TOKENS = Object.keys(PERIODS);
const RECORDS = 20_000;

const textOf = (number) => TOKENS.filter((token) => number % PERIODS[token] === 0).join(' ');
const fieldsOf = (position) => ({
  lead: textOf(position + 1),
  names: textOf(position),
  details: textOf(position * 3),
  facets: '',
});

test('finds what evaluating each record finds, for any condition and span', () => {
  const builder = new SegmentBuilder();
  const all = Array.from({ length: RECORDS }, (_, index) => ({
    position: RECORDS - index,
    fields: fieldsOf(RECORDS - index),
  }));
  for (const { position, fields } of all) builder.add(position, { fields, words: '', listing: ['', '', '', ''] });
  const segments = liveSegments([new Segment(builder.finish())]);

  const tokens = (minLength) => fc.subarray(TOKENS, { minLength, maxLength: 2 });
  const phrase = fc.oneof(
    fc.record({ tokens: tokens(1) }),
    tokens(1).map((some) => ({ tokens: [...some, ...some] })),
    tokens(0).map((first) => ({ tokens: [...first, '가'], open: true })),
  );
  const { match } = fc.letrec((tie) => {
    const parts = fc.array(tie('match'), { minLength: 1, maxLength: 3 });
    return {
      match: fc.oneof(
        { maxDepth: 2 },
        fc.record({
          phrases: fc.array(phrase, { maxLength: 2 }),
          fields: fc.subarray(['lead', 'names', 'details'], { minLength: 1 }),
        }),
        fc.record({ all: parts }),
        fc.record({ any: parts }),
        fc.record({ match: tie('match'), except: tie('match') }),
      ),
    };
  });
  fc.assert(
    fc.property(match, fc.nat(RECORDS + 1), (wanted, below) => {
      const expected = [];
      for (const { position, fields } of all) {
        if (position < below && matches((field) => fields[field], wanted) && expected.push(position) === 30) break;
      }
      expect(findIn(segments, wanted, { lowest: 0, below }, 30).map(({ position }) => position)).toEqual(expected);
    }),
    { seed: 11, numRuns: 200 },
  );
});
