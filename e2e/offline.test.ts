import { expect, test } from 'vitest';
import { start, tempDir } from '../apps/server/src/testing/processes.ts';
import { setOffline, storedTexts, untilSynced } from './harness/browser.ts';
import { enter, press, rows, see, seen, skipOnboarding } from './harness/person.ts';
import { browserSuite } from './harness/suite.ts';

const suite = browserSuite();

const SCREENS = [
  ['', ['Offline – last updated', '구름아기 조제분유']],
  ['recalls', ['Offline – last updated', '도담 자석블록']],
  ['search?q=stroller', ['Only saved items were searched', 'Pipwick jogging']],
  ['search?q=zxqvbnm', ['only saved items were searched']],
  ['items/sample-overseas-2', ['Offline – last updated', 'catch fire']],
  ['items/unsaved', ['Could not load this']],
  ['comparisons', ['가습기 3종 비교']],
  ['safety', ['Button batteries']],
  ['prevention', ['7 days to withdraw']],
  ['cases', ['헬스장 중도 해지']],
  ['check?code=CB999R001-0001', ['has a recall', 'Could not check']],
  ['sources', ['Offline – last updated', 'Practice sample']],
  ['bookmarks', ['No bookmarks yet']],
  ['requests', ['No requests yet']],
  ['redress/form', ['Submit']],
  ['products', ['Save what you own']],
  ['settings', ['Text size']],
];

test.each([
  ['stopped', 'SIGKILL'],
  ['hanging', 'SIGSTOP'],
])('with the server %s, every screen opens and shows what is saved or a clear state', async (_, signal) => {
  const server = await start(['serve', '--demo', '--data', tempDir()]);
  const page = await suite.phone(server.url, { viewport: { width: 390, height: 1600 } });
  await skipOnboarding(page);
  await untilSynced(page);
  server.child.kill(signal);
  for (const [path, texts] of SCREENS) {
    await page.goto(`/app/${path}`);
    for (const text of texts) await see(page, text);
  }
});

test('saved items say when they may be out of date, and a retry brings the real list back', async () => {
  const page = await suite.phone();
  await skipOnboarding(page);
  await untilSynced(page);
  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await setOffline(page, true);
  await press(page, 'Recalls');
  await see(page, 'may be out of date');
  await page.context().setOffline(false);
  await press(page, 'Try again');
  await expect.poll(() => seen(page, 'Offline – last updated').count()).toBe(0);
});

test('a launch shows the last feed before the backend answers, but not after the interests change', async () => {
  const page = await suite.phone(undefined, { serviceWorkers: 'block', viewport: { width: 390, height: 1600 } });
  await page.route(/\/snapshot/, (route) => route.abort());
  await skipOnboarding(page);
  await expect.poll(async () => (await storedTexts(page))['last-feed.json']).toContain('구름아기 조제분유');
  await page.route(/\/search\?/, () => {});
  await page.reload();
  await see(page, '구름아기 조제분유');
  await see(page, 'Offline – last updated');
  expect((await rows(page)).join()).toContain('구름아기 조제분유');

  await press(page, 'Settings', 'tab');
  await press(page, 'Vehicles', 'checkbox');
  await press(page, 'Home', 'tab');
  await see(page, 'For you');
  expect(await seen(page, '구름아기 조제분유').count()).toBe(0);
});

test('clearing the cache touches nothing else, and a bookmark still opens offline', async () => {
  const page = await suite.phone();
  await skipOnboarding(page);
  await untilSynced(page);
  await page.goto('/app/items/sample-overseas-2');
  await press(page, 'Save to bookmarks');
  await page.goto('/app/settings');
  await setOffline(page, true);
  const before = Object.keys(await storedTexts(page));
  await press(page, /Clear cache/);
  await see(page, 'Cache cleared');
  const after = await storedTexts(page);
  expect(before.filter((name) => !(name in after))).toEqual(['content-cache.json', 'last-feed.json', 'sources.json']);
  await page.goto('/app/items/sample-overseas-2');
  await see(page, 'catch fire');
  await page.goto('/app/search');
  await enter(page, 'Search', 'stroller');
  await see(page, 'only saved items were searched');
});
