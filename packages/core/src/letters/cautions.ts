import type { Day } from '../values/day.ts';
import { removePersonal } from '../values/personal-numbers.ts';
import { valueIn } from '../values/reading.ts';
import { composeLetter, letterText, readLetter } from './compose.ts';
import { groundOf, isOnInstalments, type Letter } from './letter.ts';
import { withdrawalArticles } from './wording.ts';

/** 할부거래법 시행령 제6조 and 제11조: the least price at which the Act's withdrawal and its stopping of payment apply. */
const LEAST_INSTALMENT_PRICE = { card: 200_000, other: 100_000 };

export type Caution = 'blanks' | 'sensitive' | 'no-article' | 'small-instalments' | 'paid-at-once' | 'abroad';

/** What the person should know before sending it. None stops the letter from being made. */
export function cautionsOf(letter: Letter, today: Day): Caution[] {
  const { kind, fields } = letter;
  const composed = composeLetter(letter, today);
  const price = valueIn(readLetter(fields, today).amount);
  const least = LEAST_INSTALMENT_PRICE[fields.payment === 'other-instalments' ? 'other' : 'card'];
  const abroad = fields.sellerKind === 'abroad';
  const leansOnInstalments =
    kind === 'instalments' || (kind === 'withdrawal' && fields.channel === 'shop' && isOnInstalments(fields));
  const found: Record<Caution, boolean> = {
    sensitive: removePersonal(letterText(composed)).removed.some((each) => each === 'resident' || each === 'card'),
    abroad,
    'no-article': kind === 'withdrawal' && !abroad && withdrawalArticles(fields, groundOf(letter)).length === 0,
    'paid-at-once': kind === 'instalments' && fields.payment === 'once',
    'small-instalments': leansOnInstalments && price !== undefined && price < least,
    blanks: composed.groups.flat().some(({ value }) => value.ko === ''),
  };
  return (Object.keys(found) as Caution[]).filter((caution) => found[caution]);
}
