import { NO_REAL_DATA } from '@consumer-safety/connectors/testing/real-data';
import { describe, expect, inject, test } from 'vitest';
import { importRecords, start, tempDir } from '../apps/server/src/testing/processes.ts';
import { recall } from '../apps/server/src/testing/records.ts';
import { control, enter, press, rows, see, seen, skipOnboarding } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const TALL = { viewport: { width: 390, height: 5200 } };

const daysOf = (texts) =>
  texts.map((text) => Date.parse(/\d\d? \w{3,4} 20\d\d/.exec(text)?.[0].replace('Sept', 'Sep')));
const newestFirst = (texts) => expect(daysOf(texts)).toEqual(daysOf(texts).sort((a, b) => b - a));

async function overseasVehicles(page) {
  await page.goto('/app/recalls');
  await press(page, 'Overseas', 'radio');
  const answered = page.waitForResponse(/category=vehicles/);
  await press(page, 'Vehicles', 'radio');
  await answered;
  await expect.poll(async () => (await rows(page)).filter((text) => !text.includes('Overseas · Vehicles'))).toEqual([]);
  return rows(page);
}

test('1: with no interests, Home shows recalls of every category, and the other tabs are empty', async () => {
  const page = await suite.phone(undefined, TALL);
  await skipOnboarding(page);
  for (const category of ['Food', 'Manufactured goods', 'Medicines', 'Cosmetics', 'Medical devices', 'Vehicles'])
    await see(page, new RegExp(`(Domestic|Overseas) · ${category}`));
  await see(page, 'Practice content');
  await press(page, 'Bookmarks', 'tab');
  await see(page, 'No bookmarks yet');
  await press(page, 'My requests', 'tab');
  await see(page, 'No requests yet');
});

test('2: with Food alone, every item of the feed is food, past its first page too', async () => {
  const page = await suite.phone(undefined, TALL);
  await page.goto('/');
  await press(page, 'Food', 'checkbox');
  await press(page, 'Continue');
  await expect.poll(async () => (await rows(page)).length).toBeGreaterThan(20);
  expect((await rows(page)).filter((text) => !text.includes('Food'))).toEqual([]);
});

test('3: Overseas and Vehicles lists only those, newest first, and dates narrow it', async () => {
  const page = await suite.phone();
  const texts = await overseasVehicles(page);
  expect(texts).toHaveLength(3);
  newestFirst(texts);
  await press(page, 'Any time');
  await enter(page, 'To', '2 weeks ago');
  await expect.poll(async () => (await rows(page)).length).toBe(1);
});

test('4: a nonsense search shows No results and the five newest items', async () => {
  const page = await suite.phone(undefined, TALL);
  await skipOnboarding(page);
  await press(page, 'Search a product or brand');
  await enter(page, 'Search', 'zxqvbnmlkj');
  await see(page, /^No results$/);
  await expect.poll(async () => (await rows(page)).length).toBe(5);
});

test('11: a bookmarked safety note is deleted by a swipe, and Undo brings it back', async () => {
  const page = await suite.phone();
  await skipOnboarding(page);
  await press(page, 'Safety');
  await press(page, /Button batteries/, 'link');
  await press(page, 'Save to bookmarks');
  await see(page, 'Saved to bookmarks');
  await page.goto('/app/bookmarks');
  const { y } = await control(page, 'link', /Button batteries/).boundingBox();
  await page.mouse.move(300, y + 40);
  await page.mouse.down();
  await page.mouse.move(40, y + 40, { steps: 15 });
  await page.mouse.up();
  await see(page, 'No bookmarks yet');
  await press(page, 'Undo');
  await press(page, /^Delete: Button batteries/);
  await see(page, 'No bookmarks yet');
});

test('a comparison sorts by any criterion, ratings included', async () => {
  const page = await suite.phone();
  await page.goto('/app/items/sample-comparison-1');
  const first = () => page.getByRole('rowheader').first().innerText();
  await press(page, '내구 품질', 'radio');
  await expect.poll(first).toBe('바람결 프로');
  await press(page, 'Price', 'radio');
  await press(page, 'Highest first');
  await expect.poll(first).toBe('티끌 미니');
});

test("in a publisher's article, HTML stays text, ranges are not struck out, and only https and tel links are links", async () => {
  const data = tempDir();
  const body =
    '<img src=x onerror=alert(1)>\n\n1~3일, 5~7일 [bad](javascript:alert(1)) [plain](http://example.com) [good](https://example.com) [call](tel:1372)';
  await importRecords(data, [{ ...recall('note'), type: 'safety', body }]);
  const page = await suite.phone((await start(['serve', '--data', data])).url);
  await page.goto('/app/items/note');
  await see(page, '<img src=x onerror=alert(1)>');
  await see(page, '1~3일, 5~7일');
  expect(await page.getByRole('link').allInnerTexts()).toEqual(['good', 'call']);
});

describe.skipIf(NO_REAL_DATA)('on the real records', () => {
  test('a covered feed loads no further pages, and keeps its place', async () => {
    const { url } = await start(['serve', '--data', inject('realStore')]);
    const page = await suite.phone(url);
    await skipOnboarding(page);
    await rows(page);
    const sent = recordRequests(page);
    const rowInView = () => page.evaluate('document.elementFromPoint(200, 400).closest("[role=link]")?.textContent');
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1200);
    await page.waitForTimeout(1000);
    const before = await rowInView();
    expect(before).toBeTruthy();
    await page.mouse.click(200, 400);
    await press(page, 'Back');
    await expect.poll(rowInView).toBe(before);
    await press(page, 'Bookmarks', 'tab');
    await see(page, 'No bookmarks yet');
    await press(page, 'Home', 'tab');
    await expect.poll(rowInView).toBe(before);
    await page.goto('/app/privacy');
    await page.waitForTimeout(3000);
    expect(sent.filter((line) => line.includes('cursor='))).toEqual([]);
  });

  test('a person finds Korean and foreign recalls', async () => {
    const { url } = await start(['serve', '--data', inject('realStore')]);
    const page = await suite.phone(url, TALL);
    await page.goto('/app/search?q=infant+formula&type=recall');
    await see(page, 'US FDA');
    await see(page, 'Canadian Food Inspection Agency');
    await overseasVehicles(page);
    await expect.poll(async () => (await rows(page)).length).toBeGreaterThanOrEqual(20);
    newestFirst(await rows(page));

    const korean = await suite.phone(url, { locale: 'ko-KR' });
    await korean.goto('/app/search');
    await enter(korean, '검색', '유모차');
    await see(korean, '국가기술표준원');
    await press(korean, '국내 리콜 더 보기');
    await korean.reload();
    await press(korean, '국내', 'radio');
    await see(korean, '국가기술표준원');
    await expect.poll(() => seen(korean, /해외 · 공산품/).count()).toBe(0);
  });
});
