import { addDays, dayInSeoul } from '@consumer-safety/core/values/day';
import axe from 'axe-core';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { cli, start, tempDir } from '../apps/server/src/testing/processes.ts';
import { NO_REAL_DATA } from '../packages/connectors/src/testing/real-data.ts';
import { setOffline, storedTexts, untilSynced } from './harness/browser.ts';
import { download, pagesOf } from './harness/pdf.ts';
import { caseNumberOn, consentAndSubmit, enter, field, fillRequest, press, see, seen } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const real = {};
const daysAgo = (days) => addDays(dayInSeoul(Date.now()), -days);

// Only the Financial Supervisory Service is connected.
beforeAll(async () => {
  real.data = tempDir();
  const { url } = await start(['intake', 'serve', '--body', 'fss', '--data', real.data]);
  real.url = (await start(['serve', '--data', tempDir()], { INTAKE_URL_FSS: url })).url;
});

/** A person at Home. `screens` counts Home, and every screen that the app has opened since. */
async function atHome(url, locale = 'en-GB') {
  const page = await suite.phone(url, { locale, bypassCSP: true });
  await page.goto('/');
  await press(page, /^(?:Skip|건너뛰기)$/);
  await see(page, /Want your money back|환불받고 싶으세요/);
  await page.evaluate(`{
    const shown = (window.screensShown = new Set());
    const note = () => document.querySelectorAll('[role=main]').forEach((screen) => {
      if (screen.querySelector('[role=button]:not([aria-label]), input')) shown.add(screen);
    });
    new MutationObserver(note).observe(document.body, { childList: true, subtree: true });
    note();
  }`);
  await press(page, /Want your money back|환불받고 싶으세요/);
  return { page, screens: () => page.evaluate('screensShown.size') };
}

async function choose(page, ...answers) {
  for (const answer of answers) await press(page, new RegExp(`^${answer}`));
}

const savedPdf = async (page, button) =>
  (await pagesOf((await download(page, () => press(page, button))).bytes)).join(' ');

test('a door-to-door sale to a parent ends in a withdrawal letter, and no answer leaves the phone', async () => {
  const { page, screens } = await atHome(real.url, 'ko-KR');
  const sent = recordRequests(page);
  await choose(page, '산 것을 취소', '방문판매', '한 번에 냈어요');
  await enter(page, '받은 날', '열흘 전');
  await enter(page, '상품 또는 서비스', '나들표 건강식품');
  await choose(page, '부모님이나');
  await see(page, '방문판매(14일) · 4일 남았어요');
  await see(page, '계약한 분의 이름으로');
  await press(page, '철회 통지서 쓰기');
  await field(page, '계약한 사람의 이름').fill('시험 어머니');
  expect(await savedPdf(page, 'PDF로 저장')).toMatch(/시험 어머니.*나들표 건강식품.*제8조/);
  expect(await screens()).toBe(9);
  expect(`${sent.join()} ${page.url()}`).not.toMatch(new RegExp(`나들표|어머니|${daysAgo(10)}`));
});

test('a gym that closed with instalments left ends in a letter to the card company', async () => {
  const { page, screens } = await atHome(real.url, 'ko-KR');
  await choose(page, '헬스장·학원', '업체가 문을 닫았어요', '카드 할부', '제 일이에요');
  await see(page, '이미 낸 할부금은 해당되지 않아요');
  await field(page, '낸 금액').fill('60만원');
  await field(page, '계약 기간').fill('12');
  await press(page, '365일', 'radio');
  await field(page, '시작일부터 지난 기간').fill('73일');
  await see(page, /^540,000원$/);
  await press(page, '할부 항변서 쓰기');
  await field(page, '카드사 또는 할부금융사').fill('시험카드');
  expect(await savedPdf(page, 'PDF로 저장')).toMatch(/시험카드.*600,000원.*제16조/);
  expect(await screens()).toBe(7);
});

