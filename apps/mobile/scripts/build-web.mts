import { join } from 'node:path';
import { buildServiceWorker } from './build-service-worker.mts';
import { precompress } from './precompress.mts';
import { APP_DIR, runExpo } from './run-expo.mts';

const dist = join(APP_DIR, 'dist');

// With live bindings every export is a getter and no default import is put off, which makes a launch a tenth slower.
const settings = { CI: '1', WEB_BASE_URL: '/app', EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };

runExpo(['export', '--platform', 'web', '--output-dir', dist], settings);
await buildServiceWorker(dist);
// The best Brotli takes most of a warm build's time, which a developer trying a change can spare.
await precompress(dist, { quick: process.argv.includes('--quick') });
