import { afterAll, afterEach, beforeAll } from 'vitest';
import { cleanUp, start, tempDir } from '../../apps/server/src/testing/processes.ts';
import { launchBrowser, newPhone } from './browser.ts';

/** A browser for one test file, and a demo server on the sample. */
export function browserSuite() {
  const suite = {
    phone: (url, options) => newPhone(suite.browser, url ?? suite.demo.url, options),
  };
  beforeAll(async () => {
    suite.data = tempDir();
    [suite.browser, suite.demo] = await Promise.all([
      launchBrowser(),
      start(['serve', '--demo', '--data', suite.data]),
    ]);
  });
  afterEach(() => Promise.all(suite.browser.contexts().map((context) => context.close())));
  afterAll(() => suite.browser.close().finally(cleanUp));
  return suite;
}

/** Everything that the page sends from now on: each request's address and body. */
export function recordRequests(page) {
  const sent = [];
  page
    .context()
    .on('request', (request) =>
      sent.push(`${decodeURIComponent(request.url().replaceAll('+', ' '))} ${request.postData() ?? ''}`),
    );
  return sent;
}
