import { type Day, daysBetween } from '../values/day.ts';
import { countPeriod, type PeriodEnd } from './count-period.ts';
import type { Dispute } from './disputes.ts';
import { LEAST_INSTALMENT_PRICE, PERIODS, type PeriodId } from './periods.ts';
import type { Situation } from './situation.ts';

export interface Period extends PeriodEnd {
  id: PeriodId;
  start: Day;
  /** `extended` is after `sendBy`, and up to a `limit` that days off have moved. */
  state: 'open' | 'extended' | 'passed';
  /** Until `sendBy`, or until `limit` once extended. 0 is today. */
  daysLeft: number;
}

export interface Withdrawal {
  /** Every period that applies and whose start is known, the ordinary ones first. */
  periods: Period[];
  /** The one to act on: the ordinary period that ends next or, once all have passed, the one that ended last. */
  lead?: Period;
}

/** These are no sale of goods or services, or have rules of their own, however the contract was made. */
const NOT_A_SALE: (Dispute | undefined)[] = [
  'finance',
  'medical',
  'medicine',
  'privacy',
  'parcel',
  'lease',
  'fraud',
  'not-consumer',
];

export function isMismatch(id: PeriodId): boolean {
  return id.endsWith('-mismatch');
}

/** Whether the Instalment Transactions Act can apply. An unknown price may be high enough. */
export function isCoveredInstalment({ payment, amount, seller = 'business' }: Situation): boolean {
  if (!payment || payment === 'once' || seller !== 'business') return false;
  return amount === undefined || amount >= LEAST_INSTALMENT_PRICE[payment];
}

/** The periods that fit how a thing was bought and paid for, whatever the dates. */
export function periodIdsFor(situation: Situation): PeriodId[] {
  const { dispute, seller = 'business', channel, contract } = situation;
  if (seller !== 'business') return [];
  const instalments: PeriodId[] = isCoveredInstalment(situation) ? ['instalments'] : [];
  if (contract) return contract === 'multi-level' ? [contract, ...instalments] : [contract];
  if (NOT_A_SALE.includes(dispute)) return [];
  if (!channel || channel === 'shop') return instalments;
  return [channel, ...instalments, channel === 'online' ? 'online-mismatch' : 'door-mismatch'];
}

function periodOf(id: PeriodId, situation: Situation, today: Day): Period | undefined {
  const start = situation[PERIODS[id].from];
  if (!start) return undefined;
  const end = countPeriod(start, PERIODS[id].length);
  const state = today <= end.sendBy ? 'open' : today <= end.limit ? 'extended' : 'passed';
  return { ...end, id, start, state, daysLeft: daysBetween(today, state === 'open' ? end.sendBy : end.limit) };
}

function insurancePeriod(situation: Situation, today: Day): Period | undefined {
  const policy = periodOf('insurance', situation, today);
  const application = periodOf('insurance-application', situation, today);
  return application && (!policy || application.sendBy < policy.sendBy) ? application : policy;
}

export function withdrawalFor(situation: Situation, today: Day): Withdrawal {
  const periods = periodIdsFor(situation).flatMap(
    (id) => (id === 'insurance' ? insurancePeriod(situation, today) : periodOf(id, situation, today)) ?? [],
  );
  const ordinary = periods.filter(({ id }) => !isMismatch(id)).sort((a, b) => daysBetween(b.sendBy, a.sendBy));
  return { periods, lead: ordinary.find(({ state }) => state !== 'passed') ?? ordinary.at(-1) };
}
