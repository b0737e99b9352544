import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { start, tempDir } from '../apps/server/src/testing/processes.ts';
import { replayServer } from '../packages/connectors/src/testing/replay.ts';
import { setOffline, untilSynced } from './harness/browser.ts';
import { see, seen } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const FEED = `<rss version="2.0"><channel><title>Notices</title>
  <item><guid>1</guid><title>Voltmoth kettle</title><enclosure url="/1.png" type="image/png"/></item>
  <item><guid>2</guid><title>Voltmoth lamp</title><pubDate>soon</pubDate></item></channel></rss>`;

test("a feed's picture comes through the backend, and a check says when the feed is behind", async () => {
  const photo = await sharp({ create: { width: 90, height: 60, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const publisher = await replayServer(
    ({ url }) => ({ '/rss': { body: FEED }, '/1.png': { body: photo } })[url.pathname],
  );
  const data = tempDir();
  const feed = (id, name) => `${id}: { name: ${name}, url: "${publisher.url}/${id}", format: rss, category: goods }\n`;
  writeFileSync(join(data, 'feeds.yaml'), feed('rss', 'Hanbyeol City') + feed('gone', 'Dodam County'));
  const { url, log } = await start(['serve', '--live', '--threads', '1', '--data', data], { SOURCES: 'rss,gone' });
  await vi.waitUntil(() => /rss done/.test(log()) && /gone failed/.test(log()), { timeout: 60_000 });

  const page = await suite.phone(url);
  const sent = recordRequests(page);
  const picture = page.waitForResponse(/\/items\/rss--1\/image/);
  await page.goto('/app/items/rss--1');
  expect((await picture).status()).toBe(200);
  await page.goto('/app/sources');
  await see(page, 'Kept up to date');
  await see(page, 'Unreadable notices');
  await see(page, 'Its server reported an error.');
  expect(sent.filter((request) => request.startsWith(publisher.url))).toEqual([]);

  const check = '/app/check?code=4009999000019';
  await page.goto(check);
  await see(page, 'No recall found');
  await see(page, 'Dodam County: not searched');
  expect(await seen(page, 'not updated since').count()).toBe(0);
  await untilSynced(page);
  await setOffline(page, true);
  await page.clock.setSystemTime(Date.now() + 5 * 86_400_000);
  await page.goto(check);
  await see(page, 'Hanbyeol City: not updated since');
  await see(page, 'Dodam County: not searched');
});
