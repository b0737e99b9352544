import { expect, test } from 'vitest';
import { outcomeOf } from './case-outcome.ts';
import { findSimilarCases } from './similar-cases.ts';

const ROWS = [
  ['방문판매 계약서를 잃어버린 경우', 'goods'],
  ['방문판매로 산 냄비의 청약철회', 'goods'],
  ['(상담) 방문판매로 산 냄비의 청약철회', 'goods'],
  ['방문판매로 가입한 보험의 청약철회', 'finance'],
  ['방문판매로 산 정수기의 청약철회', 'goods'],
  ['정수기 필터 누수', 'goods'],
].map(([title, category], id) => ({ id, title, category }));

function provider() {
  const sent = [];
  return { sent, search: async ({ q }) => sent.push(q) && { items: ROWS } };
}

test('cases are of the same kind, each once, with the same product first, and only the lexicon’s words are sent', async () => {
  const backend = provider();
  const product = 'the Pipwick water purifier that Minji signed for';
  const found = await findSimilarCases({ dispute: 'cancel', channel: 'door', product }, backend);
  expect(found.map(({ row }) => row.id)).toEqual([4, 1]);
  expect(found[0].about.map(({ en }) => en)).toEqual(['door-to-door', 'water purifier', 'withdrawal']);
  expect(backend.sent.join()).not.toMatch(/[a-z]/i);
});

test.each([{ dispute: 'lease' }, { dispute: 'defect', seller: 'private' }, { dispute: 'other', product: 'xyzzy' }])(
  '%j has none, rather than unlike ones',
  async (situation) => expect(await findSimilarCases(situation, provider())).toEqual([]),
);

test.each([
  [
    {
      outcomeType: 'mediation',
      outcome: '1. 신청인은 냄비를 돌려준다.\n2. 피신청인은 신청인에게 51,000원을\n지급한다.',
    },
    { kind: 'order', awarded: 51_000 },
  ],
  [
    { outcomeType: 'mediation', outcome: '1. 신청인은 피신청인에게 51,000원을 지급한다.' },
    { kind: 'order', awarded: undefined },
  ],
  [
    { counselling: '기준을 살펴봄 .\no\n처리 결과\n- 냄비 값을\n돌려줌\n.' },
    { kind: 'result', text: '냄비 값을 돌려줌.' },
  ],
  [
    { counselling: '냄비는 주방용품입니다. 쓰지 않았다면\n철회할 수 있습니다. 따라서 조심하세요.' },
    { kind: 'answer', text: '쓰지 않았다면 철회할 수 있습니다.' },
  ],
])('the outcome of %j', (harmCase, outcome) => expect(outcomeOf(harmCase)).toMatchObject(outcome));
