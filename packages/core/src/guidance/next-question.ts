import type { Dispute } from './disputes.ts';
import { PERIODS } from './periods.ts';
import { type ChoiceQuestionId, QUESTIONS } from './questions.ts';
import { rightBodyFor } from './right-body.ts';
import type { Situation } from './situation.ts';
import { periodIdsFor } from './withdrawal.ts';

export const QUESTION_IDS = [
  ...(Object.keys(QUESTIONS) as ChoiceQuestionId[]),
  'received',
  'contracted',
  'product',
] as const;

export type QuestionId = (typeof QUESTION_IDS)[number];

const PAYMENT_MATTERS: (Dispute | undefined)[] = ['cancel', 'not-delivered', 'defect', 'gym', 'ongoing'];
const PRODUCT_MATTERS: (Dispute | undefined)[] = [
  'cancel',
  'not-delivered',
  'defect',
  'injury',
  'food',
  'ongoing',
  'other',
];

/** The days that this situation's periods are counted from. */
export function daysNeeded(situation: Situation): ('received' | 'contracted')[] {
  if (situation.contract === 'insurance') return ['received', 'contracted'];
  return [...new Set(periodIdsFor(situation).map((id) => PERIODS[id].from))];
}

/** The next question whose answer could change the advice, or undefined when there is none. */
export function nextQuestion(situation: Situation, asked: readonly QuestionId[]): QuestionId | undefined {
  const { dispute, seller = 'business', contract } = situation;
  const wanted: QuestionId[] = [];
  if (PAYMENT_MATTERS.includes(dispute) && seller === 'business' && (!contract || contract === 'multi-level'))
    wanted.push('payment');
  if (dispute === 'cancel' || dispute === 'defect' || dispute === 'finance') wanted.push(...daysNeeded(situation));
  if (PRODUCT_MATTERS.includes(dispute) && contract !== 'prepaid-plan') wanted.push('product');
  if (rightBodyFor(situation).takesRequests) wanted.push('who');
  return wanted.find((id) => !asked.includes(id));
}
