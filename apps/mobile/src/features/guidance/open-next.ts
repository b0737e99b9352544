import { rightBodyFor } from '@consumer-safety/core/guidance/right-body';
import { isContinuing, type Situation } from '@consumer-safety/core/guidance/situation';
import type { LetterKind } from '@consumer-safety/core/letters/letter';
import { offersCounselling } from '@consumer-safety/core/redress/bodies';
import { type Draft, newRequest } from '@consumer-safety/core/redress/stored-request';
import { currentSituation } from '../../data/guidance/situation.ts';
import { requestStore } from '../../data/redress/request-store.ts';
import { formatNumber } from '../../i18n/format.ts';
import type { Navigator } from '../../navigation/routes.ts';
import { newId } from '../../platform/random.ts';
import { strings } from './strings.ts';

export async function openLetter(navigator: Navigator, kind: LetterKind, answers: Situation): Promise<void> {
  await currentSituation.update(() => answers);
  navigator.push('Letter', { kind });
}

function outcomeFor(answers: Situation): string | undefined {
  const { dispute, claim } = answers;
  if (claim) return strings.t('outcomeClaim');
  if (isContinuing(answers)) return strings.t('outcomeGym');
  return dispute === 'cancel' || dispute === 'not-delivered' || dispute === 'defect'
    ? strings.t('outcomeRefund')
    : undefined;
}

function draftOf(answers: Situation, bodyId: string): Partial<Draft> {
  const { dispute, channel, payment, product, received, contracted, amount } = answers;
  return {
    answers,
    kind: offersCounselling(bodyId) ? 'counselling' : 'redress',
    channel,
    payment,
    product,
    deliveryDate: received,
    purchaseDate: contracted,
    amount: amount === undefined ? undefined : formatNumber(amount),
    desiredOutcome: outcomeFor(answers),
    hasHealthDetails: dispute === 'medical' || dispute === 'medicine' || undefined,
  };
}

const SAME_DISPUTE = ['dispute', 'seller', 'channel', 'contract', 'claim', 'product', 'received', 'forParent'] as const;

/** Returns to the draft that these answers began, or begins one. No answer ever replaces what was typed. */
export async function openForm(navigator: Navigator, answers: Situation): Promise<void> {
  const begun = (await requestStore.all()).find(
    ({ status, draft }) => status === 'draft' && SAME_DISPUTE.every((name) => draft.answers?.[name] === answers[name]),
  );
  if (begun) return navigator.push('RequestForm', { id: begun.localId });
  const bodyId = rightBodyFor(answers).body.id;
  const request = newRequest({ localId: newId(), clientId: newId() }, bodyId, draftOf(answers, bodyId), Date.now());
  // Stored at once, or a reloaded form would be blank and addressed to the general body.
  await requestStore.update(request.localId, () => request);
  navigator.push('RequestForm', { id: request.localId });
}
