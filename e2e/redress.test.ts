import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { proofOf } from '@consumer-safety/core/redress/passcode';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { cli, start, tempDir } from '../apps/server/src/testing/processes.ts';
import { setOffline, storedTexts, untilSynced } from './harness/browser.ts';
import {
  caseNumberOn,
  consentAndSubmit,
  control,
  field,
  fillRequest,
  PASSCODE,
  press,
  see,
  seen,
} from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const real = {};
const intake = (...args) => cli('intake', ...args, '--data', real.data);
const casesOf = async (product) =>
  (await intake('list', '--json')).json().cases.filter((each) => each.product === product);

beforeAll(async () => {
  real.data = tempDir();
  const { url } = await start(['intake', 'serve', '--data', real.data]);
  real.url = (await start(['serve', '--data', tempDir()], { INTAKE_URL_KCA: url })).url;
});

async function openForm(url = real.url) {
  const page = await suite.phone(url);
  await page.goto('/app/redress');
  await untilSynced(page);
  await press(page, /Write a request/);
  await field(page, 'Passcode').waitFor();
  return page;
}

test('7: a future date and a short description block the submit, and the first error gets the focus', async () => {
  const page = await openForm();
  await fillRequest(page, { 'Purchase date': '2099. 1. 5.', Description: 'ten chars!' });
  await consentAndSubmit(page);
  await see(page, 'cannot be in the future');
  await see(page, 'must have 20 to 4,000 characters');
  expect(await page.evaluate('document.activeElement.getAttribute("aria-label")')).toBe('Purchase date');
  expect(await casesOf('Jogging stroller')).toEqual([]);
});

test('8 and 10: queued offline, filed once by two tabs on reconnecting, then closed by the body', async () => {
  const page = await openForm();
  const sent = recordRequests(page);
  await fillRequest(page, { 'Product or service': 'Offline order' });
  await see(page, 'Read as ₩35,000');
  await setOffline(page, true);
  await consentAndSubmit(page);
  await see(page, /^Queued$/);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/app/requests');
  await see(otherTab, /^Queued$/);

  await Promise.all([setOffline(page, false), setOffline(otherTab, false)]);
  await see(page, /^Submitted$/);
  await see(otherTab, /^Submitted$/);
  const caseNumber = await caseNumberOn(page);
  expect(await casesOf('Offline order')).toMatchObject([{ caseNumber }]);
  expect(sent.filter((line) => line.startsWith(`${real.url}/requests `))).toHaveLength(1);

  await intake('update', caseNumber, '--status', 'closed', '--result', 'Refunded in full.');
  await press(otherTab, /Offline order/, 'link');
  await see(otherTab, /^Closed$/);
  await see(otherTab, 'Refunded in full.');

  const secrets = Object.entries(await storedTexts(page, 'consumer-safety-secrets', 'secrets'));
  expect(secrets.map(([name]) => name.split('.')[0])).toEqual(['token']);
  const kept = JSON.stringify(await storedTexts(page));
  const addresses = sent.map((line) => line.split(' ')[0]).join();
  for (const secret of [PASSCODE, proofOf(PASSCODE), secrets[0][1]]) expect(kept + addresses).not.toContain(secret);
  expect(sent.join()).not.toContain(PASSCODE);

  const newPhone = await suite.phone(real.url);
  await newPhone.goto('/app/redress/track');
  await field(newPhone, 'Case number').fill(caseNumber.toUpperCase());
  await field(newPhone, 'Passcode').fill(PASSCODE);
  await press(newPhone, 'Track');
  await see(newPhone, 'Refunded in full.');
});

test('9: five wrong passcodes lock tracking for 10 minutes, across a reload', async () => {
  const page = await suite.phone(real.url);
  await page.goto('/app/redress/track');
  await field(page, 'Case number').fill('kca-0000-0000-0000');
  await field(page, 'Passcode').fill('not-it');
  for (const expected of ['Tries left: 4', 'Tries left: 3', 'Tries left: 2', 'Tries left: 1', 'Try again in 10 min']) {
    await press(page, 'Track');
    await see(page, expected);
  }
  await page.reload();
  await see(page, 'Tracking is locked');
  expect(await control(page, 'button', 'Track').isDisabled()).toBe(true);
});

test('a photo arrives upright and with no location, and a file of another kind is refused', async () => {
  const photo = await sharp({ create: { width: 200, height: 100, channels: 3, background: 'red' } })
    .withExif({ IFD0: { Make: 'Pipwick' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 0/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const page = await openForm();
  await fillRequest(page, { 'Product or service': 'With a photo' });
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Files');
  await (await choosing).setFiles([
    { name: 'wheel.jpg', mimeType: 'image/jpeg', buffer: photo },
    { name: 'fake.pdf', mimeType: 'application/pdf', buffer: Buffer.from('not a PDF') },
  ]);
  await see(page, 'fake.pdf could not be opened');
  await consentAndSubmit(page);
  const out = tempDir();
  await intake('show', await caseNumberOn(page), '--attachments', out);
  const arrived = await Promise.all(readdirSync(out).map((name) => sharp(readFileSync(join(out, name))).metadata()));
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect(arrived.map(({ width, height, exif, xmp }) => [width, height, exif, xmp])).toEqual([
    [100, 200, undefined, undefined],
  ]);
});

test('a draft survives a reload without its passcode, and cancelling a queued request returns to it', async () => {
  const page = await openForm();
  await fillRequest(page, {
    'Product or service': 'Cancelled order',
    Description: 'My card is 0000-0000-0000-0000, please refund it.',
  });
  await field(page, 'Passcode').fill(PASSCODE);
  await expect.poll(async () => JSON.stringify(await storedTexts(page))).toContain('online');
  await page.reload();
  expect([await field(page, 'Product or service').inputValue(), await field(page, 'Passcode').inputValue()]).toEqual([
    'Cancelled order',
    '',
  ]);
  await setOffline(page, true);
  await consentAndSubmit(page);
  await press(page, 'It is neither: submit');
  await press(page, 'Cancel sending');
  await setOffline(page, false);
  await press(page, 'Continue the draft');
  expect([await field(page, 'Seller').inputValue(), await casesOf('Cancelled order')]).toEqual(['Pipwick Shop', []]);
});

test('on a slow phone, keys typed faster than the form redraws are all filed, in their places', async () => {
  const page = await openForm();
  await fillRequest(page, { 'Product or service': '' });
  await field(page, 'Passcode').fill(PASSCODE);
  await field(page, 'Passcode again').fill(PASSCODE);
  for (const box of await page.getByRole('checkbox', { name: /\[Required\]/ }).all()) await box.click();
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await field(page, 'Product or service').pressSequentially('Quick kettle');
  await page.keyboard.press('Home');
  await page.keyboard.type('새봄 ');
  await control(page, 'button', 'Submit').dispatchEvent('click');
  await caseNumberOn(page);
  expect(await casesOf('새봄 Quick kettle')).toHaveLength(1);
});

test('for a body that is not connected there is its phone and site, the draft, and no way to queue', async () => {
  const page = await openForm();
  await fillRequest(page);
  await press(page, 'Choose another body');
  await press(page, /Financial Supervisory Service/);
  await see(page, 'Call 1332');
  expect(await seen(page, /^Submit$/).count()).toBe(0);
  await page.goto('/app/requests');
  await see(page, /^Draft$/);
});

test('the demo says that nothing was filed', async () => {
  const page = await openForm(suite.demo.url);
  await fillRequest(page);
  await consentAndSubmit(page);
  expect(await caseNumberOn(page)).toMatch(/^kca-/);
  await see(page, 'Practice: nothing was filed');
});
