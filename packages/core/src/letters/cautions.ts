import { isCoveredInstalment } from '../guidance/withdrawal.ts';
import type { Day } from '../values/day.ts';
import { removePersonal } from '../values/personal-numbers.ts';
import { composeLetter, letterText } from './compose.ts';
import { groundOf, isOnInstalments, type Letter, purchaseIn } from './letter.ts';
import { withdrawalArticles } from './wording.ts';

export type Caution = 'blanks' | 'sensitive' | 'no-article' | 'small-instalments' | 'paid-at-once' | 'abroad';

/** What the person should know before sending it. None stops the letter from being made. */
export function cautionsOf(letter: Letter, today: Day): Caution[] {
  const { kind, fields } = letter;
  const composed = composeLetter(letter, today);
  const abroad = fields.sellerKind === 'abroad';
  const leansOnInstalments =
    kind === 'instalments' || (kind === 'withdrawal' && fields.channel === 'shop' && isOnInstalments(fields));
  const payment = isOnInstalments(fields) ? fields.payment : 'card-instalments';
  const found: Record<Caution, boolean> = {
    sensitive: removePersonal(letterText(composed)).removed.some((each) => each === 'resident' || each === 'card'),
    abroad,
    'no-article': kind === 'withdrawal' && !abroad && withdrawalArticles(fields, groundOf(letter)).length === 0,
    'paid-at-once': kind === 'instalments' && fields.payment === 'once',
    'small-instalments': leansOnInstalments && !isCoveredInstalment({ payment, amount: purchaseIn(fields).amount }),
    blanks: composed.groups.flat().some(({ value }) => value.ko === ''),
  };
  return (Object.keys(found) as Caution[]).filter((caution) => found[caution]);
}
