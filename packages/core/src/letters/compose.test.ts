import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { DraftSchema } from '../redress/stored-request.ts';
import { cautionsOf } from './cautions.ts';
import { composeLetter, letterText } from './compose.ts';
import { GROUNDS, LETTER_KINDS, newLetter, recipientsOf } from './letter.ts';
import { fieldsFromDraft, fieldsFromSituation, withBlanksFilled } from './prefill.ts';

const TODAY = '2027-01-06';
const letter = (kind, fields = {}, edits = {}) => ({ ...newLetter('a', kind, fields, 0), edits });
const textOf = (...args) => letterText(composeLetter(letter(...args), TODAY));
const articlesIn = (text) => text.match(/「.+?」 제\d+조(?: 제\d항)?/g) ?? [];

const ONLINE = '「전자상거래 등에서의 소비자보호에 관한 법률」';
const DOOR = '「방문판매 등에 관한 법률」';
const INSTALMENTS = '「할부거래에 관한 법률」';

test.each([
  ['withdrawal', { channel: 'online' }, [`${ONLINE} 제17조 제1항`]],
  ['withdrawal', { channel: 'online', ground: 'not-as-described' }, [`${ONLINE} 제17조 제3항`]],
  ['withdrawal', { channel: 'online', ground: 'defect' }, [`${ONLINE} 제17조`]],
  [
    'withdrawal',
    { contract: 'multi-level', payment: 'card-instalments' },
    [`${DOOR} 제17조 제1항`, `${INSTALMENTS} 제8조`],
  ],
  ['withdrawal', { channel: 'phone' }, [`${DOOR} 제8조 제1항`]],
  ['withdrawal', { channel: 'door', payment: 'card-instalments' }, [`${DOOR} 제8조 제1항`, `${INSTALMENTS} 제8조`]],
  ['withdrawal', { channel: 'shop', payment: 'card-instalments' }, [`${INSTALMENTS} 제8조`]],
  ['withdrawal', { channel: 'shop', payment: 'once' }, []],
  ['withdrawal', { channel: 'online', sellerKind: 'abroad' }, []],
  ['withdrawal', { channel: 'online', sellerKind: 'private' }, []],
  ['withdrawal', { channel: 'door', contract: 'prepaid-plan' }, [`${INSTALMENTS} 제24조`]],
  ['withdrawal', { channel: 'phone', contract: 'insurance' }, ['「금융소비자 보호에 관한 법률」 제46조']],
  ['termination', {}, [`${DOOR} 제31조`]],
  ['refund', { channel: 'online' }, []],
  ['instalments', {}, [`${INSTALMENTS} 제16조`]],
])('%s with %j cites %j', (kind, fields, articles) => {
  expect(articlesIn(textOf(kind, fields))).toEqual(articles);
});

test('the instalment law is not cited for a price below its least', () => {
  const fields = { channel: 'online', payment: 'card-instalments' };
  expect(articlesIn(textOf('withdrawal', { ...fields, amount: '199,999' }))).toHaveLength(1);
  expect(articlesIn(textOf('withdrawal', { ...fields, amount: '20만원' }))).toHaveLength(2);
});

test('the card company is told of a withdrawal from card instalments, and alone is told to stop them', () => {
  const fields = { payment: 'card-instalments' };
  expect(LETTER_KINDS.map((kind) => recipientsOf(letter(kind, fields)))).toEqual([
    ['seller', 'lender'],
    ['seller'],
    ['seller'],
    ['lender'],
  ]);
});

test('with other instalments, a lender is told once it is named', () => {
  const told = (lender) => recipientsOf(letter('withdrawal', { payment: 'other-instalments', lender }));
  expect([told(''), told('시험캐피탈')]).toEqual([['seller'], ['seller', 'lender']]);
});

test('a withdrawal over faulty or missing goods is not written as a change of mind', () => {
  const over = (dispute) => textOf('withdrawal', fieldsFromSituation({ dispute, channel: 'online' }));
  expect(over('defect')).toMatch(/하자가 있습니다.*비용은 판매자가 부담/s);
  expect(over('not-delivered')).toMatch(/공급되지 않고.*철회한 날부터 3영업일/s);
  expect(over('not-delivered')).not.toContain('반환');
});

