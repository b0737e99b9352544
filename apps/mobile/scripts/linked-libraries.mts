import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { APP_DIR } from './run-expo.mts';

type Platform = 'android' | 'ios';

const AUTOLINKING = createRequire(import.meta.url).resolve('expo/bin/autolinking');

/** The folder of each package whose native code a build links, as the build itself finds them. */
function linkedFolders(platform: Platform): string[] {
  const ask = (command: string): string =>
    execFileSync(process.execPath, [AUTOLINKING, command, '--json', '--platform', platform], {
      cwd: APP_DIR,
      encoding: 'utf8',
    });
  const expoModules = Object.values<{ path: string }>(JSON.parse(ask('search')));
  const others = Object.values<{ root: string }>(JSON.parse(ask('react-native-config')).dependencies);
  return [...expoModules.map(({ path }) => path), ...others.map(({ root }) => root)];
}

/** Returns a function that gives the texts of the linked packages' files whose paths fit a pattern. */
export function linkedFiles(platform: Platform): (pattern: RegExp) => string[] {
  const paths = linkedFolders(platform).flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => !name.includes('node_modules'))
      .map((name) => join(folder, name)),
  );
  return (pattern) => paths.filter((path) => pattern.test(path)).map((path) => readFileSync(path, 'utf8'));
}
