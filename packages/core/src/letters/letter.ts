import * as v from 'valibot';
import { CONTRACTS, SELLERS, type Situation } from '../guidance/situation.ts';
import { CHANNELS, MAX_AMOUNT, PAYMENTS } from '../redress/vocabulary.ts';
import { DaySchema } from '../values/day.ts';
import { valueIn } from '../values/reading.ts';
import { readWon } from '../values/won.ts';

export const LETTER_KINDS = ['withdrawal', 'termination', 'refund', 'instalments'] as const;
export type LetterKind = (typeof LETTER_KINDS)[number];

/** Why each kind of notice may be sent. The first is the usual reason. */
export const GROUNDS = {
  withdrawal: ['changed-mind', 'not-as-described', 'defect', 'not-supplied'],
  termination: ['leaving', 'not-supplied'],
  refund: ['defect', 'recall', 'not-as-described', 'not-supplied'],
  instalments: ['not-supplied', 'ended', 'defect'],
} as const satisfies Record<LetterKind, readonly string[]>;

export type Ground = (typeof GROUNDS)[LetterKind][number];

/** In characters: a field, and a paragraph. */
export const MAX_LETTER_LINE = 300;
export const MAX_LETTER_PARAGRAPH = 8000;

const Typed = v.optional(v.string(), '');

/** As the person typed them. One set serves all four notices, since a dispute may need two. */
const LetterFieldsSchema = v.object({
  senderName: Typed,
  senderAddress: Typed,
  senderContact: Typed,
  /** Who helps the sender, such as a child acting for a parent. */
  agent: Typed,
  seller: Typed,
  sellerAddress: Typed,
  lender: Typed,
  lenderAddress: Typed,
  product: Typed,
  amount: Typed,
  purchaseDate: Typed,
  deliveryDate: Typed,
  typedOn: v.optional(v.object({ purchaseDate: v.optional(DaySchema), deliveryDate: v.optional(DaySchema) }), {}),
  channel: v.optional(v.picklist(CHANNELS)),
  payment: v.optional(v.picklist(PAYMENTS)),
  contract: v.optional(v.picklist(CONTRACTS)),
  sellerKind: v.optional(v.picklist(SELLERS), 'business'),
  ground: v.optional(v.picklist([...new Set(Object.values(GROUNDS).flat())])),
  story: Typed,
});

export const LetterSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  /** The request that it was written from. */
  requestId: v.optional(v.string()),
  kind: v.picklist(LETTER_KINDS),
  fields: LetterFieldsSchema,
  /** The person's own wording, by paragraph id. An empty text removes the paragraph. */
  edits: v.record(v.string(), v.optional(v.string())),
  updatedAt: v.number(),
});

export type LetterFields = v.InferOutput<typeof LetterFieldsSchema>;
export type Letter = v.InferOutput<typeof LetterSchema>;

export function newLetter(id: string, kind: LetterKind, fields: Partial<LetterFields>, now: number): Letter {
  return { id, kind, fields: v.parse(LetterFieldsSchema, fields), edits: {}, updatedAt: now };
}

export function groundOf({ kind, fields }: Letter): Ground {
  return GROUNDS[kind].find((ground) => ground === fields.ground) ?? GROUNDS[kind][0];
}

export function isOnInstalments({ payment }: LetterFields): boolean {
  return payment === 'card-instalments' || payment === 'other-instalments';
}

/** The purchase, as the rules on withdrawal take it. */
export function purchaseIn({ sellerKind, channel, payment, contract, amount }: LetterFields): Situation {
  const price = valueIn(readWon(amount));
  return { seller: sellerKind, channel, payment, contract, amount: price && Math.min(price, MAX_AMOUNT) };
}

/** A withdrawal from a purchase on instalments goes to whoever lent the money too (할부거래법 제8조, 제9조). */
export function mayTellLender({ kind, fields }: Letter): boolean {
  return kind === 'withdrawal' && isOnInstalments(fields) && fields.sellerKind === 'business';
}

export function recipientsOf(letter: Letter): ('seller' | 'lender')[] {
  const { kind, fields } = letter;
  if (kind === 'instalments') return ['lender'];
  // Instalments that are not on a card may be owed to the seller itself.
  const hasLender = fields.payment === 'card-instalments' || fields.lender.trim() !== '';
  return mayTellLender(letter) && hasLender ? ['seller', 'lender'] : ['seller'];
}
