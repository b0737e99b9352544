import { REFUSED, type Reading, readingOf } from './reading.ts';

const DIGIT_WORDS = '영일이삼사오육칠팔구';
const UNITS: Record<string, number> = { 십: 10, 백: 100, 천: 1000, k: 1000, 만: 10_000, m: 1_000_000, 억: 100_000_000 };
const NEEDS_ASKING =
  /[$€£¥元]|달러|불$|위안|엔$|유로|파운드|usd|eur|jpy|cny|gbp|dollar|yuan|yen|[\d만천][~∼-]\d|^[매월]|씩|개월|정도|쯤|^약|month|about/;

interface Sum {
  total: number;
  /** What stands after the last 만 or 억, with that unit. In speech it means a tenth of the unit: 3만5 is 35,000. */
  tail: number;
  tailUnit: number;
}

function sumOf(text: string): Sum | undefined {
  const sum = { total: 0, tail: 0, tailUnit: Number.POSITIVE_INFINITY };
  let smallUnit = Number.POSITIVE_INFINITY;
  const terms = [...text.matchAll(/(\d+(?:\.\d+)?)?([십백천만억km])|\d+/g)];
  if (terms.map(([term]) => term).join('') !== text) return undefined;
  for (const [term, count, word = ''] of terms) {
    const unit = UNITS[word] ?? 1;
    if (unit >= 10_000) {
      if (unit >= sum.tailUnit) return undefined;
      sum.total += (count === undefined && sum.tail === 0 ? 1 : sum.tail + Number(count ?? 0)) * unit;
      [sum.tail, sum.tailUnit, smallUnit] = [0, unit, Number.POSITIVE_INFINITY];
    } else {
      if (unit >= smallUnit) return undefined;
      sum.tail += word ? Number(count ?? 1) * unit : Number(term);
      smallUnit = unit;
    }
  }
  return sum.tail < sum.tailUnit ? sum : undefined;
}

/** An amount of won as people type it: `35,000원`, `3만 5천원`, `삼만오천원`, `₩35,000`, `35k`. */
export function readWon(typed: string): Reading<number> {
  const plain = typed.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  if (NEEDS_ASKING.test(plain)) return { kind: 'ask', choices: [] };
  // A Korean keyboard's won key types a backslash.
  const text = plain
    .replace(/^(?:일?금|총|krw|[₩\\])|(?:원정?|won|krw|₩)$/g, '')
    .replace(/(\d),(?=\d{3}(?!\d))/g, '$1')
    .replace(/[영일이삼사오육칠팔구]/g, (word) => String(DIGIT_WORDS.indexOf(word)))
    .replace(/^(\d+)\.00?$/, '$1');
  if (/^\d{1,3}(?:\.\d{3})+$/.test(text)) return { kind: 'ask', choices: [Number(text.replaceAll('.', ''))] };

  const sum = text === '' ? undefined : sumOf(text);
  if (!sum) return REFUSED;
  const { total, tail, tailUnit } = sum;
  const exact = total + tail;
  if (Math.abs(exact - Math.round(exact)) > 1e-6) return REFUSED;
  const spoken =
    tailUnit === 100_000_000 && tail < 10_000 ? tail * 10_000 : tailUnit === 10_000 && tail < 10 ? tail * 1000 : tail;
  return readingOf(Math.round(total + spoken), Math.round(exact));
}
