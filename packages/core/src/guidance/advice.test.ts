import * as v from 'valibot';
import { expect, test } from 'vitest';
import { findBody } from '../redress/bodies.ts';
import { adviceFor } from './advice.ts';
import { evidenceFor } from './evidence.ts';
import { barsTo, laterStartsOf } from './exceptions.ts';
import { FACTS } from './facts.ts';
import { cite, FactSchema } from './law.ts';
import { nextQuestion } from './next-question.ts';
import { OFFICES, OfficeSchema } from './offices.ts';
import { PERIODS, PeriodRuleSchema } from './periods.ts';
import { QUESTIONS } from './questions.ts';
import { SituationSchema } from './situation.ts';

const TODAY = '2027-01-06';

test('every fact, period and office is valid, with its source and the day it was checked', () => {
  const exceptions = Object.keys(PERIODS).flatMap((id) => [...barsTo(id), ...laterStartsOf(id)]);
  expect(v.safeParse(v.array(FactSchema), [...Object.values(FACTS), ...exceptions]).issues).toBeUndefined();
  expect(v.safeParse(v.record(v.string(), PeriodRuleSchema), PERIODS).issues).toBeUndefined();
  expect(v.safeParse(v.record(v.string(), OfficeSchema), OFFICES).issues).toBeUndefined();
  expect(cite(FACTS['new-car'].source, 'ko')).toBe('자동차관리법 제47조의2');
});

test.each([
  [{ dispute: 'fraud', fraud: 'phishing' }, 'police', 'body'],
  [{ dispute: 'fraud', fraud: 'shopping', seller: 'abroad' }, 'cybercrime', 'body'],
  [{ dispute: 'defect', seller: 'private' }, 'ecmc', 'body'],
  [{ dispute: 'lease', seller: 'private' }, 'hldcc', 'body'],
  [{ dispute: 'content', seller: 'abroad' }, 'crossborder', 'body'],
  [{ dispute: 'finance', claim: true }, 'fss', 'body'],
  [{ dispute: 'finance', postOffice: true }, 'postfinance', 'body'],
  [{ dispute: 'parcel', postOffice: true }, 'post', 'body'],
  [{ dispute: 'parcel' }, 'kca', 'body'],
  [{ dispute: 'finance', contract: 'insurance', received: '2027-01-02' }, 'fss', 'withdrawal'],
  [{ dispute: 'car', newCar: true }, 'katri', 'body'],
  [{ dispute: 'not-consumer' }, 'legalaid', 'body'],
  [{ dispute: 'cancel', channel: 'door', received: '2027-01-02' }, 'kca', 'withdrawal'],
  [{ dispute: 'cancel', channel: 'door', received: '2026-11-02' }, 'kca', 'body'],
  [{ dispute: 'cancel', channel: 'shop', payment: 'once' }, 'kca', 'body'],
  [{ dispute: 'defect', channel: 'shop' }, 'kca', 'refund'],
  [{ dispute: 'defect', channel: 'online', received: '2027-01-02' }, 'kca', 'withdrawal'],
  [{ dispute: 'defect', channel: 'online', received: '2026-12-02' }, 'kca', 'refund'],
  [{ dispute: 'ongoing' }, 'kca', 'termination'],
  [{ dispute: 'gym', payment: 'card-instalments' }, 'kca', 'termination'],
  [{ dispute: 'gym', closed: true, payment: 'card-instalments' }, 'kca', 'instalments'],
  [{ dispute: 'gym', closed: true, payment: 'card-instalments', amount: 150_000 }, 'kca', 'termination'],
])('%j goes to %s, starting with the %s', (situation, id, first) => {
  expect(adviceFor(situation, TODAY)).toMatchObject({ body: { id }, first });
});

function* walks(question = 'start', before = {}, earlier = []) {
  const asked = [...earlier, question];
  const typed = [{ sets: { [question]: question === 'product' ? '코트' : '2027-01-02' } }, { sets: {} }];
  for (const { sets, next: narrower } of QUESTIONS[question]?.options ?? typed) {
    const answers = { ...before, ...sets };
    const next = narrower ?? nextQuestion(answers, asked);
    if (next) yield* walks(next, answers, asked);
    else yield { answers, asked };
  }
}

test('every way through the questions is short, and ends in advice that holds together', () => {
  const all = [...walks()];
  for (const { answers, asked } of all) {
    const { body, takesRequests, withdrawal, letters, facts } = adviceFor(answers, TODAY);
    // With Home, the advice and a letter, twelve screens at most.
    expect(asked.length).toBeLessThanOrEqual(9);
    expect(v.is(SituationSchema, answers) && answers.dispute !== undefined).toBe(true);
    expect(findBody(body.id) !== undefined).toBe(takesRequests);
    expect(evidenceFor(answers).length).toBeGreaterThanOrEqual(3);
    expect(new Set(facts.map((id) => FACTS[id].text.en)).size).toBe(facts.length);
    if (answers.seller) expect([...withdrawal.periods, ...letters.filter((kind) => kind !== 'refund')]).toEqual([]);
  }
  expect(new Set(all.flatMap(({ asked }) => asked)).size).toBe(Object.keys(QUESTIONS).length + 3);
});

test('danger and fraud are offered first', () => {
  expect(QUESTIONS.start.options.slice(0, 2).map(({ id }) => id)).toEqual(['danger', 'fraud']);
});
