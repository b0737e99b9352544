import type { LetterKind } from '../letters/letter.ts';
import type { Day } from '../values/day.ts';
import type { Dispute } from './disputes.ts';
import type { FactId } from './facts.ts';
import { type RightBody, rightBodyFor } from './right-body.ts';
import { isContinuing, type Situation } from './situation.ts';
import { isCoveredInstalment, periodIdsFor, type Withdrawal, withdrawalFor } from './withdrawal.ts';

export interface Advice extends RightBody {
  withdrawal: Withdrawal;
  /** The letters worth sending, the most pressing first. */
  letters: LetterKind[];
  /** What to do before anything else. */
  first: LetterKind | 'body';
  facts: FactId[];
}

const FACTS_OF: Partial<Record<Dispute, FactId[]>> = {
  defect: ['defect-limit'],
  injury: ['injury-limit'],
  gym: ['end-any-time', 'counts-on-arrival'],
  ongoing: ['end-any-time', 'counts-on-arrival'],
  content: ['minor', 'subscription'],
  medical: ['medical-limit'],
};

const SUPPLY_FAILED: (Dispute | undefined)[] = ['gym', 'ongoing', 'not-delivered', 'defect'];

function mayStopInstalments(situation: Situation): boolean {
  return isCoveredInstalment(situation) && SUPPLY_FAILED.includes(situation.dispute);
}

function lettersFor(situation: Situation, { lead, periods }: Withdrawal): LetterKind[] {
  const { dispute, seller = 'business', closed, contract } = situation;
  // Korea's withdrawal rules bind neither a private seller nor, for certain, one abroad. Either can be asked for a refund.
  if (seller !== 'business') return dispute === 'defect' ? ['refund'] : [];
  const toCard: LetterKind[] = mayStopInstalments(situation) ? ['instalments'] : [];
  if (isContinuing(situation)) return closed ? [...toCard, 'termination'] : ['termination', ...toCard];
  if (dispute === 'defect') {
    // Asking for a refund is no withdrawal, so it must not use up the days in which one can be sent.
    if (lead && lead.state !== 'passed') return ['withdrawal', 'refund', ...toCard];
    const mayWithdraw = lead ? periods.some(({ state }) => state !== 'passed') : periodIdsFor(situation).length > 0;
    return ['refund', ...(mayWithdraw ? (['withdrawal'] as const) : []), ...toCard];
  }
  if (dispute === 'food') return ['refund'];
  const withdraws =
    contract !== undefined || dispute === undefined || dispute === 'cancel' || dispute === 'not-delivered';
  return withdraws && periodIdsFor(situation).length > 0 ? ['withdrawal', ...toCard] : toCard;
}

/** What to know about withdrawing: its effects or, where no period applies, why not. */
export function withdrawalFacts(situation: Situation): FactId[] {
  const { dispute, seller, channel, payment, contract } = situation;
  if (seller === 'abroad') return ['abroad', 'chargeback'];
  if (seller === 'private') return ['private'];
  const ids = periodIdsFor(situation);
  const facts: FactId[] = [];
  if (ids.includes('online')) {
    if (dispute === 'not-delivered') facts.push('not-started');
    facts.push('sent-in-time', 'online-refund');
  }
  if (ids.includes('door') || ids.includes('phone')) facts.push('door-sent-in-time', 'door-refund');
  if (contract || (dispute && dispute !== 'cancel')) return facts;
  if (payment && payment !== 'once' && !isCoveredInstalment(situation)) facts.push('small-instalments');
  else if (channel === 'shop' && ids.length === 0) facts.push('shop');
  return facts;
}

function factsFor(situation: Situation): FactId[] {
  const { dispute, fraud, seller, newCar, postOffice } = situation;
  if (dispute === 'fraud') return fraud === 'phishing' ? ['freeze-papers'] : fraud === 'hacking' ? [] : ['no-freeze'];
  const facts = withdrawalFacts(situation);
  if (mayStopInstalments(situation)) facts.unshift('stop-instalments');
  if (dispute && seller !== 'abroad') facts.push(...(FACTS_OF[dispute] ?? []));
  if (isContinuing(situation) && !situation.closed && isCoveredInstalment(situation)) facts.push('withdraw-instead');
  if (newCar) facts.push('new-car');
  if (postOffice && dispute === 'parcel') facts.push('post-cap');
  return facts;
}

/** All that the rules say of a situation. It is general information, never a ruling. */
export function adviceFor(situation: Situation, today: Day): Advice {
  const withdrawal = withdrawalFor(situation, today);
  const letters = lettersFor(situation, withdrawal);
  // Past the ordinary period a withdrawal may still hold, but that is for a counsellor to weigh.
  const late = letters[0] === 'withdrawal' && withdrawal.lead?.state === 'passed';
  const first = late || (situation.seller ?? 'business') !== 'business' ? 'body' : (letters[0] ?? 'body');
  return { ...rightBodyFor(situation), withdrawal, letters, first, facts: factsFor(situation) };
}
