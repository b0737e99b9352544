import * as v from 'valibot';
import { CHANNELS, MAX_AMOUNT, PAYMENTS } from '../redress/vocabulary.ts';
import { DaySchema } from '../values/day.ts';
import { DISPUTES } from './disputes.ts';

export const SELLERS = ['business', 'abroad', 'private'] as const;
export type Seller = (typeof SELLERS)[number];

/** Contracts with a withdrawal period of their own. */
export const CONTRACTS = ['prepaid-plan', 'multi-level', 'distributor', 'insurance', 'loan', 'investment'] as const;
export type Contract = (typeof CONTRACTS)[number];

/** A danger that needs its own first steps, before any talk of money. */
const DANGERS = ['battery'] as const;
const FRAUDS = ['phishing', 'shopping', 'hacking'] as const;

const whole = (max: number) => v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(max));

export const MAX_TERM_DAYS = 3660;

/** A person's answers. Every one is optional, since a question is asked only where it changes the advice. */
export const SituationSchema = v.object({
  dispute: v.optional(v.picklist(DISPUTES)),
  danger: v.optional(v.picklist(DANGERS)),
  fraud: v.optional(v.picklist(FRAUDS)),
  /** Absent means a business in Korea. */
  seller: v.optional(v.picklist(SELLERS)),
  channel: v.optional(v.picklist(CHANNELS)),
  contract: v.optional(v.picklist(CONTRACTS)),
  /** The other side is the post office, as a carrier or as a bank or insurer. */
  postOffice: v.optional(v.boolean()),
  /** An insurer has refused or cut a claim. */
  claim: v.optional(v.boolean()),
  /** A car delivered new in the last two years, whose defect keeps coming back. */
  newCar: v.optional(v.boolean()),
  product: v.optional(v.pipe(v.string(), v.maxLength(200))),
  /** The day of the contract or the application. */
  contracted: v.optional(DaySchema),
  /** The day the contract arrived, or the goods if later. */
  received: v.optional(DaySchema),
  payment: v.optional(v.picklist(PAYMENTS)),
  /** The whole price, in won. */
  amount: v.optional(whole(MAX_AMOUNT)),
  /** The business closed or stopped serving, so the fault is not the member's. */
  closed: v.optional(v.boolean()),
  /** Of a continuing contract, for `gymRefund`. */
  totalDays: v.optional(whole(MAX_TERM_DAYS)),
  usedDays: v.optional(whole(MAX_TERM_DAYS)),
  /** The consumer is a parent or another relative of the person who answers. */
  forParent: v.optional(v.boolean()),
  /** The ids of the evidence that has been ticked off. */
  gathered: v.optional(v.array(v.string())),
});

export type Situation = v.InferOutput<typeof SituationSchema>;

/** A contract that is ended, where a purchase is withdrawn from. */
export function isContinuing(situation: Situation | undefined): boolean {
  return situation?.dispute === 'gym' || situation?.dispute === 'ongoing';
}
