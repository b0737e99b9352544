import { thingsIn } from '../guidance/similar-cases.ts';
import { isContinuing, type Situation } from '../guidance/situation.ts';
import type { Day } from '../values/day.ts';
import { compactOf } from './compact.ts';
import { amountIn, receivedIn, termIn } from './figures.ts';
import {
  AMISS,
  ASKS_IF_SAFE,
  BOUGHT,
  BUSINESS,
  DISPUTE_SIGNS,
  FOR_PARENT,
  GRIEVANCE,
  MONEY_BACK,
  PAYMENT_SIGNS,
  PURCHASE_SIGNS,
  SALE_SIGNS,
  SERVICE_SIGNS,
  type Sign,
  TOLD,
} from './situation-signs.ts';

const MAX_FOLLOW_UP_WORDS = 6;

const withoutGaps = (situation: Situation): Situation =>
  Object.fromEntries(Object.entries(situation).filter(([, value]) => value !== undefined));

export function isPushed(sale: Situation | undefined): boolean {
  return sale?.channel === 'door' || sale?.channel === 'phone';
}

/** A pushy sale, or a purchase with something amiss, is the story even where the message names no wish. */
function implied(sale: Situation | undefined, compact: string): Situation | undefined {
  if (isPushed(sale)) return BOUGHT.test(compact) ? { dispute: 'cancel' } : undefined;
  const amiss = GRIEVANCE.test(compact) || /문제|problem/.test(compact) || (AMISS.test(compact) && TOLD.test(compact));
  return sale && amiss && !ASKS_IF_SAFE.test(compact) ? { dispute: 'other' } : undefined;
}

/** The guide's answers, as far as a message gives them. A short reply such as "online, yesterday" adds to the `earlier` ones. */
export function readSituation(message: string, today: Day, earlier?: Situation): Situation | undefined {
  const compact = compactOf(message);
  const first = (signs: Sign[]): Situation | undefined =>
    signs.find(([, ...all]) => all.every((sign) => sign.test(compact)))?.[0];
  const [sale, payment] = [first(SALE_SIGNS), first(PAYMENT_SIGNS)];
  const grievance = GRIEVANCE.test(compact);
  const service =
    (grievance || MONEY_BACK.test(compact) || TOLD.test(compact)) && !sale ? first(SERVICE_SIGNS) : undefined;
  const sector = first(DISPUTE_SIGNS);
  // A course sold at the door or by a call can be withdrawn from with no penalty, which beats ending it.
  const withdraws = isContinuing(sector) && !sector?.closed && isPushed(sale);
  const named = withdraws ? { dispute: 'cancel' as const } : (sector ?? service ?? first(PURCHASE_SIGNS));
  const onlySearches = (named?.dispute === 'defect' || named?.dispute === 'car') && !sale && !TOLD.test(compact);
  const wrong = onlySearches ? undefined : named;
  const online = (sale ?? earlier)?.channel === 'online';
  const figures = withoutGaps({ received: receivedIn(message, online, today), amount: amountIn(message) });

  const adds = sale ?? payment ?? figures.received;
  if (!wrong && earlier && adds && message.split(' ').length <= MAX_FOLLOW_UP_WORDS)
    return { ...earlier, ...(sale && { seller: undefined, ...sale }), ...payment, ...figures };
  const dispute = wrong ?? implied(sale, compact);
  if (!dispute) return undefined;
  return withoutGaps({
    ...sale,
    ...payment,
    ...dispute,
    ...figures,
    ...(dispute.dispute === 'not-delivered' && { received: undefined }),
    ...(dispute.dispute === 'gym' && termIn(message)),
    // 당근 is a carrot too, but before these particles it is the marketplace.
    product: thingsIn(message.replace(/당근(?=마켓|에서|으로| ?거래)/, ''))[0]?.text,
    forParent: FOR_PARENT.test(compact) || undefined,
  });
}

/** A complaint of no kind that we know. It still has a body, and perhaps similar cases. */
export function readGrievance(message: string): Situation | undefined {
  const compact = compactOf(message);
  if (!GRIEVANCE.test(compact) || !TOLD.test(compact) || ASKS_IF_SAFE.test(compact)) return undefined;
  const product = thingsIn(message)[0]?.text;
  return product || BUSINESS.test(compact) ? withoutGaps({ dispute: 'other', product }) : undefined;
}
