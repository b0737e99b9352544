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
    onBehalfOf: tidy(draft.onBehalfOf),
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
