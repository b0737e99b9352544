import { loadRedress } from '../data/redress/load-redress.ts';
import { refreshBackend, sync } from '../data/sync.ts';
import { scheduleBackgroundTask } from '../platform/background-task';
import { onConnectionChange } from '../platform/connection.ts';
import { onForegroundChange } from '../platform/foreground.ts';
import { installOfflineShell } from '../platform/offline-shell';

// The first screen has the processor and the connection to itself for this long.
const FIRST_SCREEN_MS = 1000;

/** Resolves to whether all of it succeeded. A failure waits for the next chance: the screens report their own. */
export async function runBackgroundWork(): Promise<boolean> {
  const results = await Promise.allSettled([sync(), loadRedress().then((redress) => redress.sendAndRefresh())]);
  return results.every(({ status }) => status === 'fulfilled');
}

/** Runs the work at launch and whenever the app or its connection comes back. Returns the function that stops that. */
export function startUpkeep(): () => void {
  const runIf = (back: boolean): void => void (back && runBackgroundWork());
  refreshBackend().catch(() => undefined);
  const first = setTimeout(() => {
    runIf(true);
    // Both are extras that a system may refuse.
    void Promise.allSettled([scheduleBackgroundTask(), installOfflineShell()]);
  }, FIRST_SCREEN_MS);
  const stops = [() => clearTimeout(first), onConnectionChange(runIf), onForegroundChange(runIf)];
  return () => {
    for (const stop of stops) stop();
  };
}
