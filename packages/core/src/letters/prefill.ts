import { isContinuing, type Situation } from '../guidance/situation.ts';
import { isForAnother } from '../redress/read-draft.ts';
import type { Draft } from '../redress/stored-request.ts';
import type { Ground, LetterFields, LetterKind } from './letter.ts';

/** The notice that most likely fits. The person can choose another. */
export function likelyKind(situation: Situation): LetterKind {
  const { dispute } = situation;
  if (isContinuing(situation) || dispute === 'telecom') return 'termination';
  return dispute === 'defect' || dispute === 'injury' || dispute === 'food' || dispute === 'car'
    ? 'refund'
    : 'withdrawal';
}

function groundIn(situation: Situation): Ground | undefined {
  const { dispute, closed } = situation;
  if (closed || dispute === 'not-delivered') return 'not-supplied';
  if (dispute === 'cancel' || isContinuing(situation)) return 'ended';
  return dispute === 'defect' ? 'defect' : undefined;
}

export function fieldsFromSituation(situation: Situation): Partial<LetterFields> {
  return {
    product: situation.product,
    amount: situation.amount?.toLocaleString('en-US'),
    purchaseDate: situation.contracted,
    deliveryDate: situation.received,
    channel: situation.channel,
    payment: situation.payment,
    contract: situation.contract,
    sellerKind: situation.seller,
    ground: groundIn(situation),
  };
}

/** The description stays out: it was written for a body, and may hold what the seller should not read. */
export function fieldsFromDraft(draft: Draft, situation: Situation): Partial<LetterFields> {
  const { seller, product, amount, purchaseDate, deliveryDate, typedOn, applicantName, contact } = draft;
  // The notice must come from whoever made the contract.
  const forAnother = isForAnother(draft);
  return {
    ...fieldsFromSituation(situation),
    ...{ seller, product, amount, purchaseDate, deliveryDate, typedOn },
    ...(forAnother ? { agent: applicantName } : { senderName: applicantName }),
    senderContact: contact,
  };
}

/** Fills what is still blank, as when the request has been typed further since. Nothing in the letter is replaced. */
export function withBlanksFilled(fields: LetterFields, from: Partial<LetterFields>): LetterFields {
  const blanks = Object.entries(from).filter(([name, value]) => value && !fields[name as keyof LetterFields]);
  const days = blanks.flatMap(([name]) =>
    name === 'purchaseDate' || name === 'deliveryDate' ? [[name, from.typedOn?.[name]]] : [],
  );
  return { ...fields, ...Object.fromEntries(blanks), typedOn: { ...fields.typedOn, ...Object.fromEntries(days) } };
}