test('every paragraph of ours is Korean, and has its meaning in English', () => {
  for (const kind of LETTER_KINDS) {
    for (const ground of GROUNDS[kind]) {
      const { paragraphs } = composeLetter(
        letter(kind, { ground, channel: 'door', payment: 'card-instalments' }),
        TODAY,
      );
      for (const { text, meaning } of paragraphs) {
        expect([text, meaning]).toEqual([expect.stringMatching(/^[^a-z]+\.$/), expect.stringMatching(/^[ -~]+\.$/)]);
      }
    }
  }
});

test('a date is read on the day it was typed, and what cannot be read goes in as typed', () => {
  const text = textOf('refund', { purchaseDate: '어제', typedOn: { purchaseDate: '2026-03-01' }, amount: '$29.99' });
  expect(text).toContain('금액: $29.99\n계약일: 2026년 2월 28일');
});

test('whatever is typed appears as it is', () => {
  const typed = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom('{{seller}}', '$&', '__proto__', '<b>'));
  fc.assert(
    fc.property(fc.constantFrom(...LETTER_KINDS), typed, typed, (kind, product, story) => {
      const text = textOf(kind, { product, story });
      for (const each of [product, story]) expect(text).toContain(each.normalize('NFC').trim());
    }),
    { seed: 8 },
  );
});

test('an edit replaces one paragraph of one kind, and an emptied paragraph gives up its number', () => {
  const edits = { 'refund.purchase': ' ', 'refund.reply': '내일까지 답해 주십시오.' };
  expect(textOf('refund', {}, edits)).toMatch(/\n1\. 공급받은 상품에 하자.*\n4\. 내일까지 답해 주십시오\.\n/s);
  expect(textOf('termination', {}, edits)).toBe(textOf('termination'));
});

test.each([
  ['withdrawal', { channel: 'shop', payment: 'once' }, 'no-article'],
  ['instalments', { payment: 'card-instalments', amount: '15만원' }, 'small-instalments'],
  ['instalments', { payment: 'once' }, 'paid-at-once'],
  ['refund', { sellerKind: 'abroad' }, 'abroad'],
  ['refund', { story: '카드번호 0000-0000-0000-0000' }, 'sensitive'],
])('%s with %j warns: %s', (kind, fields, caution) => {
  expect(cautionsOf(letter(kind, fields), TODAY)).toEqual([caution, 'blanks']);
});

test('a gym that closed is told that the fault is its own, and a helper is not named as the sender', () => {
  expect(textOf('termination', fieldsFromSituation({ dispute: 'gym', closed: true }))).toContain(
    '위약금을 공제하지 말고',
  );
  const draft = v.parse(DraftSchema, { applicantName: '김자녀', onBehalfOf: '어머니', description: '치매가 있으세요' });
  const text = textOf('withdrawal', fieldsFromDraft(draft, {}));
  expect(text).toMatch(/발신인: _+\n.*대리인: 김자녀/s);
  expect(text).not.toContain('치매');
});

test('a letter states no reason that the answers contradict', () => {
  const undelivered = textOf('refund', fieldsFromSituation({ dispute: 'not-delivered' }));
  expect(undelivered).toContain('공급되지 않고');
  expect(undelivered).not.toMatch(/하자|회수/);
  expect(textOf('instalments', fieldsFromSituation({ dispute: 'gym' }))).not.toContain('공급되지 않고');
});

test('a request typed further fills the blanks of its letter, and replaces nothing', () => {
  const { fields } = letter('refund', { seller: '편지의 상호' });
  const later = { seller: '신청서의 상호', purchaseDate: '어제', typedOn: { purchaseDate: '2026-03-01' } };
  expect(textOf('refund', withBlanksFilled(fields, later))).toMatch(/수신인: 편지의 상호.*계약일: 2026년 2월 28일/s);
});
