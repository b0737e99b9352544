import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, type BrowserContext, type BrowserContextOptions, chromium, type Page } from 'playwright-core';

const QUIET = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((dir) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(dir, name)));
  const found = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!found) throw new Error('Browser tests need Chromium: put it on PATH, or set CHROMIUM to it.');
  return found;
}

export function launchBrowser(args: string[] = []): Promise<Browser> {
  return chromium.launch({ executablePath: chromiumPath(), args: [...QUIET, '--deny-permission-prompts', ...args] });
}

const PHONE = { locale: 'en-GB', viewport: { width: 390, height: 844 } };

async function pageIn(context: BrowserContext): Promise<Page> {
  context.setDefaultTimeout(30_000);
  // On a machine with only loopback, Chromium counts itself offline whatever it is told.
  await context.addInitScript("Object.defineProperty(navigator, 'onLine', { get: () => !window.pretendOffline })");
  return context.newPage();
}

/** A phone whose storage and caches are kept in a folder, and outlast its browser. */
export async function keptPhone(folder: string, baseURL: string): Promise<Page> {
  return pageIn(
    await chromium.launchPersistentContext(folder, { executablePath: chromiumPath(), args: QUIET, baseURL, ...PHONE }),
  );
}

/** A new phone, with nothing stored. */
export async function newPhone(browser: Browser, baseURL: string, options: BrowserContextOptions = {}): Promise<Page> {
  return pageIn(await browser.newContext({ baseURL, ...PHONE, ...options }));
}

export async function setOffline(page: Page, offline: boolean): Promise<void> {
  await page.context().setOffline(offline);
  await page.evaluate(
    `window.pretendOffline = ${offline}; dispatchEvent(new Event('${offline ? 'offline' : 'online'}'))`,
  );
}

/** Every text that the app keeps in one of its IndexedDB databases, by name. */
export function storedTexts(
  page: Page,
  database = 'consumer-safety',
  store = 'texts',
): Promise<Record<string, string>> {
  return page.evaluate(`(async () => {
    if (!(await indexedDB.databases()).some(({ name }) => name === '${database}')) return {};
    const ask = (request) => new Promise((resolve) => { request.onsuccess = () => resolve(request.result); });
    const db = await ask(indexedDB.open('${database}'));
    const texts = db.transaction('${store}').objectStore('${store}');
    const [keys, values] = await Promise.all([ask(texts.getAllKeys()), ask(texts.getAll())]);
    db.close();
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  })()`);
}

/** Resolves once the app has all that it needs to work offline. */
export async function untilSynced(page: Page): Promise<void> {
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  for (let tries = 0; tries < 600; tries++) {
    const texts = await storedTexts(page);
    if (
      texts['recall-index.json']?.includes('"complete":true') &&
      /"syncedAt":\d/.test(texts['content-cache.json'] ?? '') &&
      texts['bodies.json'] &&
      texts['sources.json']
    )
      return;
    await page.waitForTimeout(200);
  }
  throw new Error('The app did not finish its sync.');
}
