import { readContact } from '../values/contact.ts';
import type { Day } from '../values/day.ts';
import { type PersonalKind, removePersonal } from '../values/personal-numbers.ts';
import { type Reading, valueIn } from '../values/reading.ts';
import { readDay } from '../values/typed-day.ts';
import { readWon } from '../values/won.ts';
import type { Draft } from './stored-request.ts';

export interface DraftReadings {
  purchaseDate: Reading<Day>;
  deliveryDate: Reading<Day>;
  amount: Reading<number>;
  contact: Reading<string>;
}

export function readDraft(draft: Draft, today: Day): DraftReadings {
  return {
    purchaseDate: readDay(draft.purchaseDate, draft.typedOn.purchaseDate ?? today),
    deliveryDate: readDay(draft.deliveryDate, draft.typedOn.deliveryDate ?? today),
    amount: readWon(draft.amount),
    contact: readContact(draft.contact),
  };
}

export function isForAnother({ forAnother, onBehalfOf, answers }: Draft): boolean {
  return forAnother ?? (onBehalfOf !== '' || answers?.forParent === true);
}

/** The draft as the form's schema takes it. What could not be read is absent. */
export function formOf(draft: Draft, today: Day): Record<string, unknown> {
  const { purchaseDate, deliveryDate, amount, contact } = readDraft(draft, today);
  const tidy = (text: string): string | undefined => text.normalize('NFC').trim() || undefined;
  return {
    kind: draft.kind,
    seller: tidy(draft.seller),
    product: tidy(draft.product),
    purchaseDate: valueIn(purchaseDate),
    amount: valueIn(amount),
    channel: draft.channel,
    deliveryDate: valueIn(deliveryDate),
    payment: draft.payment,
    description: tidy(draft.description),
    desiredOutcome: tidy(draft.desiredOutcome),
    applicantName: tidy(draft.applicantName),
    contact: valueIn(contact) ?? tidy(draft.contact),
    onBehalfOf: isForAnother(draft) ? tidy(draft.onBehalfOf) : undefined,
    earlierCase: tidy(draft.earlierCase),
    hasHealthDetails: draft.hasHealthDetails,
  };
}

/** No body needs these, and a resident number may not be collected on consent alone. */
export function sensitiveNumbersIn(draft: Draft): PersonalKind[] {
  const texts = [
    draft.seller,
    draft.product,
    draft.description,
    draft.desiredOutcome,
    draft.applicantName,
    draft.onBehalfOf,
  ];
  return removePersonal(texts.join(' | ')).removed.filter((kind) => kind === 'resident' || kind === 'card');
}

const HEALTH_WORDS =
  /진단|치료|입원|수술|처방|부작용|병원|응급실|화상|골절|식중독|알레르기|두드러기|치매|임신|다쳤|다쳐|\b(?:diagnos|hospital\b|surgery|prescri|side effect|injur|allerg|food poisoning|dementia|pregnan|doctor)/i;

/** A reason to ask about the consent for health details. Only the person can say whether there are any. */
export function mayHoldHealthDetails({ description, desiredOutcome, product }: Draft, bodyId: string): boolean {
  const isMedical = bodyId === 'kmedi' || bodyId === 'kids';
  return isMedical || HEALTH_WORDS.test([description, desiredOutcome, product].join(' ').normalize('NFC'));
}
