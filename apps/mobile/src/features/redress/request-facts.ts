import { isForAnother, readDraft } from '@consumer-safety/core/redress/read-draft';
import type { Draft } from '@consumer-safety/core/redress/stored-request';
import type { Language } from '@consumer-safety/core/values/language';
import { valueIn } from '@consumer-safety/core/values/reading';
import { today } from '../../data/today.ts';
import { formatDay, formatWon } from '../../i18n/format.ts';
import { strings } from './form/strings.ts';

/** What the person wrote, field by field, with dates and amounts as they were read. Empty fields are left out. */
export function factsOf(draft: Draft, language: Language): [label: string, value: string][] {
  const t = (key: Parameters<typeof strings.t>[0]): string => strings.t(key, undefined, language);
  const readings = readDraft(draft, today());
  const [day, amount] = [valueIn(readings.purchaseDate), valueIn(readings.amount)];
  const delivered = valueIn(readings.deliveryDate);
  const facts: [string, string | undefined][] = [
    [t('seller'), draft.seller],
    [t('product'), draft.product],
    [t('purchaseDate'), day ? formatDay(day, language) : draft.purchaseDate],
    [t('amount'), amount === undefined ? draft.amount : formatWon(amount, language)],
    [t('channel'), draft.channel && t(draft.channel)],
    [t('deliveryDate'), delivered ? formatDay(delivered, language) : draft.deliveryDate],
    [t('payment'), draft.payment && t(draft.payment)],
    [t('description'), draft.description],
    [t('desiredOutcome'), draft.desiredOutcome],
    [t('applicantName'), draft.applicantName],
    [t('contact'), valueIn(readings.contact) ?? draft.contact],
    [t('onBehalfOf'), isForAnother(draft) ? draft.onBehalfOf : undefined],
    [t('earlierCase'), draft.earlierCase],
  ];
  return facts.flatMap(([label, value]) => (value?.trim() ? [[label, value.trim()]] : []));
}
