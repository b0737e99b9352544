import type { RecallCategory } from '@consumer-safety/core/content/vocabulary';
import { RefusedRow } from '../../kit/source.ts';

export const OVERSEAS_LIST = '0501';

const BY_LIST: Record<string, RecallCategory> = {
  '0101': 'goods',
  '0201': 'food',
  '0203': 'food',
  '0204': 'medicines',
  '0205': 'medicines',
  '0206': 'cosmetics',
  '0207': 'devices',
  '0208': 'goods',
  '0301': 'vehicles',
  '0401': 'goods',
  '0403': 'food',
  '0405': 'goods',
};

// The overseas list has no category field. Toys come first, so that a toy car is no vehicle.
const BY_WORDS: [RegExp, RecallCategory][] = [
  [/완구|장난감|카시트|유모차|용기|식기/, 'goods'],
  [/의료기기|의료용|카테터|임플란트|주사기|인공호흡기|혈당측정/, 'devices'],
  [/의약품|주사제|점안|진통제|감기약|항생제|처방/, 'medicines'],
  [/화장품|향수|샴푸|로션|립스틱|염모|염색약|선크림|미백|매니큐어|데오드란트/, 'cosmetics'],
  [/자동차(?!용)|승용차|이륜차|오토바이|화물차|에어백/, 'vehicles'],
  [/식품|섭취|알레르기|살모넬라|리스테리아|대장균|음료|과자|분유|치즈|초콜릿|소시지/, 'food'],
];

export function categoryOf(list: string, words: string): RecallCategory {
  if (list === OVERSEAS_LIST) return BY_WORDS.find(([pattern]) => pattern.test(words))?.[1] ?? 'goods';
  const category = BY_LIST[list];
  if (!category) throw new RefusedRow(`cntntsId "${list}" is not a known category`);
  return category;
}
