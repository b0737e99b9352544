import { problemsOf } from '@consumer-safety/core/redress/form-schema';
import { isPasscode } from '@consumer-safety/core/redress/passcode';
import { formOf, isForAnother } from '@consumer-safety/core/redress/read-draft';
import type { Draft } from '@consumer-safety/core/redress/stored-request';
import { today } from '../../../data/today.ts';
import type { Given } from './consents.tsx';
import { strings } from './strings.ts';

const PAGE_ORDER = [
  'seller',
  'product',
  'purchaseDate',
  'amount',
  'channel',
  'deliveryDate',
  'description',
  'desiredOutcome',
  'applicantName',
  'contact',
  'onBehalfOf',
  'earlierCase',
  'passcode',
  'passcodeAgain',
  'consents.collection',
  'consents.provision',
  'consents.health',
];

export interface Passcodes {
  passcode: string;
  passcodeAgain: string;
}

/** `sending` is what only a request that the app itself sends needs. */
export function formErrors(
  draft: Draft,
  sending: { consents: Given; passcodes: Passcodes } | undefined,
): [name: string, message: string][] {
  const { t } = strings;
  const form = formOf(draft, today());
  const problems = Object.entries(problemsOf({ ...form, consents: sending?.consents }, today())).filter(
    ([name]) => sending || !name.startsWith('consents'),
  );
  const messages = new Map(
    problems.map(([name, problem]) => [name, t(problem === 'contact' ? 'badContact' : problem)]),
  );
  // To the schema, what could not be read is simply absent.
  const unread = (name: 'purchaseDate' | 'amount'): boolean =>
    draft[name].trim() !== '' && messages.get(name) === t('required');
  if (unread('purchaseDate')) messages.set('purchaseDate', t('unreadDate'));
  if (unread('amount')) messages.set('amount', t('unreadAmount'));
  if (messages.get('deliveryDate') === t('future')) messages.set('deliveryDate', t('deliveryInFuture'));
  if (draft.deliveryDate.trim() !== '' && !form.deliveryDate) messages.set('deliveryDate', t('unreadDate'));
  if (isForAnother(draft) && !form.onBehalfOf) messages.set('onBehalfOf', t('required'));
  if (sending) {
    const { passcode, passcodeAgain } = sending.passcodes;
    if (!isPasscode(passcode)) messages.set('passcode', t('passcodeLength'));
    if (passcode !== passcodeAgain) messages.set('passcodeAgain', t('passcodeMismatch'));
  }
  return [...messages].sort(([a], [b]) => PAGE_ORDER.indexOf(a) - PAGE_ORDER.indexOf(b));
}
