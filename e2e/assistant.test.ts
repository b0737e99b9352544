import { expect, test } from 'vitest';
import { storedTexts } from './harness/browser.ts';
import { control, enter, field, press, rows, see, skipOnboarding } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();
const ask = (page, text) => enter(page, 'Type your question', text);

test('12: "recall on baby formula" links up to three matching recalls, which open', async () => {
  const page = await suite.phone();
  await skipOnboarding(page);
  await press(page, 'Chatbot');
  await ask(page, 'recall on baby formula');
  await see(page, 'These notices match');
  expect((await rows(page)).map((text) => /formula|분유/i.test(text))).toEqual([true, true, true]);
  await press(page, /Little Fern/, 'link');
  await see(page, 'Lots LF118, LF119');
});

test('no sentence, phone number or VIN is in any request, and no such number is kept', async () => {
  const page = await suite.phone();
  const sent = recordRequests(page);
  await page.goto('/app/chat');
  await ask(page, 'my sister lent me her stroller yesterday, call me on 010-0000-0000 if it was recalled');
  await see(page, 'Pipwick jogging');
  await ask(page, 'check KMHAA00AAAA000000');
  await see(page, 'Automobile Recall Center');
  await ask(page, '헬스장 그만두고 싶은데 사장님이 환불을 안 해준대요');
  await see(page, '헬스장 중도 해지');
  expect(sent.join()).not.toMatch(/sister|yesterday|0000-0000|KMHAA|사장님|해준대요/i);
  expect((await storedTexts(page))['chat.json']).not.toMatch(/0000-0000|KMHAA/);
});

test('an emergency gets a call button and no search, in the chat and in the search box', async () => {
  const page = await suite.phone();
  const sent = recordRequests(page);
  await page.goto('/app/chat');
  await ask(page, '애가 건전지를 삼킨 것 같아요');
  await control(page, 'button', '119 전화하기').waitFor();
  await page.goto('/app/search');
  await field(page, 'Search').fill('my baby swallowed a magnet');
  await control(page, 'button', 'Call 119').waitFor();
  expect(sent.join()).not.toMatch(/[?&]q=/);
});

test('a message that is not understood still offers 119, and advice from the chat outlasts a reload', async () => {
  const page = await suite.phone();
  await page.goto('/app/chat');
  await ask(page, 'something odd is going on with grandpa since lunch');
  await control(page, 'button', 'Call 119').waitFor();
  await ask(page, 'my insurer refused my claim');
  await press(page, 'See what to do');
  await expect.poll(async () => (await storedTexts(page))['situation.json']).toContain('finance');
  await page.reload();
  await see(page, 'Call 1332');
});

test('a code in the chat opens the product check', async () => {
  const page = await suite.phone();
  await page.goto('/app/chat');
  await ask(page, 'is CB999R001-0001 real?');
  await see(page, 'has a recall');
  expect(page.url()).not.toContain('CB999');
});
