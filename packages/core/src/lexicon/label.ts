import type { ContentItem, Recall } from '../content/item.ts';
import type { Labels } from '../content/labels.ts';
import type { Concept } from './concept.ts';
import { CONCEPTS, lineageOf } from './lexicon.ts';
import { type Mention, mentionsIn } from './mentions.ts';

const NAME_LENGTH = 160;
const HAZARD_LENGTH = 320;
// Up to this length a hazard is a term, not a sentence.
const TERM_LENGTH = 48;

const BEFORE_THE_NAME = /^(?:[^–]{0,60}?\b(?:recalls|brand)\b|.{0,20}undeclared .{0,50}? in )/i;
// What follows "for" is what the product is used with.
const PAST_THE_NAME =
  /\b(?:for (?!injection)|due to|because|may |packaged|packed|ingredients?|net w|distributed|manufactured|sold |contains?\b|keep )|관련 리콜/i;
const CLAUSE_BREAK = /[,;:([\]–]| - |\b(?:with|in|on|from|by|containing|recalled)\b|w\//i;
const INGREDIENT = /^product-(?:fruit|vegetable|nuts|egg|mustard|peanut-butter|coconut|honey|cinnamon)$/;
const TOY = /\btoys?\b|완구|장난감/i;
// A Korean medicine's name ends in its form, which is often one syllable.
const KOREAN_FORMS: [RegExp, string][] = [
  [/정(?=[\d(]|$)/, 'product-tablets'],
  [/주(?=[\d(]|$)/, 'product-injection'],
  [/(?:크림|겔)(?=[\d(]|$)/, 'product-ointment'],
];

const conceptWithId = (id: string | undefined): Concept | undefined => CONCEPTS.find((concept) => concept.id === id);

/** The last name in a clause is its head: peanut butter cookies are cookies. A narrower name beside it says more. */
function headOf(mentions: Mention[]): Concept | undefined {
  const head = mentions.at(-1)?.concept;
  return (
    mentions.findLast(({ concept }) => concept !== head && head && lineageOf(concept).includes(head))?.concept ?? head
  );
}

/** Fruit, nuts and the like are the product only where nothing in the name is made of them, and they stand alone. */
function foodOf(name: string, fits: (mention: Mention) => boolean): Concept | undefined {
  const clauses = name.split(CLAUSE_BREAK).map((clause) => mentionsIn(clause, 'product', fits));
  const isIngredient = ({ concept }: Mention): boolean => lineageOf(concept).some(({ id }) => INGREDIENT.test(id));
  const first = clauses.find((mentions) => mentions.length > 0) ?? [];
  const last = first.at(-1);
  if (!last || !isIngredient(last)) return headOf(first);
  const made = headOf(first.filter((mention) => !isIngredient(mention)));
  return made ?? (new Set(first.map(({ concept }) => concept)).size === 1 ? last.concept : undefined);
}

function medicineOf(name: string, fits: (mention: Mention) => boolean): Concept | undefined {
  const mentions = mentionsIn(name, 'product', fits);
  // A drug's name starts with its ingredient, and "in sodium chloride" is only what carries it.
  const telling = mentions.find(
    ({ concept, clue, start }) => !concept.general && !clue && (start < 2 || !/chloride|dextrose/.test(concept.id)),
  );
  return (
    (telling ?? mentions.find(({ clue }) => !clue) ?? mentions[0])?.concept ??
    conceptWithId(KOREAN_FORMS.find(([form]) => form.test(name))?.[1])
  );
}

function productOf(recall: Recall): Concept | undefined {
  const name = recall.productName.slice(0, NAME_LENGTH).replace(BEFORE_THE_NAME, '').split(PAST_THE_NAME)[0] ?? '';
  const isToy = recall.category === 'goods' && (recall.tags.includes('Toys') || TOY.test(name));
  // A toy car is no car.
  const fits = ({ concept }: Mention): boolean =>
    concept.categories.includes(recall.category) &&
    (!isToy || lineageOf(concept).some(({ id }) => id === 'product-toy'));
  if (recall.category === 'medicines') return medicineOf(name, fits);

  if (recall.category === 'food') return foodOf(name, fits);

  let general: Concept | undefined;
  for (const clause of name.split(CLAUSE_BREAK)) {
    const head = headOf(mentionsIn(clause, 'product', fits));
    if (head && !general && head.id === 'product-toy') general = head;
    else if (head) return head;
  }
  // A Korean vehicle notice names only models, and then the system that is at fault.
  const system =
    recall.category === 'vehicles' &&
    recall.language === 'ko' &&
    mentionsIn(recall.hazard ?? '', 'product', fits)[0]?.concept;
  return general ?? (system || (isToy ? conceptWithId('product-toy') : undefined));
}

function hazardOf(recall: Recall): Concept | undefined {
  const hazard = recall.hazard?.slice(0, HAZARD_LENGTH) ?? '';
  // Safety Gate puts its terms before the prose, and a Canadian title gives the reason after "due to".
  const [terms = '', ...prose] = hazard.split(': ');
  const texts = [terms, prose.join(' '), /\bdue to (.*)/i.exec(recall.title)?.[1] ?? ''];
  const mentions = texts.flatMap((text, index) =>
    mentionsIn(
      text,
      'hazard',
      ({ clue, concept }) =>
        concept.categories.includes(recall.category) && (!clue || (index === 0 && text.length <= TERM_LENGTH)),
    ),
  );
  return (mentions.find(({ concept }) => !concept.general) ?? mentions[0])?.concept;
}

/** What a recall's product and hazard are. A wrong label is worse than none. */
export function labelConcepts(item: ContentItem): { product?: Concept; hazard?: Concept } {
  return item.type === 'recall' ? { product: productOf(item), hazard: hazardOf(item) } : {};
}

export function labelsOf({ product, hazard }: ReturnType<typeof labelConcepts>): Labels {
  return { productLabel: product?.label, hazardLabel: hazard?.label };
}

export function labelItem(item: ContentItem): Labels {
  return labelsOf(labelConcepts(item));
}