test('a swollen power bank from abroad, with no body connected, is prepared and never "submitted"', async () => {
  const { page, screens } = await atHome((await start(['serve', '--data', tempDir()])).url);
  await page.evaluate(`new MutationObserver(() => {
    window.saidSubmitted ||= /submitted/i.test(document.body.textContent);
  }).observe(document.body, { childList: true, subtree: true, characterData: true })`);
  await choose(page, 'Someone is hurt', 'A battery is swollen');
  await see(page, 'Stop using and charging it');
  await choose(page, 'Done, carry on', 'From a seller abroad');
  await enter(page, 'Product or service', 'Power bank');
  await choose(page, 'For me');
  await see(page, 'crossborder.kca.go.kr');
  await see(page, 'chargeback');
  expect(await seen(page, /Send it by/).count()).toBe(0);
  await press(page, 'Photos or video of the defect', 'checkbox');
  await press(page, 'Write a request');
  await see(page, 'not connected');
  expect(await field(page, 'Product or service').inputValue()).toBe('Power bank');
  await page.getByRole('checkbox', { name: 'Photos or video of the defect', checked: true }).waitFor();
  await fillRequest(page, { 'Product or service': 'Power bank' });
  await press(page, 'Prepare my case file');
  await see(page, 'Prepared, not filed');
  expect(await screens()).toBe(10);
  expect(await page.evaluate('window.saidSubmitted')).toBe(false);
});

test('an insurance dispute is filed with the Financial Supervisory Service', async () => {
  const { page, screens } = await atHome(real.url);
  await choose(page, 'Insurance, a bank', 'An insurer will not pay', 'For me');
  await see(page, 'Call 1332');
  await see(page, 'Post office savings and insurance have a committee');
  await press(page, 'Write a request');
  await field(page, 'Passcode').waitFor();
  await fillRequest(page, { 'Product or service': 'Travel policy' });
  await consentAndSubmit(page);
  await see(page, /^Submitted$/);
  const { cases } = (await cli('intake', 'list', '--json', '--data', real.data)).json();
  expect(cases).toMatchObject([{ caseNumber: await caseNumberOn(page), product: 'Travel policy' }]);
  expect(cases[0].caseNumber).toMatch(/^fss-/);
  expect(await screens()).toBe(7);
});

test('an English reader withdraws from an online order, offline, with the meaning beside the Korean', async () => {
  const { page, screens } = await atHome(real.url);
  await untilSynced(page);
  await setOffline(page, true);
  await choose(page, 'I want to cancel', 'In a shop');
  await see(page, 'How was it paid for?');
  await press(page, 'Back');
  await choose(page, 'Online, from', 'All at once', 'Yesterday', 'Next');
  await enter(page, 'Product or service', 'Winter coat');
  await choose(page, 'For me');
  await see(page, 'Online or TV shopping (7 days) · 6 days left');
  await see(page, '043-880-5400');
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate("axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag22aa'] })");
  expect(violations.map(({ id }) => id)).toEqual([]);
  await press(page, 'Write the withdrawal letter');
  await see(page, '청약을 철회합니다');
  await see(page, 'I withdraw from this contract');
  expect(await screens()).toBe(10);
});

test.each([
  ['Asia/Seoul', 'online&received=2026-01-03', /Sat 10 Jan 2026.*Mon 12 Jan 2026/],
  ['America/Los_Angeles', 'door&received=2026-02-02', /Mon 16 Feb 2026.*Thu 19 Feb 2026/],
  ['UTC', 'phone&received=2040-01-07', /Send it by Sat 21 Jan 2040.*do not have that year’s holidays/],
  ['UTC', 'online&received=2026-02-30', /not a date we can read/],
  ['UTC', 'pigeon&received=2026-02-03', /was not understood/],
])('a link to the deadline, in %s: %s', async (timezoneId, query, shown) => {
  const page = await suite.phone(real.url, { timezoneId });
  await page.goto(`/app/deadline?channel=${query}`);
  await see(page, 'general information');
  expect(await page.getByRole('main').last().textContent()).toMatch(shown);
});

test('past the period there are exceptions and 1372, and the form shows a deadline as soon as it has one', async () => {
  const page = await suite.phone(real.url);
  await page.goto(`/app/deadline?channel=door&received=${daysAgo(40)}`);
  for (const text of ['seems to have passed', 'left out the right to withdraw', 'Call 1372']) await see(page, text);

  await page.goto('/app/redress/form');
  await field(page, 'Purchase date').fill('2 days ago');
  expect(await seen(page, /days left/).count()).toBe(0);
  await press(page, 'Online', 'radio');
  await see(page, '5 days left');
  await field(page, 'Seller').fill('Pipwick Shop');
  await press(page, 'Write the withdrawal letter');
  await see(page, 'Name on the contract');
  expect(await field(page, 'Seller').inputValue()).toBe('Pipwick Shop');
});

