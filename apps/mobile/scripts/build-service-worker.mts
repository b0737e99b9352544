import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { build } from 'esbuild';
import { APP_DIR } from './run-expo.mts';

export async function buildServiceWorker(dist: string): Promise<void> {
  const names = (await readdir(dist, { recursive: true }))
    .filter((name) => /\.(js|wasm|png|svg|ttf|webmanifest)$/.test(name))
    .sort();
  const hash = createHash('sha256');
  for (const name of [...names, 'index.html']) hash.update(name).update(await readFile(join(dist, name)));
  await build({
    entryPoints: [join(APP_DIR, 'service-worker/service-worker.ts')],
    outfile: join(dist, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      BUILD: JSON.stringify({
        id: hash.digest('hex').slice(0, 16),
        files: names.map((name) => encodeURI(`/app/${name.replaceAll(sep, '/')}`)),
      }),
    },
  });
}
