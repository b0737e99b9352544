import type { RecallCategory } from '@consumer-safety/core/content/vocabulary';
import { mentionsIn } from '@consumer-safety/core/lexicon/mentions';

type Signs = [RegExp, RecallCategory][];

const NAME_LENGTH = 120;

// Goods come first, so that a toy car is no vehicle and a food container no food.
const KINDS: Signs = [
  [/완구|장난감|인형|카시트|유모차|삼륜차|물놀이|조명|용기|식기|자전거|킥보드|\btoys?\b/i, 'goods'],
  [/의료\s?기기|의료용|카테터|임플란트|주사기|인공\s?호흡기|혈당\s?측정|제세동기|내시경/, 'devices'],
  [
    /의약품|의약외품|주사[제액]|점안|진통제|감기약|항생제|치료제|[가-힣](?:정|캡슐|주|시럽)\s?\d[\d./]*\s?(?:mg|밀리그)/,
    'medicines',
  ],
  [/화장품|향수|샴푸|로션|립스틱|염모|염색약|선크림|미백|매니큐어|데오드란트/, 'cosmetics'],
  [/자동차(?!\s?용)|승용차|이륜차|오토바이|화물차/, 'vehicles'],
  [/식품(?!\s?(?:용|건조|보관))|보충제|보조제/, 'food'],
];

/** Bodies that recall one kind of product. */
const BODIES: Signs = [
  [/\/\/[^/]*(?:nhtsa\.gov|vehiclerecalls\.gov\.au|mlit\.go\.jp|tc\.(?:gc|canada)\.ca)/, 'vehicles'],
  [
    /\/\/[^/]*(?:fsis\.usda\.gov|food\.gov\.uk|inspection\.(?:gc|canada)\.ca|foodstandards\.|fsai\.ie|lebensmittelwarnung)/,
    'food',
  ],
  [/\/\/[^/]*(?:cpsc\.gov|meti\.go\.jp)/, 'goods'],
];

// Swallowing and allergy alone say nothing: batteries are swallowed, and nickel is an allergen.
const HAZARDS: Signs = [
  [/화장품/, 'cosmetics'],
  [/의료\s?기기/, 'devices'],
  [/의약품|복용|처방|약사법|니트로사민|nitroso|(?:안정성|용출|함량|순도|무균)\s?시험/i, 'medicines'],
  [
    /식품(?!의약)|세균\s?수|곰팡이\s?독소|살모넬라|리스테리아|대장균|보툴리|식중독|아플라톡신|잔류\s?농약|알레르기[^.]{0,20}(?:미표[시기]|표시\s?누락)/,
    'food',
  ],
  [/(?:일부|해당|대상|리콜)\s?차량|에어백|조향|변속|엔진|계기판|안전띠|시동\s?(?:이\s?)?꺼/, 'vehicles'],
];

const firstSign = (signs: Signs, text = ''): RecallCategory | undefined =>
  signs.find(([pattern]) => pattern.test(text))?.[1];

/** The last product that a name mentions is the thing itself, and brackets only qualify it. */
function categoryInLexicon(name: string): RecallCategory | undefined {
  const [head] = [name.replace(/[([].*?[)\]]/g, ' '), name].flatMap(
    (text) => mentionsIn(text, 'product', ({ clue }) => !clue).at(-1) ?? [],
  );
  return head?.concept.categories[0];
}

/** The category of the product that a name or a headline is about, where its words tell. */
export function categoryOfProduct(text: string): RecallCategory | undefined {
  const name = text.slice(0, NAME_LENGTH);
  return firstSign(KINDS, name) ?? categoryInLexicon(name);
}

/** One of the six categories for a notice whose publisher gives none: by its body, its product, and then its hazard. */
export function guessCategory(notice: { productName: string; hazard?: string; sourceUrl?: string }): RecallCategory {
  // Vehicle regulators also recall child seats.
  if (firstSign(KINDS, notice.productName) === 'goods') return 'goods';
  return (
    firstSign(BODIES, notice.sourceUrl) ??
    categoryOfProduct(notice.productName) ??
    firstSign(HAZARDS, notice.hazard) ??
    'goods'
  );
}