/** Reloads once `text` is on disk, which takes a moment that no person could beat. */
async function reloadWith(page, text) {
  await expect.poll(async () => JSON.stringify(await storedTexts(page))).toContain(text);
  await page.reload();
}

test('what was typed into the guide and the calculators outlasts going back and a reload', async () => {
  const { page } = await atHome(real.url);
  await choose(page, 'I want to cancel', 'Door-to-door', 'All at once');
  await enter(page, 'Day it arrived', daysAgo(2));
  await field(page, 'Product or service').fill('Massage bed');
  for (const title of ['When did it arrive?', 'How was it paid for?']) {
    await press(page, 'Back');
    await see(page, title);
  }
  await choose(page, 'I am not sure');
  expect(await field(page, 'Day it arrived').inputValue()).toBe(daysAgo(2));
  await choose(page, 'Next');
  await see(page, 'What was bought?');
  await reloadWith(page, 'Massage bed');
  expect(await field(page, 'Product or service').inputValue()).toBe('Massage bed');
  await choose(page, 'Next', 'For me');
  await see(page, '12 days left');

  await page.goto('/app/deadline');
  await press(page, 'Online', 'radio');
  await field(page, 'Day it arrived').fill('3 days ago');
  await reloadWith(page, daysAgo(3));
  await see(page, '4 days left');
  await page.goto('/app/gym-refund');
  await field(page, 'Amount paid').fill('612000');
  await reloadWith(page, '612000');
  expect(await field(page, 'Amount paid').inputValue()).toBe('612,000');
});

test('the form that the answers began keeps its body on a reload, and is returned to', async () => {
  const { page } = await atHome(real.url);
  await choose(page, 'Insurance, a bank', 'An insurer will not pay', 'For me', 'Write a request');
  await field(page, 'Seller').fill('Pipwick Life');
  await press(page, 'Back');
  await press(page, 'Write a request');
  await expect.poll(() => field(page, 'Seller').inputValue()).toBe('Pipwick Life');
  await page.reload();
  await see(page, 'Recipient: Financial Supervisory Service');
  await page.getByRole('radio', { name: 'Redress', checked: true }).waitFor();
});

test('a reminder goes to the calendar and to Home, until local requests are deleted', async () => {
  const page = await suite.phone(real.url);
  await page.goto('/');
  await press(page, 'Skip');
  await see(page, 'Want your money back?');
  await page.goto(`/app/deadline?channel=door&received=${daysAgo(1)}`);
  const { bytes } = await download(page, () => press(page, 'Remind me'));
  expect(bytes.toString()).toContain(`DTSTART;VALUE=DATE:${daysAgo(-13).replaceAll('-', '')}`);
  expect(bytes.toString()).toMatch(new RegExp(`TRIGGER;VALUE=DATE-TIME:${daysAgo(-11).replaceAll('-', '')}T000000Z`));
  await see(page, 'Stop reminding me');
  await page.goto('/');
  await press(page, /^Withdraw by/);
  await see(page, '13 days left');

  await page.goto('/app/settings');
  await press(page, /Delete drafts and local requests/);
  await press(page, 'Delete');
  await expect.poll(async () => (await storedTexts(page))['deadlines.json']).not.toContain('sendBy');
});

describe.skipIf(NO_REAL_DATA)('on the real cases', () => {
  beforeAll(async () => {
    real.store = (await start(['serve', '--data', inject('realStore')])).url;
  });

  test.each([
    ['엄마가 방문판매로 산 건강식품 취소하고 싶어요', /건강(?:기능)?식품/, /답변|결과/],
    ['my gym closed and I have instalments left', /폐업/, /answer|Outcome|Decision/],
    ['my insurer refused my claim', /보험금/, /answer|Outcome|Decision/],
  ])('three cases like "%s", each with how it ended', async (story, about, ending) => {
    const page = await suite.phone(real.store);
    await page.goto('/app/chat');
    await enter(page, 'Type your question', story);
    const cases = page.getByRole('link').filter({ hasText: about }).filter({ hasText: ending });
    await expect.poll(() => cases.count()).toBe(3);
  });
});
