import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));

// Without these the Expo CLI calls home, downloads DevTools and announces itself on the local network.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs the Expo CLI in the app's folder, and ends this process if it fails. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    stdio: 'inherit',
    env: { ...process.env, ...OFFLINE, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
