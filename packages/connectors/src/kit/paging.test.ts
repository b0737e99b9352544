import { addDays } from '@consumer-safety/core/values/day';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayWindows } from './day-windows.ts';
import { allRows } from './live.ts';
import { numberedPages } from './numbered-pages.ts';

const DAY_MS = 86_400_000;
const START = '2030-01-01';

/** Between runs some days pass and some rows arrive, and each run may die after some pages. The last one ends. */
const history = fc.array(fc.record({ days: fc.nat(50), added: fc.nat(12), diesAfter: fc.option(fc.nat(6)) }), {
  maxLength: 8,
});

async function idsAfter(steps, pagesOf) {
  const seen = new Set();
  let checkpoint: unknown;
  let day = 0;
  for (const step of [...steps, { days: 0, added: 0, diesAfter: null }]) {
    day += step.days;
    let stored = 0;
    for await (const page of pagesOf(step, checkpoint, day)) {
      if (stored++ === step.diesAfter) break;
      for (const { item } of page.rows) seen.add(item.id);
      if (page.checkpoint) checkpoint = JSON.parse(JSON.stringify(page.checkpoint));
    }
  }
  return seen;
}

test('numbered pages miss no row, however runs die and the list grows', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(40), history, async (size, steps) => {
      const rows = [];
      const add = (count) => Array.from({ length: count }, () => rows.unshift({ item: { id: `r${rows.length}` } }));
      add(size);
      const fetch = async (page) => ({ rows: rows.slice(page * 5 - 5, page * 5), last: page * 5 >= rows.length });
      const seen = await idsAfter(steps, ({ added }, checkpoint, day) => {
        add(added);
        return numberedPages({ fetch, walkEveryDays: 1000 }, checkpoint, day * DAY_MS);
      });
      expect(seen.size).toBe(rows.length);
    }),
    { seed: 7, numRuns: 300 },
  ));

test('day windows miss no row, however runs die and rows arrive late', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(360)), history, async (ages, steps) => {
      const rows = [];
      const add = (day) => rows.push({ item: { id: `r${rows.length}`, publishedAt: addDays(START, day) } });
      for (const age of ages) add(-age);
      const list = {
        windowDays: 40,
        overlapDays: 12,
        earliest: '2029-01-01',
        rewalkDays: 1,
        async *fetch({ from, before }) {
          yield { rows: rows.filter(({ item }) => item.publishedAt >= from && item.publishedAt < before) };
        },
      };
      const seen = await idsAfter(steps, ({ added, days }, checkpoint, day) => {
        for (let late = 0; late < added; late++) add(day - days - late);
        return dayWindows(list, { checkpoint, env: {}, now: () => Date.parse(START) + day * DAY_MS });
      });
      expect(seen.size).toBe(rows.length);
    }),
    { seed: 7, numRuns: 200 },
  ));

test('day windows go back HISTORY_YEARS, and further once that is raised', async () => {
  let checkpoint: unknown;
  const oldestAsked = async (HISTORY_YEARS) => {
    let oldest = '';
    async function* fetch({ from }) {
      oldest = from;
      yield { rows: [] };
    }
    const list = { windowDays: 400, overlapDays: 1, earliest: '2025-06-01', fetch };
    for await (const page of dayWindows(list, { checkpoint, env: { HISTORY_YEARS }, now: () => Date.parse(START) })) {
      checkpoint = page.checkpoint ?? checkpoint;
    }
    return oldest;
  };
  expect([await oldestAsked('2'), await oldestAsked('2'), await oldestAsked('9')]).toEqual([
    '2028-01-01',
    '2029-12-31',
    '2025-06-01',
  ]);
});

test('a row that leaves the first page does not send a run through the whole list', async () => {
  const rows = Array.from({ length: 500 }, (_, index) => ({ item: { id: `r${index}` } }));
  const fetch = async (page) => ({ rows: rows.slice(page * 5 - 5, page * 5), last: page * 5 >= rows.length });
  const pagesAfter = (checkpoint) => allRows(numberedPages({ fetch, walkEveryDays: 7 }, checkpoint, 0));
  const { checkpoint } = (await pagesAfter(undefined)).at(-1);
  rows.splice(2, 1);
  expect(await pagesAfter(checkpoint)).toHaveLength(1);
});
