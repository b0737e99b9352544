import { join } from 'node:path';
import { buildServiceWorker } from './build-service-worker.mts';
import { precompress } from './precompress.mts';
import { APP_DIR, runExpo } from './run-expo.mts';

const dist = join(APP_DIR, 'dist');

runExpo(['export', '--platform', 'web', '--output-dir', dist], { CI: '1', WEB_BASE_URL: '/app' });
await buildServiceWorker(dist);
// The best Brotli takes most of a warm build's time, which a developer trying a change can spare.
await precompress(dist, { quick: process.argv.includes('--quick') });
