import type { RecallCategory } from '@consumer-safety/core/content/vocabulary';
import { RefusedRow } from '../../kit/source.ts';
import { guessCategory } from '../../portals/guess-category.ts';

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

export const LISTS = [...Object.keys(BY_LIST), OVERSEAS_LIST];

export function categoryOf(list: string, notice: Parameters<typeof guessCategory>[0]): RecallCategory {
  if (list === OVERSEAS_LIST) return guessCategory(notice);
  const category = BY_LIST[list];
  if (!category) throw new RefusedRow(`cntntsId "${list}" is not a known category`);
  return category;
}
