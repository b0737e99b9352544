import { expect, onTestFinished, test, vi } from 'vitest';
import { syncStatesOf } from './sync-states.ts';

test('a database that has gone silent holds up only the first second of checks', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const states = new Map();
  const all = vi
    .fn()
    .mockResolvedValueOnce(states)
    .mockReturnValue(new Promise(() => {}));
  const store = { notes: { all } };
  await syncStatesOf(store);
  await vi.advanceTimersByTimeAsync(0);
  const first = syncStatesOf(store);
  await vi.advanceTimersByTimeAsync(1000);
  expect(await first).toBe(states);
  expect(await syncStatesOf(store)).toBe(states);
  expect(all).toHaveBeenCalledTimes(2);
});
