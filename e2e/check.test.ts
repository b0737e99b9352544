import { readFileSync } from 'node:fs';
import { NO_REAL_DATA, shared } from '@consumer-safety/connectors/testing/real-data';
import { PRACTICE_CODES } from '@consumer-safety/core/check/practice-codes';
import { readingsOf } from '@consumer-safety/core/values/barcode';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { importRecords, start, tempDir } from '../apps/server/src/testing/processes.ts';
import { recall } from '../apps/server/src/testing/records.ts';
import { launchBrowser, newPhone, setOffline, storedTexts, untilSynced } from './harness/browser.ts';
import { cameraShowing, ean13Picture } from './harness/fake-camera.ts';
import { enter, field, fillRequest, press, see, seen, skipOnboarding } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const CODE = 'Barcode, certificate number or name';

async function phoneWithCamera(picture, options) {
  const browser = await launchBrowser(await cameraShowing(picture));
  onTestFinished(() => browser.close());
  return newPhone(browser, suite.demo.url, options);
}

test('5 and 6: with the camera denied there is a note, and a typed number that ended yesterday is Expired', async () => {
  const page = await phoneWithCamera(ean13Picture(PRACTICE_CODES.recalledToy));
  await skipOnboarding(page);
  await press(page, 'Certification');
  await see(page, 'Camera permission is off');
  await enter(page, CODE, PRACTICE_CODES.expired);
  await see(page, 'Valid until');
  await see(page, /^Expired$/);
});

test('a scan of a certified and recalled product shows the recall first, and asks no third party', async () => {
  const page = await phoneWithCamera(ean13Picture(PRACTICE_CODES.recalledToy), { permissions: ['camera'] });
  const sent = recordRequests(page);
  await page.goto('/app/check');
  await see(page, 'Valid until');
  const tops = [];
  for (const text of ['has a recall', /^Certified$/, 'Product facts'])
    tops.push((await seen(page, text).first().boundingBox()).y);
  expect(tops).toEqual([...tops].sort((a, b) => a - b));
  expect(sent.filter((line) => !line.startsWith(suite.demo.url))).toEqual([]);
});

test('digits that may be a resident number wait for a yes, and a plate never leaves', async () => {
  const page = await suite.phone();
  await page.goto('/app/search');
  await untilSynced(page);
  const sent = recordRequests(page);
  await enter(page, 'Search', '00가0000');
  await see(page, 'never leaves this device');
  await enter(page, CODE, '8801234567893');
  await see(page, 'No recall found in these sources');
  await see(page, 'Rice snack');
  expect(sent.join() + page.url()).not.toMatch(/0000|880123|%EA%B0%80/);
  await press(page, /check online/);
  await see(page, 'The KC number is needed');
});

