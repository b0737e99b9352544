import { expect, onTestFinished, test, vi } from 'vitest';
import { sharedRead } from './shared-read.ts';

function readsOnCue() {
  const cues = [];
  return { cues, read: sharedRead(() => new Promise((resolve, reject) => cues.push({ resolve, reject }))) };
}

test('callers share one read, and the next caller gets a new one', async () => {
  const { cues, read } = readsOnCue();
  const both = Promise.all([read(), read()]);
  cues[0].resolve(['first']);
  expect(await both).toEqual([['first'], ['first']]);
  const next = read();
  cues[1].resolve(['second']);
  expect([await next, cues.length]).toEqual([['second'], 2]);
});

test('the last result stands in for a read that fails or is slow, if there is one', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { cues, read } = readsOnCue();
  const answered = (answer) => {
    const result = read();
    answer(cues.at(-1));
    return result;
  };
  await expect(answered(({ reject }) => reject(new Error('away')))).rejects.toThrow('away');
  await answered(({ resolve }) => resolve(['first']));
  expect(await answered(({ reject }) => reject(new Error('away')))).toEqual(['first']);
  expect(await answered(() => vi.advanceTimersByTime(1000))).toEqual(['first']);
});
