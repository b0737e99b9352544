import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { readComingDay } from '../values/coming-day.ts';
import { caseClock } from './case-clock.ts';
import { filedByHand, NEWS, prepared, readOwnCaseNumber, reopened, withNews, withoutLastEntry } from './hand-off.ts';
import { newRequest, StoredRequestSchema } from './stored-request.ts';

const TODAY = '2026-03-12';
const draft = (bodyId, kind = 'redress') =>
  newRequest({ localId: 'a', clientId: 'b' }, bodyId, { kind, description: '…' }, 0);
const filed = (bodyId, ...entries) =>
  entries.reduce(
    (request, [news, day, dueDate]) => withNews(request, { news, day, dueDate }),
    filedByHand(prepared(draft(bodyId)), '2026-1', '2026-02-02'),
  );
const stepOf = (...args) => caseClock(filed(...args), TODAY).step;

test.each([
  ['kca', 15, 'accepts'],
  ['ecmc', 15, 'accepts'],
  ['kopico', 15, 'accepts'],
  ['kmedi', 15, 'accepts'],
  ['fss', 20, 'refuses'],
  ['hldcc', 14, 'refuses'],
  ['tdrc', 14, 'refuses'],
  ['kcdrc', 5, 'not-stated'],
])('a decision of %s leaves %i days, and silence %s', (bodyId, days, silence) => {
  expect(stepOf(bodyId, ['decision', '2026-03-10'])).toMatchObject({
    name: 'answer',
    silence,
    due: { daysLeft: days - 2 },
  });
});

test.each([
  ['kca', [], 'settling', '2026-03-04'],
  ['kca', [['mediation', '2026-03-04']], 'deciding', '2026-04-03'],
  ['fss', [['mediation', '2026-03-04']], 'deciding', '2026-05-04'],
  ['ecmc', [['mediation', '2026-03-04']], 'deciding', '2026-03-19'],
  ['crossborder', [], 'waiting', undefined],
  ['crossborder', [['decision', '2026-03-04']], 'answer', undefined],
])('%s after %j is %s until %s', (bodyId, entries, name, day) => {
  const step = stepOf(bodyId, ...entries);
  expect([step.name, step.due?.day]).toEqual([name, day]);
});

test('counselling has no time limit', () => {
  const request = filedByHand(prepared(draft('kca', 'counselling')), '1', '2026-02-02');
  expect(caseClock(request, TODAY).step).toEqual({ name: 'counselling' });
});

test('the day that the body names wins, and no later note, reminder or call for documents restarts the days', () => {
  const decision = ['decision', '2026-03-01'];
  expect(stepOf('kca', [...decision, '2026-03-20']).due).toEqual({ day: '2026-03-20', daysLeft: 8, given: true });
  for (const later of [
    ['in_progress', TODAY, '2026-12-01'],
    ['decision', TODAY],
    ['documents_requested', TODAY, '2026-12-01'],
  ])
    expect(stepOf('kca', decision, later)).toMatchObject({ name: 'answer', due: { day: '2026-03-16' } });
});

test('an event late in the evening in UTC counts from its day in Seoul', () => {
  const request = filed('kca', ['decision', TODAY]);
  request.history[1].at = '2026-03-01T16:00:00Z';
  expect(caseClock(request, TODAY).step.due.day).toBe('2026-03-17');
});

test('documents are owed until they are sent after the call, or the case moves on', () => {
  const asked = {
    ...filed('kca', ['documents_requested', TODAY, '2026-03-15'], ['in_progress', TODAY]),
    selfTracked: false,
  };
  const owed = (documents) => caseClock({ ...asked, documents }, TODAY).documents?.due.daysLeft;
  expect([[], [{}], [{ sent: { afterSequence: 1 } }], [{ sent: { afterSequence: 2 } }]].map(owed)).toEqual([
    3,
    3,
    3,
    undefined,
  ]);
  expect(
    caseClock(filed('kca', ['documents_requested', TODAY], ['mediation', TODAY]), TODAY).documents,
  ).toBeUndefined();
  expect(caseClock(filed('kca', ['closed', TODAY]), TODAY)).toBeUndefined();
});

test('no series of hand-off steps says "submitted", or says "filed" with no case number', () => {
  const steps = [
    prepared,
    reopened,
    withoutLastEntry,
    (request) => filedByHand(request, '2026-1', TODAY),
    ...Object.keys(NEWS).map((news) => (request) => withNews(request, { news, day: TODAY })),
  ];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...steps), { maxLength: 30, size: 'max' }), (series) => {
      const request = v.parse(
        StoredRequestSchema,
        series.reduce((each, step) => step(each), draft('kca')),
      );
      const isFiled = !['draft', 'prepared'].includes(request.status);
      expect([request.caseNumber, request.selfTracked, request.history[0]].map(Boolean)).toEqual([
        isFiled,
        isFiled,
        isFiled,
      ]);
      expect(JSON.stringify(request)).not.toContain('submitted');
    }),
    { seed: 8 },
  );
});

test('a body’s own case number needs a digit', () => {
  expect([' ２０２７-상담  12 ', '', '아직 없음', '1'.repeat(61)].map(readOwnCaseNumber)).toEqual([
    '2027-상담 12',
    undefined,
    undefined,
    undefined,
  ]);
});

test.each([
  ['1월 20일', '2027-01-20'],
  ['20 Jan', '2027-01-20'],
  ['12/20', '2026-12-20'],
  ['내일', '2026-12-29'],
  ['3일 전', '2026-12-25'],
  ['2027.9.1', '2027-09-01'],
])('a deadline typed as %s at the end of 2026 is %s', (typed, day) => {
  expect(readComingDay(typed, '2026-12-28')).toEqual({ kind: 'read', value: day });
});