test('with no index and no connection, the answer is "could not check"', async () => {
  const page = await suite.phone(undefined, { serviceWorkers: 'block' });
  await page.route(/\/(?:check|recalls\/changes)\?/, (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await page.goto('/app/check?code=036000291452');
  await see(page, 'Could not check for recalls');
});

test('a saved product alerts exactly once when its recall arrives, no request names it, and it moves to a new phone', async () => {
  const data = tempDir();
  await importRecords(data, [recall('other', { scope: 'domestic' })]);
  const { url } = await start(['serve', '--demo', '--data', data]);
  const page = await suite.phone(url, { permissions: ['notifications'] });
  const shown = [];
  await page.context().exposeFunction('noticeShown', (title) => shown.push(title));
  await page
    .context()
    .addInitScript(
      'ServiceWorkerRegistration.prototype.showNotification = (title) => noticeShown(title); Object.defineProperty(Notification, "permission", { get: () => "granted" })',
    );
  const sent = recordRequests(page);
  await skipOnboarding(page);
  await untilSynced(page);
  await press(page, 'My products');
  await press(page, 'Add a product');
  await field(page, 'Brand and product name').fill('Voltmoth 보조배터리');
  await press(page, 'Save');
  await see(page, 'No match in the list on this device');

  for (const hazard of ['Fire', 'Fire and burns']) {
    await importRecords(data, [recall('bank', { productName: 'Voltmoth power bank', hazard })]);
    await page.goto('/');
    await expect.poll(async () => (await storedTexts(page))['products.json']).toContain(`"${hazard}"`);
  }
  await see(page, 'A recall may be of one of your products');
  expect(shown).toHaveLength(1);
  await press(page, 'Start a request');
  expect(await field(page, 'Product or service').inputValue()).toBe('Voltmoth 보조배터리');
  await fillRequest(page, { 'Product or service': 'Moved draft' });
  expect(sent.join() + page.url()).not.toMatch(/voltmoth|보조배터리/i);

  await page.goto('/app/move');
  for (const label of ['Passphrase', 'Passphrase again']) await field(page, label).fill('four tall lanterns');
  const downloading = page.waitForEvent('download');
  await press(page, 'Save the file');
  const file = await (await downloading).path();
  expect(readFileSync(file, 'latin1')).not.toContain('Voltmoth');
  // This one has no code, so the new phone's index lacks it, and the old phone never heard of it.
  await importRecords(data, [recall('between', { productName: 'Voltmoth slim power bank' })]);
  const next = await suite.phone(url);
  await next.goto('/app/move');
  await untilSynced(next);
  await press(next, 'Import', 'radio');
  for (const [passphrase, result] of [
    ['five tall lanterns', 'The passphrase is wrong'],
    ['four tall lanterns', 'Products: 1, bookmarks: 0, requests: 1'],
  ]) {
    await field(next, 'Passphrase').fill(passphrase);
    const choosing = next.waitForEvent('filechooser');
    await press(next, 'Choose the file');
    await (await choosing).setFiles(file);
    await see(next, result);
  }
  await expect.poll(async () => (await storedTexts(next))['products.json']).toContain('slim power bank');
});

test('a barcode typed as the name is matched as a barcode, the sources are named, and typing is not lost to a slip', async () => {
  const page = await suite.phone();
  await page.goto('/app/products');
  await untilSynced(page);
  await press(page, 'Add a product');
  await field(page, 'Barcode or certificate number (optional)').fill('8801234567890');
  await see(page, 'Please check the digits');
  await field(page, 'Barcode or certificate number (optional)').fill('');
  await field(page, 'Brand and product name').fill(PRACTICE_CODES.recalledFormula);
  await press(page, 'Close');
  await press(page, 'Cancel');
  await press(page, 'Save');
  await see(page, 'Affected models, lots and dates');
  await see(page, /up to \d+ \w+ 20\d\d/);
});

test('a product that was saved but never compared is compared at the next launch', async () => {
  const page = await suite.phone();
  await page.goto('/app/products');
  await untilSynced(page);
  const product = { id: 'tin', name: 'Tin', code: PRACTICE_CODES.recalledFormula, matches: [], checked: false };
  await page.evaluate(
    (text) =>
      new Promise((resolve) => {
        indexedDB.open('consumer-safety').onsuccess = ({ target: { result: db } }) => {
          db.transaction('texts', 'readwrite').objectStore('texts').put(text, 'products.json').onsuccess = resolve;
        };
      }).then(() => true),
    JSON.stringify({ version: 1, data: [product] }),
  );
  await skipOnboarding(page);
  await see(page, 'A recall names one of your products');
});

describe.skipIf(NO_REAL_DATA)('on real data', () => {
  test('every judged code gives its outcome with the network off', async () => {
    const page = await suite.phone((await start(['serve', '--data', inject('realStore')])).url, {
      viewport: { width: 390, height: 3000 },
    });
    await page.goto('/app/check');
    await untilSynced(page);
    await setOffline(page, true);
    for (const line of readFileSync(shared('checks/product-codes.jsonl'), 'utf8').trim().split('\n')) {
      const { code, outcome, mentions } = JSON.parse(line);
      await enter(page, CODE, code);
      await see(page, outcome === 'match' ? 'has a recall' : 'No recall found');
      if (await seen(page, /^Show all \d+$/).count()) await press(page, /^Show all \d+$/);
      if (mentions) await page.getByText(mentions).first().waitFor();
    }
    expect(await seen(page, /up to \d+ \w+ 20\d\d/).count()).toBe(1);
  });

  test('the scanner reads at least 24 of the 30 photos, and none wrongly', async () => {
    const page = await suite.phone();
    const photos = readFileSync(shared('data/barcode-photos/EXPECTED.tsv'), 'utf8')
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split('\t'));
    const unread = [];
    for (const [name, , expected] of photos) {
      await page.goto('/app/check');
      await see(page, /camera is not available|permission is off/);
      const choosing = page.waitForEvent('filechooser');
      await press(page, 'Read from a photo');
      await (await choosing).setFiles(shared(`data/barcode-photos/${name}`));
      await see(page, /No barcode could be read|No recall found/);
      const read = await field(page, CODE).inputValue();
      if (read === '') unread.push(name);
      else expect(readingsOf(expected), name).toContain(readingsOf(read).at(-1));
    }
    expect(unread.length, unread.join()).toBeLessThanOrEqual(6);
  });
});
