import { readDraft } from '../redress/read-draft.ts';
import type { Draft } from '../redress/stored-request.ts';
import { MAX_AMOUNT } from '../redress/vocabulary.ts';
import type { Day } from '../values/day.ts';
import { valueIn } from '../values/reading.ts';
import type { Dispute } from './disputes.ts';
import type { Seller, Situation } from './situation.ts';

const DISPUTE_OF_BODY: Record<string, Dispute> = {
  fss: 'finance',
  kcdrc: 'content',
  tdrc: 'telecom',
  kmedi: 'medical',
  kids: 'medicine',
  kopico: 'privacy',
  katri: 'car',
  hldcc: 'lease',
};

const SELLER_OF_BODY: Record<string, Seller> = { crossborder: 'abroad' };

/** What a draft says of the situation: the answers that started it, under whatever has been typed since. */
export function situationOfDraft(draft: Draft, bodyId: string, today: Day): Situation {
  const { purchaseDate, deliveryDate, amount } = readDraft(draft, today);
  const price = valueIn(amount);
  return {
    ...draft.answers,
    dispute: draft.answers?.dispute ?? DISPUTE_OF_BODY[bodyId],
    seller: SELLER_OF_BODY[bodyId] ?? draft.answers?.seller,
    channel: draft.channel,
    payment: draft.payment,
    product: draft.product.trim().slice(0, 200) || undefined,
    contracted: valueIn(purchaseDate),
    received: valueIn(deliveryDate),
    amount: price !== undefined && price <= MAX_AMOUNT ? price : undefined,
  };
}
