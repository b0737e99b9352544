import { readdirSync } from 'node:fs';
import { addDays, dayInSeoul } from '@consumer-safety/core/values/day';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { cli, start, tempDir } from '../apps/server/src/testing/processes.ts';
import { setOffline, storedTexts, untilSynced } from './harness/browser.ts';
import { download, pagesOf } from './harness/pdf.ts';
import { caseNumberOn, consentAndSubmit, field, fillRequest, press, see, seen } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const real = {};
const intake = (...args) => cli('intake', ...args, '--data', real.data);
const inDays = (days) => addDays(dayInSeoul(Date.now()), days);
const PASSPHRASE = 'a long passphrase';

beforeAll(async () => {
  real.data = tempDir();
  const { url } = await start(['intake', 'serve', '--data', real.data]);
  real.url = (await start(['serve', '--data', tempDir()], { INTAKE_URL_KCA: url })).url;
});

async function openForm(changes, options) {
  const page = await suite.phone(real.url, options);
  await page.goto('/app/redress/form');
  await field(page, 'Passcode').waitFor();
  await fillRequest(page, changes);
  return page;
}

async function choose(page, button, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}

async function attachPhoto(page, name, background) {
  const buffer = await sharp({ create: { width: 300, height: 200, channels: 3, background } })
    .jpeg()
    .toBuffer();
  await choose(page, 'Files', { name, mimeType: 'image/jpeg', buffer });
  await see(page, name);
}

async function moveToNewPhone(page) {
  await page.goto('/app/move');
  await field(page, 'Passphrase').fill(PASSPHRASE);
  await field(page, 'Passphrase again').fill(PASSPHRASE);
  const { name, bytes } = await download(page, () => press(page, 'Save the file'));
  const other = await suite.phone(real.url);
  await other.goto('/app/move');
  await press(other, 'Import', 'radio');
  await field(other, 'Passphrase').fill(PASSPHRASE);
  await choose(other, 'Choose the file', { name, mimeType: 'application/octet-stream', buffer: bytes });
  await see(other, 'Imported.');
  await other.goto('/app/requests');
  return other;
}

async function deleteAll(page) {
  await page.goto('/app/settings');
  await press(page, /Delete drafts and local requests/);
  await press(page, 'Delete');
}

const storedRequests = async (page) =>
  Object.entries(await storedTexts(page)).flatMap(([name, text]) =>
    name.startsWith('request-') ? JSON.parse(text).data : [],
  );

test('hand-off: prepared and not filed, a case file, the real number, an own timeline, a new phone, and delete-all', async () => {
  const page = await openForm(
    { 'Product or service': 'Travel insurance', 'Purchase date': '2026-01-05' },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  );
  const sent = recordRequests(page);
  await attachPhoto(page, 'refusal.jpg', 'red');
  await press(page, 'Redress', 'radio');
  await press(page, 'Choose another body');
  await press(page, /Financial Supervisory Service/);
  await press(page, 'Prepare my case file');
  for (const text of ['Prepared, not filed', 'Nothing has been filed yet', 'Call 1332', 'www.fss.or.kr'])
    await see(page, text);
  await press(page, 'Copy: Amount');
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('35,000원');
  const { bytes } = await download(page, () => press(page, 'Save the case file (PDF)'));
  const pages = await pagesOf(bytes);
  expect(pages[0]).toMatch(/금융감독원.*Pipwick Shop.*The front wheel came off/);
  expect([pages.at(-1), bytes.includes('DCTDecode')]).toEqual([expect.stringContaining('첨부 1. refusal.jpg'), true]);

  await press(page, /I filed it/);
  await field(page, 'Case number').fill('not yet');
  await press(page, 'Save');
  await see(page, 'Enter the number as the body gave it');
  await field(page, 'Case number').fill('2027-금융-00123');
  await field(page, 'Day you filed it').fill('10 days ago');
  await press(page, 'Save');
  await see(page, 'not settled within 30 days goes on to mediation');
  await press(page, 'Add an update');
  await press(page, 'I got a decision', 'radio');
  await field(page, 'Day you heard').fill('3 days ago');
  await press(page, 'Close');
  await press(page, 'Add an update');
  await press(page, 'Save');
  for (const text of ['17 days left', 'silence means that you refuse', 'Kept by you']) await see(page, text);
  expect(await seen(page, /submitted|not filed/i).count()).toBe(0);
  await press(page, /Write a letter/);
  await field(page, 'Sender’s address').fill('1 Example Road');
  await expect.poll(async () => (await storedTexts(page))['letters.json']).toContain('Example Road');

  const other = await moveToNewPhone(page);
  await see(other, 'Answer the decision · 17 days left');
  await see(other, 'Notice of withdrawal');
  expect(await storedRequests(other)).toEqual(await storedRequests(page));
  expect(sent.filter((line) => line.startsWith(`${real.url}/requests`))).toEqual([]);
  await deleteAll(other);
  await expect.poll(async () => JSON.stringify(await storedTexts(other))).not.toMatch(/Pipwick|Example Road/);
  await expect.poll(() => storedTexts(other, 'consumer-safety-files', 'files')).toEqual({});
});

