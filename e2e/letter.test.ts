import { expect, test } from 'vitest';
import { setOffline, storedTexts, untilSynced } from './harness/browser.ts';
import { download, pagesOf } from './harness/pdf.ts';
import { field, fillRequest, press, see, seen } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const MARKUP = '<b>굵게</b> {{name}} $& (괄호) \\ =1+1';

async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

test('a withdrawal is written, edited and saved as a PDF with no connection, and survives a reload as text', async () => {
  const page = await suite.phone(undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto('/app/letter?kind=withdrawal');
  await untilSynced(page);
  await page.reload();
  await setOffline(page, true);
  const sent = recordRequests(page);
  await fill(page, {
    'Product or service': MARKUP,
    Amount: '59만 8천원',
    'Purchase date': '2026. 1. 5.',
    'Name on the contract': '똠방각하',
    'Sender’s address': '서울특별시 가상구 예시로 1',
    Seller: 'Pipwick 생활건강',
  });
  await press(page, 'Door-to-door', 'radio');
  await press(page, 'Card instalments', 'radio');
  await fill(page, { 'Card company or lender': '예시카드' });
  await see(page, 'I withdraw from this contract, under article 8(1) of the Door-to-Door Sales Act');
  await see(page, 'Print 4 copies on A4');
  await see(page, 'Empty fields are left as blanks');
  await press(page, 'Edit paragraph 3');
  await field(page, 'Paragraph 3').fill('이번 주 안에 가져가 주십시오.');
  await expect.poll(async () => (await storedTexts(page))['letters.json']).toContain('이번 주');

  await page.reload();
  await see(page, '3. 이번 주 안에 가져가 주십시오.');
  expect(await field(page, 'Product or service').inputValue()).toBe(MARKUP);
  await press(page, 'Copy as text');
  const copied = await page.evaluate('navigator.clipboard.readText()');
  const { name, bytes } = await download(page, () => press(page, 'Save as PDF'));
  const [printed, ...others] = await pagesOf(bytes);
  expect([name, others]).toEqual([expect.stringMatching(/^withdrawal-notice-.+\.pdf$/), []]);
  for (const text of [copied, printed]) {
    for (const part of [
      '청약철회 통지서',
      MARKUP,
      '똠방각하',
      '598,000원',
      '2026년 1월 5일',
      '예시카드',
      '이번 주 안에',
    ])
      expect(text).toContain(part);
    expect(text).not.toContain('I withdraw');
  }
  expect(sent.join()).not.toMatch(/똠방|예시로/);

  await press(page, 'Stop instalments', 'radio');
  await see(page, '「할부거래에 관한 법률」 제16조');
  await page.goto('/app/requests');
  await press(page, /Notice stopping instalments/);
  expect(await field(page, 'Name on the contract').inputValue()).toBe('똠방각하');
});

test('the PDF library loads only on use, and a character that the font lacks is named before saving', async () => {
  const page = await suite.phone(undefined, { serviceWorkers: 'block' });
  const sent = recordRequests(page);
  await page.goto('/app/letter?kind=refund');
  await fill(page, { 'Name on the contract': '金 Nguyễn', 'Facts to add (optional)': '0000-0000-0000-0000' });
  expect(sent.join()).not.toMatch(/pdf-maker|\.ttf/);
  await press(page, 'Save as PDF');
  await see(page, /resident or card number.*lacks these characters: 金/s);
  const { bytes } = await download(page, () => press(page, 'Save it anyway'));
  expect((await pagesOf(bytes))[0]).toContain('□ Nguyễn');
  expect(sent.join()).toMatch(/pdf-maker.*\.ttf/);
});

test('a letter is filled in from a request, in the name of the parent, and is deleted with it', async () => {
  const page = await suite.phone();
  await page.goto('/app/redress/form');
  await fillRequest(page);
  await press(page, /filing for someone else/, 'checkbox');
  await press(page, /I will file it myself/, 'checkbox');
  await press(page, 'Prepare my case file');
  await see(page, 'This is required.');
  await field(page, 'Their name, and how you are related').fill('Test Parent, my mother');
  await press(page, 'Prepare my case file');
  await see(page, 'Nothing has been filed yet');
  await press(page, /Write a letter/);
  for (const line of ['수신인: Pipwick Shop', '금액: 35,000원', '대리인: Test Applicant', '제17조 제1항'])
    await see(page, line);
  expect(await seen(page, '발신인: Test Applicant').count()).toBe(0);
  await press(page, /a seller abroad\?/);
  await press(page, 'Seller abroad', 'radio');
  await see(page, 'I ask to cancel this contract.');
  await fill(page, { 'Name on the contract': 'Test Parent' });
  await expect.poll(async () => (await storedTexts(page))['letters.json']).toContain('Test Parent');
  await press(page, 'Back');
  await press(page, 'Delete from this device');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete from this device' }).click();
  await expect.poll(async () => JSON.stringify(await storedTexts(page))).not.toContain('Test Parent');
});
