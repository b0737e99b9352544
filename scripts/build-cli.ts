import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
// Workspace packages do not travel in a tarball, so our own code is inlined and only the root's dependencies stay outside.
await build({
  entryPoints: ['apps/server/src/cli/run.ts', 'apps/server/src/threads/serve-thread.ts'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  charset: 'utf8',
  external: Object.keys(manifest.dependencies),
  logLevel: 'warning',
});