test('case clock: counselling becomes redress, documents are sent when asked, and a decision raises a notification', async () => {
  const page = await openForm(
    { Description: 'The wheel came off, and we went to hospital.' },
    { permissions: ['notifications'] },
  );
  await page.addInitScript(`
    Object.defineProperty(Notification, 'permission', { value: 'granted' });
    ServiceWorkerRegistration.prototype.showNotification = async (title) => { window.notified = title; };`);
  await see(page, 'This may include health details');
  await attachPhoto(page, 'wheel.jpg', 'red');
  await consentAndSubmit(page);
  const counselling = await caseNumberOn(page);
  await see(page, 'A counsellor will reply');

  await press(page, /Turn this into a redress request/);
  expect(await field(page, 'Earlier counselling case').inputValue()).toBe(counselling);
  await press(page, /This includes health details/, 'checkbox');
  await see(page, 'I consent to my health details');
  await consentAndSubmit(page);
  await see(page, 'not settled within 30 days');
  const caseNumber = await caseNumberOn(page);
  expect((await intake('show', caseNumber, '--json')).json()).toMatchObject({
    kind: 'redress',
    seller: 'Pipwick Shop',
    earlierCase: counselling,
    consents: { health: true },
  });

  await intake(
    'update',
    caseNumber,
    '--stage',
    'documents_requested',
    '--note',
    'Send the receipt.',
    '--due',
    inDays(5),
  );
  await page.reload();
  await see(page, '5 days left');
  await attachPhoto(page, 'receipt.jpg', 'blue');
  await untilSynced(page);
  await setOffline(page, true);
  await press(page, 'Send the documents');
  await see(page, 'these do not count as sent');
  await setOffline(page, false);
  await press(page, 'Send the documents');
  await see(page, 'The documents were sent.');
  expect(await seen(page, 'The body asked for documents').count()).toBe(0);
  const out = tempDir();
  await intake('show', caseNumber, '--attachments', out);
  expect(readdirSync(out)).toHaveLength(2);

  await intake('update', caseNumber, '--stage', 'decision', '--due', inDays(15));
  // Background work asks about a case only once in a quarter of an hour.
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);
  await page.goto('/app/settings');
  await expect
    .poll(() => page.evaluate('window.notified'), { timeout: 30_000 })
    .toBe('Your request needs something from you');
  await page.goto('/app/requests');
  await press(page, /Answer the decision/, 'link');
  await see(page, 'silence means that you accept');
});

test('two tabs that edit different fields of one draft keep both', async () => {
  const page = await openForm();
  await expect.poll(async () => (await storedRequests(page))[0]?.draft.channel).toBe('online');
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  await field(tab, 'Seller').fill('From the second tab');
  await expect.poll(async () => (await storedRequests(page))[0].draft.seller).toBe('From the second tab');
  await field(page, 'Desired outcome').fill('From the first tab');
  await expect
    .poll(async () => (await storedRequests(page))[0].draft)
    .toMatchObject({ seller: 'From the second tab', desiredOutcome: 'From the first tab' });
});

test('a queued request that was exported may have arrived: delete-all keeps it, and a cancel learns that it was filed', async () => {
  const page = await openForm({ 'Product or service': 'Moved while queued' });
  await untilSynced(page);
  await page.reload();
  await field(page, 'Passcode').waitFor();
  await setOffline(page, true);
  await consentAndSubmit(page);
  await see(page, /^Queued$/);
  expect((await storedRequests(page))[0].sending.unanswered).toBe(0);
  const other = await moveToNewPhone(page);
  await see(other, /^Submitted$/);
  expect((await storedRequests(page))[0].sending.unanswered).toBe(1);

  await deleteAll(page);
  await see(page, 'Requests that may have reached a body were kept');
  // As after a restore from backup, which leaves the keychain behind.
  await page.evaluate(`new Promise((resolve) => {
    indexedDB.open('consumer-safety-secrets').onsuccess = ({ target }) => {
      target.result.transaction('secrets', 'readwrite').objectStore('secrets').clear().onsuccess = () => resolve();
    };
  })`);
  await setOffline(page, false);
  await page.goto('/app/requests');
  await press(page, /The body already has this request/, 'link');
  await see(page, 'Delete from this device');
  expect(await seen(page, 'Not sent yet').count()).toBe(0);
  const { cases } = (await intake('list', '--json')).json();
  expect(cases.filter(({ product }) => product === 'Moved while queued')).toHaveLength(1);
});

test('a case number that names no body is explained, and the proof is sent nowhere', async () => {
  const page = await suite.phone(real.url);
  const sent = recordRequests(page);
  await page.goto('/app/redress/track');
  await field(page, 'Case number').fill('2027-00123');
  await field(page, 'Passcode').fill('not-it');
  await press(page, 'Track');
  await see(page, 'starts with its body, such as kca-');
  expect(sent.join()).not.toContain('00123');
});
