import { rightBodyFor } from '@consumer-safety/core/guidance/right-body';
import type { Situation } from '@consumer-safety/core/guidance/situation';
import type { LetterKind } from '@consumer-safety/core/letters/letter';
import type { Draft } from '@consumer-safety/core/redress/stored-request';
import { currentSituation } from '../../data/guidance/situation.ts';
import { formatNumber } from '../../i18n/format.ts';
import type { Navigator } from '../../navigation/routes.ts';
import { strings } from './strings.ts';

export async function openLetter(navigator: Navigator, kind: LetterKind, answers: Situation): Promise<void> {
  await currentSituation.update(() => answers);
  navigator.push('Letter', { kind });
}

function outcomeFor({ dispute, claim }: Situation): string | undefined {
  if (claim) return strings.t('outcomeClaim');
  if (dispute === 'gym') return strings.t('outcomeGym');
  return dispute === 'cancel' || dispute === 'not-delivered' || dispute === 'defect'
    ? strings.t('outcomeRefund')
    : undefined;
}

function draftOf(answers: Situation): Partial<Draft> {
  const { dispute, channel, payment, product, received, contracted, amount } = answers;
  return {
    answers,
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

/** Always a new draft, so that no answer can replace anything typed in another. */
export function openForm(navigator: Navigator, answers: Situation): void {
  navigator.push('RequestForm', { unlisted: { draft: draftOf(answers), bodyId: rightBodyFor(answers).body.id } });
}
