import type { NoticeKind, RecallCategory, Severity } from '@consumer-safety/core/content/vocabulary';

const COSMETIC =
  /cosmetic|cream|lotion|shampoo|conditioner|make-?up|\blip|nail (?:polish|gel|liquid|lacquer)|hair (?:dye|colou?r|smoothing|spray|gel|straightening)|skin|soap|deodorant|perfume|fragrance|serum|eye ?(?:shadow|liner)|mascara|henna|wipes|body (?:wash|butter|oil|spray|glitter)|face paint|tattoo|toothpaste|mouthwash|cleanser|moisturi[sz]er|balm|scrub|kohl/i;
const APPLIANCE =
  /dryer|iron\b|straightener|brush|shaver|massager|mirror|electric|heater|lamp|curler|trimmer|(?:burn|fire|shock) hazard/i;

const BY_CATEGORY: [RegExp, RecallCategory][] = [
  [/^(?:Drugs|Natural health|Biologic|Health products|Veterinary|Radiopharm|Homeopathic|Cannabis)/, 'medicines'],
  [/^Food/, 'food'],
  [/Medical devices|General hospital|surgery|Radiology|Cardiovascular/, 'devices'],
  [/Drugs|Natural health/, 'medicines'],
  [/Truck|^Car$|SUV/, 'vehicles'],
];

/** The publishing branch is the best guide. Three branches write about anything, and there the category decides. */
export function categoryOf(branch: string, category: string, title: string): RecallCategory {
  if (branch === 'TC') return /Child Car Seat|Booster Seat/.test(category) ? 'goods' : 'vehicles';
  if (branch === 'CFIA') return 'food';
  if (branch === 'Medical devices') return 'devices';
  // "Beauty and personal care" also holds hair dryers and razors.
  if (category.includes('Beauty')) return APPLIANCE.test(title) && !COSMETIC.test(title) ? 'goods' : 'cosmetics';
  // This branch's "Food" is kitchenware.
  if (branch === 'Consumer product safety') return 'goods';
  const named = BY_CATEGORY.find(([pattern]) => pattern.test(category))?.[1];
  return named ?? (/health products|cannabis/i.test(branch) ? 'medicines' : 'goods');
}

/** The file mixes recalls with advisories, seizures, safety reviews and notices of shortage. */
export function noticeKindOf(branch: string, title: string, graded: boolean): NoticeKind {
  if (graded || /recall/i.test(title.replace(/Advisories, Warnings and Recalls/i, ''))) return 'recall';
  if (/seiz|stop[- ]sale|suspen/i.test(title)) return 'sales-ban';
  const advisory = /\b(?:warn|advis|remind|alert)/i.test(title) && branch !== 'CFIA';
  return advisory || /^(?:Communications|Marketed)/.test(branch) ? 'warning' : 'recall';
}

export function severityOf(recallClass: string): Severity | undefined {
  const grades = recallClass.split(' - ');
  const has = (...names: string[]): boolean => names.some((name) => grades.includes(name));
  if (has('Class 1', 'Type I')) return 'high';
  if (has('Class 2', 'Type II')) return 'medium';
  return has('Class 3', 'Type III') ? 'low' : undefined;
}

/** Anchored, since a title can be about a cancellous bone screw. */
export function isCancelled(title: string): boolean {
  return /^(?:Archived?\W+)?(?:Recall cancell(?:ed|ation)|Cancellation of|Rescind(?:ed|ment))\b/i.test(title);
}
