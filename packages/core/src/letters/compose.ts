import type { Day } from '../values/day.ts';
import { type Bilingual, both, type Language } from '../values/language.ts';
import { type Reading, valueIn } from '../values/reading.ts';
import { readDay } from '../values/typed-day.ts';
import { readWon } from '../values/won.ts';
import { type Letter, type LetterFields, recipientsOf } from './letter.ts';
import { TITLES, wordingOf } from './wording.ts';

export interface Line {
  label: Bilingual;
  /** Empty where the person is to write it by hand. */
  value: Bilingual;
}

export interface Paragraph {
  id: string;
  /** Empty where the person removed it. */
  text: string;
  /** The English of our wording. A person's own words have none. */
  meaning?: string;
  edited: boolean;
}

export interface ComposedLetter {
  title: Bilingual;
  /** The sender, each recipient, and then the purchase. */
  groups: Line[][];
  paragraphs: Paragraph[];
  date: Bilingual;
  signature: Line;
}

const tidy = (typed: string): string => typed.normalize('NFC').trim();
const line = (ko: string, en: string, value: string | Bilingual): Line => ({
  label: both(ko, en),
  value: typeof value === 'string' ? both(tidy(value), tidy(value)) : value,
});
const ifGiven = (each: Line): Line[] => (each.value.ko ? [each] : []);

function dayText(day: Day): Bilingual {
  const [year, month, date] = day.split('-').map(Number);
  return both(`${year}년 ${month}월 ${date}일`, day);
}

function wonText(won: number): Bilingual {
  return both(`${won.toLocaleString('en-US')}원`, `${won.toLocaleString('en-US')} won`);
}

export function readLetter(
  fields: LetterFields,
  today: Day,
): { purchaseDate: Reading<Day>; deliveryDate: Reading<Day>; amount: Reading<number> } {
  return {
    purchaseDate: readDay(fields.purchaseDate, fields.typedOn.purchaseDate ?? today),
    deliveryDate: readDay(fields.deliveryDate, fields.typedOn.deliveryDate ?? today),
    amount: readWon(fields.amount),
  };
}

const PAYMENT_NAMES = {
  once: both('일시불', 'In one payment'),
  'card-instalments': both('신용카드 할부', 'Credit card instalments'),
  'other-instalments': both('할부', 'Instalments'),
};

const CHANNEL_NAMES = {
  shop: both('매장', 'In a shop'),
  online: both('온라인(통신판매)', 'Online'),
  phone: both('전화권유판매', 'A sales call'),
  door: both('방문판매', 'Door-to-door'),
};

function purchaseLines({ kind, fields }: Letter, today: Day): Line[] {
  const readings = readLetter(fields, today);
  // What cannot be read as a date or as won, such as $29.99, goes in as it was typed.
  const day = (name: 'purchaseDate' | 'deliveryDate'): string | Bilingual => {
    const value = valueIn(readings[name]);
    return value ? dayText(value) : fields[name];
  };
  const won = valueIn(readings.amount);
  return [
    ...(kind === 'instalments' ? [line('판매자', 'Seller', fields.seller)] : []),
    line('상품·서비스', 'Product or service', fields.product),
    line('금액', 'Price', won === undefined ? fields.amount : wonText(won)),
    line('계약일', 'Contract date', day('purchaseDate')),
    ...ifGiven(line('수령일', 'Received on', day('deliveryDate'))),
    ...ifGiven(line('구입 방법', 'Bought', fields.channel ? CHANNEL_NAMES[fields.channel] : '')),
    ...ifGiven(line('결제 방법', 'Paid', fields.payment ? PAYMENT_NAMES[fields.payment] : '')),
  ];
}

function paragraphsOf(letter: Letter): Paragraph[] {
  const { reason, clauses } = wordingOf(letter);
  const ours = (name: string, wording: Bilingual | undefined | false): Paragraph[] => {
    if (!wording) return [];
    const id = `${letter.kind}.${name}`;
    const edit = letter.edits[id];
    const edited = edit !== undefined && tidy(edit) !== wording.ko;
    return [{ id, text: edited ? tidy(edit) : wording.ko, meaning: wording.en, edited }];
  };
  const story = tidy(letter.fields.story);
  return [
    ...ours(
      'purchase',
      both('본인은 판매자와 위 내용의 계약을 맺었습니다.', 'I made the contract above with the seller.'),
    ),
    ...ours('reason', reason),
    ...(story ? [{ id: 'story', text: story, edited: false }] : []),
    ...Object.entries(clauses).flatMap(([name, wording]) => ours(name, wording)),
  ];
}

/** What a person typed only ever fills a value or a paragraph of its own, so no sentence has to agree with it. */
export function composeLetter(letter: Letter, today: Day): ComposedLetter {
  const { fields } = letter;
  return {
    title: TITLES[letter.kind],
    groups: [
      [
        line('발신인', 'From', fields.senderName),
        line('주소', 'Address', fields.senderAddress),
        ...ifGiven(line('연락처', 'Contact', fields.senderContact)),
        ...ifGiven(line('대리인', 'Acting for them', fields.agent)),
      ],
      ...recipientsOf(letter).map((who) => [
        line('수신인', 'To', fields[who]),
        line('주소', 'Address', fields[`${who}Address`]),
      ]),
      purchaseLines(letter, today),
    ],
    paragraphs: paragraphsOf(letter),
    date: dayText(today),
    signature: line('발신인', 'From', fields.senderName),
  };
}

export const BLANK = '______________';
export const SIGN_HERE = '(서명 또는 날인)';

export function numbered(paragraphs: Paragraph[], language: Language = 'ko'): [number: string, text: string][] {
  return paragraphs
    .filter(({ text }) => text)
    .map(({ text, meaning, edited }, index) => [`${index + 1}.`, (language === 'en' && !edited && meaning) || text]);
}

/** For a message or an e-mail. In English, for a seller abroad, what the person wrote stays in their own words. */
export function letterText(letter: ComposedLetter, language: Language = 'ko'): string {
  const { title, groups, paragraphs, date, signature } = letter;
  const textOf = ({ label, value }: Line): string => `${label[language]}: ${value[language] || BLANK}`;
  return [
    title[language],
    ...groups.map((group) => group.map(textOf).join('\n')),
    ...numbered(paragraphs, language).map((parts) => parts.join(' ')),
    `${date[language]}\n${textOf(signature)}`,
  ].join('\n\n');
}
