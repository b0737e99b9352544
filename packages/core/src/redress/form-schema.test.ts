import * as v from 'valibot';
import { expect, test } from 'vitest';
import { BODIES, BodySchema } from './bodies.ts';
import { problemsOf } from './form-schema.ts';
import { formOf, sensitiveNumbersIn } from './read-draft.ts';
import { DraftSchema } from './stored-request.ts';

const TODAY = '2030-06-15';
const draft = v.parse(DraftSchema, {
  seller: 'S',
  product: 'P',
  purchaseDate: '어제',
  amount: '3만 5천원',
  channel: 'door',
  description: '가'.repeat(20),
  desiredOutcome: '환불',
  applicantName: 'N',
  contact: '+82 10 0000 0000',
});
const form = { ...formOf(draft, TODAY), consents: { collection: true, provision: true } };

test.each([
  [{ amount: 0, purchaseDate: TODAY, description: '😀'.repeat(4000) }, {}],
  [{ amount: 100_000_000, purchaseDate: '2020-06-15' }, {}],
  [
    { amount: 100_000_001, purchaseDate: '2020-06-14' },
    { amount: 'amountRange', purchaseDate: 'tooOld' },
  ],
  [
    { amount: '5', purchaseDate: '2030-06-16' },
    { amount: 'invalid', purchaseDate: 'future' },
  ],
  [
    { description: '가'.repeat(19).normalize('NFD'), seller: ' ' },
    { description: 'descriptionLength', seller: 'required' },
  ],
  [
    { description: null, purchaseDate: null, contact: 5 },
    { description: 'descriptionLength', purchaseDate: 'required', contact: 'invalid' },
  ],
  [
    { consents: { collection: true }, hasHealthDetails: true },
    { 'consents.provision': 'consent', 'consents.health': 'consent' },
  ],
])('%#', (changes, problems) => {
  expect(problemsOf({ ...form, ...changes }, TODAY)).toEqual(problems);
});

test('"yesterday" keeps the meaning that it had when it was typed', () => {
  expect(form).toMatchObject({ purchaseDate: '2030-06-14', amount: 35_000, contact: '010-0000-0000' });
  expect(formOf({ ...draft, typedOn: { purchaseDate: '2030-06-01' } }, TODAY).purchaseDate).toBe('2030-05-31');
});

test('a resident or card number is noticed, and a phone number is not', () => {
  expect(
    sensitiveNumbersIn({ ...draft, description: '900101-1000000, 0000-0000-0000-0000, 010-0000-0000' }).sort(),
  ).toEqual(['card', 'resident']);
});

test('the directory of bodies is valid', () => {
  expect(new Set(v.parse(v.array(BodySchema), BODIES).map(({ id }) => id)).size).toBe(BODIES.length);
});
